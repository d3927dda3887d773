import pluralize from "pluralize";
import { STAPLE_FOODS } from "@data/stapleFoods";
import {
  FLUID_OUNCE,
  getBaseAmount,
  isMeasure,
  OUNCE,
  QUANTITY_RANGE,
  type Amount,
  type FoodAmount,
} from "../amount";
import type { Food } from "../food";
import { formatNumber } from "../format";
import { isInRange, roundHalfUp } from "../numbers";
import { addImpliedAmount } from "./impliedAmount";
import type { FoodMatch } from "./lineInterpretation";
import type { ItemReading, TypedAmount } from "./parseItem";
import { countPortion, countServings, createBaseAmount, findNamedPortion } from "./portionAmounts";
import { hasSize, parsePortion, type Portion } from "./portionLabels";
import { findCountablePortion, isWholeCount, resolveCount } from "./resolveCount";
import { UNITS, type TypedUnit } from "./units";

type Measure = NonNullable<Portion["measure"]>;

const SERVING_UNITS = ["serving", "portion", "helping", "order"];
const PIECE_UNITS = ["piece", "pc"];
/** A piece is part of one of these, of unknown size. */
const DIVISIBLE_NOUN = /^(?:bar|block|head|loaf|whole|can|container|box|bag|pack|package|pouch)$/;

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

  if (PIECE_UNITS.includes(unit.name)) {
    const items = portions.filter(({ words }) => !words.some((word) => DIVISIBLE_NOUN.test(word)));
    return countPortion(findCountablePortion(items, food.name), quantity);
  }
  // A glass of liquor is not a cup.
  const cup = nouns.includes("cup") && food.category !== "alcohol" ? UNITS.get("cup") : undefined;
  return cup?.kind === "volume" ? resolveMeasure(food, portions, quantity, cup) : null;
}

/** Null if `food` lacks the typed unit. Ignores the typed size. */
function convertAmount(food: Food, portions: Portion[], name: string, typed: TypedAmount) {
  const { quantity, unit } = typed;
  if (unit?.kind === "portion") return resolvePortion(food, portions, quantity, unit);
  if (unit) return resolveMeasure(food, portions, quantity, unit);
  return resolveCount(food, portions, name, typed);
}

/** Null if `food` has no portion of the typed unit in the typed size. */
function convertSizedAmount(
  portions: Portion[],
  name: string,
  { quantity, unit, size }: TypedAmount,
) {
  const sizedPortions = portions.filter((portion) => size !== null && hasSize(portion, size));
  const portion = unit
    ? findNamedPortion(sizedPortions, unit.name)
    : findCountablePortion(sizedPortions, name);
  return countPortion(portion, quantity);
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
  const typed = addImpliedAmount(food, reading);
  if (!typed) return match;

  const portions = food.portions.map(parsePortion);
  const sizedAmount = convertSizedAmount(portions, reading.name, typed);
  const converted = sizedAmount ?? convertAmount(food, portions, reading.name, typed);
  if (!converted) {
    const countedUnit =
      typed.quantity <= 1 && isWholeCount(food, reading.name, typed.quantity) ? "whole" : "piece";
    return { ...match, missingUnit: typed.unit?.name ?? typed.size ?? countedUnit };
  }
  const amount = restateSmallAmount(food, converted, typed);
  if (!isInRange(amount.quantity, QUANTITY_RANGE)) {
    return { ...match, outOfRangeAmount: describeAmount(typed) };
  }
  const isSizeIgnored = !sizedAmount && typed.size !== "medium" && typed.unit?.kind !== "mass";
  return { ...match, amount, missingUnit: isSizeIgnored ? typed.size : null };
}
