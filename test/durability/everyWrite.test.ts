import { screen } from '@testing-library/react-native';
import { advanceTimers, renderApp } from '../support/renderApp';
import { getTextContent, listTexts } from '../support/screenQueries';
import { DOUBLE_TAP_INTERVAL_MS, tapElement } from '../support/userEvents';
import {
  delayWrites,
  dumpTables,
  failNextWrite,
  SAVE_FAILED_MESSAGE,
  spyOnCommits,
  WRITE_DELAY_MS,
} from '../support/writeFaults';
import { EDIT_WRITE_CASES } from './editWriteCases';
import { SESSION_WRITE_CASES } from './sessionWriteCases';

const RAPID_TAP_COUNT = 3;

/** Returns every displayed text and accessibility label, except the toast's text. */
function listScreenContent() {
  const toastTexts = screen.queryAllByRole('alert').map(getTextContent);
  return listTextsAndLabels().filter(text => !toastTexts.includes(text));
}

function listTextsAndLabels() {
  const labels = screen
    .queryAllByLabelText(/./)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
  return [...listTexts(/./), ...labels];
}

function listFieldValues() {
  return screen.queryAllByDisplayValue(/./).map(field => field.props.value);
}

describe.each([...SESSION_WRITE_CASES, ...EDIT_WRITE_CASES])('$name', writeCase => {
  const { prepareScreen, findControl, expectedText } = writeCase;
  let app;

  async function captureState() {
    return {
      content: listScreenContent(),
      fieldValues: listFieldValues(),
      tables: await dumpTables(app),
    };
  }

  beforeEach(async () => {
    app = await renderApp();
    await prepareScreen(app);
  });

  test('a failure shows the toast and changes nothing, and a retry writes once', async () => {
    const expectedState = await captureState();
    const onCommit = spyOnCommits(app);
    failNextWrite(app);

    await tapElement(await findControl());

    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_FAILED_MESSAGE);
    expect(await captureState()).toEqual(expectedState);
    expect(listTextsAndLabels()).not.toContain(expectedText);

    await tapElement(await findControl());

    expect(onCommit).toHaveBeenCalledTimes(1);
    expect(listTextsAndLabels()).toContain(expectedText);
  });

  test('rapid taps during a slow save write once', async () => {
    const onCommit = spyOnCommits(app);
    delayWrites(app);
    const control = await findControl();

    for (let index = 0; index < RAPID_TAP_COUNT; index++) {
      await tapElement(control);
      await advanceTimers(DOUBLE_TAP_INTERVAL_MS);
    }
    await advanceTimers(RAPID_TAP_COUNT * WRITE_DELAY_MS);

    expect(onCommit).toHaveBeenCalledTimes(1);
    expect(listTextsAndLabels()).toContain(expectedText);
    expect(screen.queryByText(SAVE_FAILED_MESSAGE)).toBeNull();
  });
});
