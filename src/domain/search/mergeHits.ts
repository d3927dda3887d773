import { parseLabel } from "./labels";
import { matchName, type NameMatch } from "./matchName";
import type { QueryVariant } from "./queryVariants";
import { isExactHit, MAX_RESULT_COUNT, type CatalogHit, type Tier } from "./rankCatalogFoods";

/** At most this many of the user's foods precede the catalog food that the query names. */
const MAX_LEADING_USER_FOODS = 5;

/** A custom food, a recipe, or a catalog food that the user has logged or made a favorite. */
export interface UserCandidate {
  id: string;
  name: string;
  brand: string | null;
  /** The catalog food that this one is or replaces. */
  catalogId: string | null;
}

export interface SearchHit {
  id: string;
  tier: Tier | "user";
  /** The key of the catalog's row. Null for a food of the user's. */
  catalogRank: number | null;
  /** A custom food, a recipe or an edited copy. */
  isOwnFood: boolean;
  brand: string | null;
  match: NameMatch;
  /** The query is this food's name or its brand, not only words that occur in them. */
  isExact: boolean;
}

/** `browse` lists foods for the user to choose from; with `select`, the first is logged as it is. */
export type SearchPurpose = "browse" | "select";

function createCatalogSearchHit(hit: CatalogHit): SearchHit {
  const { id, tier, rank, brand } = hit.candidate;
  const isExact = isExactHit(hit);
  return { id, tier, catalogRank: rank, isOwnFood: false, brand, match: hit.match, isExact };
}

function createUserHit(food: UserCandidate, match: NameMatch, isExact: boolean): SearchHit {
  const { id, brand, catalogId } = food;
  const isOwnFood = id !== catalogId;
  return { id, tier: "user", catalogRank: null, isOwnFood, brand, match, isExact };
}

function hasWholeWords({ name, brand }: UserCandidate, variants: QueryVariant[]): boolean {
  const words = parseLabel(name).words.concat(parseLabel(brand ?? "").words);
  return variants.some(({ terms }) =>
    terms.every(({ forms }) => forms.some((form) => words.includes(form))),
  );
}

const getStrength = (hit: SearchHit) => Number(hit.isExact) + Number(hit.match.isWholeWords);

/** Orders by strength of match, and keeps the order of `candidates` within each strength. */
function matchUserFoods(
  candidates: UserCandidate[],
  variants: QueryVariant[],
  catalogHits: CatalogHit[],
): SearchHit[] {
  const catalogHitsById = new Map(catalogHits.map((hit) => [hit.candidate.id, hit]));
  const strictVariants = variants.filter((variant) => !variant.isLoose);

  const hits = candidates.flatMap((candidate): SearchHit[] => {
    const { name, brand, catalogId } = candidate;
    // The catalog's match counts too, because only the catalog has the aliases.
    const catalogHit = catalogHitsById.get(catalogId ?? "");
    const inheritedHit =
      catalogHit && createUserHit(candidate, catalogHit.match, isExactHit(catalogHit));
    // Only a match of whole words can replace the inherited one, and most keystrokes have none.
    if (inheritedHit && !hasWholeWords(candidate, strictVariants)) return [inheritedHit];
    const match = matchName({ name, brand, aliases: [], brandKeywords: null }, strictVariants);
    const isExact = match !== null && match.isWholeWords && match.coversSubject;
    if (inheritedHit && !isExact) return [inheritedHit];
    return match ? [createUserHit(candidate, match, isExact)] : [];
  });
  return hits.sort((first, second) => getStrength(second) - getStrength(first));
}

/**
 * False if the query matches a catalog food only by an alias, a qualifier or a second ingredient:
 * `water` for "Tuna, canned in water", `cheese` for "Macaroni and cheese".
 */
function isSubjectMatch({ name, catalogId }: UserCandidate, { variant }: NameMatch): boolean {
  if (catalogId === null) return true;
  const { words, subjectLength } = parseLabel(name.replace(/ (?:and|&) .*/i, ""));
  const subject = words.slice(0, subjectLength);
  return variant.terms.some(({ forms }) => forms.some((form) => subject.includes(form)));
}

interface MergeInput {
  userCandidates: UserCandidate[];
  catalogHits: CatalogHit[];
  variants: QueryVariant[];
}

/**
 * The user's foods, then the catalog's. If the query names a catalog food, that food precedes the
 * user's weaker matches: `egg` finds Egg before a recent Eggplant, and `2 eggs` before Egg salad.
 */
export function mergeHits(input: MergeInput, purpose: SearchPurpose): SearchHit[] {
  const { userCandidates, catalogHits, variants } = input;
  const userHits = matchUserFoods(userCandidates, variants, catalogHits);
  const userIds = new Map(userCandidates.map(({ catalogId, id }) => [catalogId, id]));
  const userHitsById = new Map(userHits.map((hit) => [hit.id, hit]));
  const rankedHits = catalogHits.map(
    (hit) => userHitsById.get(userIds.get(hit.candidate.id) ?? "") ?? createCatalogSearchHit(hit),
  );

  const directHits = userHits.filter((hit) => !hit.match.variant.isLoose);
  const namedHits = rankedHits.slice(0, 1).filter((hit) => hit.isExact);
  const isCloseMatch = ({ id, match }: SearchHit) =>
    match.isWholeWords &&
    userCandidates.some((food) => food.id === id && isSubjectMatch(food, match));
  const leadingHits = directHits
    .filter((hit) => hit.isExact || (purpose === "browse" && isCloseMatch(hit)))
    .slice(0, MAX_LEADING_USER_FOODS);
  const hits = new Set([...leadingHits, ...namedHits, ...directHits, ...rankedHits]);
  return [...hits].slice(0, MAX_RESULT_COUNT);
}
