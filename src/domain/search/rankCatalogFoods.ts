import type { FoodCategory } from "../foodCategories";
import { parseLabel } from "./labels";
import { matchName, type NameMatch, type SearchableFood } from "./matchName";
import type { QueryVariant } from "./queryVariants";

/** A name match adds up to about 40, so an exact name can pass a weak match of the tier above. */
export const TIER_SCORES = { staple: 62, generic: 44, popular: 20, branded: 0, obscure: -40 };
export type Tier = keyof typeof TIER_SCORES;

export const MAX_RESULT_COUNT = 50;

const NAMED_BRAND_SCORE = 100;
const BEST_KNOWN_PRODUCT_SCORE = 50;
const PRODUCT_LINE_SCORE = 20;
/** For each tenfold increase in the static rank. */
const RANK_PENALTY = 2;
/** The start of a word says less about the food, so how common it is counts for more. */
const UNFINISHED_RANK_PENALTY = 4;
/** USDA's other names for a row are mostly variants that it stands in for: `goat` for Beef curry. */
const USDA_ALIAS_PENALTY = 52;
/** `chard` is a food, so it is less likely to be the start of `chardonnay`. */
const UNFINISHED_WORD_PENALTY = 22;
const UNCOOKED_PENALTY = 12;
const UNCOOKED_WORDS = ["raw", "dry", "uncooked"];
// prettier-ignore
const COOKED_CATEGORIES: FoodCategory[] = ["fish", "grain", "legume", "meat", "pasta", "poultry", "rice"];
const DUPLICATE_KCAL_TOLERANCE = 0.1;

export interface CatalogCandidate extends SearchableFood {
  id: string;
  /** The static order of the catalog, from 0. */
  rank: number;
  /** From `createNameKey`. */
  nameKey: string;
  tier: Tier;
  category: FoodCategory;
  kcal: number;
}

export interface CatalogHit {
  candidate: CatalogCandidate;
  match: NameMatch;
}

const isGenericTier = (tier: Tier) => tier === "staple" || tier === "generic";

/** The query is the name of this generic food, not only words that occur in it. */
function isGenericNameHit({ candidate, match }: CatalogHit): boolean {
  return isGenericTier(candidate.tier) && match.isWholeWords && match.coversSubject;
}

/** Small brands resemble foods (Snappers, Carbonara's), so only their exact name counts. */
function isBrandHit({ candidate, match }: CatalogHit): boolean {
  if (candidate.tier === "popular" && match.brandMatch === "inflected") return true;
  return (
    match.brandMatch === "exact" && (candidate.tier === "popular" || !match.variant.isCorrected)
  );
}

/** The query is this food's name or its brand. */
export function isExactHit(hit: CatalogHit): boolean {
  return isGenericNameHit(hit) || (hit.match.isWholeWords && isBrandHit(hit));
}

function matchCandidate(candidate: CatalogCandidate, variants: QueryVariant[]): NameMatch | null {
  const isCurated = candidate.tier === "staple" || candidate.tier === "popular";
  if (isCurated || candidate.aliases.length === 0) return matchName(candidate, variants);
  const { name, brand, brandKeywords } = candidate;
  const nameMatch = matchName({ name, brand, brandKeywords, aliases: [] }, variants);
  if (nameMatch) return nameMatch;
  const aliasMatch = matchName(candidate, variants);
  if (!aliasMatch) return null;
  const score = aliasMatch.score - USDA_ALIAS_PENALTY;
  return { ...aliasMatch, score, label: name, coversSubject: false, coversLabel: false };
}

/** People log rice, beans and meat as cooked unless they say otherwise. */
function isUnexpectedlyUncooked({ candidate, match }: CatalogHit): boolean {
  return (
    candidate.tier === "generic" &&
    COOKED_CATEGORIES.includes(candidate.category) &&
    parseLabel(candidate.name).words.some((word) => UNCOOKED_WORDS.includes(word)) &&
    !match.variant.terms.some(({ forms }) => UNCOOKED_WORDS.some((word) => forms.includes(word)))
  );
}

