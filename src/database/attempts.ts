import { applyOptionOrder, countCorrectAnswers, type TestAttempt } from '../domain/attempt';
import type { Moment } from '../domain/calendar';
import { getAt } from '../domain/collections';
import { createTestSession } from '../domain/session';
import { buildDayTotalCommand } from './dayTotals';
import { listQuestions } from './questions';
import { buildSessionCommands } from './sessions';
import { createCommand, queryRequiredRow } from './sql';
import type { SqlCommand, SqlDriver } from './sqlDriver';

interface AttemptRow {
  id: string;
  quiz_set_id: string;
  chapter_id: number;
  content_version: number;
  started_at: string;
  finished_at: string | null;
  finished_day: number | null;
  elapsed_ms: number;
  option_orders: string;
  answers: string;
}

export async function findOpenAttemptId(
  driver: SqlDriver,
  quizSetId: string,
): Promise<string | null> {
  const [row] = await driver.runQuery<{ id: string }>(
    'SELECT id FROM test_attempt WHERE quiz_set_id = ? AND finish_order IS NULL',
    [quizSetId],
  );
  return row?.id ?? null;
}

export async function loadAttempt(driver: SqlDriver, attemptId: string): Promise<TestAttempt> {
  const sql = 'SELECT * FROM test_attempt WHERE id = ?';
  const row = await queryRequiredRow<AttemptRow>(driver, sql, [attemptId]);
  const questions = await listQuestions(driver, row.quiz_set_id, row.content_version);
  const optionOrders: number[][] = JSON.parse(row.option_orders);
  const { finished_at: isoTime, finished_day: day } = row;
  return {
    id: row.id,
    quizSetId: row.quiz_set_id,
    chapterId: row.chapter_id,
    startedAt: row.started_at,
    finished: isoTime === null || day === null ? null : { isoTime, day },
    elapsedMs: row.elapsed_ms,
    questions: questions.map((question, index) =>
      applyOptionOrder(question, getAt(optionOrders, index)),
    ),
    answers: JSON.parse(row.answers),
  };
}

export function buildAttemptInsertCommand(attempt: TestAttempt): SqlCommand {
  const { id, quizSetId, chapterId, startedAt, questions } = attempt;
  const optionOrders = questions.map(question => question.optionOrder);
  return createCommand(
    `INSERT INTO test_attempt
      (id, quiz_set_id, chapter_id, started_at, question_count, option_orders, content_version)
    VALUES (?, ?, ?, ?, ?, ?, (SELECT version FROM content_import))`,
    [id, quizSetId, chapterId, startedAt, questions.length, JSON.stringify(optionOrders)],
  );
}

export function addAttempt(driver: SqlDriver, attempt: TestAttempt, moment: Moment): Promise<void> {
  return driver.runBatch([
    createCommand('DELETE FROM test_attempt WHERE quiz_set_id = ? AND finish_order IS NULL', [
      attempt.quizSetId,
    ]),
    buildAttemptInsertCommand(attempt),
    ...buildSessionCommands(createTestSession(attempt), moment),
  ]);
}

/** Stores the answers and, for a finished attempt, its finish and its day total. */
export function buildAnswerCommands(attempt: TestAttempt): SqlCommand[] {
  const { id, chapterId, answers, elapsedMs, finished } = attempt;
  const answersCommand = createCommand(
    'UPDATE test_attempt SET answers = ?, correct_count = ?, elapsed_ms = ? WHERE id = ?',
    [JSON.stringify(answers), countCorrectAnswers(attempt), elapsedMs, id],
  );
  if (finished === null) {
    return [answersCommand];
  }
  return [
    answersCommand,
    createCommand(
      `UPDATE test_attempt SET finished_at = ?, finished_day = ?, finish_order = (
        SELECT coalesce(max(finish_order), 0) + 1 FROM test_attempt WHERE finish_order IS NOT NULL
      ) WHERE id = ?`,
      [finished.isoTime, finished.day, id],
    ),
    buildDayTotalCommand(finished.day, chapterId, { testCount: 1 }),
  ];
}

export async function saveAnswers(driver: SqlDriver, attempt: TestAttempt): Promise<void> {
  // An attempt that a reset or a restart deleted must not reach the day totals or the cards.
  if ((await findOpenAttemptId(driver, attempt.quizSetId)) !== attempt.id) {
    throw new Error(`attempt ${attempt.id} is not the open attempt of ${attempt.quizSetId}`);
  }
  const commands = buildAnswerCommands(attempt);
  if (attempt.finished !== null) {
    commands.push({
      sql: 'UPDATE card_state SET is_missed = ? WHERE card_id = ?',
      parameterRows: attempt.answers.map((answer, index) => [
        Number(!answer.correct),
        getAt(attempt.questions, index).cardId,
      ]),
    });
  }
  return driver.runBatch(commands);
}

export function saveElapsedTime(
  driver: SqlDriver,
  attemptId: string,
  elapsedMs: number,
): Promise<void> {
  const sql = 'UPDATE test_attempt SET elapsed_ms = ? WHERE id = ? AND finish_order IS NULL';
  return driver.runBatch([createCommand(sql, [elapsedMs, attemptId])]);
}
