import { listQueryVariants, type QueryVariant } from "@/domain/search/queryVariants";
import { isGenericTier, rankCatalogFoods, type CatalogHit } from "@/domain/search/rankCatalogFoods";
import { listCorrectedSpellings } from "@/domain/search/spelling";
import type { SqlExecutor } from "@/services/sql";
import { selectCatalogCandidates, selectSimilarWords } from "./catalogCandidates";

export interface CatalogSearchResult {
  catalogHits: CatalogHit[];
  /** The readings of the query, with those that correct its spelling. */
  variants: QueryVariant[];
}

/** Product labels contain most misspellings, so a match there does not prove the spelling. */
const confirmsSpelling = ({ candidate, match }: CatalogHit) =>
  isGenericTier(candidate.tier) || match.brandMatch !== null;

/** One SQL call for a query that is spelled correctly, and up to three for one that is not. */
export async function searchCatalog(
  catalog: SqlExecutor,
  words: string[],
  typedVariants: QueryVariant[],
): Promise<CatalogSearchResult> {
  const typedCandidates = await selectCatalogCandidates(catalog, typedVariants);
  const catalogHits = rankCatalogFoods(typedCandidates, typedVariants);
  if (catalogHits.some(confirmsSpelling)) return { catalogHits, variants: typedVariants };

  const spellings = listCorrectedSpellings(words, await selectSimilarWords(catalog, words));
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
