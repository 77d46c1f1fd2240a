import { advanceTimers, renderApp } from '../support/renderApp';
import { getControl, getSessionPosition } from '../support/screenQueries';
import { DOUBLE_TAP_INTERVAL_MS, pressControl, tapElement } from '../support/userEvents';
import { startSession } from '../support/userFlows';

test.each(['Comment', 'Edit'])(
  'a double tap on Save after %s does not rate the card',
  async toolbarButton => {
    await renderApp();
    await startSession('Learning');
    await pressControl('Show answer');
    await pressControl(toolbarButton);

    await pressControl('Save');
    await advanceTimers(DOUBLE_TAP_INTERVAL_MS);
    await tapElement(getControl('Knew it'));

    expect(getSessionPosition()).toBe('Learning, 1 of 8');
  },
);
