/* eslint-disable @typescript-eslint/no-require-imports -- Metro loads assets through require. */
import type SqliteInitializer from "@sqlite.org/sqlite-wasm";
import { Asset } from "expo-asset";
import type { SqlConnection, SqlRow, SqlValue } from "@/services/sql";

// The web build of expo-sqlite has no FTS5. This package has the phone's SQLite version, but its
// entry creates Workers from URLs that Metro cannot resolve, so the core module is loaded directly.
const initializeSqlite: typeof SqliteInitializer =
  require("../../node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.mjs").default;

// Its only startup warning is that OPFS is unavailable, and the preview does not use OPFS.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: () => undefined } });

export async function fetchAsset(assetId: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}.`);
  return new Uint8Array(await response.arrayBuffer());
}

const sqlitePromise = fetchAsset(require("@sqlite.org/sqlite-wasm/sqlite3.wasm")).then(
  (wasmBinary) => initializeSqlite({ wasmBinary } as object),
);

/**
 * Opens an in-memory copy of the database file `bytes`, or an empty database without it.
 * A statement that commits resolves only after `onCommit` has stored the new file.
 */
export async function openWasmConnection(
  bytes?: Uint8Array,
  onCommit?: (bytes: Uint8Array) => Promise<void>,
): Promise<SqlConnection> {
  const { oo1, capi, wasm } = await sqlitePromise;
  const database = new oo1.DB();
  if (bytes?.length) {
    const pointer = wasm.allocFromTypedArray(bytes);
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    database.checkRc(
      capi.sqlite3_deserialize(database, "main", pointer, bytes.length, bytes.length, flags),
    );
  }

  let hasCommitted = false;
  const recordCommit = () => {
    hasCommitted = true;
    return 0;
  };
  capi.sqlite3_commit_hook(database, recordCommit, 0);

  async function queryRows(sql: string, parameters: SqlValue[] = []) {
    const rows = database.selectObjects(sql, parameters.length > 0 ? parameters : undefined);
    await storeCommit();
    return rows as SqlRow[];
  }

  async function storeCommit() {
    if (!hasCommitted) return;
    hasCommitted = false;
    await onCommit?.(capi.sqlite3_js_db_export(database));
  }

  return {
    queryRows,
    execute: async (sql, parameters) => void (await queryRows(sql, parameters)),
    async executeBatch(sql, parameterLists) {
      for (const parameters of parameterLists) await queryRows(sql, parameters);
    },
    async executeScript(sql) {
      database.exec(sql);
      await storeCommit();
    },
    close: async () => database.close(),
  };
}
