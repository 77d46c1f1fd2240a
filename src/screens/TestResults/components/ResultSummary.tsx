import { Button } from '../../../components/atoms/Button';
import { Surface } from '../../../components/atoms/Surface';
import { StackedBar } from '../../../components/charts/StackedBar';
import { FigureRow } from '../../../components/molecules/FigureRow';
import { Note } from '../../../components/molecules/Note';
import { TitledRow } from '../../../components/molecules/TitledRow';
import { countCorrectAnswers } from '../../../domain/attempt';
import { formatShortDate } from '../../../domain/calendar';
import { getById } from '../../../domain/collections';
import { getChapterTitle } from '../../../domain/content';
import { formatDuration, formatFraction, formatPercent } from '../../../domain/format';
import { getTestPercent } from '../../../domain/progress/testStatistics';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectCatalog, selectToday } from '../../../store/selectors';
import { flagWrongAnswers, type AttemptReview } from '../../../store/thunks/testResults';
import { getChapterAppearance } from '../../../theme';

export function ResultSummary({
  review: { attempt, hasUnflaggedWrongCards },
}: {
  review: AttemptReview;
}) {
  const dispatch = useAppDispatch();
  const catalog = useAppSelector(selectCatalog);
  const today = useAppSelector(selectToday);
  const correctCount = countCorrectAnswers(attempt);
  const questionCount = attempt.questions.length;
  const dateText = formatShortDate(attempt.finished?.day ?? today, today);

  return (
    <Surface padding="xl" gap="lg">
      <TitledRow
        appearance={getChapterAppearance(attempt.chapterId)}
        title={getById(catalog.quizSets, attempt.quizSetId).title}
        caption={`${getChapterTitle(catalog, attempt.chapterId)} · ${dateText}`}
      />
      <StackedBar total={questionCount} segments={[{ value: correctCount, color: 'tests' }]} />
      <FigureRow
        figures={[
          { label: 'Score', value: formatFraction(correctCount, questionCount) },
          {
            label: 'Percentage',
            value: formatPercent(getTestPercent({ correctCount, questionCount })),
          },
          { label: 'Time taken', value: formatDuration(attempt.elapsedMs) },
        ]}
      />
      {hasUnflaggedWrongCards ? (
        <Button
          label="Flag all wrong"
          icon="flag"
          variant="secondary"
          onPress={() => dispatch(flagWrongAnswers(attempt))}
        />
      ) : (
        <Note
          icon="circleCheck"
          tint="green"
          text={
            correctCount === questionCount
              ? 'No wrong answers'
              : 'The cards you got wrong are flagged'
          }
        />
      )}
    </Surface>
  );
}
