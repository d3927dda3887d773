import pluralize from "pluralize";
import { STAPLE_FOODS } from "@data/stapleFoods";
import {
  FLUID_OUNCE,
  getBaseAmount,
  getServingAmount,
  GRAM,
  isMeasure,
  MILLILITER,
  OUNCE,
  QUANTITY_RANGE,
  type Amount,
  type FoodAmount,
} from "../amount";
import type { Food } from "../food";
import type { FoodCategory } from "../foodCategories";
import { formatNumber } from "../format";
import { isInRange, roundHalfUp } from "../numbers";
import { listInflections, splitWords } from "../search/words";
import type { FoodMatch } from "./lineInterpretation";
import type { ItemReading, TypedAmount } from "./parseItem";
import { parsePortion, type Portion } from "./portionLabels";
import { UNITS, type TypedUnit } from "./units";

type Measure = NonNullable<Portion["measure"]>;

/** From this number up, `chicken 150` is g or ml and not a count. */
const MIN_BARE_MEASURE = 20;
/** Above this number, a bare count means pieces, not servings or packages: `20 raisins`. */
const MAX_BARE_SERVING_COUNT = 4;
const PACKAGE_NOUN = /^(?:box|bag|pack|packet|package|pouch)(?:e?s)?$/;
const SERVING_UNITS = ["serving", "portion", "helping", "order"];
/** Foods whose plural counts servings: `2 coffees`. */
const SERVED_CATEGORIES: FoodCategory[] = ["alcohol", "coffee", "dish", "drink", "milk", "soup"];

function createBaseAmount({ baseUnit }: Food, baseAmount: number): Amount | null {
  const unit = baseUnit === "g" ? GRAM : MILLILITER;
  return baseUnit && { quantity: roundHalfUp(baseAmount, 2), unit };
}

/** `quantity` of what the label counts: 2 of `3 cookies` is ⅔ of the portion. */
function countPortion(portion: Portion | undefined, quantity: number): Amount | null {
  return portion ? { quantity: quantity / portion.count, unit: portion.unit } : null;
}

function countServings(food: Food, quantity: number): Amount {
  const serving = getServingAmount(food);
  return { quantity: serving.quantity * quantity, unit: serving.unit };
}

function findNamedPortion(portions: Portion[], noun: string): Portion | undefined {
  const forms = listInflections(noun);
  const named = portions.filter(({ words }) => words.some((word) => forms.includes(word)));
  // `1 slice` reads better than half of `2 slices`.
  return named.find(({ count, size }) => count === 1 && size === named[0]?.size) ?? named[0];
}

function resolveMeasure(food: Food, portions: Portion[], quantity: number, measure: Measure) {
  const total = quantity * measure.size;
  if (food.baseUnit === "g" && measure.kind === "mass") {
    const isMetric = measure.name.endsWith("g");
    if (isMetric) return createBaseAmount(food, total);
    return { quantity: roundHalfUp(total / OUNCE.baseAmount, 4), unit: OUNCE };
  }
  if (food.baseUnit === "ml" && measure.name.endsWith("oz")) return { quantity, unit: FLUID_OUNCE };

  const sameKind = portions.filter((portion) => portion.measure?.kind === measure.kind);
  const sameUnit = sameKind.filter((portion) => portion.measure?.name === measure.name);
  const direct = countPortion(sameUnit.find(({ count }) => count === 1) ?? sameUnit[0], quantity);
  if (direct) return direct;
  if (food.baseUnit === "ml" && measure.kind === "volume") return createBaseAmount(food, total);

  const [bridge] = sameKind;
  if (bridge?.measure && bridge.unit.baseAmount !== null) {
    const bridgeTotal = bridge.count * bridge.measure.size;
    return createBaseAmount(food, (total / bridgeTotal) * bridge.unit.baseAmount);
  }
  const density = STAPLE_FOODS.find(({ id }) => id === food.id)?.density;
  return density ? createBaseAmount(food, total / density) : null;
}

/** The portion that a bare count means: one named like the food, else the first that is an item. */
function findCountablePortion(portions: Portion[], name: string): Portion | undefined {
  const countable = portions.filter((portion) => !portion.measure);
  const nouns = splitWords(name).reverse();
  const named = nouns.map((noun) => findNamedPortion(countable, noun)).find(Boolean);
  return named ?? findNamedPortion(countable, countable[0]?.words.join(" ") ?? "") ?? countable[0];
}

