export const SAVE_FAILED_MESSAGE = "Couldn't save, try again";
export const WRITE_DELAY_MS = 500;

const FAILING_COMMAND = { sql: 'DELETE FROM missing_table', parameterRows: [[]] };

/** Makes SQLite fail at the end of the next transaction, so that it has to roll back. */
export function failNextWrite({ driver }) {
  const { runBatch } = driver;
  driver.runBatch = commands => {
    driver.runBatch = runBatch;
    return runBatch([...commands, FAILING_COMMAND]);
  };
}

/** Makes each later transaction take `WRITE_DELAY_MS`. */
export function delayWrites({ driver }) {
  const { runBatch } = driver;
  driver.runBatch = async commands => {
    await new Promise(resolve => setTimeout(resolve, WRITE_DELAY_MS));
    return runBatch(commands);
  };
}

/** Returns a mock function that is called after each later commit. */
export function spyOnCommits({ driver }) {
  const { runBatch } = driver;
  const onCommit = jest.fn();
  driver.runBatch = commands => runBatch(commands).then(onCommit);
  return onCommit;
}

/** Returns the rows of every table, keyed by table name. */
export async function dumpTables({ driver }) {
  const tables = await driver.runQuery("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = await driver.runQuery(`SELECT * FROM ${name}`);
  }
  return rowsByTable;
}
