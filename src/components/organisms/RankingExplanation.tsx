import { formatQuantity, formatFraction } from '../../domain/format';
import type { ChapterProgress } from '../../domain/progress/chapterProgress';
import { SEEN_COUNT_FOR_RANKING, splitScore } from '../../domain/progress/performance';
import { layout } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Flex';
import { Well } from '../atoms/Well';
import { LegendItem } from '../charts/LegendItem';
import { ScoreHalvesBar } from '../charts/progressBars';
import { Dialog } from './Dialog';
import { MASTERY_RULE_TEXT, NO_TEST_TEXT } from './progressText';

/** Keeps up to two decimals, so that the displayed halves add up to the score before rounding. */
function formatDecimal(value: number): string {
  return String(Number(value.toFixed(2)));
}

function WorkedExample({ chapter }: { chapter: ChapterProgress }) {
  const { title, counts, tests, score } = chapter;
  const { masteryHalf, testHalf } = splitScore(chapter);
  const masteryText = `Half of ${counts.masteryPercent}% mastery (${formatFraction(counts.mastered, counts.total)} cards) is ${masteryHalf}`;
  const testsText = tests
    ? `Half of ${formatDecimal(tests.averagePercent)}% over ${formatQuantity(tests.count, 'test')} is ${formatDecimal(testHalf)}`
    : `${NO_TEST_TEXT}, so this half is not earned yet`;
  return (
    <Well>
      <Column style={layout.fill}>
        <AppText variant="rowTitle">{title}</AppText>
        <ScoreHalvesBar performance={chapter} />
        <LegendItem color="mastered" label={masteryText} />
        <LegendItem color="tests" label={testsText} />
        <AppText variant="button">Together, rounded: {Math.round(score)}</AppText>
      </Column>
    </Well>
  );
}

interface RankingExplanationProps {
  /** The chapter whose numbers illustrate the formula, if any is ranked. */
  chapter: ChapterProgress | undefined;
  onClose: () => void;
}

export function RankingExplanation({ chapter, onClose }: RankingExplanationProps) {
  return (
    <Dialog title="How ranking works" onClose={onClose}>
      <AppText>
        A chapter scores out of 100: half of its mastery percentage, plus half of your average in
        its finished tests.
      </AppText>
      {chapter && <WorkedExample chapter={chapter} />}
      <AppText>
        A chapter is ranked once you have seen {SEEN_COUNT_FOR_RANKING} of its cards or finished one
        of its tests. Equal scores are ordered by test average, then by chapter.
      </AppText>
      <AppText color="caption">{MASTERY_RULE_TEXT}</AppText>
    </Dialog>
  );
}
