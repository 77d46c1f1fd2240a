import { OWN_CARDS_TOPIC_TITLE, type Card, type CardCriterion } from '../domain/card';
import { queryJsonArray, type SqlBoolean } from './sql';
import type { SqlDriver } from './sqlDriver';

export const CHAPTER_AND_TOPIC_JOINS = `JOIN chapter ON chapter.id = card.chapter_id
  LEFT JOIN topic ON topic.id = card.topic_id`;

/** Needs `CHAPTER_AND_TOPIC_JOINS`. Own cards have no topic and come last in their chapter. */
export const TOPIC_ORDER = 'chapter.sort_order, topic.sort_order NULLS LAST, card.sort_order';

const CONDITIONS: Record<CardCriterion, string> = {
  all: 'TRUE',
  flagged: 'card_state.is_flagged',
  favourites: 'card_state.is_favourite',
  own: 'card_state.topic_id IS NULL',
  seen: "card_state.mastery <> 'new'",
  mastered: "card_state.mastery = 'mastered'",
};

interface CardRow {
  id: string;
  source: Card['source'];
  chapter_id: number;
  chapter_title: string;
  topic_title: string | null;
  front: string;
  back: string;
  comment: string | null;
  has_override: SqlBoolean;
  has_image: SqlBoolean;
  is_favourite: SqlBoolean;
  is_flagged: SqlBoolean;
}

function mapCardRow(row: CardRow): Card {
  return {
    id: row.id,
    source: row.source,
    chapterId: row.chapter_id,
    chapterTitle: row.chapter_title,
    topicTitle: row.topic_title ?? OWN_CARDS_TOPIC_TITLE,
    front: row.front,
    back: row.back,
    comment: row.comment,
    hasOverride: row.has_override === 1,
    hasImage: row.has_image === 1,
    isFavourite: row.is_favourite === 1,
    isFlagged: row.is_flagged === 1,
  };
}

export function listCardIds(
  driver: SqlDriver,
  chapterIds: number[],
  criterion: CardCriterion,
): Promise<string[]> {
  // CROSS JOIN fixes the join order, so the criterion is applied before any card is read.
  return queryJsonArray(
    driver,
    'id',
    `SELECT card.id FROM card_state CROSS JOIN card ON card.id = card_state.card_id
    ${CHAPTER_AND_TOPIC_JOINS}
    WHERE card_state.chapter_id IN (SELECT value FROM json_each(?)) AND ${CONDITIONS[criterion]}
    ORDER BY ${TOPIC_ORDER}`,
    [JSON.stringify(chapterIds)],
  );
}

export async function loadCards(driver: SqlDriver, cardIds: string[]): Promise<Card[]> {
  const rows = await driver.runQuery<CardRow>(
    `SELECT card.id, card.source, card.chapter_id,
      chapter.title AS chapter_title,
      topic.title AS topic_title,
      coalesce(card_override.front, card.front) AS front,
      coalesce(card_override.back, card.back) AS back,
      card_override.card_id IS NOT NULL AS has_override,
      EXISTS (SELECT 1 FROM card_image WHERE card_image.card_id = card.id) AS has_image,
      card_state.comment, card_state.is_favourite, card_state.is_flagged
    FROM json_each(?) AS requested CROSS JOIN card ON card.id = requested.value
    ${CHAPTER_AND_TOPIC_JOINS}
    JOIN card_state ON card_state.card_id = card.id
    LEFT JOIN card_override ON card_override.card_id = card.id
    ORDER BY requested.key`,
    [JSON.stringify(cardIds)],
  );
  return rows.map(mapCardRow);
}

export async function loadCardImage(driver: SqlDriver, cardId: string): Promise<string | null> {
  const [row] = await driver.runQuery<{ data_url: string }>(
    'SELECT data_url FROM card_image WHERE card_id = ?',
    [cardId],
  );
  return row?.data_url ?? null;
}
