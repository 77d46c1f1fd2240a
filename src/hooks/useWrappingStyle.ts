import { useWindowDimensions, type ViewStyle } from 'react-native';
import { MAX_TEXT_SCALE } from '../theme';

/**
 * Returns the style for an item of a wrapping row. `minWidth` grows with the system's text size,
 * so items move to a new line before their words have to break.
 */
export function useWrappingStyle(minWidth: number): ViewStyle {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * Math.min(fontScale, MAX_TEXT_SCALE) };
}