function scoreNamedBrand({ candidate, match }: CatalogHit): number {
  const brandWords = parseLabel(candidate.brand ?? "").words;
  const isBrandOnly = match.variant.terms.every(({ forms }) =>
    forms.some((form) => brandWords.includes(form)),
  );
  const tierScore = Math.min(TIER_SCORES[candidate.tier], TIER_SCORES.popular);
  if (!isBrandOnly) return NAMED_BRAND_SCORE + tierScore + match.score;
  // A brand alone says little about the product, so the static rank counts for more.
  const productScore = candidate.tier === "popular" ? BEST_KNOWN_PRODUCT_SCORE : match.score / 2;
  return NAMED_BRAND_SCORE + tierScore + productScore;
}

/** `special k` starts the name of a popular product, whose brand is Kellogg's. */
function isProductLineHit({ candidate, match }: CatalogHit): boolean {
  const { words } = parseLabel(candidate.name);
  const { terms, isLoose } = match.variant;
  return (
    candidate.tier === "popular" &&
    !isLoose &&
    terms.every(({ forms }, index) => forms[0] === words[index])
  );
}

/** What the query is for some food among the hits. */
interface QueryKind {
  isGenericName: boolean;
  /** `chick`, which is also a brand. */
  isStartOfStaple: boolean;
}

function scoreHit(hit: CatalogHit, { isGenericName, isStartOfStaple }: QueryKind): number {
  const { candidate, match } = hit;
  const rankWeight = match.isWholeWords ? RANK_PENALTY : UNFINISHED_RANK_PENALTY;
  const rankPenalty = rankWeight * Math.log10(candidate.rank + 1);
  const isWellKnownBrand = candidate.tier === "popular" && match.brandMatch === "exact";
  if (isBrandHit(hit) && (isWellKnownBrand || !(isGenericName || isStartOfStaple))) {
    return scoreNamedBrand(hit) - rankPenalty;
  }
  const uncookedPenalty = isUnexpectedlyUncooked(hit) ? UNCOOKED_PENALTY : 0;
  const unfinishedPenalty = isGenericName && !match.isWholeWords ? UNFINISHED_WORD_PENALTY : 0;
  const penalty = rankPenalty + uncookedPenalty + unfinishedPenalty;
  const bonus = !isGenericName && isProductLineHit(hit) ? PRODUCT_LINE_SCORE : 0;
  return TIER_SCORES[candidate.tier] + match.score + bonus - penalty;
}

/** Equal for names that differ only in word order, plurals, punctuation, `raw` or `fresh`. */
export function createNameKey(name: string, brand: string | null): string {
  const words = [...parseLabel(name).words, ...parseLabel(brand ?? "").words]
    .filter((word) => word !== "raw" && word !== "fresh")
    .map((word) => word.replace(/(ies|es|s|e|y)$/, ""));
  return [...new Set(words)].sort().join(" ");
}

/** Keeps the first of the foods that read the same, or nearly the same with similar energy. */
function removeNearDuplicates(hits: CatalogHit[]): CatalogHit[] {
  const keptByKey = new Map<string, CatalogCandidate[]>();
  return hits.filter(({ candidate }) => {
    if (keptByKey.size >= MAX_RESULT_COUNT) return false;
    const key = candidate.nameKey;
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

/** The distinct `candidates` that match the query, best first. */
export function rankCatalogFoods(candidates: CatalogCandidate[], variants: QueryVariant[]) {
  const hits = candidates.flatMap((candidate): CatalogHit[] => {
    const match = matchCandidate(candidate, variants);
    return match ? [{ candidate, match }] : [];
  });
  const directHits = hits.filter(({ match }) => !match.variant.isLoose);
  const queryKind = {
    isGenericName: directHits.some(isGenericNameHit),
    isStartOfStaple: directHits.some(
      ({ candidate, match }) => candidate.tier === "staple" && match.coversLabel,
    ),
  };
  const sortedHits = hits
    .map((hit) => ({ hit, score: scoreHit(hit, queryKind) }))
    .sort((first, second) => second.score - first.score)
    .map(({ hit }) => hit);
  return removeNearDuplicates(sortedHits);
}
