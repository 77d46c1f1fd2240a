import { Rect } from 'react-native-svg';
import { DAYS_PER_WEEK, formatDay } from '../../domain/calendar';
import { CALENDAR_WEEK_COUNT, type CalendarDay } from '../../domain/progress/studyDays';
import { colors, type ColorName } from '../../theme';
import { ChartCanvas } from './ChartCanvas';
import { ChartLabel } from './ChartLabel';
import { createLinearScale, findNearestIndex, type Position } from './scales';

export const ACTIVITY_COLORS: ColorName[] = ['quiet', 'learning', 'lime', 'link'];

const WEEKDAY_LABELS = ['Mon', 'Wed', 'Fri', 'Sun'];
const WEEKDAY_LABEL_WIDTH = 30;
const MONTH_LABEL_HEIGHT = 18;
const ROW_HEIGHT = 24;
const CELL_GAP = 4;

/** Returns the centre of the cell for the day at `index`; each column is one week. */
function getCellCenter(index: number, width: number): Position {
  const scaleX = createLinearScale([-0.5, CALENDAR_WEEK_COUNT - 0.5], [WEEKDAY_LABEL_WIDTH, width]);
  return {
    x: scaleX(Math.floor(index / DAYS_PER_WEEK)),
    y: MONTH_LABEL_HEIGHT + ((index % DAYS_PER_WEEK) + 0.5) * ROW_HEIGHT,
  };
}

/** Returns the first Monday of each month, above whose column the month is named. */
function listMonthLabels(days: CalendarDay[]) {
  return days
    .map(({ day }, index) => ({ day, index }))
    .filter(
      ({ day, index }) =>
        index % DAYS_PER_WEEK === 0 && Number(formatDay(day, 'd')) <= DAYS_PER_WEEK,
    )
    .map(({ day, index }) => ({ index, text: formatDay(day, 'MMM') }));
}

interface CalendarChartProps {
  description: string;
  /** Consecutive days, starting on a Monday. */
  days: CalendarDay[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function CalendarChart({ description, days, selectedIndex, onSelect }: CalendarChartProps) {
  function renderContent(width: number) {
    const cellWidth = (width - WEEKDAY_LABEL_WIDTH) / CALENDAR_WEEK_COUNT - CELL_GAP;
    const cellHeight = ROW_HEIGHT - CELL_GAP;
    return (
      <>
        {WEEKDAY_LABELS.map((text, index) => (
          <ChartLabel
            key={text}
            x={0}
            y={getCellCenter(index * 2, width).y}
            anchor="start"
            text={text}
          />
        ))}
        {listMonthLabels(days).map(({ index, text }) => (
          <ChartLabel
            key={text}
            x={getCellCenter(index, width).x + cellWidth / 2}
            y={MONTH_LABEL_HEIGHT / 2}
            anchor="end"
            text={text}
          />
        ))}
        {days.map(({ day, activityLevel }, index) => {
          const { x, y } = getCellCenter(index, width);
          return (
            <Rect
              key={day}
              x={x - cellWidth / 2}
              y={y - cellHeight / 2}
              width={cellWidth}
              height={cellHeight}
              rx={5}
              fill={colors[ACTIVITY_COLORS[activityLevel] ?? 'quiet']}
              stroke={colors.heading}
              strokeWidth={index === selectedIndex ? 2 : 0}
            />
          );
        })}
      </>
    );
  }

  function handleTap(tap: Position, width: number): void {
    const centers = days.map((_, index) => getCellCenter(index, width));
    onSelect(findNearestIndex(centers, tap));
  }

  return (
    <ChartCanvas
      description={description}
      height={MONTH_LABEL_HEIGHT + DAYS_PER_WEEK * ROW_HEIGHT}
      renderContent={renderContent}
      onTap={handleTap}
    />
  );
}
