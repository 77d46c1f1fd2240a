import {
  sanitizeText,
  validateCardDraft,
  validateImage,
  validateTextField,
} from './cardValidation';

test.each([
  ['front', 500, 'The front is 1 character over the limit of 500'],
  ['back', 2000, 'The back is 1 character over the limit of 2,000'],
  ['comment', 1000, 'The comment is 1 character over the limit of 1,000'],
])('the %s holds %i characters after trimming', (field, limit, expectedMessage) => {
  expect(validateTextField(field, ` ${'a'.repeat(limit)}\n`)).toBeNull();
  expect(validateTextField(field, 'a'.repeat(limit + 1))).toBe(expectedMessage);
});

test.each([
  ['an emoji', '🫀'],
  ['a decomposed accented letter', 'e\u0301'],
])('%s counts as one character', (_description, character) => {
  expect(validateTextField('front', character.repeat(500))).toBeNull();
  expect(validateTextField('front', character.repeat(501))).toContain('1 character over');
});

test('a megabyte of text is refused with its excess', () => {
  expect(validateTextField('back', 'a'.repeat(1_000_000))).toContain('998,000 characters over');
});

test.each([
  ['nothing', ''],
  ['whitespace', ' \n\t\u00a0'],
  ['zero-width characters', '\u200b\u200f'],
  ['control characters', '\0\u0007'],
])('a back of %s is empty', (_description, text) => {
  expect(validateTextField('back', text)).toBe("The back can't be empty");
});

test('a blank draft has an error at each required field', () => {
  const draft = { chapterId: null, front: '', back: '', comment: '', imageDataUrl: null };

  expect(validateCardDraft(draft)).toEqual({
    front: "The front can't be empty",
    back: "The back can't be empty",
    chapterId: 'Choose a chapter',
    comment: null,
  });
});

test('sanitizing removes NUL and lone surrogates but keeps emoji and line breaks', () => {
  expect(sanitizeText(' a\0b\ud83e\n🫀 \udec0c ')).toBe('ab\n🫀 c');
});

test('an image may be 5 MB but not one byte more', () => {
  const createDataUrl = byteCount => `data:image/jpeg;base64,${btoa('x'.repeat(byteCount))}`;
  const maxByteCount = 5 * 1024 * 1024;

  expect(validateImage(createDataUrl(maxByteCount))).toBeNull();
  expect(validateImage(createDataUrl(maxByteCount + 1))).toContain('over 5 MB');
});
