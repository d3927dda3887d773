import type { SqlExecutor, SqlRow, SqlValue } from "@/services/sql";

/**
 * Selects `columns`, in no particular order, with `clause` as the SQL after the column list. The
 * rows cross from SQLite to JavaScript as one JSON text, which takes half the time of converting
 * each value. A REAL keeps 15 significant digits.
 */
export async function queryPackedRows(
  executor: SqlExecutor,
  columns: readonly string[],
  clause: string,
  parameters: SqlValue[],
): Promise<SqlRow[]> {
  const fields = columns.map((column) => `'${column}', ${column}`).join(", ");
  const [row] = await executor.queryRows(
    `SELECT json_group_array(json_object(${fields})) AS json ${clause}`,
    parameters,
  );
  return JSON.parse(String(row?.json));
}
