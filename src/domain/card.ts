import { sanitizeText, type CardDraft } from './cardValidation';

export const CARD_FILTERS = ['all', 'flagged', 'favourites', 'own'] as const;
export type CardFilter = (typeof CARD_FILTERS)[number];

/** A study filter, or a status that a dashboard total counts. */
export type CardCriterion = CardFilter | 'seen' | 'mastered';

export const CARD_FILTER_LABELS: Record<CardFilter, string> = {
  all: 'All',
  flagged: 'Flagged',
  favourites: 'Favourites',
  own: 'Own cards',
};

export const EMPTY_LIST_MESSAGES: Record<CardCriterion, string> = {
  all: 'No cards yet',
  flagged: 'No flagged cards yet',
  favourites: 'No favourite cards yet',
  own: "You haven't added cards yet",
  seen: 'No cards seen yet',
  mastered: 'No mastered cards yet',
};

export const OWN_CARDS_TOPIC_TITLE = 'My cards';

/** A card as it is displayed: `front` and `back` are the override's, if there is one. */
export interface Card {
  id: string;
  source: 'builtin' | 'user';
  chapterId: number;
  chapterTitle: string;
  topicTitle: string;
  front: string;
  back: string;
  comment: string | null;
  hasOverride: boolean;
  hasImage: boolean;
  isFavourite: boolean;
  isFlagged: boolean;
}

/** Selects the cards of one chapter, or of every chapter if `chapterId` is null. */
export interface CardSelection {
  chapterId: number | null;
  filter: CardFilter;
}

/** Validated editor values. An `id` that no card has yet creates an own card. */
export interface CardEdit {
  id: string;
  chapterId: number;
  front: string;
  back: string;
  comment: string | null;
  imageDataUrl: string | null;
}

export function sanitizeComment(typedText: string): string | null {
  return sanitizeText(typedText) || null;
}

export function createCardEdit(id: string, draft: CardDraft & { chapterId: number }): CardEdit {
  return {
    ...draft,
    id,
    front: sanitizeText(draft.front),
    back: sanitizeText(draft.back),
    comment: sanitizeComment(draft.comment),
  };
}

export function formatShareText({ front, back, chapterTitle, comment }: Card): string {
  const cardText = `${front} — ${back} (${chapterTitle})`;
  return comment === null ? cardText : `${cardText}\n\n${comment}`;
}
