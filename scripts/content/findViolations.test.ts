import { createRange } from '../../src/domain/collections';
import { findViolations } from './findViolations';

const OPTIONS = ['Incus', 'Femur', 'Tibia', 'Talus'];

function createValidChapter(chapterId = 1, cardCount = 70) {
  const formatId = (prefix, number) => `${prefix}-0${chapterId}-${String(number).padStart(4, '0')}`;
  const topicId = `t-0${chapterId}-01`;
  const quizSetId = `s-0${chapterId}-01`;
  return {
    chapter: { id: chapterId, title: 'Chapter' },
    topics: [{ id: topicId, title: 'Topic' }],
    quizSets: [{ id: quizSetId, chapterId, topicId, title: 'Quiz' }],
    cards: createRange(1, cardCount).map(number => ({
      id: formatId('c', number),
      chapterId,
      topicId,
      front: `Front ${chapterId}.${number}`,
      back: `Back ${chapterId}.${number}`,
    })),
    questions: createRange(1, 10).map(number => ({
      id: formatId('q', number),
      quizSetId,
      chapterId,
      cardId: formatId('c', number),
      stem: `Stem ${chapterId}.${number}`,
      options: OPTIONS,
      correctIndex: 0,
      explanation: 'Explanation',
    })),
  };
}

/** Serializes `content` with one record per line. */
function createFile(content) {
  const json = JSON.stringify(content).replace(/\{"id":"[^}]*\},?/g, '\n$&\n');
  return { filePath: `0${content.chapter.id}.json`, json };
}

function checkContent(...contents) {
  return findViolations(contents.map(createFile));
}

test('valid chapters of 70 and 195 cards have no violation', () => {
  expect(checkContent(createValidChapter(1, 70), createValidChapter(2, 195))).toEqual([]);
});

test.each([
  ['id does not match ^c-01-\\d{4}$', { id: 'c-1-70' }],
  ['id duplicates c-01-0001', { id: 'c-01-0001' }],
  ['chapterId is 2, expected 1', { chapterId: 2 }],
  ['topicId t-02-01 is not in this chapter', { topicId: 't-02-01' }],
  ['front exceeds 500 characters', { front: 'a'.repeat(501) }],
  ['back exceeds 2000 characters', { back: 'a'.repeat(2001) }],
  ['front is a yes-or-no question', { front: 'Is the femur a long bone?' }],
  ['front is empty', { front: '' }],
  ['front has stray whitespace', { front: 'Femur ' }],
  ['back has stray whitespace', { back: 'Long  bone' }],
  ['back contains the arrow or markup "→"', { back: 'Atrium → ventricle' }],
  ['back contains the arrow or markup "<b>"', { back: '<b>Femur</b>' }],
  ['back needs sub- or superscripts in "CO2"', { back: 'Exhaled CO2' }],
  ['back contains the American spelling "anemia"', { back: 'Pernicious anemia' }],
  ['front duplicates c-01-0001', { front: 'FRÖNT 1.1' }],
  ['back duplicates c-01-0001', { back: 'Back 1.1' }],
])('a card is reported when its %s', (message, changes) => {
  const content = createValidChapter();
  const { id } = Object.assign(content.cards.at(-1), changes);

  expect(checkContent(content)).toEqual([`01.json: ${id}: ${message}`]);
});

test.each([
  ['id does not match ^q-01-\\d{4}$', { id: 'q-02-0010' }],
  ['chapterId is 2, expected 1', { chapterId: 2 }],
  ['quizSetId s-02-01 is not in this chapter', { quizSetId: 's-02-01' }],
  ["cardId c-02-0001 is not in the quiz set's topic", { cardId: 'c-02-0001' }],
  ['cardId c-01-0001 is already tested by q-01-0001', { cardId: 'c-01-0001' }],
  ["stem repeats its card's front", { stem: 'Front 1.10' }],
  ['stem duplicates q-01-0001', { stem: 'Stem 1.1' }],
  ['stem is a "not" or "except" question', { stem: 'Which bone is not in the leg?' }],
  ['stem is empty', { stem: '' }],
  ['options must hold 4 distinct values', { options: OPTIONS.with(3, 'Femur') }],
  ['options[3] is empty', { options: OPTIONS.with(3, '') }],
  [
    'an option refers to the other options or to their order',
    { options: OPTIONS.with(3, 'All of the above') },
  ],
  ['correctIndex 4 is out of range', { correctIndex: 4 }],
  ['explanation is empty', { explanation: null }],
])('a question is reported when %s', (message, changes) => {
  const content = createValidChapter();
  const { id } = Object.assign(content.questions.at(-1), changes);

  expect(checkContent(content)).toContain(`01.json: ${id}: ${message}`);
});

test.each([
  ['t-01-02: topic has 0 quiz sets, expected 1', ({ topics }) => topics.push({ id: 't-01-02' })],
  ['t-2: id does not match ^t-01-\\d{2}$', ({ topics }) => topics.push({ id: 't-2' })],
  ['s-2: id does not match ^s-01-\\d{2}$', ({ quizSets }) => quizSets.push({ id: 's-2' })],
  ['s-01-01: chapterId is 2, expected 1', ({ quizSets }) => (quizSets[0].chapterId = 2)],
  ['s-01-01: quiz set has 9 questions, expected 10', ({ questions }) => questions.pop()],
])('a topic or quiz set is reported as %s', (violation, mutateContent) => {
  const content = createValidChapter();
  mutateContent(content);

  expect(checkContent(content)).toContain(`01.json: ${violation}`);
});

test.each([69, 196])('a chapter of %i cards is reported', cardCount => {
  expect(checkContent(createValidChapter(1, cardCount))).toEqual([
    `01.json: chapter 1: card count is ${cardCount}, expected 70 to 195`,
  ]);
});

test.each([
  ['longest', 'Calcaneus'],
  ['shortest', 'Rib'],
])('a chapter whose correct option is too often the %s is reported', (cue, correctOption) => {
  const content = createValidChapter();
  for (const question of content.questions.slice(0, 4)) {
    question.options = OPTIONS.with(0, correctOption);
  }

  expect(checkContent(content)).toEqual([
    `01.json: chapter 1: the correct option is the ${cue} in 4 questions, expected at most 3: ` +
      'q-01-0001 q-01-0002 q-01-0003 q-01-0004',
  ]);
});

test('a front repeated in another chapter is reported in the later file', () => {
  const laterChapter = createValidChapter(2);
  laterChapter.cards[0].front = 'Front 1.5';

  expect(checkContent(createValidChapter(1), laterChapter)).toEqual([
    '02.json: c-02-0001: front duplicates c-01-0005',
  ]);
});

test('a record that spans two lines is reported', () => {
  const file = createFile(createValidChapter());
  const json = file.json.replace('"front"', '\n"front"');

  expect(findViolations([{ ...file, json }])).toEqual([
    '01.json: c-01-0001: record is not on a line of its own',
  ]);
});

test('malformed JSON is reported with its file', () => {
  expect(findViolations([{ filePath: '01.json', json: '{' }])).toEqual([
    expect.stringMatching(/^01\.json: SyntaxError/),
  ]);
});
