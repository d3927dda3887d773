import { MIGRATIONS } from "@/db/migrations/migrations";
import { openUserDatabase } from "@/db/openUserDatabase";
import { createBackupRepo } from "@/db/repositories/backupRepo";
import { createBodyRepo } from "@/db/repositories/bodyRepo";
import { createCustomFoodRepo } from "@/db/repositories/customFoodRepo";
import { createEntryRepo } from "@/db/repositories/entryRepo";
import { createGoalsRepo } from "@/db/repositories/goalsRepo";
import { createImportRepo } from "@/db/repositories/importRepo";
import { createProfileRepo } from "@/db/repositories/profileRepo";
import { createProgressRepo } from "@/db/repositories/progressRepo";
import { createRecipeRepo } from "@/db/repositories/recipeRepo";
import { createUserFoodRepo } from "@/db/repositories/userFoodRepo";
import { createWeightRepo } from "@/db/repositories/weightRepo";
import { openStore } from "@/db/store";
import { describeError } from "@/domain/errors";
import { DEFAULT_GOALS } from "@/domain/goals";
import { createFakeFiles } from "../fakes/createFakeFiles";
import { createFakeStoreServices } from "../fakes/createFakeStoreServices";
import {
  CHECK_IN_ANSWER,
  createImportRequest,
  DRAFTS,
  dumpTables,
  fillDiary,
  ONBOARDING_RESULT,
} from "../helpers/fillDiary";
import { COLA, OATS } from "../helpers/foods";

const SLOT = { date: "2027-01-07", meal: "dinner" };

/** Each write receives the store, a backup of its data, and the services. */
const WRITES = {
  "logging several foods": (store) =>
    createEntryRepo(store).logEntries({ ...SLOT, drafts: DRAFTS }),
  "copying entries": (store, { entries }) =>
    createEntryRepo(store).copyEntries({ ...SLOT, entries }),
  "moving entries": (store, { entries }) =>
    createEntryRepo(store).saveEntries(entries.map((entry) => ({ ...entry, ...SLOT }))),
  "clearing entries": (store, { entries }) => createEntryRepo(store).deleteEntries(entries),
  "marking a favorite": (store) => createUserFoodRepo(store).setFavorite(COLA, true),
  "saving a recipe": (store, { recipes }) =>
    createRecipeRepo(store).saveRecipe({ name: "Soup", content: recipes[0] }),
  "correcting a food that a recipe contains": (store) =>
    createCustomFoodRepo(store).saveFood({ fields: { ...OATS, name: "My oats" }, original: OATS }),
  onboarding: (store) =>
    createProfileRepo(store).completeOnboarding({ ...ONBOARDING_RESULT, weightKg: 70 }),
  "saving the profile": (store, { profile }) =>
    createBodyRepo(store).saveBody({ profile: { ...profile, age: 31 }, newWeightKg: 70 }),
  "saving goals": (store) => createGoalsRepo(store).saveGoals({ ...DEFAULT_GOALS, kcal: 1500 }),
  "moving a weight": (store) =>
    createWeightRepo(store).saveWeight({ date: SLOT.date, kg: 70, importId: null }, "2027-01-08"),
  "setting a target": (store) => createProgressRepo(store).saveTarget(70),
  "a check-in": (store) =>
    createProgressRepo(store).answerCheckIn({
      ...CHECK_IN_ANSWER,
      proposal: {
        ...CHECK_IN_ANSWER.proposal,
        expenditureKcal: 2400,
        proposedGoals: DEFAULT_GOALS,
      },
    }),
  "an import": (store) => createImportRepo(store).saveImport(createImportRequest("2026-11-01")),
  "undoing an import": (store, { importBatches }) =>
    createImportRepo(store).undoImport(importBatches[0].id),
  "a restore": (store, backup) =>
    createBackupRepo(store, createFakeFiles()).restoreBackup({
      ...backup,
      entries: backup.entries.slice(1),
      flags: { ...backup.flags, theme: "light" },
    }),
  "a migration": (_store, _backup, { databases }) =>
    openUserDatabase(databases, [
      ...MIGRATIONS,
      "DELETE FROM water_logs",
      "ALTER TABLE entries ADD COLUMN note TEXT",
    ]),
};

/** Makes the statement at `failingIndex` fail. Returns the function that ends the injection. */
function injectFailure(connection, failingIndex) {
  let statementCount = 0;
  const spies = ["execute", "executeBatch", "queryRows", "executeScript"].map((method) => {
    const original = connection[method];
    return jest.spyOn(connection, method).mockImplementation(async (...parameters) => {
      if (statementCount++ === failingIndex) throw new Error("disk I/O error");
      return original(...parameters);
    });
  });
  return () => spies.forEach((spy) => spy.mockRestore());
}

async function createContext() {
  const services = createFakeStoreServices();
  const store = await openStore(services);
  await fillDiary(store);
  const backupRepo = createBackupRepo(store, createFakeFiles());
  const readState = async () => [
    await dumpTables(store.database),
    (await backupRepo.createBackup()).flags,
  ];
  return { services, store, backup: await backupRepo.createBackup(), readState };
}

test.each(Object.entries(WRITES))(
  "%s changes nothing whichever statement fails",
  async (_name, write) => {
    const { services, store, backup, readState } = await createContext();
    const initialState = await readState();

    for (let failingIndex = 0; ; failingIndex++) {
      const endInjection = injectFailure(services.databases.connection, failingIndex);
      const [result] = await Promise.allSettled([write(store, backup, services)]);
      endInjection();
      if (result.status === "fulfilled") break;
      expect(result.reason.message).toBe("disk I/O error");
      expect(await readState()).toEqual(initialState);
    }

    // The loop ends with the one run that had no failure.
    expect(await readState()).not.toEqual(initialState);
  },
);

test("a really full database names the cause and keeps the earlier data", async () => {
  const { store, readState } = await createContext();
  const initialState = await readState();
  await store.database.executeScript("PRAGMA max_page_count = 1");

  const error = await createEntryRepo(store)
    .logEntries({ ...SLOT, drafts: Array(300).fill(DRAFTS[0]) })
    .catch((reason) => reason);

  expect(describeError(error, "")).toMatch(/storage is full/);
  expect(await readState()).toEqual(initialState);
});
