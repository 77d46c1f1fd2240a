import { describeLatestAndBest } from '../../components/organisms/progressText';
import { formatFraction } from '../../domain/format';
import type { QuizProgress } from '../../domain/progress/topicProgress';
import type { StudyMode } from '../../domain/session';

export const MODE_DESCRIPTIONS: Record<StudyMode, string> = {
  learning: 'Recall each answer, reveal it, and say whether you knew it.',
  handout: 'Read every card with its answer in one list.',
  test: 'Answer multiple-choice questions on one topic.',
  slideshow: 'Cards turn by themselves, and can be read aloud.',
  random: 'Like Learning, with the cards shuffled.',
};

/** Returns the chosen quiz, else the first untaken one, else the first. */
export function findSelectedQuiz(
  quizzes: QuizProgress[],
  chosenId: string | null,
): QuizProgress | undefined {
  return (
    quizzes.find(quiz => quiz.quizSet.id === chosenId) ??
    quizzes.find(quiz => quiz.tests === null) ??
    quizzes[0]
  );
}

export function describeQuiz({ openTest, tests }: QuizProgress): string {
  return openTest
    ? `Unfinished · ${formatFraction(openTest.answeredCount, openTest.questionCount)} answered`
    : describeLatestAndBest(tests);
}
