import type { Moment } from '../domain/calendar';
import {
  applyRating,
  applyView,
  getCardStatus,
  getRatingIncrements,
  INITIAL_CARD_PROGRESS,
  type CardProgress,
  type Rating,
} from '../domain/mastery';
import type { CardProgressEntry } from '../domain/progress/workGroups';
import type { CardSession } from '../domain/session';
import { CHAPTER_AND_TOPIC_JOINS, TOPIC_ORDER } from './cardQueries';
import { buildDayTotalCommand } from './dayTotals';
import { buildCursorCommand, CLEAR_SESSION_COMMAND } from './sessions';
import { createCommand, queryRequiredRow, type SqlBoolean } from './sql';
import type { SqlCommand, SqlDriver, SqlValue } from './sqlDriver';

interface CardStateRow {
  card_id: string;
  chapter_id: number;
  topic_id: string | null;
  seen_count: number;
  known_count: number;
  last_rating: Rating | null;
  last_seen_at: string | null;
  last_seen_day: number | null;
  is_missed: SqlBoolean;
}

const SELECT_PROGRESS_SQL = `SELECT card_id, card_state.chapter_id, card_state.topic_id, seen_count,
  known_count, last_rating, last_seen_at, last_seen_day, is_missed FROM card_state`;

const UPDATE_PROGRESS_SQL = `UPDATE card_state SET seen_count = ?, known_count = ?, last_rating = ?,
  last_seen_at = ?, last_seen_day = ?, is_missed = ?, mastery = ?, is_one_rating_from_mastery = ?`;

function mapCardStateRow(row: CardStateRow): CardProgress {
  const { last_seen_at: isoTime, last_seen_day: day } = row;
  return {
    seenCount: row.seen_count,
    knownCount: row.known_count,
    lastRating: row.last_rating,
    lastSeen: isoTime === null || day === null ? null : { isoTime, day },
    isMissed: row.is_missed === 1,
  };
}

function buildProgressParameters(progress: CardProgress): SqlValue[] {
  const status = getCardStatus(progress);
  return [
    progress.seenCount,
    progress.knownCount,
    progress.lastRating,
    progress.lastSeen?.isoTime ?? null,
    progress.lastSeen?.day ?? null,
    Number(status.isMissed),
    status.mastery,
    Number(status.isOneRatingFromMastery),
  ];
}

export function buildProgressCommand(cardId: string, progress: CardProgress): SqlCommand {
  const parameters = [...buildProgressParameters(progress), cardId];
  return createCommand(`${UPDATE_PROGRESS_SQL} WHERE card_id = ?`, parameters);
}

function loadCardStateRow(driver: SqlDriver, cardId: string): Promise<CardStateRow> {
  return queryRequiredRow(driver, `${SELECT_PROGRESS_SQL} WHERE card_id = ?`, [cardId]);
}

export async function loadCardProgress(driver: SqlDriver, cardId: string): Promise<CardProgress> {
  return mapCardStateRow(await loadCardStateRow(driver, cardId));
}

export async function listCardProgress(
  driver: SqlDriver,
  chapterId: number,
): Promise<CardProgressEntry[]> {
  const rows = await driver.runQuery<CardStateRow>(
    `${SELECT_PROGRESS_SQL} JOIN card ON card.id = card_id ${CHAPTER_AND_TOPIC_JOINS}
    WHERE card.chapter_id = ? ORDER BY ${TOPIC_ORDER}`,
    [chapterId],
  );
  return rows.map(row => ({
    cardId: row.card_id,
    topicId: row.topic_id,
    progress: mapCardStateRow(row),
  }));
}

export async function recordRating(
  driver: SqlDriver,
  cardId: string,
  rating: Rating,
  session: CardSession,
  moment: Moment,
): Promise<void> {
  const row = await loadCardStateRow(driver, cardId);
  const previous = mapCardStateRow(row);
  const progress = applyRating(previous, rating, moment);
  await driver.runBatch([
    buildProgressCommand(cardId, progress),
    buildDayTotalCommand(moment.day, row.chapter_id, getRatingIncrements(previous, progress)),
    buildCursorCommand(session, moment),
  ]);
}

export async function recordView(driver: SqlDriver, cardId: string, moment: Moment): Promise<void> {
  const row = await loadCardStateRow(driver, cardId);
  await driver.runBatch([
    buildProgressCommand(cardId, applyView(mapCardStateRow(row), moment)),
    buildDayTotalCommand(moment.day, row.chapter_id, { viewCount: 1 }),
  ]);
}

export function resetProgress(driver: SqlDriver): Promise<void> {
  return driver.runBatch([
    CLEAR_SESSION_COMMAND,
    createCommand('DELETE FROM test_attempt'),
    createCommand('DELETE FROM day_total'),
    createCommand(
      `${UPDATE_PROGRESS_SQL} WHERE seen_count > 0 OR is_missed`,
      buildProgressParameters(INITIAL_CARD_PROGRESS),
    ),
  ]);
}
