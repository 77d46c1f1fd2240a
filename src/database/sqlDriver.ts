/** Booleans are stored as 0 or 1, and `undefined` is not a value. */
export type SqlValue = string | number | null;

export interface SqlCommand {
  /** Exactly one statement: the native library silently drops any that follow the first. */
  sql: string;
  /** The statement runs once per row, so `[[]]` runs it once and `[]` skips it. */
  parameterRows: SqlValue[][];
}

/** The only platform-specific part of the database. The repository never overlaps its calls. */
export interface SqlDriver {
  /** Opens the connection with foreign keys enforced, closing a previous one first. */
  openConnection(): Promise<void>;
  /** Runs one read-only statement. The caller declares the shape of its rows. */
  runQuery<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs `commands` in one transaction, rolled back if any fails. At least one must run. */
  runBatch(commands: SqlCommand[]): Promise<void>;
}
