import type { Food } from "@/domain/food";
import { mergeHits, type SearchHit, type SearchPurpose } from "@/domain/search/mergeHits";
import { listQueryVariants } from "@/domain/search/queryVariants";
import { removeStopWords, splitWords } from "@/domain/search/words";
import type { CatalogRepo } from "../repositories/catalogRepo";
import { foodsTable } from "../schemas/foodsTable";
import type { Store } from "../store";
import { selectRecords } from "../table";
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

  async function selectUserFoods(ids: string[]) {
    if (ids.length === 0) return [];
    const clause = "WHERE id IN (SELECT value FROM json_each(?))";
    return selectRecords(database, foodsTable, clause, [JSON.stringify(ids)]);
  }

  return {
    readCatalog,
    selectUserFoods,
    isCatalogUnavailable: () => isCatalogUnavailable,

    /** Ranks the foods that match `query` without loading them. */
    async findHits(query: string, purpose: SearchPurpose): Promise<SearchHit[]> {
      const words = query.length > QUERY_LIMITS.length ? [] : removeStopWords(splitWords(query));
      if (words.length === 0 || words.length > QUERY_LIMITS.wordCount) return [];

      const typedVariants = listQueryVariants({ words, penalty: 0 });
      const { catalogHits = [], variants = typedVariants } =
        (await readCatalog((repo) => searchCatalog(repo.connection, words, typedVariants))) ?? {};
      const catalogIds = catalogHits.map((hit) => hit.candidate.id);
      const userCandidates = await selectUserCandidates(database, variants, catalogIds);
      return mergeHits({ userCandidates, catalogHits, variants }, purpose);
    },

    /** Loads the foods of `hits`, in any order, with one call to each database. */
    async loadFoods(hits: SearchHit[]): Promise<Food[]> {
      const userIds = hits.filter((hit) => hit.tier === "user").map((hit) => hit.id);
      const catalogIds = hits.filter((hit) => hit.tier !== "user").map((hit) => hit.id);
      const [userFoods, catalogFoods] = await Promise.all([
        selectUserFoods(userIds),
        readCatalog((repo) => repo.selectFoodsById(catalogIds)),
      ]);
      return [...(catalogFoods ?? []), ...userFoods];
    },
  };
}

export type FoodSearch = ReturnType<typeof createFoodSearch>;
