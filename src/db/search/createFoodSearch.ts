import { getServingAmount, type FoodAmount } from "@/domain/amount";
import { mergeHits, type SearchHit, type SearchPurpose } from "@/domain/search/mergeHits";
import { listQueryVariants } from "@/domain/search/queryVariants";
import { removeStopWords, splitWords } from "@/domain/search/words";
import type { CatalogRepo } from "../repositories/catalogRepo";
import type { Store } from "../store";
import { loadUserFoods } from "./loadUserFoods";
import { searchCatalog } from "./searchCatalog";
import { selectUserCandidates } from "./userCandidates";

/** No name is longer, so a query beyond either limit matches nothing. */
const QUERY_LIMITS = { length: 300, wordCount: 24 };

/** The reads of one request. After a catalog read fails, the rest use the user database alone. */
export function createFoodSearch({ database, catalog }: Store) {
  let isCatalogUnavailable = false;

  /** Resolves to null if the catalog is unavailable or `read` rejects. */
  async function readCatalog<Result>(read: (repo: CatalogRepo) => Promise<Result>) {
    const repo = isCatalogUnavailable ? null : await catalog;
    const result = repo ? await read(repo).catch(() => undefined) : undefined;
    if (result === undefined) isCatalogUnavailable = true;
    return result ?? null;
  }

  return {
    readCatalog,
    isCatalogUnavailable: () => isCatalogUnavailable,

    /** Ranks the foods that match `query` without loading them. */
    async findHits(query: string, purpose: SearchPurpose): Promise<SearchHit[]> {
      const words = query.length > QUERY_LIMITS.length ? [] : removeStopWords(splitWords(query));
      if (words.length === 0 || words.length > QUERY_LIMITS.wordCount) return [];

      const typedVariants = listQueryVariants({ words, penalty: 0 });
      const { catalogHits = [], variants = typedVariants } =
        (await readCatalog((repo) => searchCatalog(repo, words, typedVariants))) ?? {};
      const catalogIds = catalogHits.map((hit) => hit.candidate.id);
      const userCandidates = await selectUserCandidates(database, variants, catalogIds);
      return mergeHits({ userCandidates, catalogHits, variants }, purpose);
    },

    /** Loads the foods of `hits`, in any order, with their default amounts. */
    async loadFoods(hits: SearchHit[]): Promise<FoodAmount[]> {
      const userIds = hits.filter((hit) => hit.tier === "user").map((hit) => hit.id);
      const ranks = hits.flatMap((hit) => hit.catalogRank ?? []);
      const [userFoods, catalogFoods] = await Promise.all([
        loadUserFoods(database, userIds),
        readCatalog((repo) => repo.rowCache.readFoods(ranks)),
      ]);
      // A catalog food that has been logged is a hit of the user's, so the others have no last amount.
      const servings = (catalogFoods ?? []).map((food) => ({
        food,
        amount: getServingAmount(food),
      }));
      return [...servings, ...userFoods];
    },
  };
}

export type FoodSearch = ReturnType<typeof createFoodSearch>;
