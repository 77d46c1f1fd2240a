import { useState } from 'react';
import { LinkRow } from '../../components/molecules/LinkRow';
import { RowList } from '../../components/molecules/RowList';
import { Section } from '../../components/molecules/Section';
import { RankedChapterRow } from '../../components/organisms/RankedChapterRow';
import { RankingExplanation } from '../../components/organisms/RankingExplanation';
import { InnerPage } from '../../components/templates/Page';
import { QueryContent } from '../../components/templates/QueryContent';
import { ScrollContent } from '../../components/templates/ScrollContent';
import { describeRankingRequirement } from '../../domain/progress/ranking';
import type { SelectionReport } from '../../domain/progress/report';
import { useProgressReport } from '../../hooks/connected/useProgressReport';
import { useStackNavigation } from '../../hooks/useStackNavigation';

function RankingContent({ ranking: { ranked, unranked } }: Pick<SelectionReport, 'ranking'>) {
  const navigation = useStackNavigation();
  const [isExplaining, setIsExplaining] = useState(false);
  return (
    <ScrollContent>
      {ranked.length > 0 && (
        <Section
          title="Ranked"
          action={{ label: 'How ranking works', onPress: () => setIsExplaining(true) }}
        >
          <RowList>
            {ranked.map((chapter, index) => (
              <RankedChapterRow key={chapter.id} chapter={chapter} rank={index + 1} />
            ))}
          </RowList>
          {isExplaining && (
            <RankingExplanation chapter={ranked[0]} onClose={() => setIsExplaining(false)} />
          )}
        </Section>
      )}
      {unranked.length > 0 && (
        <Section title="Not ranked yet">
          <RowList>
            {unranked.map(chapter => (
              <LinkRow
                key={chapter.id}
                title={chapter.title}
                caption={describeRankingRequirement(chapter)}
                onPress={() => navigation.navigate('ChapterProgress', { chapterId: chapter.id })}
              />
            ))}
          </RowList>
        </Section>
      )}
    </ScrollContent>
  );
}

export function Ranking() {
  const query = useProgressReport();
  return (
    <InnerPage title="Full ranking">
      <QueryContent query={query}>
        {report => <RankingContent ranking={report.selection.ranking} />}
      </QueryContent>
    </InnerPage>
  );
}
