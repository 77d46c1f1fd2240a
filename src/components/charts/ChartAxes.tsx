import { G, Line } from 'react-native-svg';
import { formatDay, getShortDatePattern, type EpochDay } from '../../domain/calendar';
import { getAt } from '../../domain/collections';
import { colors } from '../../theme';
import { ChartLabel } from './ChartLabel';
import { createLinearScale, getDayTicks } from './scales';

export const CHART_HEIGHT = 150;
const MARGINS = { top: 12, right: 10, bottom: 26, left: 42 };
const LABEL_GAP = 8;
const HALF_DATE_LABEL_WIDTH = 32;
/** A glyph can extend past the end of its text, where the canvas would clip it. */
const GLYPH_OVERHANG = 2;

export interface Axes {
  firstDay: EpochDay;
  lastDay: EpochDay;
  /** Ascending; the first and last bound the value axis. */
  valueTicks: number[];
  formatValue: (value: number) => string;
}

export function createScales({ firstDay, lastDay, valueTicks }: Axes, width: number) {
  return {
    // Each day spans one unit centred on its date.
    scaleX: createLinearScale(
      [firstDay - 0.5, lastDay + 0.5],
      [MARGINS.left, width - MARGINS.right],
    ),
    scaleY: createLinearScale(
      [getAt(valueTicks, 0), getAt(valueTicks, -1)],
      [CHART_HEIGHT - MARGINS.bottom, MARGINS.top],
    ),
  };
}

export function ChartAxes({ axes, width }: { axes: Axes; width: number }) {
  const { scaleX, scaleY } = createScales(axes, width);
  const datePattern = getShortDatePattern(axes.firstDay, axes.lastDay);
  return (
    <>
      {axes.valueTicks.map(value => {
        const y = scaleY(value);
        return (
          <G key={value}>
            <Line x1={MARGINS.left} x2={width} y1={y} y2={y} stroke={colors.outline} />
            <ChartLabel
              x={MARGINS.left - LABEL_GAP}
              y={y}
              anchor="end"
              text={axes.formatValue(value)}
            />
          </G>
        );
      })}
      {getDayTicks(axes.firstDay, axes.lastDay).map(day => {
        const isAtRightEdge = scaleX(day) > width - HALF_DATE_LABEL_WIDTH;
        return (
          <ChartLabel
            key={day}
            x={isAtRightEdge ? width - GLYPH_OVERHANG : scaleX(day)}
            y={CHART_HEIGHT - LABEL_GAP}
            anchor={isAtRightEdge ? 'end' : 'middle'}
            text={formatDay(day, datePattern)}
          />
        );
      })}
    </>
  );
}
