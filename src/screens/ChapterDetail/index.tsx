import { InnerPage } from '../../components/templates/Page';
import { QueryContent } from '../../components/templates/QueryContent';
import { getChapterTitle } from '../../domain/content';
import { useProgressReport } from '../../hooks/connected/useProgressReport';
import { useAppSelector } from '../../store/hooks';
import { selectCatalog } from '../../store/selectors';
import type { ScreenProps } from '../../types/routes';
import { StudySetup } from './components/StudySetup';

const LOADING_HEIGHTS = [148, 96, 96];

export function ChapterDetail({ route: { params } }: ScreenProps<'ChapterDetail'>) {
  const catalog = useAppSelector(selectCatalog);
  const query = useProgressReport();
  return (
    <InnerPage title={getChapterTitle(catalog, params.chapterId)}>
      <QueryContent query={query} loadingHeights={LOADING_HEIGHTS}>
        {report => <StudySetup report={report} params={params} />}
      </QueryContent>
    </InnerPage>
  );
}
