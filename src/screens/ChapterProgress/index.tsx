import { memo } from 'react';
import { DeferredMount } from '../../components/atoms/DeferredMount';
import { LinkRow } from '../../components/molecules/LinkRow';
import { RowList } from '../../components/molecules/RowList';
import { InnerPage } from '../../components/templates/Page';
import { QueryContent } from '../../components/templates/QueryContent';
import { ScrollContent } from '../../components/templates/ScrollContent';
import { getById } from '../../domain/collections';
import { getChapterTitle } from '../../domain/content';
import type { ProgressReport } from '../../domain/progress/report';
import { useProgressReport } from '../../hooks/connected/useProgressReport';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectCatalog } from '../../store/selectors';
import { getChapterAppearance } from '../../theme';
import type { ScreenProps } from '../../types/routes';
import { ChapterScore } from './components/ChapterScore';
import { ChapterTests } from './components/ChapterTests';
import { TopicList } from './components/TopicList';
import { WorkGroupList } from './components/WorkGroupList';

const LOADING_HEIGHTS = [146, 32, 344];

const ProgressContent = memo(
  ({ report, chapterId }: { report: ProgressReport; chapterId: number }) => {
    const navigation = useStackNavigation();
    const chapter = getById(report.chapters, chapterId);
    return (
      <ScrollContent>
        <ChapterScore chapter={chapter} ranking={report.selection.ranking} />
        <WorkGroupList chapter={chapter} today={report.today} />
        <TopicList chapter={chapter} />
        <DeferredMount>
          <ChapterTests chapter={chapter} today={report.today} />
          <RowList>
            <LinkRow
              appearance={getChapterAppearance(chapterId)}
              title="Study this chapter"
              caption="Choose a mode and which cards"
              onPress={() =>
                navigation.navigate('ChapterDetail', { chapterId, filter: 'all' }, { pop: true })
              }
            />
          </RowList>
        </DeferredMount>
      </ScrollContent>
    );
  },
);

export function ChapterProgress({ route }: ScreenProps<'ChapterProgress'>) {
  const { chapterId } = route.params;
  const catalog = useAppSelector(selectCatalog);
  const query = useProgressReport();
  return (
    <InnerPage title={getChapterTitle(catalog, chapterId)}>
      <QueryContent query={query} loadingHeights={LOADING_HEIGHTS}>
        {report => <ProgressContent report={report} chapterId={chapterId} />}
      </QueryContent>
    </InnerPage>
  );
}
