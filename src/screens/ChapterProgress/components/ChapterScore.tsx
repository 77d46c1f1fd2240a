import { useState } from 'react';
import { AppText } from '../../../components/atoms/AppText';
import { Divider } from '../../../components/atoms/Divider';
import { Surface } from '../../../components/atoms/Surface';
import { LegendItem } from '../../../components/charts/LegendItem';
import { ScoreHalvesBar } from '../../../components/charts/progressBars';
import { FigureRow } from '../../../components/molecules/FigureRow';
import { NO_TEST_TEXT } from '../../../components/organisms/progressText';
import { RankingExplanation } from '../../../components/organisms/RankingExplanation';
import { RingSummary } from '../../../components/organisms/RingSummary';
import { formatFraction, formatInteger, formatPercent } from '../../../domain/format';
import type { ChapterProgress } from '../../../domain/progress/chapterProgress';
import { describeRankingRequirement, type Ranking } from '../../../domain/progress/ranking';
import { describeRank } from '../helpers';

interface ChapterScoreProps {
  chapter: ChapterProgress;
  ranking: Ranking<ChapterProgress>;
}

function ScoreFigures({ chapter, ranking }: ChapterScoreProps) {
  const { counts, tests, score, isRankable } = chapter;
  if (!isRankable) {
    return (
      <>
        <AppText variant="section">Not ranked yet</AppText>
        <AppText variant="caption">{describeRankingRequirement(chapter)}</AppText>
      </>
    );
  }
  return (
    <>
      <AppText variant="caption">Score · {describeRank(chapter, ranking)}</AppText>
      <AppText variant="figure">{Math.round(score)}</AppText>
      <ScoreHalvesBar performance={chapter} />
      <LegendItem
        color="mastered"
        label={`Half of ${formatPercent(counts.masteryPercent)} mastery`}
      />
      <LegendItem
        color="tests"
        label={tests ? `Half of ${formatPercent(tests.averagePercent)} in tests` : NO_TEST_TEXT}
      />
    </>
  );
}

export function ChapterScore({ chapter, ranking }: ChapterScoreProps) {
  const [isExplaining, setIsExplaining] = useState(false);
  const { counts } = chapter;
  return (
    <>
      <Surface padding="xl">
        <RingSummary counts={counts} onExplain={() => setIsExplaining(true)}>
          <ScoreFigures chapter={chapter} ranking={ranking} />
        </RingSummary>
        <Divider />
        <FigureRow
          figures={[
            { label: 'Mastered', value: formatFraction(counts.mastered, counts.total) },
            { label: 'Learning', value: formatInteger(counts.learning) },
            { label: 'New', value: formatInteger(counts.new) },
          ]}
        />
      </Surface>
      {isExplaining && (
        <RankingExplanation
          chapter={chapter.isRankable ? chapter : undefined}
          onClose={() => setIsExplaining(false)}
        />
      )}
    </>
  );
}
