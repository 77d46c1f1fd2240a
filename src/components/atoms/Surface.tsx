import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing, type SpacingName } from '../../theme';

interface SurfaceProps extends ViewProps {
  padding?: SpacingName;
  gap?: SpacingName;
}

/** The white, outlined card that groups content. */
export function Surface({ padding = 'lg', gap = 'md', style, ...viewProps }: SurfaceProps) {
  return (
    <View
      {...viewProps}
      style={[styles.surface, { padding: spacing[padding], gap: spacing[gap] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});
