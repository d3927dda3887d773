import { getServingAmount } from "@/domain/amount";
import { createFoodDraft } from "@/domain/entry";
import { createNutrients } from "@/domain/nutrients";

export function createTestFood(overrides = {}) {
  return {
    id: "test-food",
    source: "usda",
    fdcId: null,
    gtin: null,
    name: "Test food",
    brand: null,
    category: "other",
    baseUnit: "g",
    portions: [],
    referenceNutrients: createNutrients({ kcal: 100, protein: 10, carb: 10, fat: 2 }),
    ...overrides,
  };
}

export const OATS = createTestFood({
  id: "usda-173904",
  fdcId: 173904,
  name: "Oats, whole grain",
  category: "grain",
  portions: [{ label: "½ cup", baseAmount: 40 }],
  referenceNutrients: createNutrients({ kcal: 379, protein: 13.2, carb: 67.7, fat: 6.5 }),
});

export const EGG = createTestFood({
  id: "usda-ndb-01123",
  name: "Egg",
  category: "egg",
  portions: [{ label: "1 large", baseAmount: 50 }],
  referenceNutrients: createNutrients({ kcal: 143, protein: 12.56, carb: 0.72, fat: 9.51 }),
});

export const CHICKEN = createTestFood({
  id: "usda-ndb-05064",
  name: "Chicken breast, cooked",
  category: "poultry",
  portions: [{ label: "1 breast", baseAmount: 172 }],
  referenceNutrients: createNutrients({ kcal: 165, protein: 31.02, carb: 0, fat: 3.57 }),
});

export const COLA = createTestFood({
  id: "usda-gtin-0049000006346",
  gtin: "0049000006346",
  name: "Cola",
  brand: "Coca-Cola",
  category: "drink",
  baseUnit: "ml",
  portions: [{ label: "1 can", baseAmount: 355 }],
  referenceNutrients: createNutrients({ kcal: 39, protein: 0, carb: 11, fat: 0 }),
});

export const WEIGHTLESS_BAR = createTestFood({
  id: "custom-bar",
  source: "custom",
  name: "Homemade bar",
  baseUnit: null,
  portions: [{ label: "1 bar", baseAmount: null }],
  referenceNutrients: createNutrients({ kcal: 210, protein: 12, carb: 22, fat: 8 }),
});

/** `food` as a row of the user database. */
export function createUserFood(food, overrides) {
  return { replacesFoodId: null, isFavorite: false, deletedAt: null, ...food, ...overrides };
}

/** One serving of each food. */
export function createDrafts(foods) {
  return foods.map((food) => createFoodDraft({ food, amount: getServingAmount(food) }));
}
