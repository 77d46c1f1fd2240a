import { useEffect } from 'react';
import { FooterBar, FooterButton } from '../../components/templates/FooterBar';
import { InnerPage } from '../../components/templates/Page';
import { QueryContent } from '../../components/templates/QueryContent';
import { ScrollContent } from '../../components/templates/ScrollContent';
import { listAnsweredQuestions } from '../../domain/attempt';
import { useLaunchStudy } from '../../hooks/connected/useLaunchStudy';
import { useStoreQuery } from '../../hooks/connected/useStoreQuery';
import { useGoBack } from '../../hooks/useGoBack';
import { useAppDispatch } from '../../store/hooks';
import { startQuiz } from '../../store/thunks/startTest';
import {
  acknowledgeResults,
  loadAttemptReview,
  type AttemptReview,
} from '../../store/thunks/testResults';
import type { ScreenProps } from '../../types/routes';
import { AnswerSection } from './components/AnswerSection';
import { ResultSummary } from './components/ResultSummary';

const LOADING_HEIGHTS = [180, 32, 160, 160];

function ResultsContent({ review }: { review: AttemptReview }) {
  const { attempt, hasOpenRetake, isResumeTarget } = review;
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const launchStudy = useLaunchStudy('replace');

  useEffect(() => {
    if (isResumeTarget) {
      dispatch(acknowledgeResults(attempt.id));
    }
  }, [dispatch, attempt.id, isResumeTarget]);

  return (
    <>
      <ScrollContent>
        <ResultSummary review={review} />
        <AnswerSection title="Wrong answers" items={listAnsweredQuestions(attempt, 'wrong')} />
        <AnswerSection title="Right answers" items={listAnsweredQuestions(attempt, 'correct')} />
      </ScrollContent>
      <FooterBar>
        <FooterButton
          label={hasOpenRetake ? 'Continue retake' : 'Retake'}
          variant="secondary"
          onPress={() => launchStudy(startQuiz(attempt.quizSetId))}
        />
        <FooterButton label="Done" onPress={goBack} />
      </FooterBar>
    </>
  );
}

export function TestResults({ route }: ScreenProps<'TestResults'>) {
  const query = useStoreQuery(loadAttemptReview, route.params.attemptId);
  return (
    <InnerPage title="Test Results">
      <QueryContent query={query} loadingHeights={LOADING_HEIGHTS}>
        {review => <ResultsContent review={review} />}
      </QueryContent>
    </InnerPage>
  );
}
