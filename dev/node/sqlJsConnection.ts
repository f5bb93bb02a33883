import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/lib/database/sqlConnection';

export interface SqlJsConnection extends SqlConnection {
  /** Returns the committed database as a file. Call it between transactions. */
  exportFile(): Uint8Array;
}

function isInTransaction(database: SqlJsDatabase): boolean {
  // sql.js does not expose sqlite3_get_autocommit, but BEGIN fails only inside a transaction.
  try {
    database.exec('BEGIN; ROLLBACK');
    return false;
  } catch {
    return true;
  }
}

/** Opens real SQLite, compiled to WebAssembly, in memory: empty, or on a copy of `fileBytes`. */
export async function openSqlJsConnection(fileBytes?: Uint8Array): Promise<SqlJsConnection> {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes);
  return {
    async selectAll<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const statement = database.prepare(sql, [...parameters]);
      try {
        const columnNames = statement.getColumnNames();
        const rows: Row[] = [];
        while (statement.step()) {
          const row: Record<string, unknown> = {};
          statement.get().forEach((value, index) => (row[columnNames[index]!] = value));
          rows.push(row as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
    async run(sql, parameters = []) {
      database.run(sql, [...parameters]);
    },
    async execute(sql) {
      database.exec(sql);
    },
    isInTransaction: async () => isInTransaction(database),
    exportFile() {
      const bytes = database.export();
      // Exporting reopens the connection, which resets its pragmas.
      database.exec('PRAGMA foreign_keys = ON');
      return bytes;
    },
  };
}
