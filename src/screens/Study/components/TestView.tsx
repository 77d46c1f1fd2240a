import { useEffect } from 'react';
import { AppText } from '../../../components/atoms/AppText';
import { Surface } from '../../../components/atoms/Surface';
import { TapGuard } from '../../../components/atoms/TapGuard';
import { FooterBar, FooterButton } from '../../../components/templates/FooterBar';
import type { Card } from '../../../domain/card';
import { getAt, getById } from '../../../domain/collections';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useAppDispatch } from '../../../store/hooks';
import { updateTest, type ActiveTest } from '../../../store/slices/session';
import { answerQuestion, pauseTestTimer, resumeTestTimer } from '../../../store/thunks/takeTest';
import { buildQuestionSpeech } from '../helpers';
import { AnswerOption } from './AnswerOption';
import { AnswerScrollView } from './AnswerScrollView';
import { CardComment } from './CardComment';
import { SessionProgress } from './SessionProgress';
import { StudyToolbar } from './StudyToolbar';

interface TestViewProps {
  test: ActiveTest;
  cards: Card[];
}

export function TestView({ test: { attempt, questionIndex }, cards }: TestViewProps) {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const isScreenActive = useIsScreenActive();
  const question = getAt(attempt.questions, questionIndex);
  const card = getById(cards, question.cardId);
  const answer = attempt.answers[questionIndex];
  const isLastQuestion = questionIndex === attempt.questions.length - 1;
  const verdict = answer?.correct ? 'Correct' : 'Wrong';
  useAnnouncement(answer ? `${verdict}. ${question.explanation ?? ''}` : null);

  useEffect(() => {
    if (!isScreenActive) {
      return;
    }
    dispatch(resumeTestTimer());
    return () => dispatch(pauseTestTimer());
  }, [dispatch, isScreenActive]);

  function advanceTest(): void {
    if (!isLastQuestion) {
      dispatch(updateTest({ questionIndex: questionIndex + 1 }));
    } else if (navigation.isFocused()) {
      navigation.replace('TestResults', { attemptId: attempt.id });
    }
  }

  return (
    <>
      <SessionProgress mode="test" position={questionIndex} total={attempt.questions.length} />
      <AnswerScrollView key={question.id}>
        {handleAnswerLayout => (
          <TapGuard>
            <Surface>
              <AppText variant="header" testID="question-stem">
                {question.stem}
              </AppText>
            </Surface>
            {question.options.map((_, index) => (
              <AnswerOption
                key={index}
                question={question}
                index={index}
                answer={answer}
                onChoose={() => dispatch(answerQuestion(questionIndex, index))}
              />
            ))}
            {answer && (
              <Surface gap="xs" onLayout={handleAnswerLayout}>
                <AppText variant="section" color={answer.correct ? 'green' : 'red'}>
                  {verdict}
                </AppText>
                {question.explanation !== null && <AppText>{question.explanation}</AppText>}
                <CardComment card={card} />
              </Surface>
            )}
          </TapGuard>
        )}
      </AnswerScrollView>
      <StudyToolbar
        card={card}
        speech={buildQuestionSpeech(question, answer !== undefined)}
        isAnswerHidden={!answer}
      />
      <FooterBar>
        <FooterButton
          label={isLastQuestion ? 'See results' : 'Next'}
          disabled={!answer}
          onPress={advanceTest}
        />
      </FooterBar>
    </>
  );
}
