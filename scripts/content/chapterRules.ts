import type { ChapterContent, Question } from '../../src/domain/content';
import { collectViolations, type RuleResult, type Violation } from './violation';

const MIN_CARD_COUNT = 70;
// Above 200 cards, the first mastered card would round to 0%.
const MAX_CARD_COUNT = 195;
const QUESTIONS_PER_QUIZ_SET = 10;
const MAX_LENGTH_CUE_RATIO = 0.3;

type LengthCue = 'longest' | 'shortest';

function hasLengthCue({ options, correctIndex }: Question, cue: LengthCue): boolean {
  const correctLength = options[correctIndex]?.length ?? 0;
  return options
    .filter((_, index) => index !== correctIndex)
    .every(({ length }) => (cue === 'longest' ? length < correctLength : length > correctLength));
}

function checkLengthCue(questions: Question[], cue: LengthCue): RuleResult {
  const ids = questions.filter(question => hasLengthCue(question, cue)).map(({ id }) => id);
  const maxCount = Math.floor(questions.length * MAX_LENGTH_CUE_RATIO);
  return [
    ids.length <= maxCount,
    `the correct option is the ${cue} in ${ids.length} questions, expected at most ${maxCount}: ${ids.join(' ')}`,
  ];
}

function checkIdFormats(content: ChapterContent): Violation[] {
  const chapterNumber = String(content.chapter.id).padStart(2, '0');
  const formats = [
    { records: content.topics, pattern: `^t-${chapterNumber}-\\d{2}$` },
    { records: content.quizSets, pattern: `^s-${chapterNumber}-\\d{2}$` },
    { records: content.cards, pattern: `^c-${chapterNumber}-\\d{4}$` },
    { records: content.questions, pattern: `^q-${chapterNumber}-\\d{4}$` },
  ];
  return formats.flatMap(({ records, pattern }) =>
    records.flatMap(({ id }) =>
      collectViolations(id, [[new RegExp(pattern).test(id), `id does not match ${pattern}`]]),
    ),
  );
}

function checkQuizSets({ chapter, topics, quizSets, questions }: ChapterContent): Violation[] {
  const topicViolations = topics.flatMap(({ id }) => {
    const count = quizSets.filter(quizSet => quizSet.topicId === id).length;
    return collectViolations(id, [[count === 1, `topic has ${count} quiz sets, expected 1`]]);
  });
  const quizSetViolations = quizSets.flatMap(({ id, chapterId }) => {
    const count = questions.filter(question => question.quizSetId === id).length;
    return collectViolations(id, [
      [chapterId === chapter.id, `chapterId is ${chapterId}, expected ${chapter.id}`],
      [
        count === QUESTIONS_PER_QUIZ_SET,
        `quiz set has ${count} questions, expected ${QUESTIONS_PER_QUIZ_SET}`,
      ],
    ]);
  });
  return [...topicViolations, ...quizSetViolations];
}

export function checkChapter(content: ChapterContent): Violation[] {
  const cardCount = content.cards.length;
  return [
    ...collectViolations(`chapter ${content.chapter.id}`, [
      [
        cardCount >= MIN_CARD_COUNT && cardCount <= MAX_CARD_COUNT,
        `card count is ${cardCount}, expected ${MIN_CARD_COUNT} to ${MAX_CARD_COUNT}`,
      ],
      checkLengthCue(content.questions, 'longest'),
      checkLengthCue(content.questions, 'shortest'),
    ]),
    ...checkIdFormats(content),
    ...checkQuizSets(content),
  ];
}
