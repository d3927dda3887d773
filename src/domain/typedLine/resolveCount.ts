import pluralize from "pluralize";
import type { Amount } from "../amount";
import type { Food } from "../food";
import type { FoodCategory } from "../foodCategories";
import { splitWords } from "../search/words";
import { namesWholeItem } from "./impliedAmount";
import type { TypedAmount } from "./parseItem";
import { countPortion, countServings, createBaseAmount, findNamedPortion } from "./portionAmounts";
import type { Portion } from "./portionLabels";

/** From this number up, `chicken 150` is g or ml and not a count. */
const MIN_BARE_MEASURE = 20;
/** From this number up, it is so even for items, because nobody counts 100 grapes. */
const MAX_ITEM_COUNT = 100;
/** `50 carrots` would weigh more, so it means 50 g. */
const MAX_COUNTED_GRAMS = 1500;
/** Foods with plural names that nobody counts: `50 oats`. */
const WEIGHED_CATEGORIES: FoodCategory[] = ["cereal", "grain", "legume", "pasta", "rice"];
/** Above this number, a bare count means pieces, not servings or packages: `10 edamame`. */
const MAX_BARE_SERVING_COUNT = 4;
const MAX_SMALL_PIECE_GRAMS = 10;
/** With a singular name, several of something this heavy are its parts: `2 watermelon`. */
const MIN_SHARED_ITEM_GRAMS = 500;
const MINIATURE_WORD = /^(?:baby|cherry|grape|mini)$/;
/** A portion that holds many pieces. */
const PACKAGE_NOUN = /^(?:box|bag|pack|packet|package|pouch|container|serving|order)(?:e?s)?$/;
const PART_NOUN = /^(?:slice|wedge|piece|chunk|leaf|floret)s?$/;
/** Foods whose plural counts servings: `2 coffees`. */
const SERVED_CATEGORIES: FoodCategory[] = ["alcohol", "coffee", "dish", "drink", "milk", "soup"];

const hasNoun = (words: string[], noun: RegExp) => words.some((word) => noun.test(word));
const getPieceGrams = (portion?: Portion) =>
  (portion?.unit.baseAmount ?? 0) / (portion?.count ?? 1);
const isPluralWord = (word: string) => /[^su]s$/.test(word);

/** The portion that a bare count means: one named like the food, else the first that is an item. */
export function findCountablePortion(portions: Portion[], name: string): Portion | undefined {
  const nouns = splitWords(name).reverse();
  // `2 tomatoes` are medium ones, although only "1 cherry tomato" has that noun.
  const skipsMiniatures =
    portions.some(({ size }) => size === "medium") && !hasNoun(nouns, MINIATURE_WORD);
  const countable = portions.filter(
    ({ measure, words }) => !measure && !(skipsMiniatures && hasNoun(words, MINIATURE_WORD)),
  );
  const named = nouns.map((noun) => findNamedPortion(countable, noun)).find(Boolean);
  return named ?? findNamedPortion(countable, countable[0]?.words.join(" ") ?? "") ?? countable[0];
}

/** `half a pizza`, `2 pineapples` and `a whole cake` are not slices. */
export function isWholeCount({ category }: Food, name: string, quantity: number): boolean {
  if (namesWholeItem(name) || /\bpizzas$/i.test(name)) return true;
  if (/(?:salad|sauce|slaw)s?$/i.test(name)) return false;
  return (
    category === "fruit" || (quantity <= 1 && (category === "vegetable" || /\bpizza$/i.test(name)))
  );
}

/** Whether a count means slices or pieces of `whole`: `8 pizza`, `2 melon`, `8 sushi rolls`. */
function isPartCount(whole: Portion | undefined, name: string, quantity: number): boolean {
  if (/\brolls?$/i.test(name)) return quantity > MAX_BARE_SERVING_COUNT;
  if (quantity <= 1 || splitWords(name).some(isPluralWord)) return false;
  return /\bpizza$/i.test(name) || getPieceGrams(whole) >= MIN_SHARED_ITEM_GRAMS;
}

function findCountedPortion(food: Food, portions: Portion[], name: string, quantity: number) {
  const parts = portions.filter(({ words }) => hasNoun(words, PART_NOUN));
  const wholes = portions.filter((portion) => !parts.includes(portion));
  const countable = isWholeCount(food, name, quantity) ? wholes : portions;
  const portion = findCountablePortion(countable, name);
  return isPartCount(portion, name, quantity)
    ? (findCountablePortion(parts, name) ?? portion)
    : portion;
}

/** Whether a number with no unit is g or ml: `chicken 150`, `200 potatoes`, but not `30 almonds`. */
function isBareMeasure(food: Food, portion: Portion | undefined, name: string, typed: TypedAmount) {
  const { quantity, isAfterName } = typed;
  if (quantity < MIN_BARE_MEASURE || !food.baseUnit) return false;
  if (isAfterName || quantity >= MAX_ITEM_COUNT) return true;
  const words = splitWords(name);
  const isPlural = words.some(isPluralWord);
  if (!portion) return !isPlural || WEIGHED_CATEGORIES.includes(food.category);
  const isNamed = isPlural || words.some((word) => portion.words.includes(word));
  return !isNamed || quantity * getPieceGrams(portion) > MAX_COUNTED_GRAMS;
}

/** `3 raisins` and `1 skittle` are pieces. `2 yogurts` and `a skittles` may be packages. */
function isPieceCount(food: Food, name: string, quantity: number): boolean {
  if (quantity > MAX_BARE_SERVING_COUNT) return true;
  const noun = splitWords(name).pop() ?? "";
  const isSeveral = quantity > 1;
  if (quantity < 1 || isPluralWord(noun) !== isSeveral) return false;
  return splitWords(`${food.name} ${food.brand ?? ""}`).includes(pluralize.plural(noun));
}

/** The amount for a number with no unit. Null if `food` has no portion that the number can count. */
export function resolveCount(
  food: Food,
  portions: Portion[],
  name: string,
  typed: TypedAmount,
): Amount | null {
  const { quantity } = typed;
  const isPlural = splitWords(name).some(isPluralWord);
  const portion = findCountedPortion(food, portions, name, quantity);
  if (isBareMeasure(food, portion, name, typed)) return createBaseAmount(food, quantity);
  // `1 fries` is a serving. `1 fry` and `1 pancakes` are one piece.
  const isSmallPiece = getPieceGrams(portion) < MAX_SMALL_PIECE_GRAMS;
  if (quantity === 1 && isPluralWord(name) && isSmallPiece) return countServings(food, 1);
  // `2 milks` are cups, and `2 sugars` are teaspoons.
  const servingMeasure = portions[0]?.measure;
  if (servingMeasure && (food.baseUnit === "ml" || servingMeasure.name === "tsp")) {
    return countServings(food, quantity);
  }

  const isServed = SERVED_CATEGORIES.includes(food.category) || !food.baseUnit;
  const countsPieces = !isServed && isPieceCount(food, name, quantity);
  if (!portion) {
    const needsItem = isPlural || countsPieces || isWholeCount(food, name, quantity);
    return isServed || !needsItem ? countServings(food, quantity) : null;
  }
  const isUnnamedPackage =
    hasNoun(portion.words, PACKAGE_NOUN) && !hasNoun(splitWords(name), PACKAGE_NOUN);
  return countsPieces && isUnnamedPackage ? null : countPortion(portion, quantity);
}
