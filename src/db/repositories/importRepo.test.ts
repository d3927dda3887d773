import { createQuickDraft } from "@/domain/entry";
import { createNutrients } from "@/domain/nutrients";
import { createTestStore } from "@test/helpers/createTestStore";
import { convertContent, createZip, readImportFixture } from "@test/helpers/importFiles";
import { createEntryRepo } from "./entryRepo";
import { createFlagRepo } from "./flagRepo";
import { createImportRepo } from "./importRepo";
import { createStreakRepo } from "./streakRepo";
import { createWeightRepo } from "./weightRepo";

const DATE = "2026-10-05";
const HEADER = "Date,Meal,Food Name,Calories\n";
const BANANA_ROW = `${DATE},Lunch,Banana,105.4\n`;
const WEIGHTS = `Date,Weight (kg)\n${DATE},80\n2026-10-06,79.5\n`;
const EXPORT_ZIP = createZip({ "food.csv": HEADER + BANANA_ROW, "weights.csv": WEIGHTS });

let store, importRepo, entryRepo, weightRepo;

beforeEach(async () => {
  store = await createTestStore();
  importRepo = createImportRepo(store);
  entryRepo = createEntryRepo(store);
  weightRepo = createWeightRepo(store);
});

const importContent = async (content) =>
  importRepo.saveImport({ fileName: "export.csv", records: await convertContent(content) });
const previewContent = async (content) => importRepo.previewImport(await convertContent(content));
const listNames = async () => (await entryRepo.listEntries(DATE)).map(({ name }) => name);
const logCoffee = () =>
  entryRepo.logEntries({
    date: DATE,
    meal: "lunch",
    drafts: [createQuickDraft("Coffee", createNutrients({ kcal: 5 }))],
  });

test("saves entries and weights under one listed import", async () => {
  const batch = await importContent(EXPORT_ZIP);
  expect(await importRepo.listImports()).toEqual([{ ...batch, entryCount: 1, weightCount: 2 }]);
  expect(await entryRepo.listEntries(DATE)).toMatchObject([
    { name: "Banana", importId: batch.id, nutrients: { kcal: 105, protein: null } },
  ]);
});

describe("importing again", () => {
  test("adds nothing and is not listed", async () => {
    await importContent(EXPORT_ZIP);
    expect(await importContent(EXPORT_ZIP)).toMatchObject({ entryCount: 0, weightCount: 0 });
    expect(await importRepo.listImports()).toHaveLength(1);
  });

  test("previews the records as already present", async () => {
    await importContent(EXPORT_ZIP);
    const expected = { entries: [], weights: [], skippedRows: [], existingCount: 3 };
    expect(await previewContent(EXPORT_ZIP)).toEqual(expected);
  });

  test("adds nothing from a copy that a spreadsheet saved", async () => {
    await importContent(HEADER + BANANA_ROW);
    await importContent("DATE;MEAL;FOOD NAME;CALORIES\r\n5 Oct 2026;LUNCH;BANANA;105,40\r\n");
    expect(await listNames()).toEqual(["Banana"]);
  });

  test("adds only the new rows of a longer export, identical ones included", async () => {
    await importContent(HEADER + BANANA_ROW);
    await importContent(`${HEADER}${DATE},Lunch,Rice,200\n${BANANA_ROW}${BANANA_ROW}`);
    expect(await listNames()).toEqual(["Banana", "Rice", "Banana"]);
  });

  test("does not add a meal total that has grown since", async () => {
    await importContent(`Date,Meal,Calories\n${DATE},Lunch,400\n`);
    await importContent(`Date,Meal,Calories\n${DATE},Lunch,650\n`);
    expect(await listNames()).toEqual(["Lunch total"]);
  });

  test("keeps an edit of an imported entry", async () => {
    await importContent(HEADER + BANANA_ROW);
    const [entry] = await entryRepo.listEntries(DATE);
    await entryRepo.saveEntries([{ ...entry, meal: "dinner" }]);
    await importContent(HEADER + BANANA_ROW);
    expect(await entryRepo.listEntries(DATE)).toEqual([{ ...entry, meal: "dinner" }]);
  });
});

