import type { UserCandidate } from "@/domain/search/mergeHits";
import type { QueryTerm, QueryVariant } from "@/domain/search/queryVariants";
import type { SqlExecutor } from "@/services/sql";
import {
  createLastEntryQuery,
  IS_ACTIVE_FOOD,
  LATEST_FOOD_IDS,
} from "../repositories/userFoodRepo";

const TEXT_MATCH_LIMIT = 50;
/** A name at most this much longer than the query may be an exact match, so the limit keeps it. */
const EXACT_NAME_MARGIN = 3;

/** The first test rejects most rows without building a string. */
const HAS_WORD_PREFIX = "instr(search_text, ?) AND instr(' ' || search_text, ?)";

/** The start that all the forms of `term` share: `berr` for berry and berries. */
function getSharedPrefix({ forms }: QueryTerm): string {
  return forms.reduce((prefix, form) => {
    const length = [...prefix].findIndex((letter, index) => letter !== form[index]);
    return length < 0 ? prefix : prefix.slice(0, length);
  });
}

/**
 * The user's foods that may match `variants`, and those that are or replace one of `catalogIds`.
 * Custom foods and recipes come first, then the most recently logged.
 */
export async function selectUserCandidates(
  database: SqlExecutor,
  variants: QueryVariant[],
  catalogIds: string[],
): Promise<UserCandidate[]> {
  const strictVariants = variants.filter((variant) => !variant.isLoose);
  const prefixLists = strictVariants.map(({ terms }) => terms.map(getSharedPrefix));
  const textCondition = prefixLists
    .map((prefixes) => prefixes.map(() => HAS_WORD_PREFIX).join(" AND "))
    .join(" OR ");
  const queryLength = prefixLists[0]?.join(" ").length ?? 0;
  const rows = await database.queryRows(
    `WITH catalog_ids AS (SELECT value FROM json_each(?))
     SELECT id, name, brand, iif(source = 'usda', id, replaces_food_id) AS catalog_id,
       ${createLastEntryQuery("created_at")} AS logged_at
     FROM foods WHERE rowid IN (
       SELECT rowid FROM foods WHERE id IN catalog_ids UNION ALL
       SELECT rowid FROM foods WHERE replaces_food_id IN catalog_ids UNION ALL
       SELECT * FROM (
         SELECT rowid FROM foods WHERE (${textCondition}) AND deleted_at IS NULL
         ORDER BY length(search_text) > ?, source = 'usda', id IN (${LATEST_FOOD_IDS}) DESC, rowid DESC
         LIMIT ${TEXT_MATCH_LIMIT}))
     AND ${IS_ACTIVE_FOOD} AND (source <> 'usda' OR is_favorite OR logged_at IS NOT NULL)
     ORDER BY source = 'usda', logged_at DESC`,
    [
      JSON.stringify(catalogIds),
      ...prefixLists.flat().flatMap((prefix) => [prefix, ` ${prefix}`]),
      queryLength + EXACT_NAME_MARGIN,
    ],
  );
  return rows.map((row) => ({
    id: String(row.id),
    name: String(row.name),
    brand: row.brand ? String(row.brand) : null,
    catalogId: row.catalog_id ? String(row.catalog_id) : null,
  }));
}
