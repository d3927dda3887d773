import { randomUUID } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { openStore, type Store } from "@/db/store";
import type { SqlConnection } from "@/services/sql";
import { CATALOG_PATH } from "../assets/paths";
import { createNodeDatabaseCopies } from "./nodeDatabaseCopies";
import { openNodeConnection } from "./nodeSqlite";

/** A directory that is removed when the process exits. */
function createTemporaryDirectory(): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "gramleaf-"));
  process.once("exit", () => fs.rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Opens a private copy, because node-sqlite3-wasm locks a file against other readers too. */
export async function openCatalogCopy(catalogPath = CATALOG_PATH): Promise<SqlConnection> {
  if (!fs.existsSync(catalogPath)) {
    throw new Error(`There is no catalog at ${catalogPath}. Run "npm run assets:build" first.`);
  }
  const copyPath = path.join(createTemporaryDirectory(), path.basename(catalogPath));
  fs.copyFileSync(catalogPath, copyPath);
  const connection = openNodeConnection(copyPath, { readOnly: true });
  // That lock is a directory, which would otherwise be created and removed for each statement.
  await connection.executeScript("PRAGMA locking_mode = EXCLUSIVE");
  return connection;
}

/** The app's store, on the built catalog and an empty user database in memory. */
export async function openScriptStore(catalogPath = CATALOG_PATH): Promise<Store> {
  const catalogConnection = await openCatalogCopy(catalogPath);
  const userConnection = openNodeConnection();
  // expo-sqlite is compiled with this setting.
  await userConnection.executeScript("PRAGMA temp_store = MEMORY");
  const items = new Map<string, string>();
  const store = await openStore({
    databases: {
      openCatalog: async () => catalogConnection,
      openUserDatabase: async () => userConnection,
      ...createNodeDatabaseCopies(userConnection),
      shareUserDatabase: async () => undefined,
    },
    keyValueStore: {
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, value) => void items.set(key, value),
      clear: async () => items.clear(),
    },
    clock: { getNow: () => new Date() },
    createId: randomUUID,
    locale: { decimalSeparator: ".", usesUsUnits: true, uses24HourClock: false },
  });
  if (!(await store.catalog)) {
    throw new Error(`The catalog at ${catalogPath} is unusable. Run "npm run assets:build".`);
  }
  return store;
}
