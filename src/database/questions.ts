import type { Question } from '../domain/content';
import type { SqlDriver } from './sqlDriver';

interface StoredQuestion {
  id: string;
  quiz_set_id: string;
  chapter_id: number;
  card_id: string;
  stem: string;
  options: string;
  correct_index: number;
  explanation: string | null;
}

function mapStoredQuestion(row: StoredQuestion): Question {
  return {
    id: row.id,
    quizSetId: row.quiz_set_id,
    chapterId: row.chapter_id,
    cardId: row.card_id,
    stem: row.stem,
    options: JSON.parse(row.options),
    correctIndex: row.correct_index,
    explanation: row.explanation,
  };
}

/** Without `contentVersion`, returns the questions of the current content. */
export async function listQuestions(
  driver: SqlDriver,
  quizSetId: string,
  contentVersion?: number,
): Promise<Question[]> {
  const rows = await driver.runQuery<StoredQuestion>(
    `SELECT * FROM question
    WHERE content_version = coalesce(?, (SELECT version FROM content_import)) AND quiz_set_id = ?
    ORDER BY sort_order`,
    [contentVersion ?? null, quizSetId],
  );
  return rows.map(mapStoredQuestion);
}
