import { createNodeDatabaseCopies } from "../../scripts/lib/nodeDatabaseCopies";
import { openNodeConnection } from "../../scripts/lib/nodeSqlite";

/** A Friday, at lunch time. */
const DEFAULT_NOW = "2027-01-08T12:41";

/**
 * The services of the data layer, on an in-memory SQLite that stays open across app restarts.
 * Without `openCatalog`, the catalog is unavailable.
 */
export function createFakeStoreServices({ now = DEFAULT_NOW, openCatalog, locale } = {}) {
  const connection = openNodeConnection();
  const copies = createNodeDatabaseCopies(connection);
  const items = new Map();
  let currentTime = new Date(now);
  let idCount = 0;
  return {
    databases: {
      connection,
      openCatalog: openCatalog ?? (() => Promise.reject(new Error("The test has no catalog."))),
      openUserDatabase: async () => ({
        execute: (...parameters) => connection.execute(...parameters),
        executeBatch: (...parameters) => connection.executeBatch(...parameters),
        queryRows: (...parameters) => connection.queryRows(...parameters),
        executeScript: (sql) => connection.executeScript(sql),
        close: async () => undefined,
      }),
      copyUserDatabase: jest.fn(copies.copyUserDatabase),
      openUserDatabaseCopy: copies.openUserDatabaseCopy,
      shareUserDatabase: jest.fn(async () => undefined),
    },
    keyValueStore: {
      items,
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, value) => void items.set(key, value),
      clear: async () => items.clear(),
    },
    clock: {
      getNow: () => new Date(currentTime),
      setNow(time) {
        currentTime = new Date(time);
      },
    },
    createId: () => `id-${++idCount}`,
    locale: { decimalSeparator: ".", usesUsUnits: false, uses24HourClock: true, ...locale },
  };
}
