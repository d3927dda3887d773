import { DEFAULT_GOALS } from "@/domain/goals";
import { createTestCatalog } from "@test/helpers/createTestCatalog";
import { createTestStore } from "@test/helpers/createTestStore";
import { CHICKEN, COLA, WEIGHTLESS_BAR } from "@test/helpers/foods";
import { logFood } from "@test/helpers/logFood";
import { CHICKEN_PLATE, logIntake } from "@test/helpers/meals";
import { saveCustomFood } from "@test/helpers/ownFoods";
import { loadStarterAssets } from "@test/helpers/starterAssets";
import { createSuggestionRepo } from "./suggestionRepo";

const SLOT = { date: "2027-01-08", meal: "lunch" };

const openStore = () => createTestStore({ openCatalog: createTestCatalog([CHICKEN, COLA]) });

const getSuggestions = (store, meal = SLOT.meal) =>
  createSuggestionRepo(store, [CHICKEN_PLATE]).getSuggestions({
    ...SLOT,
    meal,
    goals: DEFAULT_GOALS,
  });

const listFoodNames = async (store, meal) =>
  (await getSuggestions(store, meal)).foods.map(({ food }) => food.name);

test("a catalog food that is not suggestible is left out", async () => {
  expect(await listFoodNames(await openStore())).toEqual([CHICKEN.name]);
});

test("a recent food is eligible even if it is not suggestible", async () => {
  const store = await openStore();
  await logFood(store, COLA, SLOT);

  expect(await listFoodNames(store)).toContain(COLA.name);
});

test("a food that is both recent and suggestible appears once", async () => {
  const store = await openStore();
  await logFood(store, CHICKEN, SLOT);

  expect(await listFoodNames(store)).toEqual([CHICKEN.name]);
});

test("an edited copy replaces its catalog food", async () => {
  const store = await openStore();
  await saveCustomFood(store, {
    ...CHICKEN,
    id: "copy",
    name: "Fillet",
    replacesFoodId: CHICKEN.id,
  });

  expect(await listFoodNames(store)).toEqual(["Fillet"]);
});

test("a dish that is suggested as a template is not repeated as a food", async () => {
  const dish = { ...CHICKEN, name: CHICKEN_PLATE.name };
  const store = await createTestStore({ openCatalog: createTestCatalog([dish]) });

  expect(await listFoodNames(store)).toEqual([]);
});

test("a deleted own food is left out", async () => {
  const store = await openStore();
  await saveCustomFood(store, { ...WEIGHTLESS_BAR, deletedAt: "2027-01-01T00:00:00.000Z" });

  expect(await listFoodNames(store)).toEqual([CHICKEN.name]);
});

test("own foods are suggested when the catalog is unavailable", async () => {
  const store = await createTestStore();
  await saveCustomFood(store, WEIGHTLESS_BAR);

  expect(await getSuggestions(store)).toMatchObject({
    isCatalogUnavailable: true,
    templates: [],
    foods: [{ food: { name: WEIGHTLESS_BAR.name }, totals: { kcal: 210 } }],
  });
});

test("only the requested day's entries count as intake", async () => {
  const store = await openStore();
  await logIntake(store, "2027-01-07", { kcal: 900, protein: 50 });
  await logIntake(store, SLOT.date, { kcal: 500, protein: 20, fat: 80 });

  const { needs } = await getSuggestions(store);

  expect(needs.remaining).toEqual({ kcal: 1500, protein: 100, carb: 220, fat: 0 });
});

describe("on the starter catalog", () => {
  test("an empty morning gets five foods, and no lunch or dinner dish", async () => {
    const { foods } = await getSuggestions(await createTestStore(loadStarterAssets()), "breakfast");

    expect(foods.map(({ food }) => food.name)).toEqual(
      Array(5).fill(expect.stringMatching(/egg|yogurt|milk|shake|bar/i)),
    );
  });

  test("a day over the goal gets five low-calorie foods", async () => {
    const store = await createTestStore(loadStarterAssets());
    await logIntake(store, SLOT.date, { kcal: 2400, protein: 130, carb: 280, fat: 80 });

    const { foods } = await getSuggestions(store, "snack");

    expect(foods.map(({ totals }) => totals.kcal <= 100)).toEqual(Array(5).fill(true));
  });
});
