import { createCommand } from './sql';
import type { SqlCommand, SqlDriver } from './sqlDriver';

export function buildCommentCommand(cardId: string, comment: string | null): SqlCommand {
  return createCommand('UPDATE card_state SET comment = ? WHERE card_id = ?', [comment, cardId]);
}

export function setComment(
  driver: SqlDriver,
  cardId: string,
  comment: string | null,
): Promise<void> {
  return driver.runBatch([buildCommentCommand(cardId, comment)]);
}

export function setFavourite(
  driver: SqlDriver,
  cardId: string,
  isFavourite: boolean,
): Promise<void> {
  const sql = 'UPDATE card_state SET is_favourite = ? WHERE card_id = ?';
  return driver.runBatch([createCommand(sql, [Number(isFavourite), cardId])]);
}

export function setFlagged(
  driver: SqlDriver,
  cardIds: string[],
  isFlagged: boolean,
): Promise<void> {
  return driver.runBatch([
    createCommand(
      'UPDATE card_state SET is_flagged = ? WHERE card_id IN (SELECT value FROM json_each(?))',
      [Number(isFlagged), JSON.stringify(cardIds)],
    ),
  ]);
}
