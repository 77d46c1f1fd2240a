import type { Moment } from '../domain/calendar';
import { groupBy } from '../domain/collections';
import type { BuiltInCard, ChapterContent } from '../domain/content';
import type { ContentSource } from '../services/contentSource';
import { buildSearchIndexCommand } from './cardSearch';
import { createCommand, queryJsonArray } from './sql';
import type { SqlCommand, SqlDriver } from './sqlDriver';

/** Builds an insert that, if the id exists, updates every column except `created_at`. */
function buildUpsertSql(tableName: string, columnList: string): string {
  const columns = columnList.split(', ');
  const assignments = columns
    .filter(column => column !== 'id' && column !== 'created_at')
    .map(column => `${column} = excluded.${column}`);
  return `INSERT INTO ${tableName} (${columnList}) VALUES (${columns.map(() => '?').join(', ')})
    ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;
}

function buildChapterCommands(contents: ChapterContent[]): SqlCommand[] {
  return [
    {
      sql: buildUpsertSql('chapter', 'id, title, sort_order'),
      parameterRows: contents.map(({ chapter }, index) => [chapter.id, chapter.title, index]),
    },
    {
      sql: buildUpsertSql('topic', 'id, chapter_id, title, sort_order'),
      parameterRows: contents.flatMap(({ chapter, topics }) =>
        topics.map((topic, index) => [topic.id, chapter.id, topic.title, index]),
      ),
    },
  ];
}

function buildCardCommand(cards: BuiltInCard[], { isoTime }: Moment): SqlCommand {
  return {
    sql: buildUpsertSql(
      'card',
      'id, chapter_id, topic_id, source, sort_order, front, back, created_at, updated_at',
    ),
    parameterRows: cards.map(({ id, chapterId, topicId, front, back }, index) => [
      id,
      chapterId,
      topicId,
      'builtin',
      index,
      front,
      back,
      isoTime,
      isoTime,
    ]),
  };
}

function buildQuizCommands(contents: ChapterContent[], version: number): SqlCommand[] {
  const quizSets = contents.flatMap(content => content.quizSets);
  const questions = contents.flatMap(content => content.questions);
  const questionsByQuizSet = groupBy(questions, question => question.quizSetId);
  return [
    {
      sql: buildUpsertSql(
        'quiz_set',
        'id, chapter_id, topic_id, title, sort_order, question_count',
      ),
      parameterRows: quizSets.map(({ id, chapterId, topicId, title }, index) => {
        const questionCount = questionsByQuizSet.get(id)?.length ?? 0;
        return [id, chapterId, topicId, title, index, questionCount];
      }),
    },
    createCommand(
      'DELETE FROM question WHERE content_version NOT IN (SELECT content_version FROM test_attempt)',
    ),
    {
      sql: `INSERT INTO question (content_version, sort_order, id, quiz_set_id, chapter_id, card_id,
        stem, options, correct_index, explanation) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      parameterRows: questions.map((question, index) => [
        version,
        index,
        question.id,
        question.quizSetId,
        question.chapterId,
        question.cardId,
        question.stem,
        JSON.stringify(question.options),
        question.correctIndex,
        question.explanation,
      ]),
    },
  ];
}

/**
 * Imports `source` if it is newer than the stored content. The rows and the version are one
 * transaction. Built-in rows are updated by id; no card is deleted and no user data is written.
 */
export async function importContent(
  driver: SqlDriver,
  source: ContentSource,
  moment: Moment,
): Promise<void> {
  const [imported] = await driver.runQuery<{ version: number }>(
    'SELECT version FROM content_import',
  );
  if (imported && imported.version >= source.version) {
    return;
  }

  const contents = await source.loadChapters();
  const cards = contents.flatMap(content => content.cards);
  const overriddenIds = new Set(
    await queryJsonArray<string>(driver, 'card_id', 'SELECT card_id FROM card_override'),
  );
  await driver.runBatch([
    ...buildChapterCommands(contents),
    buildCardCommand(cards, moment),
    buildSearchIndexCommand(cards.filter(card => !overriddenIds.has(card.id))),
    ...buildQuizCommands(contents, source.version),
    createCommand('REPLACE INTO content_import (id, version) VALUES (1, ?)', [source.version]),
  ]);
}
