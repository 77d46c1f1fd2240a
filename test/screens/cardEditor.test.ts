import { screen } from '@testing-library/react-native';
import { DEBOUNCE_MS } from '../../src/hooks/useDebouncedValue';
import { Buffer } from 'node:buffer';
import { TEST_IMAGE_DATA_URL } from '../support/fakeDeviceServices';
import { advanceTimers, renderApp, restartApp } from '../support/renderApp';
import { getCardFront, getControl, listTexts } from '../support/screenQueries';
import { enterText, pressControl } from '../support/userEvents';
import { addOwnCard, fillNewCard, rateCards, startSession } from '../support/userFlows';

let app;

beforeEach(async () => {
  app = await renderApp();
});

describe('an own card', () => {
  test('needs a chapter, a front and a back', async () => {
    await pressControl('My Cards');
    await pressControl('Add card');
    await enterText('Front', ' \n ');

    await pressControl('Save');

    expect(listTexts(/^Choose|empty$/)).toEqual([
      'Choose a chapter',
      "The front can't be empty",
      "The back can't be empty",
    ]);
  });

  test.each([
    ['Front', 500],
    ['Back', 2000],
    ['Comment', 1000],
  ])('takes a %s of %i characters and no more', async (label, maxLength) => {
    await fillNewCard();

    await enterText(label, 'x'.repeat(maxLength + 1));
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(
      new RegExp(`${label} is 1 character over`, 'i'),
    );

    await enterText(label, 'x'.repeat(maxLength));
    await pressControl('Save');
    expect(screen.getByText('1 card')).toBeOnTheScreen();
  });

  test('with a duplicate front gets a warning and is still saved', async () => {
    await fillNewCard({ front: '  FRÖNT  1–1–1 ' });
    await advanceTimers(DEBOUNCE_MS);
    expect(screen.getByText(/already has a card with this front/)).toBeOnTheScreen();

    await pressControl('Save');

    expect(screen.getByText('1 card')).toBeOnTheScreen();
  });

  test("with the front of another chapter's card gets no warning", async () => {
    await fillNewCard({ chapter: 'Chapter 2', front: 'Front 1-1-1' });
    await advanceTimers(DEBOUNCE_MS);

    expect(screen.queryByText(/already has a card with this front/)).toBeNull();
  });

  test('counts in the chapter that it is moved to', async () => {
    await addOwnCard({ chapter: 'Chapter 2' });
    await pressControl('My Cards');
    await pressControl('Own front');

    await pressControl('Chapter: Chapter 2');
    await pressControl('Chapter 3', 'radio');
    await pressControl('Save');

    await pressControl('Go back');
    expect(listTexts(/mastered$/)).toEqual([
      '0 of 8 mastered',
      '0 of 4 mastered',
      '0 of 5 mastered',
    ]);
  });

  test('is deleted only after a confirmation', async () => {
    await addOwnCard();
    await pressControl('My Cards');
    await pressControl('Own front');

    await pressControl('Delete');
    await pressControl('Cancel');
    expect(screen.getByDisplayValue('Own front')).toBeOnTheScreen();

    await pressControl('Delete');
    await pressControl('Delete card');
    expect(screen.getByText("You haven't added cards yet")).toBeOnTheScreen();
  });
});

describe('a built-in card', () => {
  beforeEach(async () => {
    await startSession('Learning');
    await pressControl('Edit');
  });

  test('cannot be moved, deleted or, while unedited, restored', () => {
    expect(screen.getByDisplayValue('Front 1-1-1')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Chapter:|Delete|Restore)/ })).toBeNull();
  });

  test('leaving with unsaved changes asks first, and Cancel keeps them', async () => {
    await enterText('Front', 'Unsaved front');

    await pressControl('Go back');
    await pressControl('Cancel');

    expect(screen.getByDisplayValue('Unsaved front')).toBeOnTheScreen();
  });

  test('Discard leaves without saving', async () => {
    await enterText('Front', 'Unsaved front');

    await pressControl('Go back');
    await pressControl('Discard');

    expect(getCardFront()).toBe('Front 1-1-1');
  });

  test('flagging it keeps the unsaved changes', async () => {
    await enterText('Front', 'Unsaved front');

    await pressControl('Flag');

    expect(getControl('Remove flag')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Unsaved front')).toBeOnTheScreen();
  });

  test('"Restore original" keeps its comment, flag and progress', async () => {
    await enterText('Back', 'Edited back');
    await enterText('Comment', 'My comment');
    await pressControl('Flag');
    await pressControl('Save');
    await rateCards('Knew it');
    await pressControl('Previous');
    await pressControl('Edit');

    await pressControl('Restore original');
    await pressControl('Restore');

    expect(screen.getByText(/Learning · Known 1 time$/)).toBeOnTheScreen();
    await pressControl('Go back');
    await pressControl('Show answer');
    expect(listTexts(/^Back|^My comment/)).toEqual(['Back 1-1-1', 'My comment']);
    expect(getControl('Remove flag')).toBeOnTheScreen();
  });

  describe('a photo', () => {
    const oversizedBase64 = Buffer.alloc(5 * 1024 * 1024 + 1).toString('base64');

    test('shows and shares after a restart that keeps only the database', async () => {
      await pressControl('Add image');
      await pressControl('Save');

      const { sharer } = await restartApp(app);
      await pressControl('Resume');
      await pressControl('Share');

      expect(screen.getByLabelText('Card image')).toHaveProp('source', {
        uri: TEST_IMAGE_DATA_URL,
      });
      expect(sharer.payloads).toEqual([
        { text: 'Front 1-1-1 — Back 1-1-1 (Chapter 1)', imageDataUrl: TEST_IMAGE_DATA_URL },
      ]);
    });

    test('can be removed', async () => {
      await pressControl('Add image');
      await pressControl('Save');
      await pressControl('Edit');

      await pressControl('Remove image');
      await pressControl('Save');

      expect(getCardFront()).toBe('Front 1-1-1');
      expect(screen.queryByLabelText('Card image')).toBeNull();
    });

    test.each([
      ['denied', { status: 'denied' }, /can't open your photos/],
      ['unreadable', { status: 'unreadable' }, /couldn't be read/],
      [
        'oversized',
        { status: 'picked', dataUrl: `data:image/png;base64,${oversizedBase64}` },
        /over 5 MB/,
      ],
    ])(
      'that is %s gets a reason, and the card saves without it',
      async (_name, result, expectedReason) => {
        app.photoPicker.result = result;
        await enterText('Front', 'Edited front');

        await pressControl('Add image');
        expect(screen.getByText(expectedReason)).toBeOnTheScreen();
        await pressControl('Save');

        expect(getCardFront()).toBe('Edited front');
        expect(screen.queryByLabelText('Card image')).toBeNull();
      },
    );

    test('that is denied links to the system settings', async () => {
      app.photoPicker.result = { status: 'denied' };

      await pressControl('Add image');
      await pressControl('Open system settings');

      expect(app.device.systemSettingsOpenCount).toBe(1);
    });

    test('stays if the picker is cancelled', async () => {
      await pressControl('Add image');
      const expectedTexts = listTexts(/./);
      app.photoPicker.result = { status: 'cancelled' };

      await pressControl('Change image');

      expect(screen.getByLabelText('Card image')).toHaveProp('source', {
        uri: TEST_IMAGE_DATA_URL,
      });
      expect(listTexts(/./)).toEqual(expectedTexts);
    });
  });
});
