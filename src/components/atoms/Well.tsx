import { StyleSheet, type ViewProps } from 'react-native';
import { colors, radii, spacing, tints, type Tint } from '../../theme';
import { Row } from './Flex';

interface WellProps extends ViewProps {
  tint?: Tint;
}

/** An inset row inside a `Surface`. */
export function Well({ tint, style, ...viewProps }: WellProps) {
  const backgroundColor = tint ? tints[tint] : colors.page;
  return <Row {...viewProps} style={[styles.well, { backgroundColor }, style]} />;
}

const styles = StyleSheet.create({
  well: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.input },
});
