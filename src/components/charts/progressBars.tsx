import type { CardCounts } from '../../domain/progress/cardCounts';
import { splitScore, type Performance } from '../../domain/progress/performance';
import { StackedBar } from './StackedBar';

export function MasteryBar({ counts }: { counts: CardCounts }) {
  return (
    <StackedBar
      total={counts.total}
      segments={[
        { value: counts.mastered, color: 'mastered' },
        { value: counts.learning, color: 'learning' },
      ]}
    />
  );
}

/** The two halves of a score out of 100. */
export function ScoreHalvesBar({ performance }: { performance: Performance }) {
  const { masteryHalf, testHalf } = splitScore(performance);
  return (
    <StackedBar
      total={100}
      segments={[
        { value: masteryHalf, color: 'mastered' },
        { value: testHalf, color: 'tests' },
      ]}
    />
  );
}
