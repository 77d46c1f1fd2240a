import type { Moment } from './calendar';
import { getAt } from './collections';
import type { Question } from './content';
import { createShuffler } from './shuffle';

/** A question with `options` and `correctIndex` in the order that one attempt displays them. */
export interface ShuffledQuestion extends Question {
  /** For each displayed option, its index in the content file. */
  optionOrder: number[];
}

export interface Answer {
  questionId: string;
  /** An index into the displayed options. */
  chosenIndex: number;
  correct: boolean;
}

export interface TestAttempt {
  id: string;
  quizSetId: string;
  chapterId: number;
  startedAt: string;
  finished: Moment | null;
  /** Foreground time on the test screen. */
  elapsedMs: number;
  questions: ShuffledQuestion[];
  /** In question order; `answers.length` is the attempt's position. */
  answers: Answer[];
}

export function applyOptionOrder(question: Question, optionOrder: number[]): ShuffledQuestion {
  return {
    ...question,
    optionOrder,
    options: optionOrder.map(index => getAt(question.options, index)),
    correctIndex: optionOrder.indexOf(question.correctIndex),
  };
}

/** Creates an open attempt at one quiz set's `questions`, with options shuffled by `seed`. */
export function createAttempt(
  id: string,
  questions: Question[],
  seed: number,
  moment: Moment,
): TestAttempt {
  const { quizSetId, chapterId } = getAt(questions, 0);
  const shuffleItems = createShuffler(seed);
  return {
    id,
    quizSetId,
    chapterId,
    startedAt: moment.isoTime,
    finished: null,
    elapsedMs: 0,
    questions: questions.map(question =>
      applyOptionOrder(question, shuffleItems([...question.options.keys()])),
    ),
    answers: [],
  };
}

/** Answers the next question. The last answer finishes the attempt at `moment`. */
export function applyAnswer(
  attempt: TestAttempt,
  chosenIndex: number,
  elapsedMs: number,
  moment: Moment,
): TestAttempt {
  const question = getAt(attempt.questions, attempt.answers.length);
  const answers = [
    ...attempt.answers,
    { questionId: question.id, chosenIndex, correct: chosenIndex === question.correctIndex },
  ];
  const finished = answers.length === attempt.questions.length ? moment : null;
  return { ...attempt, answers, elapsedMs, finished };
}

export interface AnsweredQuestion {
  question: ShuffledQuestion;
  answer: Answer;
}

export function listAnsweredQuestions(
  { questions, answers }: TestAttempt,
  outcome: 'correct' | 'wrong',
): AnsweredQuestion[] {
  return answers
    .map((answer, index) => ({ question: getAt(questions, index), answer }))
    .filter(({ answer }) => answer.correct === (outcome === 'correct'));
}

export function countCorrectAnswers({ answers }: TestAttempt): number {
  return answers.filter(answer => answer.correct).length;
}
