import type { Moment } from '../domain/calendar';
import type { ContentSource } from '../services/contentSource';
import type { Repository } from '../services/repository';
import {
  addAttempt,
  findOpenAttemptId,
  loadAttempt,
  saveAnswers,
  saveElapsedTime,
} from './attempts';
import { setComment, setFavourite, setFlagged } from './cardAnnotations';
import { deleteOverride, deleteOwnCard, saveCard } from './cardEdits';
import {
  listCardProgress,
  loadCardProgress,
  recordRating,
  recordView,
  resetProgress,
} from './cardProgress';
import { listCardIds, loadCardImage, loadCards } from './cardQueries';
import { hasDuplicateFront, searchCardIds } from './cardSearch';
import { loadCatalog } from './catalog';
import { importContent } from './importContent';
import { migrateSchema } from './migrateSchema';
import { listQuestions } from './questions';
import { clearTestSession, loadSession, saveSession, saveSessionCursor } from './sessions';
import { loadSettings, updateSettings } from './settings';
import { loadSnapshot } from './snapshot';
import type { SqlDriver } from './sqlDriver';

export function createSqliteRepository(driver: SqlDriver, content: ContentSource): Repository {
  let queueTail: Promise<unknown> = Promise.resolve();

  /** Queues each call, so that no write lands between another operation's read and its write. */
  function serializeCalls<Args extends unknown[], Result>(
    operation: (driver: SqlDriver, ...args: Args) => Promise<Result>,
  ) {
    return (...args: Args): Promise<Result> => {
      const result = queueTail.then(() => operation(driver, ...args));
      // The caller handles a rejection of `result`; the queue only waits for it to settle.
      queueTail = result.catch(() => undefined);
      return result;
    };
  }

  return {
    openDatabase: serializeCalls(async (_driver, moment: Moment) => {
      await driver.openConnection();
      await migrateSchema(driver);
      await importContent(driver, content, moment);
    }),
    loadCatalog: serializeCalls(loadCatalog),

    listCardIds: serializeCalls(listCardIds),
    searchCardIds: serializeCalls(searchCardIds),
    loadCards: serializeCalls(loadCards),
    loadCardImage: serializeCalls(loadCardImage),
    hasDuplicateFront: serializeCalls(hasDuplicateFront),

    saveCard: serializeCalls(saveCard),
    deleteOverride: serializeCalls(deleteOverride),
    deleteOwnCard: serializeCalls(deleteOwnCard),
    setFavourite: serializeCalls(setFavourite),
    setFlagged: serializeCalls(setFlagged),
    setComment: serializeCalls(setComment),

    loadSnapshot: serializeCalls(loadSnapshot),
    loadCardProgress: serializeCalls(loadCardProgress),
    listCardProgress: serializeCalls(listCardProgress),
    recordRating: serializeCalls(recordRating),
    recordView: serializeCalls(recordView),
    resetProgress: serializeCalls(resetProgress),

    loadSession: serializeCalls(loadSession),
    saveSession: serializeCalls(saveSession),
    saveSessionCursor: serializeCalls(saveSessionCursor),
    clearTestSession: serializeCalls(clearTestSession),

    listQuestions: serializeCalls(listQuestions),
    findOpenAttemptId: serializeCalls(findOpenAttemptId),
    loadAttempt: serializeCalls(loadAttempt),
    addAttempt: serializeCalls(addAttempt),
    saveAnswers: serializeCalls(saveAnswers),
    saveElapsedTime: serializeCalls(saveElapsedTime),

    loadSettings: serializeCalls(loadSettings),
    updateSettings: serializeCalls(updateSettings),
  };
}
