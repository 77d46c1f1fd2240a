import { setFavourite, setFlagged } from '../../src/store/thunks/cardActions';
import { saveSettings } from '../../src/store/thunks/settings';
import { startFilteredCards } from '../../src/store/thunks/startCards';
import { startQuiz } from '../../src/store/thunks/startTest';
import { markCardSeen, moveToPosition } from '../../src/store/thunks/studyCards';
import { TEST_IMAGE_DATA_URL } from '../support/fakeDeviceServices';
import { dispatchWrite, launchApp } from '../support/headlessApp';
import { createSyntheticChapter } from '../support/syntheticChapter';
import { answerNextQuestion, masterCards, saveDraft, takeQuiz } from '../support/storeActions';

export const EDITED_CARD_ID = 'c-1-1-1';
/** Has a comment and an image, but its original text. */
export const ANNOTATED_CARD_ID = 'c-1-1-2';
export const OWN_CARD_ID = 'own';
const CUSTOMISED_CARD_IDS = [EDITED_CARD_ID, ANNOTATED_CARD_ID, OWN_CARD_ID];

export function createInitialChapter() {
  return createSyntheticChapter(1, [4, 4]);
}

/** Launches an app, at content version 1, that holds every kind of user data. */
export async function launchPopulatedApp() {
  const app = await launchApp({ chapters: [createInitialChapter()], contentVersion: 1 });
  const annotations = { comment: 'My comment', imageDataUrl: TEST_IMAGE_DATA_URL };
  const [{ front, back }] = await app.repository.loadCards([ANNOTATED_CARD_ID]);
  await saveDraft(app, ANNOTATED_CARD_ID, { ...annotations, front, back });
  await saveDraft(app, EDITED_CARD_ID, { ...annotations, back: 'Edited back' });
  await saveDraft(app, OWN_CARD_ID, { ...annotations, back: 'Own back' });
  for (const cardId of CUSTOMISED_CARD_IDS) {
    await dispatchWrite(app, setFlagged(cardId, true));
    await dispatchWrite(app, setFavourite(cardId, true));
  }
  await dispatchWrite(app, saveSettings({ speechRate: 1.5 }));

  await masterCards(app, CUSTOMISED_CARD_IDS);
  await dispatchWrite(app, markCardSeen('c-1-2-1'));
  await takeQuiz(app, 's-1-1', 3);
  await dispatchWrite(app, startQuiz('s-1-2'));
  await answerNextQuestion(app, true);
  await dispatchWrite(app, startFilteredCards('random', { chapterId: 1, filter: 'all' }));
  await dispatchWrite(app, moveToPosition(2));
  return app;
}

/** Returns what the user wrote or chose. */
export async function loadUserContent({ repository }) {
  return {
    cards: await repository.loadCards(CUSTOMISED_CARD_IDS),
    images: await Promise.all(CUSTOMISED_CARD_IDS.map(cardId => repository.loadCardImage(cardId))),
    settings: await repository.loadSettings(),
  };
}

/** Returns what studying recorded. */
export async function loadStudyRecords({ repository }) {
  const { testResults, openTests, dayTotals } = await repository.loadSnapshot();
  return {
    testResults,
    openTests,
    dayTotals,
    cardProgress: await repository.listCardProgress(1),
    session: await repository.loadSession(),
  };
}
