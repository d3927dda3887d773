import { Database } from "node-sqlite3-wasm";
import type { SqlConnection, SqlRow } from "@/services/sql";

/** Opens a SQLite file, or an in-memory database if `path` is omitted, for scripts and tests. */
export function openNodeConnection(path?: string, options?: { readOnly: boolean }): SqlConnection {
  const database = new Database(path, options);
  return {
    execute: async (sql, parameters) => void database.run(sql, parameters),
    async executeBatch(sql, parameterLists) {
      const statement = database.prepare(sql);
      try {
        for (const parameters of parameterLists) statement.run(parameters);
      } finally {
        statement.finalize();
      }
    },
    queryRows: async (sql, parameters) => database.all(sql, parameters) as SqlRow[],
    executeScript: async (sql) => database.exec(sql),
    close: async () => database.close(),
  };
}
