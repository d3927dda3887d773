import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { openDatabaseAsync } from "expo-sqlite";
import { strFromU8, unzipSync } from "fflate";
import { Database } from "node-sqlite3-wasm";
import { createDatabaseService } from "./databases";

jest.mock("expo-file-system", () => jest.requireActual("@test/fakes/fakeExpoFileSystem"));
jest.mock("expo-asset", () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({}));
jest.mock("expo-sharing", () => ({ isAvailableAsync: async () => true, shareAsync: jest.fn() }));

const openDatabases = [];

beforeEach(() => {
  jest.clearAllMocks();
  openDatabaseAsync.mockImplementation(async (name, _options, directoryUri) => {
    const database = new Database(new File(directoryUri, name).path);
    openDatabases.push(database);
    return {
      runAsync: async (sql, parameters) => database.run(sql, parameters),
      async prepareAsync(sql) {
        const statement = database.prepare(sql);
        return {
          executeAsync: async (parameters) => statement.run(parameters),
          finalizeAsync: async () => statement.finalize(),
        };
      },
      getAllAsync: async (sql, parameters) => database.all(sql, parameters),
      execAsync: async (sql) => database.exec(sql),
      closeAsync: async () => database.close(),
    };
  });
});

afterEach(() => {
  jest.restoreAllMocks();
  for (const database of openDatabases.splice(0)) if (database.isOpen) database.close();
});

/** The asset is in the app bundle on iOS, and unpacked into the cache on Android. */
function bundleCatalog(foodName, assetDirectory = Paths.bundle) {
  const file = new File(assetDirectory, `${foodName}.db`);
  const database = new Database(file.path);
  database.exec(`CREATE TABLE foods (name); INSERT INTO foods VALUES ('${foodName}')`);
  database.close();
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri: file.uri }) });
  return { asset: 1, contentHash: `hash-${foodName}`, byteCount: file.size };
}

async function readFoodNameAtLaunch(catalog) {
  const connection = await createDatabaseService(catalog).openCatalog();
  const [{ name }] = await connection.queryRows("SELECT name FROM foods");
  await connection.close();
  return name;
}

const getCatalogDirectory = () => new Directory(Paths.document, "SQLite", "catalog");
const listCatalogNames = () =>
  getCatalogDirectory()
    .list()
    .map(({ name }) => name);

describe("catalog", () => {
  test("is installed on the first launch", async () => {
    expect(await readFoodNameAtLaunch(bundleCatalog("oats"))).toBe("oats");
    expect(listCatalogNames()).toEqual(["hash-oats.db"]);
  });

  test("is not copied again on a later launch", async () => {
    const catalog = bundleCatalog("oats");
    await readFoodNameAtLaunch(catalog);
    await readFoodNameAtLaunch(catalog);
    expect(Asset.fromModule).toHaveBeenCalledTimes(1);
  });

  test("is installed once by overlapping calls", async () => {
    const databases = createDatabaseService(bundleCatalog("oats"));
    await Promise.all([databases.openCatalog(), databases.openCatalog()]);
    expect(Asset.fromModule).toHaveBeenCalledTimes(1);
  });

  test("leaves no second copy in Android's cache", async () => {
    await readFoodNameAtLaunch(bundleCatalog("oats", Paths.cache));
    expect(Paths.cache.list()).toEqual([]);
  });

  test("is replaced by the catalog of an app update", async () => {
    await readFoodNameAtLaunch(bundleCatalog("oats"));
    expect(await readFoodNameAtLaunch(bundleCatalog("rice"))).toBe("rice");
    expect(listCatalogNames()).toEqual(["hash-rice.db"]);
  });

  test("recovers from an interrupted copy", async () => {
    getCatalogDirectory().create({ intermediates: true });
    new File(getCatalogDirectory(), "hash-oats.db.partial").write("SQLite format 3");
    expect(await readFoodNameAtLaunch(bundleCatalog("oats"))).toBe("oats");
    expect(listCatalogNames()).toEqual(["hash-oats.db"]);
  });

  test.each([
    ["truncated", (bytes) => bytes.slice(0, 4096)],
    ["unreadable", (bytes) => bytes.fill(1)],
  ])("is installed again when it is %s", async (_fault, corruptBytes) => {
    const catalog = bundleCatalog("oats");
    await readFoodNameAtLaunch(catalog);
    const [file] = getCatalogDirectory().list();
    file.write(corruptBytes(await file.bytes()));
    expect(await readFoodNameAtLaunch(catalog)).toBe("oats");
  });

  test("is installed again after a query finds a corrupt page", async () => {
    const catalog = bundleCatalog("oats");
    await readFoodNameAtLaunch(catalog);
    const [file] = getCatalogDirectory().list();
    file.write((await file.bytes()).fill(1, 4096));
    await expect(readFoodNameAtLaunch(catalog)).rejects.toThrow("malformed");
    expect(await readFoodNameAtLaunch(catalog)).toBe("oats");
  });

  test("is kept after a query fails for another reason", async () => {
    const connection = await createDatabaseService(bundleCatalog("oats")).openCatalog();
    await expect(connection.queryRows("SELECT kcal FROM foods")).rejects.toThrow("no such column");
    expect(listCatalogNames()).toEqual(["hash-oats.db"]);
  });

  test("rejects a short copy and keeps no file", async () => {
    const catalog = bundleCatalog("oats");
    jest.spyOn(File.prototype, "copy").mockImplementation(async (target) => target.write("abc"));
    await expect(readFoodNameAtLaunch(catalog)).rejects.toThrow("has 3 bytes; expected 8192");
    expect(listCatalogNames()).toEqual([]);
  });

  test("is read-only", async () => {
    const connection = await createDatabaseService(bundleCatalog("oats")).openCatalog();
    await expect(connection.execute("DELETE FROM foods")).rejects.toThrow("readonly");
  });

  test("is opened with the option that prevents the crash on closing FTS5", async () => {
    await readFoodNameAtLaunch(bundleCatalog("oats"));
    expect(openDatabaseAsync.mock.calls[0][1]).toMatchObject({
      finalizeUnusedStatementsBeforeClosing: false,
    });
  });
});

