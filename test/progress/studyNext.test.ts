import { allChapters } from '../../content/allChapters';
import { startSuggestion } from '../../src/store/thunks/startSuggestion';
import { dispatchWrite, launchApp } from '../support/headlessApp';
import { createSyntheticChapter } from '../support/syntheticChapter';
import {
  finishActiveTest,
  loadReport,
  masterCards,
  rateActiveCards,
  takeQuiz,
} from '../support/storeActions';

test('following only Study next, always correctly, masters every card and takes every quiz', async () => {
  const app = await launchApp();
  const cardCount = allChapters.flatMap(content => content.cards).length;
  const quizSetIds = allChapters.flatMap(content => content.quizSets).map(quizSet => quizSet.id);

  let report = await loadReport(app);
  // The bound turns a suggestion that never moves on into a failure instead of an endless loop.
  for (let stepCount = 0; stepCount < cardCount; stepCount++) {
    const { suggestion } = report.selection;
    if (suggestion.kind === 'lowestQuiz') {
      break;
    }
    await dispatchWrite(app, startSuggestion(suggestion));
    if (suggestion.kind === 'cards') {
      await rateActiveCards(app, 'known');
    } else {
      await finishActiveTest(app, suggestion.quiz.quizSet.questionCount);
    }
    report = await loadReport(app);
  }

  const takenQuizSetIds = report.selection.testResults.map(result => result.quizSetId);
  expect(report.counts.mastered).toBe(cardCount);
  expect(takenQuizSetIds.toSorted()).toEqual(quizSetIds.toSorted());
});

test('the last step picks the quiz by its latest score, not its best or average', async () => {
  const content = createSyntheticChapter(1, [4, 4]);
  const cardIds = content.cards.map(card => card.id);
  const app = await launchApp({ chapters: [content] });
  await takeQuiz(app, 's-1-1', 2);
  await takeQuiz(app, 's-1-2', 4);
  await takeQuiz(app, 's-1-2', 1);
  await masterCards(app, cardIds);

  const { suggestion } = (await loadReport(app)).selection;

  expect(suggestion).toMatchObject({ kind: 'lowestQuiz', quiz: { quizSet: { id: 's-1-2' } } });
});
