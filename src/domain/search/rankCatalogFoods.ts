import { matchName, type NameMatch, type SearchableFood } from "./matchName";
import type { QueryVariant } from "./queryVariants";
import { removeStopWords, splitWords } from "./words";

/** A staple's weakest match is below a generic food's best, and a product's best is below both. */
export const TIER_SCORES = { staple: 62, generic: 44, popular: 10, branded: 0, obscure: -40 };
export type Tier = keyof typeof TIER_SCORES;

const NAMED_BRAND_SCORE = 100;
/** For each tenfold increase in the static rank. */
const RANK_PENALTY = 2;
const DUPLICATE_KCAL_TOLERANCE = 0.1;

export interface CatalogCandidate extends SearchableFood {
  id: string;
  /** The static order of the catalog, from 0. */
  rank: number;
  tier: Tier;
  kcal: number;
}

export interface CatalogHit {
  candidate: CatalogCandidate;
  match: NameMatch;
}

export const isGenericTier = (tier: Tier) => tier === "staple" || tier === "generic";

/** The query is this food's name or its brand, not only words that occur in them. */
export function isExactHit({ candidate, match }: CatalogHit): boolean {
  if (!match.isWholeWords) return false;
  return match.brandMatch === "whole" || (isGenericTier(candidate.tier) && match.coversSubject);
}

function scoreHit({ candidate, match }: CatalogHit, isStapleName: boolean): number {
  // Small brands are named after foods (Calamari, Gouda), so a staple's own name is not a brand.
  const isNamedBrand =
    match.brandMatch === "whole" && (!isStapleName || candidate.tier === "popular");
  const tierScore = TIER_SCORES[candidate.tier];
  const baseScore = isNamedBrand
    ? NAMED_BRAND_SCORE + Math.min(tierScore, TIER_SCORES.popular)
    : tierScore;
  return baseScore + match.score - RANK_PENALTY * Math.log10(candidate.rank + 1);
}

/** Matches `candidates` with the query and sorts them, best first. */
export function rankCatalogFoods(candidates: CatalogCandidate[], variants: QueryVariant[]) {
  const hits = candidates.flatMap((candidate): CatalogHit[] => {
    const match = matchName(candidate, variants);
    return match ? [{ candidate, match }] : [];
  });
  const isStapleName = hits.some(
    ({ candidate, match }) =>
      candidate.tier === "staple" && match.coversLabel && !match.variant.isLoose,
  );
  return hits
    .map((hit) => ({ hit, score: scoreHit(hit, isStapleName) }))
    .sort((first, second) => second.score - first.score)
    .map(({ hit }) => hit);
}

/** Equal for names that differ only in word order, plurals, punctuation, `raw` or `fresh`. */
function createNameKey({ name, brand }: CatalogCandidate): string {
  const words = removeStopWords(splitWords(`${brand ?? ""} ${name}`))
    .filter((word) => word !== "raw" && word !== "fresh")
    .map((word) => word.replace(/(ies|es|s|e|y)$/, ""));
  return [...new Set(words)].sort().join(" ");
}

/** Keeps the first of the foods that read the same, or nearly the same with similar energy. */
export function removeNearDuplicates(hits: CatalogHit[]): CatalogHit[] {
  const keptByKey = new Map<string, CatalogCandidate[]>();
  return hits.filter(({ candidate }) => {
    const key = createNameKey(candidate);
    const kept = keptByKey.get(key) ?? [];
    const isDuplicate = kept.some(
      ({ name, kcal }) =>
        name === candidate.name ||
        Math.abs(kcal - candidate.kcal) <= DUPLICATE_KCAL_TOLERANCE * kcal + 1,
    );
    if (!isDuplicate) keptByKey.set(key, [...kept, candidate]);
    return !isDuplicate;
  });
}
