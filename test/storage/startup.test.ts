import { Buffer } from 'node:buffer';
import { allChapters } from '../../content/allChapters';
import { SCHEMA_VERSION } from '../../src/database/migrateSchema';
import { createCommand } from '../../src/database/sql';
import { createSqliteRepository } from '../../src/database/sqliteRepository';
import { startApp } from '../../src/store/thunks/startup';
import { createTestServices } from '../support/testServices';
import { createHeadlessApp, launchApp, relaunchApp } from '../support/headlessApp';
import { createInitialChapter, launchPopulatedApp } from './populatedApp';
import { loadReport } from '../support/storeActions';

const chapters = [createInitialChapter()];

/** Unlike `launchApp`, takes the content source itself and returns the app even if it fails. */
async function launchWithSource(contentSource, databaseBytes?) {
  const services = await createTestServices({ databaseBytes });
  const repository = createSqliteRepository(services.driver, contentSource);
  const app = createHeadlessApp({ ...services, repository });
  await app.dispatch(startApp());
  return app;
}

async function listAllRows({ driver }) {
  const tables = await driver.runQuery("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const rowsByTable = await Promise.all(
    tables.map(({ name }) => driver.runQuery(`SELECT * FROM ${name}`)),
  );
  return rowsByTable.flat();
}

test('the first launch imports the whole library, with no progress and no session', async () => {
  const app = await launchApp();

  const report = await loadReport(app);

  expect(report.chapters).toHaveLength(22);
  expect(report.counts.new).toBe(allChapters.flatMap(content => content.cards).length);
  expect(report.isEmpty).toBe(true);
  expect(await app.repository.loadSession()).toBeNull();
});

test.each([
  ['the same', 2],
  ['an older', 1],
])('a later launch with %s content version does not load the chapters', async (_name, version) => {
  const { driver } = await launchApp({ chapters, contentVersion: 2 });
  const loadChapters = jest.fn();

  const app = await launchWithSource({ version, loadChapters }, driver.exportDatabase());

  expect(loadChapters).not.toHaveBeenCalled();
  expect((await loadReport(app)).counts.total).toBe(8);
});

describe('an import that fails on its last question', () => {
  let app;

  beforeEach(async () => {
    const invalidChapter = createInitialChapter();
    invalidChapter.questions.at(-1).cardId = 'missing';
    const loadChapters = jest
      .fn()
      .mockResolvedValueOnce([invalidChapter])
      .mockResolvedValue(chapters);
    app = await launchWithSource({ version: 1, loadChapters });
  });

  test('reports the error and leaves no row', async () => {
    expect(app.getState().library).toMatchObject({
      isReady: false,
      errorMessage: expect.stringContaining('FOREIGN KEY'),
    });
    expect(await listAllRows(app)).toEqual([]);
  });

  test('starts again on a retry', async () => {
    await app.dispatch(startApp());

    expect(app.getState().library).toMatchObject({ isReady: true, errorMessage: null });
    expect((await loadReport(app)).counts.total).toBe(8);
  });

  test('starts again on the next launch', async () => {
    const relaunchedApp = await relaunchApp(app, { chapters, contentVersion: 1 });

    expect((await loadReport(relaunchedApp)).counts.total).toBe(8);
  });
});

test('a failed content update leaves the database bytes unchanged', async () => {
  const databaseBytes = (await launchPopulatedApp()).driver.exportDatabase();
  const invalidChapter = createInitialChapter();
  invalidChapter.cards.at(-1).back = 'Corrected back';
  invalidChapter.questions.at(-1).correctIndex = 4;

  const app = await launchWithSource(
    { version: 2, loadChapters: async () => [invalidChapter] },
    databaseBytes,
  );

  expect(app.getState().library.errorMessage).toContain('CHECK constraint');
  expect(Buffer.compare(app.driver.exportDatabase(), databaseBytes)).toBe(0);
});

test('a database with a newer schema is refused and its bytes are unchanged', async () => {
  const { driver } = await launchPopulatedApp();
  await driver.runBatch([createCommand(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`)]);
  const databaseBytes = driver.exportDatabase();

  const app = await launchWithSource(
    { version: 2, loadChapters: async () => chapters },
    databaseBytes,
  );

  expect(app.getState().library).toMatchObject({
    isReady: false,
    errorMessage: expect.stringContaining('newer version of Osteon'),
  });
  expect(Buffer.compare(app.driver.exportDatabase(), databaseBytes)).toBe(0);
});
