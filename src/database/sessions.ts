import type { Moment } from '../domain/calendar';
import type { CardFilter } from '../domain/card';
import {
  isSessionComplete,
  type CardMode,
  type CardSession,
  type Session,
} from '../domain/session';
import { createCommand, type SqlBoolean } from './sql';
import type { SqlCommand, SqlDriver } from './sqlDriver';

type SessionRow =
  | { mode: 'test'; chapter_id: number; attempt_id: string }
  | {
      mode: CardMode;
      chapter_id: number | null;
      card_filter: CardFilter;
      is_fixed_set: SqlBoolean;
      order_seed: number;
      position: number;
      known_count: number;
      unknown_count: number;
      card_ids: string;
    };

export const CLEAR_SESSION_COMMAND = createCommand('DELETE FROM session');

function mapSessionRow(row: SessionRow): Session {
  if (row.mode === 'test') {
    return { mode: row.mode, chapterId: row.chapter_id, attemptId: row.attempt_id };
  }
  return {
    mode: row.mode,
    chapterId: row.chapter_id,
    filter: row.card_filter,
    isFixedSet: row.is_fixed_set === 1,
    orderSeed: row.order_seed,
    cardIds: JSON.parse(row.card_ids),
    cursor: {
      position: row.position,
      knownCount: row.known_count,
      unknownCount: row.unknown_count,
    },
  };
}

export function buildSessionCommands(session: Session, { isoTime }: Moment): SqlCommand[] {
  if (session.mode === 'test') {
    return [
      CLEAR_SESSION_COMMAND,
      createCommand(
        'INSERT INTO session (id, mode, chapter_id, attempt_id, updated_at) VALUES (1, ?, ?, ?, ?)',
        [session.mode, session.chapterId, session.attemptId, isoTime],
      ),
    ];
  }
  return [
    CLEAR_SESSION_COMMAND,
    createCommand(
      `INSERT INTO session (id, mode, chapter_id, card_filter, is_fixed_set, order_seed, position,
        known_count, unknown_count, updated_at)
      VALUES (1, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        session.mode,
        session.chapterId,
        session.filter,
        Number(session.isFixedSet),
        session.orderSeed,
        session.cursor.position,
        session.cursor.knownCount,
        session.cursor.unknownCount,
        isoTime,
      ],
    ),
    createCommand('INSERT INTO session_card_order (session_id, card_ids) VALUES (1, ?)', [
      JSON.stringify(session.cardIds),
    ]),
  ];
}

export function buildCursorCommand(session: CardSession, { isoTime }: Moment): SqlCommand {
  if (isSessionComplete(session)) {
    return CLEAR_SESSION_COMMAND;
  }
  const { position, knownCount, unknownCount } = session.cursor;
  return createCommand(
    'UPDATE session SET position = ?, known_count = ?, unknown_count = ?, updated_at = ?',
    [position, knownCount, unknownCount, isoTime],
  );
}

export async function loadSession(driver: SqlDriver): Promise<Session | null> {
  const [row] = await driver.runQuery<SessionRow>(
    'SELECT * FROM session LEFT JOIN session_card_order ON session_id = session.id',
  );
  return row ? mapSessionRow(row) : null;
}

export function saveSession(driver: SqlDriver, session: Session, moment: Moment): Promise<void> {
  return driver.runBatch(buildSessionCommands(session, moment));
}

export function saveSessionCursor(
  driver: SqlDriver,
  session: CardSession,
  moment: Moment,
): Promise<void> {
  return driver.runBatch([buildCursorCommand(session, moment)]);
}

export function clearTestSession(driver: SqlDriver, attemptId: string): Promise<void> {
  return driver.runBatch([createCommand('DELETE FROM session WHERE attempt_id = ?', [attemptId])]);
}
