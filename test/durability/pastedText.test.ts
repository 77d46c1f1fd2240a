import { screen } from '@testing-library/react-native';
import { DEBOUNCE_MS } from '../../src/hooks/useDebouncedValue';
import { advanceTimers, renderApp, restartApp } from '../support/renderApp';
import { listTexts } from '../support/screenQueries';
import { enterText, pressControl, tapElement, waitForControl } from '../support/userEvents';
import { addComment, fillNewCard, searchCards, startSession } from '../support/userFlows';
import { spyOnCommits } from '../support/writeFaults';

let app;

beforeEach(async () => {
  app = await renderApp();
});

function countExactTexts(expectedText) {
  return listTexts(/./).filter(text => text === expectedText).length;
}

describe.each([
  ['emoji', '🫀 👩🏽‍⚕️ 🇬🇧'],
  ['right-to-left text', '\u202bالقَلْب والرئتان\u202c לֵב'],
  ['quotes', `'single' "double" “curly” it’s \`tick\` \\`],
  ['SQL', "'); DROP TABLE card; -- 100% _ ?1 :name"],
  ['markup', '<script>alert(1)</script>\n<b>&amp;</b> **bold** {{name}} $& (.*['],
])('%s', (_name, text) => {
  test('in a front, back and comment is stored, found and shared unchanged', async () => {
    await fillNewCard({ front: text, back: text });
    await enterText('Comment', text);
    await pressControl('Save');

    const { sharer } = await restartApp(app);
    await searchCards(text);
    await tapElement(screen.getByTestId('card-list-item'));
    await pressControl('Share');

    expect(screen.getAllByDisplayValue(/./).map(field => field.props.value)).toEqual([
      text,
      text,
      text,
    ]);
    expect(sharer.payloads[0].text).toBe(`${text} — ${text} (Chapter 1)\n\n${text}`);
  });

  test('in an edit and in the comment sheet is displayed unchanged', async () => {
    await startSession('Learning');
    await addComment(text);
    await pressControl('Edit');
    await enterText('Front', text);
    await enterText('Back', text);
    await pressControl('Save');

    await pressControl('Show answer');

    expect(countExactTexts(text)).toBe(3);
  });
});

test('a NUL character does not cut off the text after it', async () => {
  await fillNewCard({ front: 'Before\0 after' });

  await pressControl('Save');

  expect(countExactTexts('Before after')).toBe(1);
});

describe('a megabyte of text', () => {
  const text = 'Ménière 🫀 lorem'.repeat(65_536);

  async function openCommentSheet() {
    await startSession('Learning');
    await pressControl('Comment');
  }

  function getPastedLength() {
    return screen.getByDisplayValue(/^Ménière/).props.value.length;
  }

  test.each([
    ['Front', 'the editor', fillNewCard],
    ['Back', 'the editor', fillNewCard],
    ['Comment', 'the editor', fillNewCard],
    ['Comment', 'the comment sheet', openCommentSheet],
  ])('in the %s of %s is refused and stays in the field', async (label, _name, openForm) => {
    await openForm();
    const saveButton = await waitForControl('Save');
    const onCommit = spyOnCommits(app);

    await enterText(label, text);
    await advanceTimers(DEBOUNCE_MS);
    await tapElement(saveButton);

    expect(screen.getByRole('alert')).toHaveTextContent(
      new RegExp(`${label} is .* over the limit`, 'i'),
    );
    expect(getPastedLength()).toBe(text.length);
    expect(onCommit).not.toHaveBeenCalled();
  });

  test('in the search field is refused and stays in the field', async () => {
    await searchCards(text);

    expect(screen.getByRole('alert')).toHaveTextContent('Search for 500 characters or fewer');
    expect(getPastedLength()).toBe(text.length);
  });
});
