import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  pickerPill: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.quiet,
  },
  tileGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // At most two tiles fit on a line.
  tile: { minWidth: '40%' },
  streakTile: { width: '100%' },
  tileWell: { flexGrow: 1, minHeight: sizes.touchTarget },
});
