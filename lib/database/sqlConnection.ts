export type SqlValue = string | number | null;

export interface SqlReader {
  selectAll<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface SqlWriter extends SqlReader {
  /** Runs one statement with bound parameters. */
  run(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
  /** Runs a script of statements that take no parameters. */
  execute(sql: string): Promise<void>;
}

/** One SQLite connection, as the device provides it. */
export interface SqlConnection extends SqlWriter {
  isInTransaction(): Promise<boolean>;
}
