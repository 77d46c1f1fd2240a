import { formatQuantity, formatInteger } from './format';

export const MAX_LENGTHS = { front: 500, back: 2000, comment: 1000 };
const MAX_IMAGE_BYTES = 5 * 1024 * 1024;

export type CardTextField = keyof typeof MAX_LENGTHS;

/** The editor's values, exactly as typed. */
export interface CardDraft {
  chapterId: number | null;
  front: string;
  back: string;
  comment: string;
  imageDataUrl: string | null;
}

export type CardDraftErrors = Record<CardTextField | 'chapterId', string | null>;

// Avoids the `u` flag, which Babel compiles to a pattern that also consumes the previous character.
const SURROGATE_PAIR_OR_LONE_SURROGATE = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;
const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{Cc}]/u;

/** Trims `text` and removes what SQLite cannot store: NUL characters and lone surrogates. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').replace(SURROGATE_PAIR_OR_LONE_SURROGATE, '$1').trim();
}

/** Counts composed code points, so an accented letter or a simple emoji counts once. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}

/** Returns the message to show at the field, or null if `typedText` is valid. */
export function validateTextField(field: CardTextField, typedText: string): string | null {
  const text = sanitizeText(typedText);
  if (field !== 'comment' && !VISIBLE_CHARACTER.test(text)) {
    return `The ${field} can't be empty`;
  }
  const excessCount = countCharacters(text) - MAX_LENGTHS[field];
  if (excessCount > 0) {
    const limit = formatInteger(MAX_LENGTHS[field]);
    return `The ${field} is ${formatQuantity(excessCount, 'character')} over the limit of ${limit}`;
  }
  return null;
}

export function validateCardDraft(draft: CardDraft): CardDraftErrors {
  return {
    front: validateTextField('front', draft.front),
    back: validateTextField('back', draft.back),
    chapterId: draft.chapterId === null ? 'Choose a chapter' : null,
    comment: validateTextField('comment', draft.comment),
  };
}

/** Returns the reason to refuse the image, or null if it is acceptable. */
export function validateImage(dataUrl: string): string | null {
  const base64Length = dataUrl.length - dataUrl.indexOf(',') - 1;
  const paddingLength = dataUrl.slice(-2).split('=').length - 1;
  const byteCount = (base64Length * 3) / 4 - paddingLength;
  return byteCount > MAX_IMAGE_BYTES ? 'This image is over 5 MB. Choose a smaller one.' : null;
}
