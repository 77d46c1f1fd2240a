import { StyleSheet } from 'react-native';
import { colors, radii, spacing, tints } from '../../theme';

export const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  scrollContent: { paddingTop: spacing.xs, paddingBottom: spacing.xs, gap: spacing.sm },
  grow: { flexGrow: 1 },
  handoutItem: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  handoutBody: { padding: spacing.lg, gap: spacing.sm },
  handoutTopic: { paddingVertical: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  correctOption: { borderColor: colors.green, backgroundColor: tints.green },
  wrongOption: { borderColor: colors.red, backgroundColor: tints.red },
});
