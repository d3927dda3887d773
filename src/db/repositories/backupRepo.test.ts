import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import fc from "fast-check";
import { createFakeFiles } from "@test/fakes/createFakeFiles";
import { createFakeStoreServices } from "@test/fakes/createFakeStoreServices";
import { createTestStore } from "@test/helpers/createTestStore";
import { dumpTables, fillDiary } from "@test/helpers/fillDiary";
import { createTestFood } from "@test/helpers/foods";
import { logFood } from "@test/helpers/logFood";
import { parseBackup } from "@/domain/backup";
import { shiftDay } from "@/domain/dates";
import { MEALS } from "@/domain/meals";
import { nutrientsSchema } from "@/domain/nutrients";
import { openNodeConnection } from "../../../scripts/lib/nodeSqlite";
import { openStore } from "../store";
import { createBackupRepo } from "./backupRepo";
import { createEntryRepo } from "./entryRepo";
import { createFlagRepo } from "./flagRepo";
import { createSafetyCopyRepo } from "./safetyCopyRepo";
import { createWaterRepo } from "./waterRepo";
import { createWeightRepo } from "./weightRepo";

async function createFilledRepo(store) {
  const files = createFakeFiles();
  await fillDiary(store);
  return { store, files, repo: createBackupRepo(store, files) };
}

const drawNumber = (min, max) => fc.double({ min, max, noNaN: true });
const text = fc.string({ unit: "grapheme", minLength: 1 });
const dayRecord = fc.record({
  date: fc.nat(3650).map((dayCount) => shiftDay("2027-01-08", -dayCount)),
  meal: fc.constantFrom(...MEALS),
  grams: drawNumber(0.1, 5000),
  kg: drawNumber(20, 400),
  ml: fc.integer({ min: 1, max: 6000 }),
  food: fc.record({
    id: text,
    name: text,
    brand: fc.option(text),
    referenceNutrients: fc.record({
      ...Object.fromEntries(
        nutrientsSchema.keyof().options.map((key) => [key, fc.option(drawNumber(0, 100))]),
      ),
      kcal: drawNumber(0, 900),
    }),
  }),
});

test("export, delete all and restore give back identical data", async () => {
  const property = fc.asyncProperty(fc.array(dayRecord, { maxLength: 30 }), async (records) => {
    const { store, files, repo } = await createFilledRepo(await createTestStore());
    for (const { date, meal, grams, kg, ml, food } of records) {
      await logFood(store, createTestFood(food), { date, meal, grams });
      await createWeightRepo(store).saveWeight({ date, kg, importId: null });
      await createWaterRepo(store).logWater({ date, ml });
    }
    await repo.exportBackup();
    const fileText = await files.readText("exports", "gramleaf-backup-2027-01-08.json");
    const readState = async () => [
      await dumpTables(store.database),
      await createFlagRepo(store).getFlags(),
    ];
    const expected = await readState();

    await repo.deleteAllData();
    await repo.restoreBackup(parseBackup(fileText));

    expect(await readState()).toEqual(expected);
  });

  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test("the test diary has a row in every table, so no table escapes the round trip", async () => {
  const { store } = await createFilledRepo(await createTestStore());

  const tables = Object.entries(await dumpTables(store.database));

  expect(tables.filter(([, rows]) => rows.length === 0)).toEqual([]);
});

test("deleting all data empties every table", async () => {
  const { store, repo } = await createFilledRepo(await createTestStore());

  await repo.deleteAllData();

  expect(Object.values(await dumpTables(store.database)).flat()).toEqual([]);
});

test("deleting all data leaves no trace in the database file or its WAL", async () => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "gramleaf-"));
  const connection = openNodeConnection(path.join(directory, "diary.db"));
  // node-sqlite3-wasm has no shared memory, so it supports WAL only with an exclusive lock.
  await connection.executeScript("PRAGMA locking_mode = EXCLUSIVE");
  const services = createFakeStoreServices();
  services.databases.openUserDatabase = async () => connection;
  const { store, repo } = await createFilledRepo(await openStore(services));
  await createEntryRepo(store).deleteEntries([
    await logFood(store, createTestFood({ name: "Secret cake" })),
  ]);
  const readFiles = () =>
    ["diary.db", "diary.db-wal"]
      .map((name) => fs.readFileSync(path.join(directory, name), "latin1"))
      .join("");
  expect(readFiles()).toContain("Secret cake");

  await repo.deleteAllData();

  expect(readFiles()).not.toMatch(/Secret cake|Oats/);
  await connection.close();
  fs.rmSync(directory, { recursive: true });
});

test("a safety copy holds all data and flags from before the restore", async () => {
  const { store, files, repo } = await createFilledRepo(await createTestStore());
  const safetyCopyRepo = createSafetyCopyRepo(store, files);
  const expected = await repo.createBackup();

  await repo.restoreBackup({
    ...expected,
    entries: [],
    flags: { ...expected.flags, theme: "light" },
  });

  const [copy] = await safetyCopyRepo.listCopies();
  expect(await safetyCopyRepo.readCopy(copy)).toEqual(expected);
});

test("a damaged safety copy is not reported as a damaged diary", async () => {
  const { store, files, repo } = await createFilledRepo(await createTestStore());
  const safetyCopyRepo = createSafetyCopyRepo(store, files);
  await repo.restoreBackup(await repo.createBackup());
  const [copy] = await safetyCopyRepo.listCopies();
  const connection = openNodeConnection();
  connection.queryRows = () => Promise.reject(new Error("database disk image is malformed"));
  store.databases.openUserDatabaseCopy = async () => connection;

  await expect(safetyCopyRepo.readCopy(copy)).rejects.toThrow("This safety copy is damaged.");
});

test("a restore keeps every index", async () => {
  const { store, repo } = await createFilledRepo(await createTestStore());
  const readSchema = () =>
    store.database.queryRows("SELECT name, sql FROM sqlite_schema ORDER BY name");
  const expected = await readSchema();

  await repo.restoreBackup(await repo.createBackup());

  expect(await readSchema()).toEqual(expected);
});

test("the three newest safety copies are kept", async () => {
  const { store, files, repo } = await createFilledRepo(await createTestStore());
  const backup = await repo.createBackup();

  for (const day of [9, 10, 11, 12]) {
    store.clock.setNow(new Date(2027, 0, day));
    await repo.restoreBackup(backup);
  }

  expect(
    (await createSafetyCopyRepo(store, files).listCopies()).map(({ createdAt }) =>
      createdAt.getDate(),
    ),
  ).toEqual([12, 11, 10]);
});

test.each([
  [
    "the safety copy",
    ({ files }) => jest.spyOn(files, "writeText").mockRejectedValue(new Error("ENOSPC")),
  ],
  [
    "a flag",
    ({ store }) =>
      jest.spyOn(store.keyValueStore, "setItem").mockRejectedValueOnce(new Error("ENOSPC")),
  ],
])("a restore changes nothing if %s cannot be written", async (_part, injectFailure) => {
  const context = await createFilledRepo(await createTestStore());
  const backup = await context.repo.createBackup();
  injectFailure(context);

  await expect(context.repo.restoreBackup({ ...backup, entries: [] })).rejects.toThrow("ENOSPC");

  expect(await context.repo.createBackup()).toEqual(backup);
});
