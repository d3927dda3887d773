import { getBaseAmount, MILLILITER, type FoodAmount } from "../amount";
import type { Food } from "../food";
import type { FoodCategory } from "../foodCategories";
import type { SearchHit } from "../search/mergeHits";
import type { FoodMatch, MealItem } from "./lineInterpretation";
import type { LineItem } from "./readItem";
import { resolveAmount } from "./resolveAmount";

/** The milk in a coffee or tea: 2 tbsp a cup. */
const ADDED_MILK = { minMilliliters: 30, drinkShare: 1 / 8 };
/** A last amount below this is no glass of milk, so it is what the user adds to a drink. */
const MIN_GLASS_MILLILITERS = 150;
const DRINK_ADDITION_CATEGORIES: FoodCategory[] = ["condiment", "milk", "oil"];
/** A food whose energy is this close to that of the best match can stand in for it. */
const EQUIVALENT_KCAL_TOLERANCE = 0.15;

function isPlainMilk({ category, baseUnit, name }: Food): boolean {
  const isMilk = category === "milk" && baseUnit === "ml" && /milk/i.test(name);
  return isMilk && !/chocolate|strawberry|shake|buttermilk/i.test(name);
}

/** Replaces a default of a whole glass of milk with the amount that goes into `drink`. */
function limitAddedMilk(foodAmount: FoodAmount, drink: FoodAmount | undefined): FoodAmount {
  const { food, amount } = foodAmount;
  if (!drink || !isPlainMilk(food)) return foodAmount;
  const share = (getBaseAmount(drink.amount) ?? 0) * ADDED_MILK.drinkShare;
  const quantity = Math.max(ADDED_MILK.minMilliliters, Math.round(share / 5) * 5);
  const isGlass = (getBaseAmount(amount) ?? 0) >= MIN_GLASS_MILLILITERS;
  return isGlass ? { food, amount: { quantity, unit: MILLILITER } } : foodAmount;
}

/**
 * If the best match lacks the typed unit, the foods of that name that have it move up. They pass
 * the best match only if they are generic and have nearly its energy, so `1 cup salmon` is not
 * smoked salmon.
 */
function promoteFoodsWithUnit(matches: FoodMatch[], exactIds: Set<string>): FoodMatch[] {
  const [best] = matches;
  if (!best?.missingUnit || best.food.source !== "usda") return matches;
  const { kcal } = best.food.referenceNutrients;
  const measured = matches.filter(({ food, missingUnit }) => !missingUnit && exactIds.has(food.id));
  const equivalents = measured.filter(
    ({ food }) =>
      food.brand === null &&
      food.category === best.food.category &&
      Math.abs(food.referenceNutrients.kcal - kcal) <= EQUIVALENT_KCAL_TOLERANCE * kcal,
  );
  return [...new Set([...equivalents.slice(0, 1), best, ...measured, ...matches])];
}

/** Gives each hit of each item its food and the amount that it would log. */
export function resolveItems(items: LineItem[], foodAmounts: FoodAmount[]): MealItem[] {
  const foodAmountsById = new Map(foodAmounts.map((item) => [item.food.id, item]));
  const listFoods = (hits: SearchHit[]) => hits.flatMap(({ id }) => foodAmountsById.get(id) ?? []);
  /** The coffee or tea that the next item may go into: the tea of `tea with sugar and milk`. */
  let drink: FoodMatch | undefined;

  return items.map(({ text, reading, hits, quickAdd }, index) => {
    // The milk of `coffee, milk and cereal` is for the cereal.
    const [nextItem] = listFoods(items[index + 1]?.hits ?? []);
    if (nextItem?.food.category === "cereal") drink = undefined;
    const exactIds = new Set(hits.filter((hit) => hit.isExact).map((hit) => hit.id));
    const matches = promoteFoodsWithUnit(
      listFoods(hits).map((item) => resolveAmount(limitAddedMilk(item, drink), reading)),
      exactIds,
    );
    const category = matches[0]?.food.category ?? "other";
    if (category === "coffee") drink = matches[0];
    else if (!DRINK_ADDITION_CATEGORIES.includes(category)) drink = undefined;
    return { text, query: reading.name, matches, quickAdd };
  });
}
