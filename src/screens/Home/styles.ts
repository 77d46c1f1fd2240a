import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  shortcutRow: { alignItems: 'stretch' },
  shortcutSurface: { flexGrow: 1 },
  // On a 320-point screen, "Favourites" needs the tile's right padding to stay on one line.
  shortcutText: { marginRight: -spacing.md },
  chapterTile: { flexDirection: 'row', alignItems: 'center' },
});
