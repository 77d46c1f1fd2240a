import type { CardEdit } from '../domain/card';
import type { SearchSort } from '../domain/search/query';
import { buildFrontKey, buildSearchText } from '../domain/search/searchKeys';
import { CHAPTER_AND_TOPIC_JOINS, TOPIC_ORDER } from './cardQueries';
import { queryJsonArray } from './sql';
import type { SqlCommand, SqlDriver } from './sqlDriver';

const SORT_ORDERS: Record<SearchSort, string> = {
  topic: TOPIC_ORDER,
  alphabetical: 'card_search.front_key, card.id',
};

/** Must run in the same transaction as any change to the displayed text of `cards`. */
export function buildSearchIndexCommand(
  cards: Pick<CardEdit, 'id' | 'front' | 'back'>[],
): SqlCommand {
  return {
    sql: 'REPLACE INTO card_search (card_id, front_key, search_text) VALUES (?, ?, ?)',
    parameterRows: cards.map(({ id, front, back }) => [
      id,
      buildFrontKey(front),
      buildSearchText(front, back),
    ]),
  };
}

function buildLikePattern(term: string): string {
  return `%${term.replace(/[\\%_]/g, '\\$&')}%`;
}

export async function searchCardIds(
  driver: SqlDriver,
  terms: string[],
  sort: SearchSort,
): Promise<string[]> {
  if (terms.length === 0) {
    return [];
  }
  return queryJsonArray(
    driver,
    'id',
    `SELECT card.id FROM card_search CROSS JOIN card ON card.id = card_search.card_id
    ${CHAPTER_AND_TOPIC_JOINS}
    WHERE ${terms.map(() => "search_text LIKE ? ESCAPE '\\'").join(' AND ')}
    ORDER BY ${SORT_ORDERS[sort]}`,
    terms.map(buildLikePattern),
  );
}

export async function hasDuplicateFront(
  driver: SqlDriver,
  { id, chapterId, front }: Pick<CardEdit, 'id' | 'chapterId' | 'front'>,
): Promise<boolean> {
  const rows = await driver.runQuery(
    `SELECT 1 FROM card JOIN card_search ON card_search.card_id = card.id
    WHERE card.chapter_id = ? AND card.id <> ? AND card_search.front_key = ? LIMIT 1`,
    [chapterId, id, buildFrontKey(front)],
  );
  return rows.length > 0;
}
