export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** Runs one statement at a time. Parameters are positional (`?`). */
export interface SqlExecutor {
  execute(sql: string, parameters?: SqlValue[]): Promise<void>;
  /** Prepares `sql` once and runs it for each parameter list. */
  executeBatch(sql: string, parameterLists: Iterable<SqlValue[]>): Promise<void>;
  queryRows(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
  /** Runs several statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
}

export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface DatabaseService {
  /** Installs the bundled catalog if needed, and opens it read-only. Rejects if it is unusable. */
  openCatalog(): Promise<SqlConnection>;
  /** Opens the user database, and creates an empty one only if there is no file. */
  openUserDatabase(): Promise<SqlConnection>;
  /** Copies the checkpointed user database file into the `safetyCopies` directory. */
  copyUserDatabase(copyName: string): Promise<void>;
  openUserDatabaseCopy(copyName: string): Promise<SqlConnection>;
  /** Opens the share sheet with the user database file, which need not be readable. */
  shareUserDatabase(): Promise<void>;
}
