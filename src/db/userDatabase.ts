import { CorruptDiaryError } from "@/domain/errors";
import { createSerialQueue } from "@/domain/serialQueue";
import type { SqlConnection, SqlExecutor } from "@/services/sql";

export interface UserDatabase extends SqlConnection {
  /**
   * Commits if `task` resolves and rolls back if it rejects. `task` must use only `transaction`:
   * a call on the database waits for the transaction to end, which is a deadlock.
   */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

/** The wording of SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite exposes no code. */
const CORRUPTION_MESSAGE = /database disk image is malformed|file is not a database/;

function rethrowError(error: unknown): never {
  throw CORRUPTION_MESSAGE.test(String(error)) ? new CorruptDiaryError() : error;
}

/** Queues all work on `connection`, so that no statement joins another caller's transaction. */
export function createUserDatabase(connection: SqlConnection): UserDatabase {
  const queueTask = createSerialQueue();
  const enqueue = <Result>(task: () => Promise<Result>) => queueTask(task).catch(rethrowError);
  return {
    execute: (sql, parameters) => enqueue(() => connection.execute(sql, parameters)),
    executeBatch: (sql, lists) => enqueue(() => connection.executeBatch(sql, lists)),
    queryRows: (sql, parameters) => enqueue(() => connection.queryRows(sql, parameters)),
    executeScript: (sql) => enqueue(() => connection.executeScript(sql)),
    close: () => enqueue(() => connection.close()),
    runTransaction: (task) =>
      enqueue(async () => {
        await connection.executeScript("BEGIN IMMEDIATE");
        try {
          const result = await task(connection);
          await connection.executeScript("COMMIT");
          return result;
        } catch (error) {
          // After some errors, such as a full disk, SQLite has rolled back and ROLLBACK fails.
          await connection.executeScript("ROLLBACK").catch(() => undefined);
          throw error;
        }
      }),
  };
}
