import type { DatabaseService, SqlConnection } from "@/services/sql";
import { catalog } from "../../assets/generated";
import { blobStore } from "./blobStore";
import { downloadFile } from "./files";
import { fetchAsset, openWasmConnection } from "./wasmSqlite";

const USER_DATABASE_NAME = "gramleaf.db";

async function readUserDatabase() {
  return (await blobStore.findBytes(USER_DATABASE_NAME)) ?? new Uint8Array();
}

let catalogPromise: Promise<SqlConnection> | undefined;

async function loadCatalog(): Promise<SqlConnection> {
  const connection = await openWasmConnection(await fetchAsset(catalog.asset));
  await connection.executeScript("PRAGMA query_only = ON");
  // The demo data and the app share this connection, so neither closes it.
  return { ...connection, close: async () => undefined };
}

export const databases: DatabaseService = {
  openCatalog: () => (catalogPromise ??= loadCatalog()),
  openUserDatabase: async () =>
    openWasmConnection(await readUserDatabase(), (bytes) =>
      blobStore.saveBytes(USER_DATABASE_NAME, bytes),
    ),
  copyUserDatabase: async (copyName) =>
    blobStore.saveBytes(`safetyCopies/${copyName}`, await readUserDatabase()),
  openUserDatabaseCopy: async (copyName) =>
    openWasmConnection(await blobStore.findBytes(`safetyCopies/${copyName}`)),
  shareUserDatabase: async () =>
    downloadFile(USER_DATABASE_NAME, await readUserDatabase(), "application/vnd.sqlite3"),
};
