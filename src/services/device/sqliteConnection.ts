import type { File } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";
import type { SqlConnection, SqlRow } from "../sql";

const OPEN_OPTIONS = {
  // By default, closing finalizes FTS5's own statements, and SQLite then crashes freeing them again.
  finalizeUnusedStatementsBeforeClosing: false,
  // A recreated Android activity opens the file again. By default both objects would share one
  // native connection, which the garbage collection of the first one destroys.
  useNewConnection: true,
};

/**
 * Opens `file`, and creates it if it is missing. Callers run transactions on this one connection
 * behind a queue (src/db/userDatabase.ts): expo-sqlite's transaction helpers let overlapping
 * transactions roll each other back, or open a second connection.
 */
export async function openSqliteFile(file: File): Promise<SqlConnection> {
  const database = await openDatabaseAsync(file.name, OPEN_OPTIONS, file.parentDirectory.uri);
  return {
    execute: async (sql, parameters = []) => void (await database.runAsync(sql, parameters)),
    async executeBatch(sql, parameterLists) {
      const statement = await database.prepareAsync(sql);
      try {
        for (const parameters of parameterLists) await statement.executeAsync(parameters);
      } finally {
        await statement.finalizeAsync();
      }
    },
    queryRows: (sql, parameters = []) => database.getAllAsync<SqlRow>(sql, parameters),
    executeScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
