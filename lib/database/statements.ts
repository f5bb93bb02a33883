import type { SqlReader, SqlValue, SqlWriter } from './sqlConnection';

/** Binding costs more than linear time in the parameter count, so statements stay short. */
const ROWS_PER_INSERT = 100;

export async function selectFirst<Row>(
  reader: SqlReader,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Row | null> {
  const [row] = await reader.selectAll<Row>(sql, parameters);
  return row ?? null;
}

/** Inserts `rows`, whose keys are column names. Table and column names must be constants. */
export async function insertRows(
  transaction: SqlWriter,
  tableName: string,
  rows: readonly Record<string, SqlValue>[],
): Promise<void> {
  const columnNames = Object.keys(rows[0] ?? {});
  const placeholders = `(${columnNames.map(() => '?').join(', ')})`;
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_INSERT) {
    const batch = rows.slice(startIndex, startIndex + ROWS_PER_INSERT);
    await transaction.run(
      `INSERT INTO ${tableName} (${columnNames.join(', ')})
       VALUES ${batch.map(() => placeholders).join(', ')}`,
      batch.flatMap((row) => Object.values(row)),
    );
  }
}
