import type { Question } from '../domain/content';
import { queryRequiredRow } from './sql';
import type { SqlDriver } from './sqlDriver';

interface QuestionRow {
  id: string;
  quiz_set_id: string;
  chapter_id: number;
  card_id: string;
  stem: string;
  options: string;
  correct_index: number;
  explanation: string | null;
}

function mapQuestionRow(row: QuestionRow): Question {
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

/** Returns questions in the order of `questionIds`. */
export async function loadQuestions(driver: SqlDriver, questionIds: string[]): Promise<Question[]> {
  const rows = await driver.runQuery<QuestionRow>(
    `SELECT question.*
    FROM json_each(?) AS requested CROSS JOIN question ON question.id = requested.value
    ORDER BY requested.key`,
    [JSON.stringify(questionIds)],
  );
  return rows.map(mapQuestionRow);
}

export async function listQuestions(driver: SqlDriver, quizSetId: string): Promise<Question[]> {
  const row = await queryRequiredRow<{ question_ids: string }>(
    driver,
    'SELECT question_ids FROM quiz_set WHERE id = ?',
    [quizSetId],
  );
  return loadQuestions(driver, JSON.parse(row.question_ids));
}
