import { removeStopWords, splitWords } from "@/domain/search/words";
import type { CatalogFood, CatalogTier } from "./catalogFood";

/** A word of a curated or generic name is spelled correctly, so it counts as many product labels. */
const TIER_WEIGHTS: Record<CatalogTier, number> = {
  staple: 500,
  generic: 20,
  popular: 50,
  branded: 1,
  obscure: 1,
};
const MIN_BRAND_SHARE = 0.4;

/** Weighted counts of the foods that have a word, and of those that have it in their brand. */
type WordStatistics = Map<string, { frequency: number; brandFrequency: number }>;

/** The distinct words that find `food`. */
export function listIndexedWords({ name, brand, aliases }: CatalogFood): string[] {
  return [...new Set(splitWords([name, brand ?? "", ...aliases].join(" ")))];
}

export function countWords(foods: readonly CatalogFood[]): WordStatistics {
  const statistics: WordStatistics = new Map();
  for (const food of foods) {
    const brandWords = splitWords(food.brand ?? "");
    for (const word of listIndexedWords(food)) {
      const counts = statistics.get(word) ?? { frequency: 0, brandFrequency: 0 };
      counts.frequency += TIER_WEIGHTS[food.tier];
      if (brandWords.includes(word)) counts.brandFrequency += TIER_WEIGHTS[food.tier];
      statistics.set(word, counts);
    }
  }
  return statistics;
}

/**
 * The words that a query needs in order to name `brand`: those up to the first one that mostly
 * occurs in brands (`quaker`, `green giant`). Null for a brand made of ordinary food words.
 */
export function findBrandKeywords(brand: string, statistics: WordStatistics): string | null {
  const words = removeStopWords(splitWords(brand));
  const index = words.findIndex((word) => {
    const counts = statistics.get(word);
    return counts && word.length > 1 && counts.brandFrequency >= MIN_BRAND_SHARE * counts.frequency;
  });
  return index < 0 ? null : words.slice(0, index + 1).join(" ");
}
