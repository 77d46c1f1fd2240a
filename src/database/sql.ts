import type { SqlCommand, SqlDriver, SqlValue } from './sqlDriver';

export type SqlBoolean = 0 | 1;

/** Creates a command that runs `sql` once. */
export function createCommand(sql: string, parameters: SqlValue[] = []): SqlCommand {
  return { sql, parameterRows: [parameters] };
}

/** Returns the first row of a query, or throws if it has none. */
export async function queryRequiredRow<Row>(
  driver: SqlDriver,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Row> {
  const [row] = await driver.runQuery<Row>(sql, parameters);
  if (row === undefined) {
    throw new Error(`no row for parameters ${JSON.stringify(parameters)} in: ${sql}`);
  }
  return row;
}

/**
 * Evaluates `itemExpression` for each row of `rowsSql`, in order. The result crosses from SQLite
 * to JavaScript as one JSON string, which is several times faster than one object per row.
 */
export async function queryJsonArray<Item>(
  driver: SqlDriver,
  itemExpression: string,
  rowsSql: string,
  parameters: SqlValue[] = [],
): Promise<Item[]> {
  const { json } = await queryRequiredRow<{ json: string }>(
    driver,
    `SELECT json_group_array(${itemExpression}) AS json FROM (${rowsSql})`,
    parameters,
  );
  return JSON.parse(json);
}
