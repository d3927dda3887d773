import { CHICKEN, createTestFood, OATS, WEIGHTLESS_BAR } from "@test/helpers/foods";
import { getServingAmount, GRAM } from "./amount";
import { createFoodDraft } from "./entry";
import { createNutrients } from "./nutrients";
import { calculateRecipeNutrition, sumIngredients } from "./recipe";

const weighFood = (food, quantity) => createFoodDraft({ food, amount: { quantity, unit: GRAM } });
const ingredients = [weighFood(OATS, 100), weighFood(CHICKEN, 200)];

test("a serving is the total divided by the serving count", () => {
  const food = calculateRecipeNutrition({ ingredients, servingCount: 4, cookedGrams: null });

  expect(food).toMatchObject({ baseUnit: null, referenceNutrients: { kcal: 177.25 } });
});

test("a cooked weight gives values per 100 g", () => {
  const food = calculateRecipeNutrition({ ingredients, servingCount: null, cookedGrams: 800 });

  expect(food).toMatchObject({ baseUnit: "g", referenceNutrients: { kcal: 88.625 } });
});

test("ingredients are summed without rounding", () => {
  expect(sumIngredients(Array(10).fill(weighFood(OATS, 0.1))).kcal).toBeCloseTo(3.79, 10);
});

test("an ingredient with no weight counts by its servings", () => {
  const bar = createFoodDraft({ food: WEIGHTLESS_BAR, amount: getServingAmount(WEIGHTLESS_BAR) });

  expect(sumIngredients([bar, weighFood(OATS, 100)]).kcal).toBe(589);
});

describe("with an ingredient that lacks values", () => {
  const referenceNutrients = createNutrients({ kcal: 50, fat: 1, fiber: 2 });
  const sauce = weighFood(createTestFood({ referenceNutrients }), 100);

  test("a macro is the sum of the known values", () => {
    expect(sumIngredients([weighFood(OATS, 100), sauce])).toMatchObject({
      fat: 7.5,
      protein: 13.2,
    });
  });

  test("a macro that every ingredient lacks is unknown", () => {
    expect(sumIngredients([sauce, sauce]).protein).toBeNull();
  });

  test("another nutrient that one ingredient lacks is unknown", () => {
    expect(sumIngredients([weighFood(OATS, 100), sauce]).fiber).toBeNull();
  });
});
