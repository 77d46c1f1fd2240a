import { PromptCard } from '../../../components/organisms/PromptCard';
import { getAt } from '../../../domain/collections';
import { useLaunchStudy } from '../../../hooks/connected/useLaunchStudy';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useAppSelector } from '../../../store/hooks';
import { selectCatalog } from '../../../store/selectors';
import type { HomeData } from '../../../store/thunks/home';
import { resumeSession } from '../../../store/thunks/resume';
import { describeResumePoint } from '../helpers';

export function ResumeCard({ report, resumePoint }: HomeData) {
  const navigation = useStackNavigation();
  const catalog = useAppSelector(selectCatalog);
  const launchStudy = useLaunchStudy();

  if (resumePoint) {
    return (
      <PromptCard
        badge="Resume"
        {...describeResumePoint(resumePoint, catalog)}
        onPress={() => launchStudy(resumeSession())}
      />
    );
  }
  const chapter = report.selection.suggestion?.chapter ?? getAt(report.chapters, 0);
  return (
    <PromptCard
      title="Start studying"
      caption={`Chapter ${chapter.id}: ${chapter.title}`}
      onPress={() => navigation.navigate('ChapterDetail', { chapterId: chapter.id, filter: 'all' })}
    />
  );
}