function isUnnamedPackage(portion: Portion, name: string): boolean {
  const hasPackageNoun = (words: string[]) => words.some((word) => PACKAGE_NOUN.test(word));
  return hasPackageNoun(portion.words) && !hasPackageNoun(splitWords(name));
}

function resolveCount(food: Food, portions: Portion[], name: string, typed: TypedAmount) {
  const { quantity, isAfterName } = typed;
  const isPlural = splitWords(name).some((word) => /[^su]s$/.test(word));
  const portion = findCountablePortion(portions, name);
  const isCounted = !isAfterName && (isPlural || (portion?.unit.baseAmount ?? Infinity) < 20);
  if (quantity >= MIN_BARE_MEASURE && !isCounted && food.baseUnit) {
    return createBaseAmount(food, quantity);
  }
  if (food.baseUnit === "ml" && portions[0]?.measure) return countServings(food, quantity);

  const isServed = SERVED_CATEGORIES.includes(food.category) || !food.baseUnit;
  const countsPieces = !isServed && quantity > MAX_BARE_SERVING_COUNT;
  if (!portion) {
    return isServed || !(isPlural || countsPieces) ? countServings(food, quantity) : null;
  }
  return countsPieces && isUnnamedPackage(portion, name) ? null : countPortion(portion, quantity);
}

function resolvePortion(
  food: Food,
  portions: Portion[],
  quantity: number,
  unit: Extract<TypedUnit, { kind: "portion" }>,
) {
  if (SERVING_UNITS.includes(unit.name)) return countServings(food, quantity);
  const nouns = [unit.name, ...unit.substitutes];
  const named = nouns.map((noun) => findNamedPortion(portions, noun)).find(Boolean);
  if (named) return countPortion(named, quantity);

  if (nouns.includes("piece") && unit.name !== "slice") {
    return countPortion(findCountablePortion(portions, food.name), quantity);
  }
  const cup = nouns.includes("cup") ? UNITS.get("cup") : undefined;
  return cup?.kind === "volume" ? resolveMeasure(food, portions, quantity, cup) : null;
}

/** Null if `food` lacks the typed unit or size. */
function convertAmount(food: Food, name: string, typed: TypedAmount): Amount | null {
  const { quantity, unit, size } = typed;
  const portions = food.portions.map(parsePortion);
  const sizedPortions = portions.filter((portion) => size !== null && portion.size === size);
  if (unit?.kind === "portion") {
    const sizedAmount = countPortion(findNamedPortion(sizedPortions, unit.name), quantity);
    return sizedAmount ?? resolvePortion(food, portions, quantity, unit);
  }
  if (unit) return resolveMeasure(food, portions, quantity, unit);
  if (sizedPortions.length > 0) {
    return countPortion(findCountablePortion(sizedPortions, name), quantity);
  }
  return size === null || size === "medium" ? resolveCount(food, portions, name, typed) : null;
}

/** One almond is too small a part of `23 almonds`, so it is given by weight. */
function restateSmallAmount(food: Food, amount: Amount, typed: TypedAmount): Amount {
  const baseAmount = getBaseAmount(amount);
  const isSmallPart = amount.quantity < QUANTITY_RANGE.min && !isMeasure(amount.unit);
  if (!isSmallPart || baseAmount === null || typed.quantity < QUANTITY_RANGE.min) return amount;
  return createBaseAmount(food, baseAmount) ?? amount;
}

function describeAmount({ quantity, unit, size }: TypedAmount): string {
  const unitName = unit && pluralize(unit.name, unit.kind === "portion" ? quantity : 1);
  return [formatNumber(quantity, 3), size, unitName].filter(Boolean).join(" ");
}

/** Applies the typed amount to a food, or keeps its default amount and says why. */
export function resolveAmount(foodAmount: FoodAmount, reading: ItemReading): FoodMatch {
  const { food, amount: defaultAmount } = foodAmount;
  const match = { food, amount: defaultAmount, missingUnit: null, outOfRangeAmount: null };
  const { name, amount: typed } = reading;
  if (!typed) return match;

  const converted = convertAmount(food, name, typed);
  if (!converted) return { ...match, missingUnit: typed.unit?.name ?? typed.size ?? "piece" };
  const amount = restateSmallAmount(food, converted, typed);
  if (isInRange(amount.quantity, QUANTITY_RANGE)) return { ...match, amount };
  return { ...match, outOfRangeAmount: describeAmount(typed) };
}
