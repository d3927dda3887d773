import type { SqlExecutor, SqlRow, SqlValue } from "@/services/sql";

/** Converts between a table's rows and domain records. `parseRow` validates with Zod. */
export interface Table<Model> {
  name: string;
  createRow(record: Model): SqlRow;
  parseRow(row: SqlRow): Model;
}

/** Each statement costs a native call on a phone, but SQLite is slower per row in a long one. */
const ROWS_PER_INSERT = 25;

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

type ConflictAction = "fail" | "ignore" | "update";

function createInsertSql(
  tableName: string,
  columns: string[],
  rowCount: number,
  onConflict: ConflictAction,
): string {
  const conflictClause = {
    fail: "",
    ignore: "ON CONFLICT DO NOTHING",
    update: `ON CONFLICT DO UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`).join(", ")}`,
  }[onConflict];
  const values = Array(rowCount).fill(`(${createPlaceholders(columns.length)})`);
  return `INSERT INTO ${tableName} (${columns.join(", ")}) VALUES ${values.join(", ")} ${conflictClause}`;
}

function listParameters<Model>(table: Table<Model>, records: readonly Model[]): SqlValue[] {
  const parameters: SqlValue[] = [];
  for (const record of records) parameters.push(...Object.values(table.createRow(record)));
  return parameters;
}

/** Generates one statement's parameters at a time, so that they are never all in memory. */
function* generateParameterLists<Model>(table: Table<Model>, records: readonly Model[]) {
  for (let offset = 0; offset < records.length; offset += ROWS_PER_INSERT) {
    yield listParameters(table, records.slice(offset, offset + ROWS_PER_INSERT));
  }
}

/** Many records take several statements, so pass a transaction for more than one record. */
export async function insertRecords<Model>(
  executor: SqlExecutor,
  table: Table<Model>,
  records: readonly Model[],
  onConflict: ConflictAction = "fail",
): Promise<void> {
  const [firstRecord] = records;
  if (firstRecord === undefined) return;
  const columns = Object.keys(table.createRow(firstRecord));
  const createSql = (rowCount: number) =>
    createInsertSql(table.name, columns, rowCount, onConflict);

  // The full statements have the same SQL, which is then prepared only once.
  const batchedCount = records.length - (records.length % ROWS_PER_INSERT);
  if (batchedCount > 0) {
    const parameterLists = generateParameterLists(table, records.slice(0, batchedCount));
    await executor.executeBatch(createSql(ROWS_PER_INSERT), parameterLists);
  }
  const remainder = records.slice(batchedCount);
  if (remainder.length > 0)
    await executor.execute(createSql(remainder.length), listParameters(table, remainder));
}
