import { buildScoreSeries } from '../../src/domain/progress/scoreSeries';
import { TIME_RANGES } from '../../src/domain/progress/timeRange';
import { listTopicProgress } from '../../src/domain/progress/topicProgress';
import { countWorkCards, listWorkCardIds, WORK_GROUPS } from '../../src/domain/progress/workGroups';
import { loadReport } from '../support/storeActions';
import { roundScore } from './replay/expectedPerformance';

export function listIds(items) {
  return items.map(item => item.id);
}

async function loadChapterFigures(app, chapter, today) {
  const { id, title, isSelected, testResults, counts, tests, score, isRankable } = chapter;
  const entries = await app.repository.listCardProgress(id);
  return {
    id,
    title,
    isSelected,
    testResults,
    counts,
    tests,
    isRankable,
    score: roundScore(score),
    topics: listTopicProgress(chapter).map(({ quizSet, ...topic }) => ({
      ...topic,
      quizSetId: quizSet?.id ?? null,
      score: roundScore(topic.score),
    })),
    workGroups: WORK_GROUPS.map(group => ({
      group,
      cardCount: countWorkCards(chapter.buckets, { group }, today),
      cardIds: listWorkCardIds(entries, { group }, today),
    })),
  };
}

async function loadSuggestionFigures(app, { kind, chapter, quiz, criteria, cardCount }, today) {
  if (kind !== 'cards') {
    return { kind, chapterId: chapter.id, quizSetId: quiz.quizSet.id };
  }
  const entries = await app.repository.listCardProgress(chapter.id);
  const cardIds = listWorkCardIds(entries, criteria, today).slice(0, cardCount);
  return { kind, chapterId: chapter.id, group: criteria.group, cardCount, cardIds };
}

function pickStudyCounts({ viewCount, ratingCount, knownCount, testCount }) {
  return { viewCount, ratingCount, knownCount, testCount };
}

/** Returns the app's figures in the shape that `computeExpectedFigures` uses. */
export async function loadActualFigures(app) {
  const report = await loadReport(app);
  const { today, selection } = report;
  const { ranking, suggestion, testResults } = selection;
  const getStatistics = range => buildScoreSeries(testResults, range, today)?.statistics ?? null;
  return {
    ...report,
    calendar: report.calendar.map(entry => ({
      ...entry,
      total: entry.total && pickStudyCounts(entry.total),
    })),
    chapters: await Promise.all(
      report.chapters.map(chapter => loadChapterFigures(app, chapter, today)),
    ),
    selection: {
      ...selection,
      chapters: listIds(selection.chapters),
      ranking: {
        status: ranking.status,
        ranked: listIds(ranking.ranked),
        unranked: listIds(ranking.unranked),
        strongest: listIds(ranking.strongest),
        weakest: listIds(ranking.weakest),
      },
      suggestion: suggestion && (await loadSuggestionFigures(app, suggestion, today)),
      scoreStatistics: Object.fromEntries(TIME_RANGES.map(range => [range, getStatistics(range)])),
    },
  };
}
