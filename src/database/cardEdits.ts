import type { Moment } from '../domain/calendar';
import type { Card, CardEdit } from '../domain/card';
import type { Mastery } from '../domain/mastery';
import { removeCard } from '../domain/session';
import { buildCommentCommand } from './cardAnnotations';
import { buildSearchIndexCommand } from './cardSearch';
import { buildDayTotalCommand } from './dayTotals';
import { buildSessionCommands, loadSession } from './sessions';
import { createCommand, queryRequiredRow } from './sql';
import type { SqlCommand, SqlDriver } from './sqlDriver';

/** A card as stored, ignoring any override. */
interface StoredCardRow {
  id: string;
  source: Card['source'];
  chapter_id: number;
  front: string;
  back: string;
  mastery: Mastery;
}

const STORED_CARD_SQL = `SELECT card.id, source, card.chapter_id, front, back, mastery
  FROM card JOIN card_state ON card_state.card_id = card.id WHERE card.id = ?`;

function buildOverrideDeleteCommand(cardId: string): SqlCommand {
  return createCommand('DELETE FROM card_override WHERE card_id = ?', [cardId]);
}

function buildOverrideCommand(edit: CardEdit, stored: StoredCardRow, moment: Moment): SqlCommand {
  // An override that equals the original would only hide later content corrections.
  if (edit.front === stored.front && edit.back === stored.back) {
    return buildOverrideDeleteCommand(edit.id);
  }
  return createCommand(
    'REPLACE INTO card_override (card_id, front, back, updated_at) VALUES (?, ?, ?, ?)',
    [edit.id, edit.front, edit.back, moment.isoTime],
  );
}

function buildOwnCardCommands(
  edit: CardEdit,
  stored: StoredCardRow | undefined,
  { isoTime, day }: Moment,
): SqlCommand[] {
  const upsertCommand = createCommand(
    `INSERT INTO card (id, chapter_id, source, sort_order, front, back, created_at, updated_at)
    VALUES (?, ?, 'user', (SELECT max(rowid) + 1 FROM card), ?, ?, ?, ?)
    ON CONFLICT (id) DO UPDATE SET chapter_id = excluded.chapter_id, front = excluded.front,
      back = excluded.back, updated_at = excluded.updated_at`,
    [edit.id, edit.chapterId, edit.front, edit.back, isoTime, isoTime],
  );
  if (stored?.mastery !== 'mastered' || stored.chapter_id === edit.chapterId) {
    return [upsertCommand];
  }
  return [
    upsertCommand,
    buildDayTotalCommand(day, stored.chapter_id, { masteredDelta: -1 }),
    buildDayTotalCommand(day, edit.chapterId, { masteredDelta: 1 }),
  ];
}

function buildImageCommand({ id, imageDataUrl }: CardEdit): SqlCommand {
  return imageDataUrl === null
    ? createCommand('DELETE FROM card_image WHERE card_id = ?', [id])
    : createCommand('REPLACE INTO card_image (card_id, data_url) VALUES (?, ?)', [
        id,
        imageDataUrl,
      ]);
}

export async function saveCard(driver: SqlDriver, edit: CardEdit, moment: Moment): Promise<void> {
  const [stored] = await driver.runQuery<StoredCardRow>(STORED_CARD_SQL, [edit.id]);
  const textCommands =
    stored?.source === 'builtin'
      ? [buildOverrideCommand(edit, stored, moment)]
      : buildOwnCardCommands(edit, stored, moment);
  await driver.runBatch([
    ...textCommands,
    buildSearchIndexCommand([edit]),
    buildCommentCommand(edit.id, edit.comment),
    buildImageCommand(edit),
  ]);
}

export async function deleteOverride(driver: SqlDriver, cardId: string): Promise<void> {
  const stored = await queryRequiredRow<StoredCardRow>(driver, STORED_CARD_SQL, [cardId]);
  await driver.runBatch([buildOverrideDeleteCommand(cardId), buildSearchIndexCommand([stored])]);
}

export async function deleteOwnCard(
  driver: SqlDriver,
  cardId: string,
  moment: Moment,
): Promise<void> {
  const stored = await queryRequiredRow<StoredCardRow>(driver, STORED_CARD_SQL, [cardId]);
  if (stored.source !== 'user') {
    throw new Error(`cardId ${cardId} has source '${stored.source}', expected 'user'`);
  }
  const commands = [createCommand('DELETE FROM card WHERE id = ?', [cardId])];
  if (stored.mastery === 'mastered') {
    commands.push(buildDayTotalCommand(moment.day, stored.chapter_id, { masteredDelta: -1 }));
  }
  // A session left with no card stays saved, so that Resume can report that nothing is left.
  const session = await loadSession(driver);
  const remainingSession = session && session.mode !== 'test' && removeCard(session, cardId);
  if (remainingSession) {
    commands.push(...buildSessionCommands(remainingSession, moment));
  }
  await driver.runBatch(commands);
}
