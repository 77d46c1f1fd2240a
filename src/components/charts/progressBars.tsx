import type { CardCounts } from '../../domain/progress/cardCounts';
import type { Performance } from '../../domain/progress/performance';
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
export function ScoreHalvesBar({ performance: { counts, score } }: { performance: Performance }) {
  const masteryHalf = counts.masteryPercent / 2;
  return (
    <StackedBar
      total={100}
      segments={[
        { value: masteryHalf, color: 'mastered' },
        { value: score - masteryHalf, color: 'tests' },
      ]}
    />
  );
}
