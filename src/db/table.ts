import type { SqlExecutor, SqlRow, SqlValue } from "@/services/sql";

/** Converts between a table's rows and domain records. `parseRow` validates with Zod. */
export interface Table<Model> {
  name: string;
  createRow(record: Model): SqlRow;
  parseRow(row: SqlRow): Model;
}

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const ROWS_PER_INSERT = 250;

/** `?, ?, ?` */
function createPlaceholders(count: number): string {
  return Array(count).fill("?").join(", ");
}

/** `clause` is the SQL after the table name. It must not contain user text. */
export async function selectRecords<Model>(
  executor: SqlExecutor,
  table: Table<Model>,
  clause = "",
  parameters: SqlValue[] = [],
): Promise<Model[]> {
  const rows = await executor.queryRows(
    `SELECT ${table.name}.* FROM ${table.name} ${clause}`,
    parameters,
  );
  return rows.map(table.parseRow);
}

/** Inserts in batches, so pass a transaction for more than one record. */
export async function insertRecords<Model>(
  executor: SqlExecutor,
  table: Table<Model>,
  records: readonly Model[],
  onConflict: "fail" | "ignore" | "update" = "fail",
): Promise<void> {
  for (let offset = 0; offset < records.length; offset += ROWS_PER_INSERT) {
    const rows = records.slice(offset, offset + ROWS_PER_INSERT).map(table.createRow);
    const columns = Object.keys(rows[0] ?? {});
    const conflictClause = {
      fail: "",
      ignore: "ON CONFLICT DO NOTHING",
      update: `ON CONFLICT DO UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`).join(", ")}`,
    }[onConflict];
    const values = Array(rows.length).fill(`(${createPlaceholders(columns.length)})`);
    const parameters: SqlValue[] = [];
    for (const row of rows) parameters.push(...Object.values(row));
    await executor.execute(
      `INSERT INTO ${table.name} (${columns.join(", ")}) VALUES ${values.join(", ")} ${conflictClause}`,
      parameters,
    );
  }
}
