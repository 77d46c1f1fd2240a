import { useState } from 'react';
import { Surface } from '../../../components/atoms/Surface';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { RowList } from '../../../components/molecules/RowList';
import { Section } from '../../../components/molecules/Section';
import { RankedChapterRow } from '../../../components/organisms/RankedChapterRow';
import { RankingExplanation } from '../../../components/organisms/RankingExplanation';
import type { ChapterProgress } from '../../../domain/progress/chapterProgress';
import { SEEN_COUNT_FOR_RANKING } from '../../../domain/progress/performance';
import type { Ranking } from '../../../domain/progress/ranking';
import { useStackNavigation } from '../../../hooks/useStackNavigation';

const HINTS = {
  tooFew: {
    title: 'Ranking needs two chapters',
    message: `See ${SEEN_COUNT_FOR_RANKING} cards or finish a test in each of two chapters to find your strongest and weakest.`,
  },
  tied: {
    title: 'Your ranked chapters are level',
    message: 'They all have the same score. Master cards or take a test to tell them apart.',
  },
};

function RankedChapterList({ chapters }: { chapters: ChapterProgress[] }) {
  return (
    <RowList>
      {chapters.map(chapter => (
        <RankedChapterRow key={chapter.id} chapter={chapter} />
      ))}
    </RowList>
  );
}

export function RankingSections({ ranking }: { ranking: Ranking<ChapterProgress> }) {
  const navigation = useStackNavigation();
  const [isExplaining, setIsExplaining] = useState(false);
  const explainAction = { label: 'How ranking works', onPress: () => setIsExplaining(true) };
  const fullRankingAction = {
    label: 'Full ranking',
    onPress: () => navigation.navigate('Ranking'),
  };

  return (
    <>
      {ranking.status === 'ordered' ? (
        <>
          <Section title="Strongest chapters" action={explainAction}>
            <RankedChapterList chapters={ranking.strongest} />
          </Section>
          <Section title="Weakest chapters" action={fullRankingAction}>
            <RankedChapterList chapters={ranking.weakest} />
          </Section>
        </>
      ) : (
        <Section title="Strongest and weakest" action={explainAction}>
          <Surface padding="xs">
            <EmptyState
              icon="trophy"
              tint="orange"
              {...HINTS[ranking.status]}
              action={fullRankingAction}
            />
          </Surface>
        </Section>
      )}
      {isExplaining && (
        <RankingExplanation chapter={ranking.ranked[0]} onClose={() => setIsExplaining(false)} />
      )}
    </>
  );
}
