import { buildAnswerCommands, buildAttemptInsertCommand } from '../../src/database/attempts';
import { buildProgressCommand } from '../../src/database/cardProgress';
import { buildDayTotalCommand } from '../../src/database/dayTotals';
import type { SqlCommand, SqlDriver } from '../../src/database/sqlDriver';
import type { EpochDay } from '../../src/domain/calendar';
import { getAt } from '../../src/domain/collections';
import {
  applyRating,
  getRatingIncrements,
  INITIAL_CARD_PROGRESS,
  type CardProgress,
} from '../../src/domain/mastery';
import type { StudyEvent } from './simulateLearner';

type Increments = ReturnType<typeof getRatingIncrements>;

interface ChapterDayTotal {
  day: EpochDay;
  chapterId: number;
  increments: Increments;
}

function addToTotals(totals: Map<string, ChapterDayTotal>, addition: ChapterDayTotal): void {
  const key = `${addition.day}:${addition.chapterId}`;
  const sums = totals.get(key)?.increments;
  if (!sums) {
    totals.set(key, addition);
    return;
  }
  sums.viewCount += addition.increments.viewCount;
  sums.ratingCount += addition.increments.ratingCount;
  sums.knownCount += addition.increments.knownCount;
  sums.masteredDelta += addition.increments.masteredDelta;
}

/**
 * Stores `events` in a database that has no progress yet. The result equals recording them one at
 * a time through the repository, but it takes one transaction instead of a million.
 */
export async function writeHistory(driver: SqlDriver, events: Iterable<StudyEvent>): Promise<void> {
  const progressByCardId = new Map<string, CardProgress>();
  const getProgress = (cardId: string) => progressByCardId.get(cardId) ?? INITIAL_CARD_PROGRESS;
  const totals = new Map<string, ChapterDayTotal>();
  const attemptCommands: SqlCommand[] = [];

  for (const event of events) {
    if (event.kind === 'rating') {
      const { card, rating, moment } = event;
      const previous = getProgress(card.id);
      const current = applyRating(previous, rating, moment);
      progressByCardId.set(card.id, current);
      const increments = getRatingIncrements(previous, current);
      addToTotals(totals, { day: moment.day, chapterId: card.chapterId, increments });
    } else {
      const { attempt } = event;
      attemptCommands.push(buildAttemptInsertCommand(attempt), ...buildAnswerCommands(attempt));
      attempt.questions.forEach(({ cardId }, index) => {
        const isMissed = !getAt(attempt.answers, index).correct;
        progressByCardId.set(cardId, { ...getProgress(cardId), isMissed });
      });
    }
  }

  await driver.runBatch([
    ...Array.from(progressByCardId, ([cardId, progress]) => buildProgressCommand(cardId, progress)),
    ...Array.from(totals.values(), ({ day, chapterId, increments }) =>
      buildDayTotalCommand(day, chapterId, increments),
    ),
    ...attemptCommands,
  ]);
}
