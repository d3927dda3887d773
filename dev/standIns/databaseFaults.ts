import type { DatabaseService, SqlConnection } from "@/services/sql";
import { getOptions, waitWhileSlow } from "../previewOptions";
import { openWasmConnection } from "./wasmSqlite";

/** The reads that precede the first screen. They always succeed, so that a screen shows the fault. */
const STARTUP_READ = /^PRAGMA|FROM (profile|goals)\b/;
const READ_ERRORS = { fail: "disk I/O error", corrupt: "database disk image is malformed" };
const WRITE_ERRORS = { fail: "disk I/O error", full: "database or disk is full" };

function throwIfWritesFail() {
  const { writes } = getOptions();
  if (writes) throw new Error(WRITE_ERRORS[writes]);
}

function addStatementFaults(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    async queryRows(sql, parameters) {
      if (!STARTUP_READ.test(sql)) {
        await waitWhileSlow("reads");
        const { reads } = getOptions();
        if (reads && reads !== "slow") throw new Error(READ_ERRORS[reads]);
      }
      return connection.queryRows(sql, parameters);
    },
    async execute(sql, parameters) {
      throwIfWritesFail();
      return connection.execute(sql, parameters);
    },
    async executeBatch(sql, parameterLists) {
      throwIfWritesFail();
      return connection.executeBatch(sql, parameterLists);
    },
  };
}

/** A temporary database, so that the stored one is intact when the option is removed. */
async function openUnusableDatabase(fault: "corrupt" | "newer") {
  if (fault === "corrupt") return openWasmConnection(new Uint8Array(4096).fill(1));
  const connection = await openWasmConnection();
  await connection.executeScript("PRAGMA user_version = 9999");
  return connection;
}

/** Applies the options `catalog`, `userDatabase`, `reads` and `writes`. */
export function addDatabaseFaults(databases: DatabaseService): DatabaseService {
  return {
    ...databases,
    async openCatalog() {
      await waitWhileSlow("catalog");
      if (getOptions().catalog === "unavailable") throw new Error("The catalog is unavailable.");
      return databases.openCatalog();
    },
    async openUserDatabase() {
      const { userDatabase } = getOptions();
      if (userDatabase) return openUnusableDatabase(userDatabase);
      return addStatementFaults(await databases.openUserDatabase());
    },
  };
}
