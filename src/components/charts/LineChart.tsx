import { Circle, Polyline } from 'react-native-svg';
import { colors, type ColorName } from '../../theme';
import { CHART_HEIGHT, ChartAxes, createScales, type Axes } from './ChartAxes';
import { ChartCanvas } from './ChartCanvas';
import { findNearestIndex } from './scales';

const MIN_WIDTH_PER_LARGE_MARKER = 12;
const SMALL_MARKER_RADIUS = 2;
const LARGE_MARKER_RADIUS = 3.5;

export interface LinePoint {
  /** A position on the date axis; may be fractional. */
  day: number;
  value: number;
  marker: 'none' | 'solid' | 'hollow';
}

interface LineChartProps {
  description: string;
  axes: Axes;
  points: LinePoint[];
  color: ColorName;
  selectedIndex?: number;
  /** Called with the index of the point nearest to a tap. */
  onSelect?: (index: number) => void;
}

export function LineChart({
  description,
  axes,
  points,
  color,
  selectedIndex,
  onSelect,
}: LineChartProps) {
  const lineColor = colors[color];

  function positionPoints(width: number) {
    const { scaleX, scaleY } = createScales(axes, width);
    return points.map(({ day, value, marker }) => ({ x: scaleX(day), y: scaleY(value), marker }));
  }

  function renderContent(width: number) {
    const positions = positionPoints(width);
    const selected = selectedIndex === undefined ? undefined : positions[selectedIndex];
    const isDense = width / points.length < MIN_WIDTH_PER_LARGE_MARKER;
    return (
      <>
        <ChartAxes axes={axes} width={width} />
        <Polyline
          points={positions.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
          fill="none"
          stroke={lineColor}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {selected && (
          <Circle cx={selected.x} cy={selected.y} r={9} fill={lineColor} opacity={0.25} />
        )}
        {positions
          .filter(({ marker }) => marker !== 'none')
          .map(({ x, y, marker }, index) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              // At the small radius, the stroke would fill a hollow marker.
              r={isDense && marker === 'solid' ? SMALL_MARKER_RADIUS : LARGE_MARKER_RADIUS}
              fill={marker === 'hollow' ? colors.surface : lineColor}
              stroke={lineColor}
              strokeWidth={1.5}
            />
          ))}
      </>
    );
  }

  return (
    <ChartCanvas
      description={description}
      height={CHART_HEIGHT}
      renderContent={renderContent}
      onTap={onSelect && ((tap, width) => onSelect(findNearestIndex(positionPoints(width), tap)))}
    />
  );
}
