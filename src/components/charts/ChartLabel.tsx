import { Text } from 'react-native-svg';
import { textVariants } from '../../theme';
import type { Position } from './scales';

const { fontFamily, fontSize, color } = textVariants.chartLabel;
/** From the vertical centre of a label to its baseline. */
const BASELINE_OFFSET = 4;

interface ChartLabelProps extends Position {
  text: string;
  anchor: 'start' | 'middle' | 'end';
}

export function ChartLabel({ x, y, text, anchor }: ChartLabelProps) {
  return (
    <Text
      x={x}
      y={y + BASELINE_OFFSET}
      textAnchor={anchor}
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={color}
    >
      {text}
    </Text>
  );
}
