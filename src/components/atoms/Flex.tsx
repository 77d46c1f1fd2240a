import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing, type SpacingName } from '../../theme';

interface FlexProps extends ViewProps {
  gap?: SpacingName;
}

interface RowProps extends FlexProps {
  wraps?: boolean;
}

export function Column({ gap = 'sm', style, ...viewProps }: FlexProps) {
  return <View {...viewProps} style={[{ gap: spacing[gap] }, style]} />;
}

export function Row({ gap = 'sm', wraps, style, ...viewProps }: RowProps) {
  return (
    <View
      {...viewProps}
      style={[styles.row, wraps && styles.wrapping, { columnGap: spacing[gap] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap', rowGap: spacing.xs },
});
