import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  shortcutRow: { alignItems: 'stretch' },
  shortcut: { flexGrow: 1, minWidth: '31%' },
  shortcutSurface: { flexGrow: 1, paddingRight: 0 },
  chapterTile: { flexDirection: 'row', alignItems: 'center' },
});