describe("user database", () => {
  async function createUserDatabase() {
    const databases = createDatabaseService(bundleCatalog("oats"));
    const connection = await databases.openUserDatabase();
    await connection.executeScript("CREATE TABLE entries (kcal)");
    await connection.execute("INSERT INTO entries VALUES (?)", [190]);
    await connection.close();
    return databases;
  }
  const getFile = (...segments) => new File(Paths.document, "SQLite", ...segments);

  test("keeps its rows when a catalog is installed", async () => {
    const databases = await createUserDatabase();
    await databases.openCatalog();
    const connection = await databases.openUserDatabase();
    expect(await connection.queryRows("SELECT kcal FROM entries")).toEqual([{ kcal: 190 }]);
  });

  test("is opened without a native connection that an earlier session shares", async () => {
    await createUserDatabase();
    expect(openDatabaseAsync.mock.calls[0][1]).toMatchObject({ useNewConnection: true });
  });

  test("runs a batch once for each parameter list", async () => {
    const connection = await (await createUserDatabase()).openUserDatabase();
    await connection.executeScript("CREATE TABLE numbers (value)");
    await connection.executeBatch("INSERT INTO numbers VALUES (?)", [[1], [2]]);
    expect(await connection.queryRows("SELECT value FROM numbers")).toEqual([
      { value: 1 },
      { value: 2 },
    ]);
  });

  test("is copied into the directory that backups exclude", async () => {
    await (await createUserDatabase()).copyUserDatabase("copy.db");
    expect(await getFile("safety-copies", "copy.db").bytes()).toEqual(
      await getFile("gramleaf.db").bytes(),
    );
  });

  test("replaces the copy of a migration that failed earlier", async () => {
    const databases = await createUserDatabase();
    await databases.copyUserDatabase("copy.db");
    getFile("gramleaf.db").write("newer");
    await databases.copyUserDatabase("copy.db");
    expect(await getFile("safety-copies", "copy.db").text()).toBe("newer");
  });

  test("is shared with its WAL even if it is unreadable", async () => {
    const databases = await createUserDatabase();
    getFile("gramleaf.db").write("corrupt");
    getFile("gramleaf.db-wal").write("latest commits");
    await databases.shareUserDatabase();
    const archive = unzipSync(await new File(shareAsync.mock.calls[0][0]).bytes());
    expect(strFromU8(archive["gramleaf.db"])).toBe("corrupt");
    expect(strFromU8(archive["gramleaf.db-wal"])).toBe("latest commits");
  });
});
