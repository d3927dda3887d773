import {
  listQueryVariants,
  MAX_VARIED_WORD_COUNT,
  type QueryVariant,
} from "@/domain/search/queryVariants";
import { rankCatalogFoods, type CatalogHit } from "@/domain/search/rankCatalogFoods";
import { listCorrectedSpellings } from "@/domain/search/spelling";
import type { CatalogRepo } from "../repositories/catalogRepo";
import { selectCatalogCandidates, selectSimilarWords } from "./catalogCandidates";

const LONG_WORD_LENGTH = 8;

interface CatalogSearchResult {
  catalogHits: CatalogHit[];
  /** The readings of the query, with those that correct its spelling. */
  variants: QueryVariant[];
}

/** Product labels contain most misspellings, and USDA's names and aliases contain a few. */
function isSpellingConfirmed(hits: CatalogHit[], words: string[]): boolean {
  if (hits.some(({ candidate, match }) => candidate.tier === "staple" || match.brandMatch))
    return true;
  const genericCount = hits.filter(({ candidate }) => candidate.tier === "generic").length;
  // A short rare name is often one letter from a common one (okara, okra); a long one is not.
  return genericCount >= (words.some((word) => word.length >= LONG_WORD_LENGTH) ? 3 : 1);
}

/** Looks for corrections only if the typed words find no common food or brand. */
export async function searchCatalog(
  catalog: CatalogRepo,
  words: string[],
  typedVariants: QueryVariant[],
): Promise<CatalogSearchResult> {
  const typedCandidates = await selectCatalogCandidates(catalog, typedVariants);
  const catalogHits = rankCatalogFoods(typedCandidates, typedVariants);
  if (words.length > MAX_VARIED_WORD_COUNT || isSpellingConfirmed(catalogHits, words))
    return { catalogHits, variants: typedVariants };

  const spellings = listCorrectedSpellings(
    words,
    await selectSimilarWords(catalog.connection, words),
  );
  if (spellings.length === 0) return { catalogHits, variants: typedVariants };

  const correctedVariants = spellings.flatMap(listQueryVariants);
  const candidates = [
    ...typedCandidates,
    ...(await selectCatalogCandidates(catalog, correctedVariants)),
  ];
  const distinctCandidates = new Map(candidates.map((candidate) => [candidate.id, candidate]));
  const variants = [...typedVariants, ...correctedVariants];
  return { catalogHits: rankCatalogFoods([...distinctCandidates.values()], variants), variants };
}
