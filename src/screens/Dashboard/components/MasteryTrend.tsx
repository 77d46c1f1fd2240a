import { AppText } from '../../../components/atoms/AppText';
import { Surface } from '../../../components/atoms/Surface';
import { LineChart } from '../../../components/charts/LineChart';
import { getCountTicks } from '../../../components/charts/scales';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { Section } from '../../../components/molecules/Section';
import { formatShortDate, type EpochDay } from '../../../domain/calendar';
import { getAt } from '../../../domain/collections';
import { formatInteger } from '../../../domain/format';
import type { MasteryPoint } from '../../../domain/progress/masteryTrend';
import { getRangeStart } from '../../../domain/progress/timeRange';
import { useAppSelector } from '../../../store/hooks';
import { RangeControl } from './RangeControl';

interface MasteryTrendProps {
  trend: MasteryPoint[];
  today: EpochDay;
}

function TrendChart({ trend, today }: MasteryTrendProps) {
  const range = useAppSelector(state => state.filters.trendRange);
  const points = trend.filter(point => point.day >= getRangeStart(range, today));
  const firstPoint = getAt(points, 0);
  const maxCount = Math.max(...points.map(point => point.masteredCount));
  const summary =
    `${formatInteger(firstPoint.masteredCount)} on ${formatShortDate(firstPoint.day, today)}, ` +
    `${formatInteger(getAt(points, -1).masteredCount)} today`;
  return (
    <Surface>
      <RangeControl filterName="trendRange" />
      <LineChart
        description={`Line chart of mastered cards: ${summary}, at most ${formatInteger(maxCount)}.`}
        axes={{
          firstDay: firstPoint.day,
          lastDay: today,
          valueTicks: getCountTicks(maxCount),
          formatValue: formatInteger,
        }}
        points={points.map(({ day, masteredCount }) => ({
          day,
          value: masteredCount,
          marker: day === today ? 'solid' : 'none',
        }))}
        color="mastered"
      />
      <AppText variant="caption">
        Cards mastered: {summary}. The line falls when cards slip back to learning.
      </AppText>
    </Surface>
  );
}

export function MasteryTrend({ trend, today }: MasteryTrendProps) {
  return (
    <Section title="Mastery over time">
      {trend.length > 0 ? (
        <TrendChart trend={trend} today={today} />
      ) : (
        <Surface padding="xs">
          <EmptyState
            icon="chartLine"
            tint="green"
            title="No card mastered yet"
            message="Rate a card “Knew it” three times to start this line."
          />
        </Surface>
      )}
    </Section>
  );
}
