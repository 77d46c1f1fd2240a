import { computeExpectedStatistics, sumValues } from './expectedPerformance';

export const DAY_MS = 24 * 60 * 60 * 1000;
const MONDAY = 1;

function listDays(firstDay, lastDay) {
  return Array.from({ length: lastDay - firstDay + 1 }, (_, offset) => firstDay + offset);
}

export function computeExpectedStreak({ seenEvents, finishedAttempts }, today) {
  const eventDays = [...seenEvents, ...finishedAttempts].map(event => event.day);
  const studyDays = new Set(eventDays.filter(day => day <= today));
  const countDaysEndingOn = day => (studyDays.has(day) ? 1 + countDaysEndingOn(day - 1) : 0);
  return {
    currentDays: countDaysEndingOn(today) || countDaysEndingOn(today - 1),
    longestDays: Math.max(0, ...[...studyDays].map(countDaysEndingOn)),
  };
}

function computeDayTotal({ seenEvents, finishedAttempts }, day) {
  const views = seenEvents.filter(event => event.day === day);
  const ratings = views.filter(event => event.kind === 'rating');
  const testCount = finishedAttempts.filter(attempt => attempt.day === day).length;
  if (views.length === 0 && testCount === 0) {
    return null;
  }
  const knownCount = ratings.filter(rating => rating.isKnown).length;
  return { viewCount: views.length, ratingCount: ratings.length, knownCount, testCount };
}

export function buildExpectedCalendar(state, today) {
  const isMonday = day => new Date(day * DAY_MS).getUTCDay() === MONDAY;
  const firstDay = listDays(today - 12 * 7 + 1, today).find(isMonday);
  const days = listDays(firstDay, today).map(day => ({ day, total: computeDayTotal(state, day) }));
  const getActivity = ({ total }) => (total ? total.viewCount + 10 * total.testCount : 0);
  const maxActivity = Math.max(...days.map(getActivity));
  return days.map(entry => ({
    ...entry,
    activityLevel: [0, 1, 2, 3].find(level => 3 * getActivity(entry) <= level * maxActivity),
  }));
}

/** After westward travel, changes can be dated after `today`. They count on the last point. */
export function computeExpectedMastery({ masteryChanges, excludedChapterIds }, today) {
  const changes = masteryChanges.filter(({ chapterId }) => !excludedChapterIds.includes(chapterId));
  const sumChanges = isIncluded =>
    sumValues(changes.filter(({ day }) => isIncluded(day)).map(({ change }) => change));
  const countMasteredOn = lastDay =>
    Math.max(
      0,
      sumChanges(day => lastDay === today || day <= lastDay),
    );

  const changeDays = [...new Set(changes.map(({ day }) => day))].filter(
    changeDay => sumChanges(day => day === changeDay) !== 0,
  );
  const days = changeDays.length === 0 ? [] : listDays(Math.min(today, ...changeDays) - 1, today);
  return {
    masteryTrend: days.map(day => ({ day, masteredCount: countMasteredOn(day) })),
    weeklyMasteryChange: countMasteredOn(today) - countMasteredOn(today - 7),
  };
}

export function computeExpectedScoreStatistics(results, today) {
  const computeForLastDays = dayCount =>
    computeExpectedStatistics(results.filter(result => result.day > today - dayCount));
  return {
    fourWeeks: computeForLastDays(28),
    threeMonths: computeForLastDays(92),
    all: computeForLastDays(Infinity),
  };
}
