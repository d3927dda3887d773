import type { UserCandidate } from "@/domain/search/mergeHits";
import type { QueryTerm, QueryVariant } from "@/domain/search/queryVariants";
import type { SqlExecutor } from "@/services/sql";
import { IS_ACTIVE_FOOD } from "../repositories/userFoodRepo";

const TEXT_MATCH_LIMIT = 80;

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
  const textCondition = strictVariants
    .map(({ terms }) => terms.map(() => "instr(' ' || search_text, ?)").join(" AND "))
    .join(" OR ");
  const rows = await database.queryRows(
    `WITH catalog_ids AS (SELECT value FROM json_each(?)),
     candidates AS NOT MATERIALIZED (
       SELECT id, name, brand, source, search_text, replaces_food_id, is_favorite,
         (SELECT max(created_at) FROM entries WHERE food_id = foods.id) AS logged_at
       FROM foods WHERE ${IS_ACTIVE_FOOD})
     SELECT id, name, brand, iif(source = 'usda', id, replaces_food_id) AS catalog_id FROM (
       SELECT * FROM candidates WHERE id IN catalog_ids OR replaces_food_id IN catalog_ids
       UNION
       SELECT * FROM (
         SELECT * FROM candidates WHERE ${textCondition}
         ORDER BY length(search_text) LIMIT ${TEXT_MATCH_LIMIT}))
     WHERE source <> 'usda' OR is_favorite OR logged_at IS NOT NULL
     ORDER BY source = 'usda', logged_at DESC`,
    [
      JSON.stringify(catalogIds),
      ...strictVariants.flatMap(({ terms }) => terms.map((term) => ` ${getSharedPrefix(term)}`)),
    ],
  );
  return rows.map((row) => ({
    id: String(row.id),
    name: String(row.name),
    brand: row.brand ? String(row.brand) : null,
    catalogId: row.catalog_id ? String(row.catalog_id) : null,
  }));
}
