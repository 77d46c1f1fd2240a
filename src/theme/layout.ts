import { StyleSheet } from 'react-native';
import { sizes } from './sizes';
import { spacing } from './spacing';

const column = { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' } as const;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  /** The centred column that limits content width on tablets. */
  column,
  /** The content container of a screen's scroll view or list. */
  pageContent: { ...column, flexGrow: 1, padding: spacing.lg },
  /** One row of a `RowList`. */
  listRow: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
