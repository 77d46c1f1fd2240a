import { Surface } from '../../../components/atoms/Surface';
import { Section } from '../../../components/molecules/Section';
import { NoTestState } from '../../../components/organisms/NoTestState';
import { ScoreHistory } from '../../../components/organisms/ScoreHistory';
import type { EpochDay } from '../../../domain/calendar';
import { getAt } from '../../../domain/collections';
import { formatQuantity, formatFraction } from '../../../domain/format';
import type { ChapterProgress } from '../../../domain/progress/chapterProgress';
import { buildScoreSeries } from '../../../domain/progress/scoreSeries';
import { useLaunchStudy } from '../../../hooks/connected/useLaunchStudy';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useAppSelector } from '../../../store/hooks';
import { selectCatalog } from '../../../store/selectors';
import { startQuiz } from '../../../store/thunks/startTest';

export function ChapterTests({ chapter, today }: { chapter: ChapterProgress; today: EpochDay }) {
  const { id: chapterId, quizSets, testResults } = chapter;
  const navigation = useStackNavigation();
  const launchStudy = useLaunchStudy();
  const catalog = useAppSelector(selectCatalog);
  const series = buildScoreSeries(testResults, 'all', today);

  if (series === null) {
    return (
      <Section title="Test scores">
        <Surface padding="xs">
          <NoTestState
            message={`Tests earn half of the score. This chapter has ${formatQuantity(quizSets.length, 'quiz', 'quizzes')}.`}
            action={{
              label: 'Take a test',
              onPress: () => launchStudy(startQuiz(getAt(quizSets, 0).id)),
            }}
          />
        </Surface>
      </Section>
    );
  }
  const takenCount = new Set(testResults.map(result => result.quizSetId)).size;
  const historyAction = {
    label: `${formatFraction(takenCount, quizSets.length)} quizzes taken`,
    onPress: () => navigation.navigate('TestHistory', { chapterId }),
  };
  return (
    <Section title="Test scores" action={historyAction}>
      <Surface>
        <ScoreHistory series={series} chapterId={chapterId} catalog={catalog} today={today} />
      </Surface>
    </Section>
  );
}
