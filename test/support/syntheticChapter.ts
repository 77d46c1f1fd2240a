import type { ChapterContent } from '../../src/domain/content';

const MAX_QUESTIONS_PER_QUIZ = 4;

/**
 * Creates a chapter with one topic and quiz set per element of `topicCardCounts`. Ids count from
 * 1: `c-1-2-3` is card 3 of topic `t-1-2`, and question `q-1-2-3` of quiz set `s-1-2` tests it.
 */
export function createSyntheticChapter(chapterId: number, topicCardCounts: number[]) {
  const chapter = { id: chapterId, title: `Chapter ${chapterId}` };
  const content: ChapterContent = { chapter, topics: [], cards: [], quizSets: [], questions: [] };

  topicCardCounts.forEach((cardCount, topicIndex) => {
    const topicKey = `${chapterId}-${topicIndex + 1}`;
    const topicId = `t-${topicKey}`;
    const quizSetId = `s-${topicKey}`;
    content.topics.push({ id: topicId, title: `Topic ${topicKey}` });
    content.quizSets.push({ id: quizSetId, chapterId, topicId, title: `Quiz ${topicKey}` });

    const cardKeys = Array.from({ length: cardCount }, (_, index) => `${topicKey}-${index + 1}`);
    for (const key of cardKeys) {
      const text = { front: `Front ${key}`, back: `Back ${key}` };
      content.cards.push({ id: `c-${key}`, chapterId, topicId, ...text });
    }
    for (const key of cardKeys.slice(0, MAX_QUESTIONS_PER_QUIZ)) {
      content.questions.push({
        id: `q-${key}`,
        quizSetId,
        chapterId,
        cardId: `c-${key}`,
        stem: `Stem ${key}`,
        options: ['First', 'Second', 'Third', 'Fourth'],
        correctIndex: 0,
        explanation: `Explanation ${key}`,
      });
    }
  });
  return content;
}
