import { applyAnswer, createAttempt, listAnsweredQuestions } from './attempt';
import { createRange, groupBy } from './collections';

const START = { isoTime: '2026-06-15T23:58:00.000Z', day: 20_619 };
const FINISH = { isoTime: '2026-06-16T00:02:00.000Z', day: 20_620 };
const OPTIONS = ['Femur', 'Fibula', 'Patella', 'Tibia'];
const QUESTIONS = OPTIONS.map((_option, correctIndex) => ({
  id: `question-${correctIndex}`,
  quizSetId: 'quiz',
  chapterId: 1,
  cardId: `card-${correctIndex}`,
  stem: 'Which bone?',
  options: OPTIONS,
  correctIndex,
  explanation: null,
}));

function createSeededAttempt(seed) {
  return createAttempt('attempt', QUESTIONS, seed, START);
}

function chooseOptions(chosenOptions) {
  return chosenOptions.reduce(
    (attempt, option, index) =>
      applyAnswer(attempt, attempt.questions[index].options.indexOf(option), 1000, FINISH),
    createSeededAttempt(1),
  );
}

test('shuffling keeps every option and remaps correctIndex', () => {
  for (const seed of createRange(0, 49)) {
    const { questions } = createSeededAttempt(seed);

    expect(questions.map(({ options, correctIndex }) => options[correctIndex])).toEqual(OPTIONS);
    expect(questions.map(({ options }) => options.toSorted())).toEqual(Array(4).fill(OPTIONS));
  }
});

test('shuffling yields all 24 option orders about equally often', () => {
  const questions = createRange(1, 600).flatMap(seed => createSeededAttempt(seed).questions);

  const groups = groupBy(questions, question => question.optionOrder.join());
  const counts = Array.from(groups.values(), group => group.length);

  expect(counts).toHaveLength(24);
  expect(Math.min(...counts)).toBeGreaterThan(65);
  expect(Math.max(...counts)).toBeLessThan(135);
});

test('the last answer finishes the attempt and dates it', () => {
  expect(chooseOptions(OPTIONS.slice(0, 3)).finished).toBeNull();
  expect(chooseOptions(OPTIONS).finished).toEqual(FINISH);
});

test('a finished attempt rejects another answer', () => {
  expect(() => applyAnswer(chooseOptions(OPTIONS), 0, 1000, FINISH)).toThrow(RangeError);
});

test('each wrong answer names the card that it tests', () => {
  const attempt = chooseOptions(['Femur', 'Tibia', 'Patella', 'Fibula']);

  const cardIds = listAnsweredQuestions(attempt, 'wrong').map(({ question }) => question.cardId);

  expect(cardIds).toEqual(['card-1', 'card-3']);
});
