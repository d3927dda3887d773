import { createTestStore } from "@test/helpers/createTestStore";
import { createDrafts, OATS, WEIGHTLESS_BAR } from "@test/helpers/foods";
import { listEntries, logFood } from "@test/helpers/logFood";
import { sumDrafts } from "@/domain/entry";
import { createNutrients } from "@/domain/nutrients";
import { createCustomFoodRepo } from "./customFoodRepo";
import { createRecipeRepo } from "./recipeRepo";
import { createSavedMealRepo } from "./savedMealRepo";

let store;
beforeEach(async () => (store = await createTestStore()));

const correctKcal = (original, kcal) =>
  createCustomFoodRepo(store).saveFood({
    original,
    fields: { ...original, referenceNutrients: createNutrients({ kcal }) },
  });

const saveRecipe = (foods, foodId) =>
  createRecipeRepo(store).saveRecipe({
    foodId,
    name: "Mix",
    content: { ingredients: createDrafts(foods), servingCount: 1, cookedGrams: null },
  });

const getRecipeKcal = async ({ id }) =>
  (await createRecipeRepo(store).findRecipe(id)).food.referenceNutrients.kcal;

const saveMeal = (foods) =>
  createSavedMealRepo(store).saveMeal({
    id: "meal-1",
    name: "Shake",
    items: createDrafts(foods),
    createdAt: "2027-01-01T08:00:00.000Z",
  });

const getMealKcal = async () =>
  sumDrafts((await createSavedMealRepo(store).listMeals())[0].items).kcal;

describe.each([
  ["a corrected custom food", WEIGHTLESS_BAR, 100],
  ["an edited copy", OATS, 40],
])("%s", (_, food, expectedKcal) => {
  test("changes a saved meal", async () => {
    await saveMeal([food]);

    await correctKcal(food, 100);

    expect(await getMealKcal()).toBe(expectedKcal);
  });

  test("changes a recipe", async () => {
    const recipe = await saveRecipe([food]);

    await correctKcal(food, 100);

    expect(await getRecipeKcal(recipe)).toBe(expectedKcal);
  });
});

test("a correction passes through a recipe to the recipes and saved meals that contain it", async () => {
  const innerRecipe = await saveRecipe([WEIGHTLESS_BAR]);
  const outerRecipe = await saveRecipe([innerRecipe, WEIGHTLESS_BAR]);
  await saveMeal([outerRecipe]);

  await correctKcal(WEIGHTLESS_BAR, 100);

  expect(await getMealKcal()).toBe(200);
});

test("a recipe that contains itself is updated once", async () => {
  const recipe = await saveRecipe([WEIGHTLESS_BAR]);
  await saveRecipe([recipe, WEIGHTLESS_BAR], recipe.id);

  await correctKcal(WEIGHTLESS_BAR, 100);

  expect(await getRecipeKcal(recipe)).toBe(310);
});

test("a correction leaves the logged servings of a recipe unchanged", async () => {
  const entry = await logFood(store, await saveRecipe([WEIGHTLESS_BAR]));

  await correctKcal(WEIGHTLESS_BAR, 100);

  expect(await listEntries(store)).toEqual([entry]);
});
