import { createTestStore } from "@test/helpers/createTestStore";
import { OATS } from "@test/helpers/foods";
import { getServingAmount } from "@/domain/amount";
import { createFoodDraft } from "@/domain/entry";
import { createRecipeRepo } from "./recipeRepo";
import { createUserFoodRepo } from "./userFoodRepo";

const content = {
  ingredients: [createFoodDraft({ food: OATS, amount: getServingAmount(OATS) })],
  servingCount: 2,
  cookedGrams: null,
};

test("a saved recipe is read back with its food", async () => {
  const recipeRepo = createRecipeRepo(await createTestStore());

  const food = await recipeRepo.saveRecipe({ name: "Porridge", content });

  expect(await recipeRepo.findRecipe(food.id)).toEqual({ ...content, foodId: food.id, food });
});

test("an edited recipe stays a favorite", async () => {
  const store = await createTestStore();
  const food = await createRecipeRepo(store).saveRecipe({ name: "Porridge", content });
  await createUserFoodRepo(store).setFavorite(food, true);

  await createRecipeRepo(store).saveRecipe({ foodId: food.id, name: "Oatmeal", content });

  expect(await createUserFoodRepo(store).listFavoriteFoods()).toMatchObject([
    { food: { id: food.id, name: "Oatmeal" } },
  ]);
});

test("a failure to write the ingredients leaves no food", async () => {
  const store = await createTestStore();
  await store.database.executeScript("DROP TABLE recipes");

  await expect(createRecipeRepo(store).saveRecipe({ name: "Porridge", content })).rejects.toThrow();

  expect(await createUserFoodRepo(store).listOwnFoods()).toEqual([]);
});
