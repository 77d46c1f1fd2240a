import { useMemo } from 'react';
import { Surface } from '../../../components/atoms/Surface';
import { Section } from '../../../components/molecules/Section';
import { NoTestState } from '../../../components/organisms/NoTestState';
import { ScoreHistory } from '../../../components/organisms/ScoreHistory';
import type { EpochDay } from '../../../domain/calendar';
import { buildScoreSeries } from '../../../domain/progress/scoreSeries';
import type { TestResult } from '../../../domain/progress/snapshot';
import { TIME_RANGE_LABELS } from '../../../domain/progress/timeRange';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useAppSelector } from '../../../store/hooks';
import { selectCatalog } from '../../../store/selectors';
import { RangeControl } from './RangeControl';

export function TestScores({ results, today }: { results: TestResult[]; today: EpochDay }) {
  const navigation = useStackNavigation();
  const catalog = useAppSelector(selectCatalog);
  const range = useAppSelector(state => state.filters.scoreRange);
  const series = useMemo(() => buildScoreSeries(results, range, today), [results, range, today]);

  if (results.length === 0) {
    return (
      <Section title="Test scores">
        <Surface padding="xs">
          <NoTestState message="Open a chapter and choose Test. Each test you finish adds a point here." />
        </Surface>
      </Section>
    );
  }
  const historyAction = {
    label: 'All tests',
    onPress: () => navigation.navigate('TestHistory', { chapterId: null }),
  };
  return (
    <Section title="Test scores" action={historyAction}>
      <Surface>
        <RangeControl filterName="scoreRange" />
        {series ? (
          <ScoreHistory series={series} chapterId={null} catalog={catalog} today={today} />
        ) : (
          <NoTestState
            title={`No test in the last ${TIME_RANGE_LABELS[range]}`}
            message="Finish a test, or choose a longer range."
          />
        )}
      </Surface>
    </Section>
  );
}
