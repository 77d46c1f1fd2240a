import type { ChapterContent, Question } from '../../src/domain/content';
import { buildFrontKey } from '../../src/domain/search/searchKeys';
import { checkText } from './textRules';
import { collectViolations, type RuleResult, type Violation } from './violation';

const OPTION_COUNT = 4;
const ORDER_DEPENDENT_OPTION = /\b(all|none|both|neither) of the(se| above)\b|^none$|^[a-d][.)] /i;
const NEGATIVE_STEM =
  /\bexcept\b|\bwhich( of the following| of these| \w+)? (is|are|does|do) not\b/i;

function checkReferences(question: Question, content: ChapterContent): RuleResult[] {
  const { chapterId, quizSetId, cardId, stem } = question;
  const quizSet = content.quizSets.find(({ id }) => id === quizSetId);
  const card = content.cards.find(({ id }) => id === cardId);
  const firstForCard = content.questions.find(other => other.cardId === cardId);
  return [
    [chapterId === content.chapter.id, `chapterId is ${chapterId}, expected ${content.chapter.id}`],
    [quizSet !== undefined, `quizSetId ${quizSetId} is not in this chapter`],
    [card?.topicId === quizSet?.topicId, `cardId ${cardId} is not in the quiz set's topic`],
    [firstForCard === question, `cardId ${cardId} is already tested by ${firstForCard?.id}`],
    [!card || buildFrontKey(card.front) !== buildFrontKey(stem), "stem repeats its card's front"],
  ];
}

function checkWording({ stem, options, correctIndex, explanation }: Question): RuleResult[] {
  return [
    [
      options.length === OPTION_COUNT && new Set(options).size === OPTION_COUNT,
      `options must hold ${OPTION_COUNT} distinct values`,
    ],
    [options[correctIndex] !== undefined, `correctIndex ${correctIndex} is out of range`],
    [
      !options.some(option => ORDER_DEPENDENT_OPTION.test(option)),
      'an option refers to the other options or to their order',
    ],
    [!NEGATIVE_STEM.test(stem), 'stem is a "not" or "except" question'],
    ...checkText('stem', stem),
    ...checkText('explanation', explanation ?? ''),
    ...options.flatMap((option, index) => checkText(`options[${index}]`, option)),
  ];
}

export function checkQuestions(content: ChapterContent): Violation[] {
  return content.questions.flatMap(question =>
    collectViolations(question.id, [
      ...checkReferences(question, content),
      ...checkWording(question),
    ]),
  );
}