describe("a day that already has records", () => {
  const summary = readImportFixture("cronometer-dailysummary.csv");

  test("keeps its weight", async () => {
    await weightRepo.saveWeight({ date: DATE, kg: 90, importId: null });
    await importContent(WEIGHTS);
    expect((await weightRepo.listWeights()).map(({ kg }) => kg)).toEqual([90, 79.5]);
  });

  test("gains imported foods beside logged ones", async () => {
    await logCoffee();
    await importContent(HEADER + BANANA_ROW);
    expect(await listNames()).toEqual(["Coffee", "Banana"]);
  });

  test("gains no daily total beside logged foods", async () => {
    await logCoffee();
    await importContent(summary);
    expect(await listNames()).toEqual(["Coffee"]);
  });

  test("gains no foods beside an imported daily total, and says why", async () => {
    await importContent(summary);
    const { entries, skippedRows } = await previewContent(HEADER + BANANA_ROW);
    expect(entries).toEqual([]);
    expect(skippedRows).toMatchObject([
      { line: 2, reason: expect.stringMatching(/earlier import/) },
    ]);
  });
});

test("undo removes only the records of that import", async () => {
  await logCoffee();
  const batch = await importContent(EXPORT_ZIP);
  const laterBatch = await importContent(`${HEADER}${DATE},Lunch,Rice,200\n`);
  await importRepo.undoImport(batch.id);
  expect(await listNames()).toEqual(["Coffee", "Rice"]);
  expect(await weightRepo.listWeights()).toEqual([]);
  expect(await importRepo.listImports()).toEqual([laterBatch]);
});

test("a failure while writing entries leaves nothing of the import", async () => {
  await store.database.executeScript(
    "CREATE TRIGGER fail BEFORE INSERT ON entries BEGIN SELECT RAISE(ABORT, 'disk is full'); END",
  );
  await expect(importContent(EXPORT_ZIP)).rejects.toThrow("disk is full");
  expect(await weightRepo.listWeights()).toEqual([]);
  expect(await importRepo.listImports()).toEqual([]);
});

test("readEntryPages passes all entries in date order", async () => {
  await importContent(
    `${HEADER}2026-10-31,Lunch,B,1\n2026-11-01,Lunch,C,1\n2025-01-01,Lunch,A,1\n`,
  );
  const names = [];
  await importRepo.readEntryPages((entries) => names.push(...entries.map(({ name }) => name)));
  expect(names).toEqual(["A", "B", "C"]);
});

describe("the best streak after an undo", () => {
  const getBestStreak = async () =>
    (await createStreakRepo(store).getStreaks("2027-01-08")).bestDayCount;

  /** Imports consecutive days, and reads the streak, which stores it. */
  async function importRun(month, dayCount) {
    const rows = Array.from({ length: dayCount }, (_, day) => `${month}-1${day},Lunch,Soup,90\n`);
    const batch = await importContent(HEADER + rows.join(""));
    await getBestStreak();
    return batch.id;
  }

  test("is the best from before the import, even if its entries are gone", async () => {
    await createFlagRepo(store).saveFlags({ bestStreak: 4 });

    await importRepo.undoImport(await importRun("2026-09", 9));

    expect(await getBestStreak()).toBe(4);
  });

  test("includes the run of another import", async () => {
    const firstId = await importRun("2026-08", 9);
    await importRun("2026-09", 3);

    await importRepo.undoImport(firstId);

    expect(await getBestStreak()).toBe(3);
  });

  test("does not return to the run of an import that was undone earlier", async () => {
    const importIds = [await importRun("2026-08", 9), await importRun("2026-09", 3)];

    for (const importId of importIds) await importRepo.undoImport(importId);

    expect(await getBestStreak()).toBe(0);
  });
});
