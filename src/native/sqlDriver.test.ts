import initSqlJs from 'sql.js';

let sqlJs;
let database;
let isOpen;
let driver;

/** The library's C++ object, on sql.js. The library's JavaScript and its queue run unmocked. */
const mockHybridObject = {
  open(name) {
    if (isOpen) {
      throw new Error(`Database ${name} is already open.`);
    }
    isOpen = true;
    database.run('PRAGMA foreign_keys = OFF');
  },
  close(name) {
    if (!isOpen) {
      throw new Error(`${name} is not open`);
    }
    isOpen = false;
  },
  async executeAsync(_name, query, params = []) {
    const results = [];
    database.each(query, params, row => results.push(row));
    return { results };
  },
  async executeBatchAsync(_name, commands) {
    database.run('BEGIN EXCLUSIVE');
    try {
      commands.forEach(({ query, params }) => params.forEach(row => database.run(query, row)));
      database.run('COMMIT');
    } catch (error) {
      database.run('ROLLBACK');
      throw error;
    }
  },
};

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockHybridObject },
}));

/** Resets the JavaScript state and keeps the native state, as a reload does. */
function loadDriver() {
  jest.resetModules();
  return require('./sqlDriver').createSqlDriver();
}

function insertNodes(parameterRows) {
  return { sql: 'INSERT INTO node VALUES (?, ?)', parameterRows };
}

const selectIds = () => driver.runQuery('SELECT id FROM node');

beforeAll(async () => {
  sqlJs = await initSqlJs();
});

beforeEach(async () => {
  database = new sqlJs.Database();
  database.run('CREATE TABLE node (id INTEGER PRIMARY KEY, parent_id INTEGER REFERENCES node)');
  isOpen = false;
  driver = loadDriver();
  await driver.openConnection();
});

test('binds query parameters and returns plain rows', async () => {
  database.run('INSERT INTO node VALUES (1, NULL), (2, 1)');
  const rows = await driver.runQuery('SELECT * FROM node WHERE id = ?', [2]);
  expect(rows).toEqual([{ id: 2, parent_id: 1 }]);
});

test('runs a statement once per parameter row', async () => {
  await driver.runBatch([insertNodes([1, 2].map(id => [id, null]))]);
  expect(await selectIds()).toEqual([{ id: 1 }, { id: 2 }]);
});

test('runs all commands of a batch in one transaction', async () => {
  const batch = driver.runBatch([insertNodes([[1, null]]), insertNodes([[1, null]])]);
  await expect(batch).rejects.toThrow('UNIQUE constraint failed');
  expect(await selectIds()).toEqual([]);
});

test('enforces foreign keys on a reopened connection', async () => {
  await driver.openConnection();
  await expect(driver.runBatch([insertNodes([[1, 99]])])).rejects.toThrow('FOREIGN KEY');
});

test('replaces a native connection that outlived a reload', async () => {
  driver = loadDriver();
  await expect(driver.openConnection()).resolves.toBeUndefined();
});

test('opens on a retry after a failed attempt', async () => {
  jest.spyOn(mockHybridObject, 'open').mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  await expect(driver.openConnection()).rejects.toThrow('unable to open');
  await expect(driver.openConnection()).resolves.toBeUndefined();
});

test('rejects a query before the connection is opened', async () => {
  driver = loadDriver();
  await expect(selectIds()).rejects.toThrow('call openConnection first');
});
