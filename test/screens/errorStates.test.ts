import { screen } from '@testing-library/react-native';
import { Buffer } from 'node:buffer';
import { SCHEMA_VERSION } from '../../src/database/migrateSchema';
import { createCommand } from '../../src/database/sql';
import {
  renderApp,
  renderWithServices,
  restartApp,
  SYNTHETIC_CHAPTERS,
} from '../support/renderApp';
import { getCardFront, getControl, getSection, listTexts } from '../support/screenQueries';
import { createTestServices } from '../support/testServices';
import { enterText, pressControl } from '../support/userEvents';
import { openTab, searchCards, startSession } from '../support/userFlows';

const diskError = new Error('disk I/O error');

describe('startup', () => {
  test.each([
    ['does not open', 'openConnection'],
    ['cannot be written', 'runBatch'],
  ])(
    'a database that %s shows the cause, and "Try again" starts the app',
    async (_name, method) => {
      const services = await createTestServices({ chapters: SYNTHETIC_CHAPTERS });
      jest.spyOn(services.driver, method).mockRejectedValueOnce(diskError);

      await renderWithServices(services);
      expect(screen.getByText(diskError.message)).toBeOnTheScreen();
      expect(services.device.isSplashVisible).toBe(false);

      await pressControl('Try again');
      expect(getControl('Start studying')).toBeOnTheScreen();
    },
  );

  test('a failed import shows the cause, and "Try again" imports each card once', async () => {
    const services = await createTestServices({ chapters: SYNTHETIC_CHAPTERS });
    const { runBatch } = services.driver;
    // The first transaction creates the schema and the second is the import.
    jest
      .spyOn(services.driver, 'runBatch')
      .mockImplementationOnce(runBatch)
      .mockRejectedValueOnce(diskError);

    await renderWithServices(services);
    expect(screen.getByText(diskError.message)).toBeOnTheScreen();

    await pressControl('Try again');
    expect(listTexts(/mastered$/)).toEqual([
      '0 of 8 mastered',
      '0 of 4 mastered',
      '0 of 4 mastered',
    ]);
  });

  test('a database from a newer release is refused and left untouched', async () => {
    const app = await renderApp();
    await app.driver.runBatch([createCommand(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`)]);
    const expectedBytes = app.driver.exportDatabase();

    const { driver } = await restartApp(app);
    await pressControl('Try again');

    expect(screen.getByText(/saved by a newer version of Osteon/)).toBeOnTheScreen();
    expect(Buffer.compare(driver.exportDatabase(), expectedBytes)).toBe(0);
  });
});

describe('a failed read', () => {
  test('shows the cause, and "Try again" loads the screen', async () => {
    const { driver } = await renderApp();
    jest.spyOn(driver, 'runQuery').mockRejectedValueOnce(diskError);

    await searchCards('front');
    expect(screen.getByText(diskError.message)).toBeOnTheScreen();

    await pressControl('Try again');
    expect(screen.getByText('16 results')).toBeOnTheScreen();
  });

  test('does not replace an open form', async () => {
    const { driver } = await renderApp();
    await startSession('Learning');
    await pressControl('Edit');
    await enterText('Back', 'Unsaved back');
    jest.spyOn(driver, 'runQuery').mockRejectedValue(diskError);

    await pressControl('Flag');

    expect(screen.getByDisplayValue('Unsaved back')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  /** React logs each error that a boundary catches. */
  function expectLoggedError() {
    expect(console.error).toHaveBeenCalledTimes(1);
    console.error.mockClear();
  }

  test('in a section leaves the rest of the screen usable', async () => {
    const app = await renderApp();
    await app.repository.updateSettings({ speechLanguage: 'unknown' });
    await restartApp(app);

    await openTab('Settings');

    expect(
      getSection('Speech and slideshow').getByText("Couldn't show this section"),
    ).toBeOnTheScreen();
    expect(getControl('Reset progress')).toBeEnabled();
    expectLoggedError();
  });

  test('outside any section replaces the app, and "Try again" returns to Home', async () => {
    const { repository } = await renderApp();
    jest.spyOn(repository, 'loadCards').mockResolvedValueOnce([]);

    await startSession('Learning');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expectLoggedError();

    await pressControl('Try again');
    await pressControl('Resume');
    expect(getCardFront()).toBe('Front 1-1-1');
  });
});
