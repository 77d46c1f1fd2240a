import { memo } from 'react';
import { BrandMark } from '../../components/atoms/BrandMark';
import { Chip } from '../../components/atoms/Chip';
import { DeferredMount } from '../../components/atoms/DeferredMount';
import { Column } from '../../components/atoms/Flex';
import { Section } from '../../components/molecules/Section';
import { TabPage } from '../../components/templates/Page';
import { QueryContent } from '../../components/templates/QueryContent';
import { ScrollContent } from '../../components/templates/ScrollContent';
import { formatQuantity } from '../../domain/format';
import type { ChapterProgress } from '../../domain/progress/chapterProgress';
import { useStoreQuery } from '../../hooks/connected/useStoreQuery';
import { loadHome, type HomeData } from '../../store/thunks/home';
import { ChapterTile } from './components/ChapterTile';
import { ResumeCard } from './components/ResumeCard';
import { Shortcuts } from './components/Shortcuts';

const LOADING_HEIGHTS = [112, 88, 32, 84, 84, 84];
/** Enough to fill a tall phone. */
const INITIAL_TILE_COUNT = 6;

function renderChapterTile(chapter: ChapterProgress) {
  return <ChapterTile key={chapter.id} chapter={chapter} />;
}

const HomeContent = memo(({ report, resumePoint }: HomeData) => (
  <ScrollContent>
    <ResumeCard report={report} resumePoint={resumePoint} />
    <Shortcuts counts={report.counts} />
    <Section title="Chapters">
      <Column>
        {report.chapters.slice(0, INITIAL_TILE_COUNT).map(renderChapterTile)}
        <DeferredMount>
          {report.chapters.slice(INITIAL_TILE_COUNT).map(renderChapterTile)}
        </DeferredMount>
      </Column>
    </Section>
  </ScrollContent>
));

export function Home() {
  const query = useStoreQuery(loadHome, undefined);
  const streakDays = query.data?.report.streak.currentDays ?? 0;
  return (
    <TabPage
      title="Osteon"
      leading={<BrandMark />}
      trailing={
        streakDays > 0 && (
          <Chip icon="flame" tint="orange" label={formatQuantity(streakDays, 'day')} />
        )
      }
    >
      <QueryContent query={query} loadingHeights={LOADING_HEIGHTS}>
        {data => <HomeContent {...data} />}
      </QueryContent>
    </TabPage>
  );
}
