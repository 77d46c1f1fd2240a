import {
  buildExpectedCalendar,
  computeExpectedMastery,
  computeExpectedScoreStatistics,
  computeExpectedStreak,
} from './expectedDays';
import {
  computeExpectedCounts,
  computeExpectedRanking,
  createExpectedResult,
  isSeen,
  listExpectedChapters,
} from './expectedPerformance';
import { findExpectedSuggestion, listExpectedWorkGroups } from './expectedWork';
import { replayEvents } from './replayEvents';

/** Returns every dashboard figure after `events`, and the name of the Study next step in use. */
export function computeExpectedFigures(library, events, today) {
  const state = replayEvents(library, events);
  const isSelected = ({ chapterId }) => !state.excludedChapterIds.includes(chapterId);
  const chapters = listExpectedChapters(state);
  const selectedChapters = chapters.filter(chapter => chapter.isSelected);
  const testResults = state.finishedAttempts.filter(isSelected).map(createExpectedResult);
  const ranking = computeExpectedRanking(selectedChapters);
  const { step, suggestion } = findExpectedSuggestion(state, chapters, ranking, today);

  const figures = {
    today,
    isEmpty: !state.cards.some(isSeen) && state.finishedAttempts.length === 0,
    counts: computeExpectedCounts(state.cards),
    streak: computeExpectedStreak(state, today),
    calendar: buildExpectedCalendar(state, today),
    chapters: chapters.map(chapter => ({
      ...chapter,
      workGroups: listExpectedWorkGroups(state, chapter.id, today),
    })),
    selection: {
      chapters: selectedChapters.map(chapter => chapter.id),
      counts: computeExpectedCounts(state.cards.filter(isSelected)),
      testResults,
      ranking,
      suggestion,
      scoreStatistics: computeExpectedScoreStatistics(testResults, today),
      ...computeExpectedMastery(state, today),
    },
  };
  return { figures, step };
}
