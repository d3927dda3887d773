import { z } from "zod";
import type { Food } from "@/domain/food";
import { foodCategorySchema } from "@/domain/foodCategories";
import {
  createNameKey,
  TIER_SCORES,
  type CatalogCandidate,
  type Tier,
} from "@/domain/search/rankCatalogFoods";
import type { SqlExecutor, SqlRow } from "@/services/sql";
import { CATALOG_FOOD_COLUMNS, parseCatalogFood } from "../catalog/parseCatalogFood";
import { queryPackedRows } from "./queryPackedRows";

const COLUMNS = [...CATALOG_FOOD_COLUMNS, "food_rank", "aliases", "brand_keywords", "tier"];
export const MAX_CACHED_ROW_COUNT = 2000;

const tierSchema = z.enum(Object.keys(TIER_SCORES) as Tier[]);

interface CachedRow {
  row: SqlRow;
  candidate: CatalogCandidate;
  /** Parsed once the row is a result. */
  food?: Food;
}

function parseCandidate(row: SqlRow): CatalogCandidate {
  const name = String(row.name);
  const brand = row.brand ? String(row.brand) : null;
  return {
    rank: Number(row.food_rank),
    id: String(row.id),
    name,
    brand,
    nameKey: createNameKey(name, brand),
    aliases: row.aliases ? String(row.aliases).split("\n") : [],
    brandKeywords: row.brand_keywords ? String(row.brand_keywords).split(" ") : null,
    tier: tierSchema.parse(row.tier),
    category: foodCategorySchema.parse(row.category),
    kcal: Number(row.kcal),
  };
}

/** Reads catalog rows by rank. They never change, and successive keystrokes share most of them. */
export function createCatalogRowCache(catalog: SqlExecutor) {
  let cache = new Map<number, CachedRow>();

  async function readRows(ranks: number[]): Promise<CachedRow[]> {
    // A new map, because another search may be waiting for rows to add to the old one.
    if (cache.size > MAX_CACHED_ROW_COUNT) cache = new Map();
    const rowsByRank = cache;
    const missingRanks = ranks.filter((rank) => !rowsByRank.has(rank));
    if (missingRanks.length > 0) {
      const clause = "FROM foods WHERE food_rank IN (SELECT value FROM json_each(?))";
      const rows = await queryPackedRows(catalog, COLUMNS, clause, [JSON.stringify(missingRanks)]);
      for (const row of rows)
        rowsByRank.set(Number(row.food_rank), { row, candidate: parseCandidate(row) });
    }
    return ranks.map((rank) => rowsByRank.get(rank)).filter((row) => row !== undefined);
  }

  return {
    readCandidates: async (ranks: number[]) =>
      (await readRows(ranks)).map(({ candidate }) => candidate),
    readFoods: async (ranks: number[]) =>
      (await readRows(ranks)).map((cached) => (cached.food ??= parseCatalogFood(cached.row))),
  };
}

export type CatalogRowCache = ReturnType<typeof createCatalogRowCache>;
