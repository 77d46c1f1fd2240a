import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { sumBy } from '../../domain/collections';
import { colors, radii, type ColorName } from '../../theme';

const BAR_HEIGHT = 8;

interface StackedBarProps {
  segments: { value: number; color: ColorName }[];
  /** The value that fills the whole bar. */
  total: number;
}

/** Hidden from screen readers: the row that holds a bar states its values as text. */
export function StackedBar({ segments, total }: StackedBarProps) {
  const visibleSegments = segments.filter(segment => segment.value > 0);
  const formatLength = (value: number) => `${(value * 100) / total}%`;
  return (
    <View aria-hidden style={styles.track}>
      <Svg width="100%" height={BAR_HEIGHT}>
        {visibleSegments.map(({ value, color }, index) => (
          <Rect
            key={color}
            x={formatLength(sumBy(visibleSegments.slice(0, index), segment => segment.value))}
            width={formatLength(value)}
            height={BAR_HEIGHT}
            fill={colors[color]}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: BAR_HEIGHT,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
    overflow: 'hidden',
  },
});
