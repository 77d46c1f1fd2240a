import type { Catalog, Chapter, QuizSet, Topic } from '../domain/content';
import type { SqlDriver } from './sqlDriver';

export async function loadCatalog(driver: SqlDriver): Promise<Catalog> {
  return {
    chapters: await driver.runQuery<Chapter>('SELECT id, title FROM chapter ORDER BY sort_order'),
    topics: await driver.runQuery<Topic>(
      'SELECT id, chapter_id AS chapterId, title FROM topic ORDER BY chapter_id, sort_order',
    ),
    quizSets: await driver.runQuery<QuizSet>(
      `SELECT id, chapter_id AS chapterId, topic_id AS topicId, title,
        question_count AS questionCount
      FROM quiz_set ORDER BY sort_order`,
    ),
  };
}
