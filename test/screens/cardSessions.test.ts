import { screen } from '@testing-library/react-native';
import { TAP_GUARD_MS } from '../../src/components/atoms/TapGuard';
import { advanceTimers, renderApp } from '../support/renderApp';
import { getCardFront, getControl, getSessionPosition, listTexts } from '../support/screenQueries';
import { DOUBLE_TAP_INTERVAL_MS, enterText, pressControl, tapElement } from '../support/userEvents';
import {
  addComment,
  addOwnCard,
  openChapter,
  pressRepeatedly,
  rateCards,
  returnToTab,
  startSession,
} from '../support/userFlows';
import { delayWrites, WRITE_DELAY_MS } from '../support/writeFaults';

let app;

beforeEach(async () => {
  app = await renderApp();
});

describe('Learning', () => {
  beforeEach(() => startSession('Learning', { chapter: 'Chapter 2' }));

  test('a card hides its back and comment until it is tapped', async () => {
    await addComment('My comment');
    expect(listTexts(/^Back|^My comment/)).toEqual([]);

    await tapElement(screen.getByText('Front 2-1-1'));

    expect(listTexts(/^Back|^My comment/)).toEqual(['Back 2-1-1', 'My comment']);
  });

  test('tapping to reveal twice, 100 ms apart, shows the back and rates nothing', async () => {
    await pressControl('Show answer');
    await advanceTimers(DOUBLE_TAP_INTERVAL_MS);
    // The second tap lands on the button that replaced "Show answer".
    await tapElement(getControl('Knew it'));

    expect(screen.getByText('Back 2-1-1')).toBeOnTheScreen();
    await returnToTab('Dashboard');
    expect(screen.getByText('Study some cards to see statistics')).toBeOnTheScreen();
  });

  test('three taps on "Knew it" during a 500 ms save give one rating and one advance', async () => {
    delayWrites(app);
    await pressControl('Show answer');

    await pressRepeatedly('Knew it', 3);
    expect(screen.getByText('1 / 4')).toBeOnTheScreen();
    await advanceTimers(3 * WRITE_DELAY_MS);

    expect(screen.getByText('2 / 4')).toBeOnTheScreen();
    await returnToTab('Dashboard');
    expect(screen.getByText(/^1 rating ·/)).toBeOnTheScreen();
  });

  test('browsing, flagging and revealing do not count a card as seen', async () => {
    await pressRepeatedly('Next', 2);
    await pressControl('Previous');
    await pressControl('Flag');
    await pressControl('Show answer');

    await returnToTab('Dashboard');
    expect(screen.getByText('Study some cards to see statistics')).toBeOnTheScreen();
  });

  test('the last card leads to a summary of the ratings', async () => {
    await rateCards('Knew it', 3);
    await rateCards("Didn't know");

    expect(screen.getByText(/3 “Knew it”, 1 “Didn't know”/)).toBeOnTheScreen();
  });

  test('completing the session clears Resume', async () => {
    await rateCards('Knew it', 4);

    await pressControl('Done');
    await pressControl('Go back');

    expect(getControl('Start studying')).toBeOnTheScreen();
  });

  test('closing the comment sheet with unsaved text asks first', async () => {
    await pressControl('Comment');
    await enterText('Comment', 'Half a thought');

    await pressControl('Close');
    expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();

    await pressControl('Discard');
    await pressControl('Show answer');
    expect(screen.queryByText('Half a thought')).toBeNull();
  });

  test('a share sheet that fails to open shows an error', async () => {
    jest.spyOn(app.sharer, 'openShareSheet').mockRejectedValue(new Error('no activity found'));

    await pressControl('Share');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't share, try again");
  });
});

describe('Handout', () => {
  beforeEach(() => startSession('Handout', { chapter: 'Chapter 2' }));

  test('lists each front with its back', () => {
    expect(listTexts(/^(Front|Back) /)).toEqual(
      app.chapters[1].cards.flatMap(({ front, back }) => [front, back]),
    );
  });

  test('shows the first line of a comment, and all of it after a tap', async () => {
    await pressControl('Front 2-1-2');
    await addComment('First line\nSecond line');

    await pressControl('Front 2-1-2');
    expect(screen.getByText(/^First line/)).toHaveProp('numberOfLines', 1);

    await pressControl('Front 2-1-2');
    expect(screen.getByText(/^First line/).props.numberOfLines).toBeUndefined();
  });

  test('counts only an expanded card as seen', async () => {
    await pressControl('Front 2-1-3');

    await returnToTab('Dashboard');
    await pressControl('Cards seen: 1');
    expect(listTexts(/^Front /)).toEqual(['Front 2-1-3']);
  });
});

describe('filters', () => {
  test.each([
    ['Flagged', 'No flagged cards yet'],
    ['Favourites', 'No favourite cards yet'],
    ['Own cards', "You haven't added cards yet"],
  ])('an empty %s filter disables Start and says "%s"', async (filter, expectedMessage) => {
    await openChapter('Chapter 1');

    await pressControl(filter, 'radio');
    await advanceTimers(TAP_GUARD_MS);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getControl('Start')).toBeDisabled();
  });

  test.each([
    ['Flagged', 'Flag'],
    ['Favourites', 'Favourite'],
  ])("Home's %s covers all chapters and offers no Test", async (shortcut, toolbarButton) => {
    for (const chapter of ['Chapter 1', 'Chapter 3']) {
      await startSession('Learning', { chapter });
      await pressControl(toolbarButton);
      await returnToTab('Home');
    }

    await pressControl(shortcut);
    expect(screen.queryByRole('radio', { name: 'Test' })).toBeNull();
    await pressControl('Handout', 'radio');
    await pressControl('Start');

    expect(listTexts(/^Front /)).toEqual(['Front 1-1-1', 'Front 3-1-1']);
  });

  test('"Go again" on an emptied filter returns to the chapter screen that started it', async () => {
    await startSession('Learning');
    await pressControl('Flag');
    await returnToTab('Home');
    await startSession('Learning', { filter: 'Flagged' });
    await pressControl('Remove flag');
    await pressControl('Next');

    await pressControl('Go again');
    expect(screen.getByText('Nothing left in this filter')).toBeOnTheScreen();

    await pressControl('Go back');
    expect(getControl('Start studying')).toBeOnTheScreen();
  });

  test("the Own cards filter holds only the chapter's own cards", async () => {
    await addOwnCard({ chapter: 'Chapter 2', front: 'In chapter 2' });
    await addOwnCard({ chapter: 'Chapter 1', front: 'In chapter 1' });

    await startSession('Random', { filter: 'Own cards' });

    expect(getSessionPosition()).toBe('Random, 1 of 1');
    expect(getCardFront()).toBe('In chapter 1');
  });
});
