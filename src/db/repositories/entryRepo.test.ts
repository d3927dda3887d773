import { createTestStore } from "@test/helpers/createTestStore";
import { createDrafts, EGG, OATS } from "@test/helpers/foods";
import { listEntries, logFood } from "@test/helpers/logFood";
import { createEntryRepo } from "./entryRepo";

const TEMPLATE_REQUEST = {
  date: "2027-01-08",
  meal: "breakfast",
  template: { templateId: "oats-and-egg", name: "Oats and egg" },
  drafts: createDrafts([OATS, EGG]),
};

let store;
let entryRepo;
beforeEach(async () => {
  store = await createTestStore();
  entryRepo = createEntryRepo(store);
});

test("a logged entry reads back unchanged", async () => {
  const entry = await logFood(store, OATS, { grams: 50 });

  expect(await listEntries(store)).toEqual([entry]);
});

test("a name with SQL syntax stays text", async () => {
  const name = `'); DROP TABLE entries; -- "50%"`;
  await logFood(store, { ...OATS, name });

  expect((await listEntries(store))[0].name).toBe(name);
});

test("a future day is refused", async () => {
  await expect(logFood(store, OATS, { date: "2027-01-09" })).rejects.toThrow(/future day/);
});

test("day totals are sums of the rounded entries", async () => {
  await logFood(store, OATS, { grams: 50 });
  await logFood(store, OATS, { grams: 50 });

  expect(await entryRepo.listDayTotals({ firstDay: "2027-01-04", lastDay: "2027-01-10" })).toEqual([
    { date: "2027-01-08", kcal: 380, protein: 13.2, carb: 67.8, fat: 6.6 },
  ]);
});

test("two loggings of a template have different group ids", async () => {
  await entryRepo.logEntries(TEMPLATE_REQUEST);
  store.clock.setNow("2027-01-08T12:42");
  await entryRepo.logEntries(TEMPLATE_REQUEST);

  const groupIds = (await listEntries(store)).map((entry) => entry.group.id);
  expect(groupIds.map((id) => groupIds.indexOf(id))).toEqual([0, 0, 2, 2]);
});

test("copies of a group form a new group", async () => {
  const entries = await entryRepo.logEntries(TEMPLATE_REQUEST);

  const [first, second] = await entryRepo.copyEntries({ entries, date: "2027-01-07" });

  expect(first.group).toEqual(second.group);
  expect(first.group.id).not.toBe(entries[0].group.id);
});

test("a copied day keeps each entry's meal", async () => {
  const entries = [await logFood(store, OATS), await logFood(store, EGG, { meal: "dinner" })];

  await entryRepo.copyEntries({ entries, date: "2027-01-07" });

  expect((await listEntries(store, "2027-01-07")).map((entry) => entry.meal)).toEqual([
    "breakfast",
    "dinner",
  ]);
});

test("an entry restored after deletion returns to its position", async () => {
  const entries = await entryRepo.logEntries(TEMPLATE_REQUEST);
  await entryRepo.deleteEntries([entries[0]]);

  await entryRepo.saveEntries([entries[0]]);

  expect(await listEntries(store)).toEqual(entries);
});
