import type { FoodCategory } from "../foodCategories";
import { matchName, type NameMatch, type SearchableFood } from "./matchName";
import type { QueryVariant } from "./queryVariants";
import { removeStopWords, splitWords } from "./words";

/** A staple's weakest match is below a generic food's best, and a product's best is below both. */
export const TIER_SCORES = { staple: 62, generic: 44, popular: 10, branded: 0, obscure: -40 };
export type Tier = keyof typeof TIER_SCORES;

const NAMED_BRAND_SCORE = 100;
/** For each tenfold increase in the static rank. */
const RANK_PENALTY = 2;
/** USDA's other names for a row are mostly variants that it stands in for: `goat` for Beef curry. */
const USDA_ALIAS_PENALTY = 44;
const UNCOOKED_PENALTY = 12;
const UNCOOKED_WORDS = ["raw", "dry", "uncooked"];
// prettier-ignore
const COOKED_CATEGORIES: FoodCategory[] = ["fish", "grain", "legume", "meat", "pasta", "poultry", "rice"];
const DUPLICATE_KCAL_TOLERANCE = 0.1;

export interface CatalogCandidate extends SearchableFood {
  id: string;
  /** The static order of the catalog, from 0. */
  rank: number;
  tier: Tier;
  category: FoodCategory;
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

function matchCandidate(candidate: CatalogCandidate, variants: QueryVariant[]): NameMatch | null {
  const isCurated = candidate.tier === "staple" || candidate.tier === "popular";
  if (isCurated || candidate.aliases.length === 0) return matchName(candidate, variants);
  const nameMatch = matchName({ ...candidate, aliases: [] }, variants);
  if (nameMatch) return nameMatch;
  const aliasMatch = matchName(candidate, variants);
  if (!aliasMatch) return null;
  const score = aliasMatch.score - USDA_ALIAS_PENALTY;
  return { ...aliasMatch, score, label: candidate.name, coversSubject: false, coversLabel: false };
}

/** People log rice, beans and meat as cooked unless they say otherwise. */
function isUnexpectedlyUncooked({ candidate, match }: CatalogHit): boolean {
  return (
    candidate.tier === "generic" &&
    COOKED_CATEGORIES.includes(candidate.category) &&
    splitWords(candidate.name).some((word) => UNCOOKED_WORDS.includes(word)) &&
    !match.variant.terms.some(({ forms }) => UNCOOKED_WORDS.some((word) => forms.includes(word)))
  );
}

function scoreHit({ candidate, match }: CatalogHit, isStapleName: boolean): number {
  // Small brands are named after foods (Calamari, Gouda), so a staple's own name is not a brand.
  const isNamedBrand =
    match.brandMatch === "whole" && (!isStapleName || candidate.tier === "popular");
  const tierScore = TIER_SCORES[candidate.tier];
  const baseScore = isNamedBrand
    ? NAMED_BRAND_SCORE + Math.min(tierScore, TIER_SCORES.popular)
    : tierScore;
  const uncookedPenalty = isUnexpectedlyUncooked({ candidate, match }) ? UNCOOKED_PENALTY : 0;
  return baseScore + match.score - uncookedPenalty - RANK_PENALTY * Math.log10(candidate.rank + 1);
}

/** Matches `candidates` with the query and sorts them, best first. */
export function rankCatalogFoods(candidates: CatalogCandidate[], variants: QueryVariant[]) {
  const hits = candidates.flatMap((candidate): CatalogHit[] => {
    const match = matchCandidate(candidate, variants);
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
