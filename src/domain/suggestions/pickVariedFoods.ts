import pluralize from "pluralize";
import type { Food } from "../food";
import { splitWords, STOP_WORDS } from "../search/words";

/** Words that say how a food is prepared or sold, and not what it is. */
const DESCRIPTIVE_WORD =
  /^(\d+|baked|boiled|canned|cooked|dried|fat|fried|grilled|homemade|lean|low|my|nonfat|plain|protein|raw|roasted|sliced|steamed|whole)$/;

function listKeywords({ name }: Food): string[] {
  return splitWords(name)
    .filter((word) => !STOP_WORDS.has(word) && !DESCRIPTIVE_WORD.test(word))
    .map((word) => pluralize.singular(word));
}

/**
 * Takes up to `count` items from `tiers`, in order, so that no two names share a keyword. Within a
 * tier it first takes one item a category, and repeats a category only if that gives too few.
 */
export function pickVariedFoods<Item extends { food: Food }>(tiers: Item[][], count: number) {
  const picked: Item[] = [];
  const usedKeywords = new Set<string>();

  function pickIfDistinct(item: Item) {
    if (picked.length === count || picked.some(({ food }) => food.id === item.food.id)) return;
    const keywords = listKeywords(item.food);
    if (keywords.some((keyword) => usedKeywords.has(keyword))) return;
    picked.push(item);
    keywords.forEach((keyword) => usedKeywords.add(keyword));
  }

  const isNewCategory = ({ category }: Food) =>
    category === "other" || picked.every(({ food }) => food.category !== category);

  for (const tier of tiers) {
    for (const item of tier) if (isNewCategory(item.food)) pickIfDistinct(item);
    for (const item of tier) pickIfDistinct(item);
  }
  return tiers.flat().filter((item) => picked.includes(item));
}
