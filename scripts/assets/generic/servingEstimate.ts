import type { FoodCategory } from "@/domain/foodCategories";
import type { GenericRecord } from "../usda/genericRecord";
import type { ServingEstimate, WeighedPortion } from "./genericPortions";

/** A usual serving. The energy limit shrinks it for the dried and concentrated foods of a category. */
const USUAL_SERVINGS: Record<FoodCategory, [grams: number, maxKcal: number]> = {
  alcohol: [355, 140],
  babyFood: [110, 90],
  bread: [50, 180],
  burger: [180, 550],
  candy: [40, 200],
  cereal: [230, 150],
  cheese: [110, 110],
  coffee: [240, 120],
  condiment: [15, 40],
  cookie: [30, 150],
  dessert: [110, 300],
  dish: [240, 450],
  drink: [250, 130],
  egg: [50, 120],
  fish: [100, 220],
  fruit: [140, 120],
  grain: [160, 180],
  iceCream: [90, 220],
  legume: [130, 180],
  meat: [100, 300],
  milk: [220, 150],
  nut: [28, 180],
  oil: [14, 120],
  other: [100, 200],
  pasta: [180, 260],
  pizza: [120, 330],
  poultry: [100, 300],
  rice: [160, 200],
  sausage: [56, 170],
  snack: [30, 160],
  soup: [245, 180],
  supplement: [240, 190],
  vegetable: [90, 140],
};

const SR_SPICE_GROUP = 200;
const SPICE_GRAMS = 2;
const MAX_SERVING_KCAL = 1200;

/** A slice of pizza, else the survey's typical amount, the label's serving or the category's. */
export function estimateServing(
  record: GenericRecord,
  category: FoodCategory,
  portions: WeighedPortion[],
): ServingEstimate {
  const kcalPerGram = (record.nutrients.kcal ?? 0) / 100;
  const isRealistic = (grams: number) => grams > 0 && grams * kcalPerGram <= MAX_SERVING_KCAL;
  const statedPortion =
    portions.find(({ noun }) => category === "pizza" && /^(piece|slice)$/.test(noun)) ??
    record.portions.find(({ text }) => text === "Quantity not specified") ??
    portions.find(({ noun }) => /^(serving|item|sandwich)\b/.test(noun));
  if (statedPortion && isRealistic(statedPortion.grams)) {
    return { grams: statedPortion.grams, tolerance: 1.3 };
  }
  if (record.dataset === "sr" && record.groupCode === SR_SPICE_GROUP) {
    return { grams: SPICE_GRAMS, tolerance: 4 };
  }
  const [grams, maxKcal] = USUAL_SERVINGS[category];
  return { grams: Math.round(Math.min(grams, maxKcal / kcalPerGram)), tolerance: 2 };
}
