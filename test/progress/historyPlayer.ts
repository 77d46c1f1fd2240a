import { setFavourite, setFlagged } from '../../src/store/thunks/cardActions';
import { deleteOwnCard } from '../../src/store/thunks/editCard';
import { resetProgress } from '../../src/store/thunks/progress';
import { saveSettings } from '../../src/store/thunks/settings';
import { startFixedSet } from '../../src/store/thunks/startCards';
import { restartQuiz, startQuiz } from '../../src/store/thunks/startTest';
import { markCardSeen, rateCard } from '../../src/store/thunks/studyCards';
import { resumeTestTimer } from '../../src/store/thunks/takeTest';
import { dispatchWrite, launchApp } from '../support/headlessApp';
import { answerNextQuestion, getActiveAttempt, saveDraft } from '../support/storeActions';
import { createFixedOffsetClock } from './fixedOffsetClock';
import { DAY_MS } from './replay/expectedDays';
import { computeExpectedFigures } from './replay/expectedFigures';
import { replayEvents, type EventDetails, type StudyEvent } from './replay/replayEvents';

const EVENT_DURATION_MS = 1000;
const HOUR_MS = DAY_MS / 24;

/** Launches an app, runs the actions of `historyArbitrary` on it, and logs events for the replay. */
export async function createHistoryPlayer(library) {
  const clock = createFixedOffsetClock();
  const app = await launchApp({ chapters: library, clock });
  const events: StudyEvent[] = [];

  const computeExpected = () => computeExpectedFigures(library, events, clock.getToday());
  const listCards = predicate => replayEvents(library, events).cards.filter(predicate);
  const listChapterCards = chapterId => listCards(card => card.chapterId === chapterId);
  const isOwnCard = card => card.topicId === null;

  function pickCard(cardIndex, predicate = _card => true) {
    const cards = listCards(predicate);
    return cards[cardIndex % cards.length];
  }

  /** Advances the clock, so that no two events share an instant, then runs `write`. */
  async function runEvent(details: EventDetails, write) {
    clock.advanceTime(EVENT_DURATION_MS);
    await write();
    events.push({ ...details, day: clock.getToday() });
  }

  function dispatchEvent(details: EventDetails, thunk) {
    return runEvent(details, () => dispatchWrite(app, thunk));
  }

  /** Makes one pass over `cardIds` per element of `outcomes`. */
  async function rateInPasses(cardIds, outcomes) {
    for (const isKnown of outcomes) {
      await dispatchWrite(app, startFixedSet(null, cardIds));
      for (const cardId of cardIds) {
        const thunk = rateCard(cardId, isKnown ? 'known' : 'unknown');
        await dispatchEvent({ kind: 'rating', cardId, isKnown }, thunk);
      }
    }
  }

  function saveOwnCard(cardId, chapterId) {
    return runEvent({ kind: 'ownCardSave', cardId, chapterId }, () =>
      saveDraft(app, cardId, { chapterId }),
    );
  }

  /** Leaves the test open if `outcomes` runs out. Without `outcomes`, answers all correctly. */
  async function answerQuiz({ quizSetId, outcomes, isRestart }) {
    const findOpenAttempt = () =>
      replayEvents(library, events).openAttempts.find(attempt => attempt.quizSetId === quizSetId);
    await dispatchWrite(app, isRestart ? restartQuiz(quizSetId) : startQuiz(quizSetId));
    if (isRestart || !findOpenAttempt()) {
      const { id } = getActiveAttempt(app);
      events.push({ kind: 'testStart', attemptId: id, quizSetId, day: clock.getToday() });
    }
    app.dispatch(resumeTestTimer());

    const { attemptId, cardIds, answers } = findOpenAttempt();
    const remainingCount = cardIds.length - answers.length;
    const newAnswers = outcomes?.slice(0, remainingCount) ?? Array(remainingCount).fill(true);
    for (const [index, isCorrect] of newAnswers.entries()) {
      const elapsedMs = (answers.length + index + 1) * EVENT_DURATION_MS;
      await runEvent({ kind: 'answer', attemptId, isCorrect, elapsedMs }, () =>
        answerNextQuestion(app, isCorrect),
      );
    }
  }

  const actionHandlers = {
    answerQuiz,
    async finishQuizzes({ quizSetIds }) {
      for (const quizSetId of quizSetIds) {
        await answerQuiz({ quizSetId });
      }
    },
    rateCard: ({ cardIndex, outcomes }) => rateInPasses([pickCard(cardIndex).id], outcomes),
    rateChapter({ chapterId, outcomes }) {
      const cardIds = listChapterCards(chapterId).map(card => card.id);
      return rateInPasses(cardIds, outcomes);
    },
    async viewCards({ chapterId, cardCount }) {
      for (const { id } of listChapterCards(chapterId).slice(0, cardCount)) {
        await dispatchEvent({ kind: 'view', cardId: id }, markCardSeen(id));
      }
    },
    flagCard({ cardIndex }) {
      const { id, isFlagged } = pickCard(cardIndex);
      const thunk = setFlagged(id, !isFlagged);
      return dispatchEvent({ kind: 'flag', cardId: id, isFlagged: !isFlagged }, thunk);
    },
    favouriteCard({ cardIndex }) {
      const { id, isFavourite } = pickCard(cardIndex);
      const thunk = setFavourite(id, !isFavourite);
      return dispatchEvent({ kind: 'favourite', cardId: id, isFavourite: !isFavourite }, thunk);
    },
    async followStudyNext({ stepCount }) {
      for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
        const { suggestion } = computeExpected().figures.selection;
        if (suggestion?.kind === 'cards') {
          await rateInPasses(suggestion.cardIds, [true]);
        } else if (suggestion) {
          await answerQuiz({ quizSetId: suggestion.quizSetId });
        }
      }
    },
    async addOwnCard({ chapterId, outcomes }) {
      const cardId = `own-${events.length}`;
      await saveOwnCard(cardId, chapterId);
      await rateInPasses([cardId], outcomes);
    },
    async moveOwnCard({ cardIndex, chapterId }) {
      const card = pickCard(cardIndex, isOwnCard);
      if (card) {
        await saveOwnCard(card.id, chapterId);
      }
    },
    async deleteOwnCard({ cardIndex }) {
      const card = pickCard(cardIndex, isOwnCard);
      if (card) {
        await dispatchEvent({ kind: 'ownCardDelete', cardId: card.id }, deleteOwnCard(card.id));
      }
    },
    resetProgress: () => dispatchEvent({ kind: 'reset' }, resetProgress()),
    excludeChapters({ chapterIds: excludedChapterIds }) {
      const thunk = saveSettings({ excludedChapterIds });
      return dispatchEvent({ kind: 'selection', excludedChapterIds }, thunk);
    },
    advanceClock: ({ hours }) => clock.advanceTime(hours * HOUR_MS),
    changeTimeZone: ({ timeZone }) => clock.setTimeZone(timeZone),
  };

  return { app, computeExpected, playAction: action => actionHandlers[action.kind](action) };
}
