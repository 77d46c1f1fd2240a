import { memo } from 'react';
import { BrandMark } from '../../components/atoms/BrandMark';
import { Chip } from '../../components/atoms/Chip';
import { Column } from '../../components/atoms/Flex';
import { Section } from '../../components/molecules/Section';
import { TabPage } from '../../components/templates/Page';
import { QueryContent } from '../../components/templates/QueryContent';
import { ScrollContent } from '../../components/templates/ScrollContent';
import { formatCount } from '../../domain/format';
import { useStoreQuery } from '../../hooks/connected/useStoreQuery';
import { loadHome, type HomeData } from '../../store/thunks/home';
import { ChapterTile } from './components/ChapterTile';
import { ResumeCard } from './components/ResumeCard';
import { Shortcuts } from './components/Shortcuts';

const LOADING_HEIGHTS = [112, 88, 32, 84, 84, 84];

const HomeContent = memo(({ report, resumePoint }: HomeData) => (
  <ScrollContent>
    <ResumeCard report={report} resumePoint={resumePoint} />
    <Shortcuts counts={report.counts} />
    <Section title="Chapters">
      <Column>
        {report.chapters.map(chapter => (
          <ChapterTile key={chapter.id} chapter={chapter} />
        ))}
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
        streakDays > 0 && <Chip icon="flame" tint="orange" label={formatCount(streakDays, 'day')} />
      }
    >
      <QueryContent query={query} loadingHeights={LOADING_HEIGHTS}>
        {data => <HomeContent {...data} />}
      </QueryContent>
    </TabPage>
  );
}
