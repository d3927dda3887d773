import { createTestStore } from "@test/helpers/createTestStore";
import { createTestFood, createUserFood, EGG, OATS, WEIGHTLESS_BAR } from "@test/helpers/foods";
import { listEntries, logFood } from "@test/helpers/logFood";
import { saveUserFood } from "@test/helpers/ownFoods";
import { GRAM } from "@/domain/amount";
import { createFoodDraft } from "@/domain/entry";
import { createEntryRepo } from "./entryRepo";
import { createUserFoodRepo } from "./userFoodRepo";

const OWN_BAR = createUserFood(WEIGHTLESS_BAR);
const listNames = (items) => items.map(({ food }) => food.name);

let store;
let repo;
beforeEach(async () => {
  store = await createTestStore();
  repo = createUserFoodRepo(store);
});

describe("recent foods", () => {
  test("are listed once each, last logged first", async () => {
    for (const food of [OATS, EGG, OATS]) await logFood(store, food);

    expect(listNames(await repo.listRecentFoods())).toEqual([OATS.name, EGG.name]);
  });

  test("are at most 20", async () => {
    for (let index = 0; index < 25; index++)
      await logFood(store, createTestFood({ id: `food-${index}` }));

    expect(await repo.listRecentFoods()).toHaveLength(20);
  });

  test("include a food from before hundreds of entries of another", async () => {
    await logFood(store, OATS);
    for (let index = 0; index < 250; index++) await logFood(store, EGG);

    expect(listNames(await repo.listRecentFoods())).toEqual([EGG.name, OATS.name]);
  });

  test("are not displaced by older foods that a template logs again", async () => {
    const entries = [];
    for (let index = 0; index < 20; index++)
      entries.push(await logFood(store, createTestFood({ id: `food-${index}` })));
    await logFood(store, OATS);

    for (let count = 0; count < 10; count++) {
      const template = { templateId: "stew", name: "Stew" };
      await createEntryRepo(store).logEntries({
        date: "2027-01-08",
        meal: "lunch",
        drafts: entries,
        template,
      });
    }

    expect(listNames(await repo.listRecentFoods())[0]).toBe(OATS.name);
  });

  test("have the amount last logged", async () => {
    await logFood(store, OATS, { grams: 50 });
    await logFood(store, OATS, { grams: 65 });

    expect((await repo.listRecentFoods())[0].amount).toEqual({ quantity: 65, unit: GRAM });
  });

  test("omit a food whose only entry was undone", async () => {
    await createEntryRepo(store).deleteEntries([await logFood(store, OATS)]);

    expect(await repo.listRecentFoods()).toEqual([]);
  });
});

describe("an edited copy", () => {
  const COPY = createUserFood(OATS, {
    id: "custom-oats",
    source: "custom",
    name: "My oats",
    replacesFoodId: OATS.id,
  });

  test("replaces its original in the recent foods", async () => {
    for (const food of [OATS, EGG]) await logFood(store, food);

    await saveUserFood(store, COPY);

    expect(listNames(await repo.listRecentFoods())).toEqual([EGG.name, COPY.name]);
  });

  test("has the amount last logged of either food", async () => {
    await saveUserFood(store, COPY);
    await logFood(store, COPY, { grams: 50 });
    await logFood(store, OATS, { grams: 65 });

    expect((await repo.listRecentFoods())[0].amount).toEqual({ quantity: 65, unit: GRAM });
  });

  test("is a usual food by the days of both foods", async () => {
    await logFood(store, OATS, { date: "2027-01-05" });
    await saveUserFood(store, COPY);
    await logFood(store, COPY, { date: "2027-01-06" });

    const usualFoods = await repo.listUsualFoods({ date: "2027-01-08", meal: "breakfast" });

    expect(listNames(usualFoods)).toEqual([COPY.name]);
  });
});

test("usual foods are those eaten at the same meal on at least two days", async () => {
  for (const date of ["2027-01-05", "2027-01-06"]) {
    await logFood(store, OATS, { date });
    await logFood(store, EGG, { date, meal: "dinner" });
  }
  await logFood(store, EGG, { date: "2027-01-07" });

  expect(listNames(await repo.listUsualFoods({ date: "2027-01-08", meal: "breakfast" }))).toEqual([
    OATS.name,
  ]);
});

describe("a template's component", () => {
  const logTemplate = (date) =>
    createEntryRepo(store).logEntries({
      date,
      meal: "breakfast",
      drafts: [createFoodDraft({ food: OATS, amount: { quantity: 5, unit: GRAM } })],
      template: { templateId: "porridge", name: "Porridge" },
    });

  test("is not a recent food", async () => {
    await logTemplate("2027-01-08");

    expect(await repo.listRecentFoods()).toEqual([]);
  });

  test("is not a usual food", async () => {
    for (const date of ["2027-01-05", "2027-01-06"]) await logTemplate(date);

    expect(await repo.listUsualFoods({ date: "2027-01-08", meal: "breakfast" })).toEqual([]);
  });

  test("leaves the amount that the user last chose", async () => {
    await logFood(store, OATS, { grams: 65 });

    await logTemplate("2027-01-08");

    expect((await repo.listRecentFoods())[0].amount).toEqual({ quantity: 65, unit: GRAM });
  });
});

test("logging a favorite keeps it a favorite", async () => {
  await repo.setFavorite(OATS, true);

  await logFood(store, OATS);

  expect(listNames(await repo.listFavoriteFoods())).toEqual([OATS.name]);
});

test("deleting a custom food leaves its entries unchanged", async () => {
  await saveUserFood(store, OWN_BAR);
  const entry = await logFood(store, OWN_BAR);

  await repo.setDeleted(OWN_BAR.id, true);

  expect(await listEntries(store)).toEqual([entry]);
});
