import { createCardEdit, formatShareText } from './card';

test('an edit trims its text and stores a blank comment as null', () => {
  const draft = {
    chapterId: 1,
    front: ' Front ',
    back: 'Back\n',
    comment: ' ',
    imageDataUrl: null,
  };

  expect(createCardEdit('own', draft)).toMatchObject({
    front: 'Front',
    back: 'Back',
    comment: null,
  });
});

test.each([
  [null, 'Front — Back (Blood)'],
  ['My comment', 'Front — Back (Blood)\n\nMy comment'],
])('a card with comment %j is shared as %j', (comment, expectedText) => {
  const card = { front: 'Front', back: 'Back', chapterTitle: 'Blood', comment };

  expect(formatShareText(card)).toBe(expectedText);
});
