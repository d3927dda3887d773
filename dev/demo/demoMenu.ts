import type { UserFood } from "@/domain/food";
import type { Meal } from "@/domain/meals";
import { createNutrients } from "@/domain/nutrients";

const OWN_FOOD_DEFAULTS = {
  source: "custom",
  fdcId: null,
  gtin: null,
  brand: null,
  replacesFoodId: null,
  isFavorite: false,
  deletedAt: null,
} as const;

export const DEMO_OWN_FOODS: UserFood[] = [
  {
    ...OWN_FOOD_DEFAULTS,
    id: "demo-bar",
    name: "Homemade protein bar",
    category: "supplement",
    baseUnit: null,
    portions: [{ label: "1 bar", baseAmount: null }],
    referenceNutrients: createNutrients({ kcal: 210, protein: 12, carb: 22, fat: 8 }),
    isFavorite: true,
  },
  {
    ...OWN_FOOD_DEFAULTS,
    id: "demo-soup",
    name: "Mom's lentil soup",
    category: "soup",
    baseUnit: "ml",
    portions: [{ label: "1 bowl", baseAmount: 400 }],
    referenceNutrients: createNutrients({ kcal: 82, protein: 4.6, carb: 11.5, fat: 2 }),
  },
  {
    ...OWN_FOOD_DEFAULTS,
    id: "demo-sourdough",
    name: "Seeded sourdough",
    brand: "Corner Bakery",
    category: "bread",
    baseUnit: "g",
    portions: [{ label: "1 slice", baseAmount: 50 }],
    referenceNutrients: createNutrients({ kcal: 262, protein: 9.5, carb: 46, fat: 4.4 }),
  },
];

/** The `usda-` ids are staple foods that both catalog builds have. */
export const DEMO_FOOD_IDS = {
  almonds: "usda-ndb-12061",
  apple: "usda-ndb-09003",
  avocado: "usda-ndb-09037",
  banana: "usda-ndb-09040",
  bar: "demo-bar",
  beef: "usda-ndb-23563",
  blueberries: "usda-ndb-09050",
  broccoli: "usda-ndb-11091",
  chicken: "usda-ndb-05064",
  egg: "usda-ndb-01123",
  milk: "usda-ndb-01079",
  oats: "usda-ndb-08120",
  oil: "usda-ndb-04053",
  orange: "usda-ndb-09200",
  pasta: "usda-ndb-20121",
  peanutButter: "usda-ndb-16098",
  pizza: "usda-ndb-21299",
  potato: "usda-ndb-11674",
  quinoa: "usda-ndb-20137",
  rice: "usda-ndb-20045",
  salmon: "usda-ndb-15237",
  soup: "demo-soup",
  sourdough: "demo-sourdough",
  tomato: "usda-ndb-11529",
  tuna: "usda-ndb-15121",
  yogurt: "usda-ndb-01256",
};
export type DemoFoodName = keyof typeof DEMO_FOOD_IDS;

/** Each item is a food and its quantity, in g or ml unless it counts servings. */
export type DemoDish = [food: DemoFoodName, quantity: number, unit?: "servings"][];

export const OATS_BREAKFAST: DemoDish = [
  ["oats", 50],
  ["yogurt", 200],
  ["banana", 1, "servings"],
];
export const CHICKEN_LUNCH: DemoDish = [
  ["chicken", 130],
  ["rice", 220],
  ["broccoli", 120],
  ["oil", 8],
];
export const PIZZA_DINNER: DemoDish = [
  ["pizza", 5, "servings"],
  ["tomato", 1, "servings"],
];

// prettier-ignore
export const DEMO_MENU: Record<Meal, DemoDish[]> = {
  breakfast: [
    OATS_BREAKFAST,
    [["egg", 2, "servings"], ["sourdough", 2, "servings"], ["orange", 1, "servings"]],
    [["oats", 70], ["milk", 250], ["blueberries", 100]],
  ],
  lunch: [
    CHICKEN_LUNCH,
    [["tuna", 120], ["sourdough", 3, "servings"], ["avocado", 1, "servings"]],
    [["soup", 1, "servings"], ["sourdough", 2, "servings"], ["yogurt", 170]],
  ],
  dinner: [
    [["salmon", 170], ["potato", 2, "servings"], ["broccoli", 150]],
    [["beef", 130], ["pasta", 260], ["tomato", 2, "servings"]],
    [["chicken", 150], ["quinoa", 280], ["avocado", 1, "servings"]],
  ],
  snack: [
    [["apple", 1, "servings"], ["peanutButter", 1, "servings"], ["milk", 200]],
    [["bar", 1, "servings"], ["banana", 1, "servings"]],
    [["almonds", 35], ["yogurt", 170], ["blueberries", 100]],
  ],
};

export const DEMO_FAVORITES: DemoFoodName[] = ["yogurt", "chicken", "banana"];
