import { isMastered } from './replayEvents';

export function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function isSeen(card) {
  return card.views.length > 0;
}

export function computeExpectedCounts(cards) {
  const masteredCount = cards.filter(isMastered).length;
  return {
    total: cards.length,
    mastered: masteredCount,
    learning: cards.filter(card => isSeen(card) && !isMastered(card)).length,
    new: cards.filter(card => !isSeen(card)).length,
    seen: cards.filter(isSeen).length,
    flagged: cards.filter(card => card.isFlagged).length,
    favourites: cards.filter(card => card.isFavourite).length,
    own: cards.filter(card => card.topicId === null).length,
    masteryPercent: cards.length === 0 ? 0 : Math.round((100 * masteredCount) / cards.length),
  };
}

export function createExpectedResult({ attemptId, quizSetId, chapterId, day, answers, elapsedMs }) {
  const correctCount = answers.filter(isCorrect => isCorrect).length;
  const questionCount = answers.length;
  return { attemptId, quizSetId, chapterId, day, correctCount, questionCount, elapsedMs };
}

function createExpectedOpenTest({ attemptId, quizSetId, chapterId, answers, cardIds }) {
  const answeredCount = answers.length;
  return { attemptId, quizSetId, chapterId, answeredCount, questionCount: cardIds.length };
}

export function computeExpectedStatistics(results) {
  if (results.length === 0) {
    return null;
  }
  const percents = results.map(result => (100 * result.correctCount) / result.questionCount);
  return {
    count: percents.length,
    percentSum: sumValues(percents),
    firstPercent: percents[0],
    latestPercent: percents.at(-1),
    bestPercent: Math.max(...percents),
    averagePercent: sumValues(percents) / percents.length,
  };
}

/** Removes floating-point noise, so that mathematically equal scores compare as equal. */
export function roundScore(score) {
  return Number(score.toFixed(8));
}

function computeExpectedPerformance(cards, results) {
  const counts = computeExpectedCounts(cards);
  const tests = computeExpectedStatistics(results);
  return {
    counts,
    tests,
    score: roundScore(0.5 * counts.masteryPercent + 0.5 * (tests?.averagePercent ?? 0)),
    isRankable: counts.seen >= 10 || results.length >= 1,
  };
}

function listExpectedTopics(state, { topics, quizSets }, cards, results) {
  const builtInTopics = topics.map(topic => {
    const quizSetId = quizSets.find(quizSet => quizSet.topicId === topic.id).id;
    const openAttempt = state.openAttempts.find(attempt => attempt.quizSetId === quizSetId);
    const openTest = openAttempt ? createExpectedOpenTest(openAttempt) : null;
    return { topicId: topic.id, title: topic.title, quizSetId, openTest };
  });
  const ownTopic = { topicId: null, title: 'My cards', quizSetId: null, openTest: null };
  const hasOwnCards = cards.some(card => card.topicId === null);
  return [...builtInTopics, ...(hasOwnCards ? [ownTopic] : [])].map(topic => ({
    ...topic,
    ...computeExpectedPerformance(
      cards.filter(card => card.topicId === topic.topicId),
      results.filter(result => result.quizSetId === topic.quizSetId),
    ),
  }));
}

export function listExpectedChapters(state) {
  return state.library.map(content => {
    const { id, title } = content.chapter;
    const cards = state.cards.filter(card => card.chapterId === id);
    const testResults = state.finishedAttempts
      .filter(attempt => attempt.chapterId === id)
      .map(createExpectedResult);
    return {
      id,
      title,
      isSelected: !state.excludedChapterIds.includes(id),
      testResults,
      topics: listExpectedTopics(state, content, cards, testResults),
      ...computeExpectedPerformance(cards, testResults),
    };
  });
}

function compareChapters(left, right) {
  // A chapter with no test sorts below one that averages 0%.
  const getAverage = chapter => chapter.tests?.averagePercent ?? -1;
  return right.score - left.score || getAverage(right) - getAverage(left);
}

/** Returns chapter ids. `chapters` is in chapter order, which the stable sort keeps for ties. */
export function computeExpectedRanking(chapters) {
  const sortedChapters = chapters.filter(chapter => chapter.isRankable).sort(compareChapters);
  const ranked = sortedChapters.map(chapter => chapter.id);
  const unranked = chapters.filter(chapter => !chapter.isRankable).map(chapter => chapter.id);
  if (ranked.length < 2) {
    return { status: 'tooFew', ranked, unranked, strongest: [], weakest: [] };
  }
  if (new Set(sortedChapters.map(chapter => chapter.score)).size === 1) {
    return { status: 'tied', ranked, unranked, strongest: [], weakest: [] };
  }
  const strongest = ranked.slice(0, Math.min(3, Math.ceil(ranked.length / 2)));
  const weakest = ranked.toReversed().slice(0, Math.min(3, Math.floor(ranked.length / 2)));
  return { status: 'ordered', ranked, unranked, strongest, weakest };
}
