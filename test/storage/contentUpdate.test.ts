import { restoreOriginal } from '../../src/store/thunks/editCard';
import { dispatchWrite, relaunchApp } from '../support/headlessApp';
import {
  ANNOTATED_CARD_ID,
  createInitialChapter,
  EDITED_CARD_ID,
  launchPopulatedApp,
  loadStudyRecords,
  loadUserContent,
} from './populatedApp';
import { createSyntheticChapter } from '../support/syntheticChapter';
import { loadReport, takeQuiz } from '../support/storeActions';

let app;

beforeEach(async () => {
  app = await launchPopulatedApp();
});

function createCorrectedChapter() {
  const content = createInitialChapter();
  return {
    ...content,
    cards: content.cards.map(card => ({ ...card, back: 'Corrected back' })),
    questions: content.questions.map(question => ({
      ...question,
      stem: 'Corrected stem',
      correctIndex: 2,
    })),
  };
}

function updateContent(content) {
  return relaunchApp(app, { chapters: [content], contentVersion: 2 });
}

test('a correction changes only the unedited text, keeping edits, comments, images and own cards', async () => {
  const { cards, images, settings } = await loadUserContent(app);
  const [editedCard, annotatedCard, ownCard] = cards;

  const updatedApp = await updateContent(createCorrectedChapter());

  expect(await loadUserContent(updatedApp)).toEqual({
    cards: [editedCard, { ...annotatedCard, back: 'Corrected back' }, ownCard],
    images,
    settings,
  });
});

test('a correction keeps card progress, attempts, day totals and the session', async () => {
  const updatedApp = await updateContent(createCorrectedChapter());

  expect(await loadStudyRecords(updatedApp)).toEqual(await loadStudyRecords(app));
});

test('a corrected question has its new stem and answer key', async () => {
  const { repository } = await updateContent(createCorrectedChapter());

  const [question] = await repository.listQuestions('s-1-1');

  expect(question).toMatchObject({ id: 'q-1-1-1', stem: 'Corrected stem', correctIndex: 2 });
});

test('search finds the corrected text, except on a card that the user edited', async () => {
  const { repository } = await updateContent(createCorrectedChapter());

  const cardIds = await repository.searchCardIds(['corrected'], 'topic');

  expect(cardIds).toContain(ANNOTATED_CARD_ID);
  expect(cardIds).not.toContain(EDITED_CARD_ID);
  expect(await repository.searchCardIds(['edited'], 'topic')).toEqual([EDITED_CARD_ID]);
});

test('restoring an edited card gives the corrected text', async () => {
  const updatedApp = await updateContent(createCorrectedChapter());

  const card = await dispatchWrite(updatedApp, restoreOriginal(EDITED_CARD_ID));

  expect(card).toMatchObject({ back: 'Corrected back', comment: 'My comment', isFlagged: true });
});

test('an added card starts as new', async () => {
  const { counts } = await loadReport(app);

  const updatedApp = await updateContent(createSyntheticChapter(1, [5, 4]));

  expect((await loadReport(updatedApp)).counts).toMatchObject({
    total: counts.total + 1,
    new: counts.new + 1,
  });
});

test('a card moved to another topic takes its progress along', async () => {
  const content = createInitialChapter();
  content.cards.find(card => card.id === ANNOTATED_CARD_ID).topicId = 't-1-2';
  const progress = await app.repository.loadCardProgress(ANNOTATED_CARD_ID);

  const { repository } = await updateContent(content);

  expect(await repository.listCardProgress(1)).toContainEqual({
    cardId: ANNOTATED_CARD_ID,
    topicId: 't-1-2',
    progress,
  });
});

test('a dropped question stays in the open attempt and is absent from the next', async () => {
  const content = createInitialChapter();
  const questions = content.questions.filter(question => question.id !== 'q-1-2-4');

  const updatedApp = await updateContent({ ...content, questions });

  expect((await takeQuiz(updatedApp, 's-1-2', 0)).answers).toHaveLength(4);
  expect((await takeQuiz(updatedApp, 's-1-2', 0)).answers).toHaveLength(3);
});

test('a finished attempt keeps its questions as they were asked', async () => {
  const attempt = await takeQuiz(app, 's-1-1', 2);

  const { repository } = await updateContent(createCorrectedChapter());

  expect(await repository.loadAttempt(attempt.id)).toEqual(attempt);
});
