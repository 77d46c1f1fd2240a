import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  resultsHeader: { marginTop: -spacing.md, marginBottom: -spacing.sm },
  resultCount: { flexGrow: 1 },
});
