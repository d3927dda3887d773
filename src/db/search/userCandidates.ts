import type { UserCandidate } from "@/domain/search/mergeHits";
import type { QueryTerm, QueryVariant } from "@/domain/search/queryVariants";
import type { SqlExecutor, SqlRow } from "@/services/sql";
import {
  createLastEntryQuery,
  IS_ACTIVE_FOOD,
  LATEST_FOOD_IDS,
} from "../repositories/userFoodRepo";
import { queryPackedRows } from "./queryPackedRows";

const TEXT_MATCH_LIMIT = 50;
/** A name at most this much longer than the query may be an exact match, so the limit keeps it. */
const EXACT_NAME_MARGIN = 3;

/** The start that all the forms of `term` share: `berr` for berry and berries. */
function getSharedPrefix({ forms }: QueryTerm): string {
  return forms.reduce((prefix, form) => {
    const length = [...prefix].findIndex((letter, index) => letter !== form[index]);
    return length < 0 ? prefix : prefix.slice(0, length);
  });
}

/**
 * Matches a text that has a word for each prefix of some list. The first test rejects most rows
 * with one search for all the lists that start alike, and without building a string.
 */
function createTextCondition(prefixLists: string[][]) {
  const starts = [...new Set(prefixLists.map(([prefix = ""]) => prefix))];
  const shortestStarts = starts.filter(
    (start) => !starts.some((other) => other !== start && start.startsWith(other)),
  );
  const hasStart = shortestStarts.map(() => "instr(search_text, ?)").join(" OR ");
  const hasWords = prefixLists
    .map((prefixes) => prefixes.map(() => "instr(' ' || search_text, ?)").join(" AND "))
    .join(" OR ");
  return {
    sql: `(${hasStart}) AND (${hasWords})`,
    parameters: [...shortestStarts, ...prefixLists.flat().map((prefix) => ` ${prefix}`)],
  };
}

/** The copy of a catalog food stays after its entries are deleted. */
const isInUse = (row: SqlRow) => row.source !== "usda" || row.is_favorite || row.logged_at;

function compareRows(first: SqlRow, second: SqlRow): number {
  const [firstTime, secondTime] = [first.logged_at ?? "", second.logged_at ?? ""];
  return (
    Number(first.source === "usda") - Number(second.source === "usda") ||
    Number(firstTime < secondTime) - Number(firstTime > secondTime)
  );
}

/**
 * The user's foods that may match `variants`, and those that are or replace one of `catalogIds`.
 * Custom foods and recipes come first, then the most recently logged. The text matches are scanned
 * newest first, so that few of them displace a row from the limited sort.
 */
export async function selectUserCandidates(
  database: SqlExecutor,
  variants: QueryVariant[],
  catalogIds: string[],
): Promise<UserCandidate[]> {
  const strictVariants = variants.filter((variant) => !variant.isLoose);
  const prefixLists = strictVariants.map(({ terms }) => terms.map(getSharedPrefix));
  const textCondition = createTextCondition(prefixLists);
  const queryLength = prefixLists[0]?.join(" ").length ?? 0;
  const rows = await queryPackedRows(
    database,
    ["id", "name", "brand", "source", "catalog_id", "is_favorite", "logged_at"],
    `FROM (
       SELECT id, name, brand, source, is_favorite,
         iif(source = 'usda', id, replaces_food_id) AS catalog_id,
         ${createLastEntryQuery("created_at")} AS logged_at
       FROM foods WHERE ${IS_ACTIVE_FOOD} AND rowid IN (
         SELECT foods.rowid FROM json_each(?1) JOIN foods ON foods.id = value UNION ALL
         SELECT rowid FROM foods WHERE replaces_food_id IS NOT NULL
           AND +replaces_food_id IN (SELECT value FROM json_each(?1)) UNION ALL
         SELECT * FROM (
           SELECT food_rowid FROM (
             SELECT rowid AS food_rowid, length(search_text) > ?2 AS is_long,
               source = 'usda' AS is_catalog_food, id IN (${LATEST_FOOD_IDS}) AS is_latest
             FROM foods WHERE ${textCondition.sql} AND deleted_at IS NULL
             ORDER BY rowid DESC LIMIT -1)
           ORDER BY is_long, is_catalog_food, is_latest DESC, food_rowid DESC
           LIMIT ${TEXT_MATCH_LIMIT})))`,
    [JSON.stringify(catalogIds), queryLength + EXACT_NAME_MARGIN, ...textCondition.parameters],
  );
  return rows
    .filter(isInUse)
    .sort(compareRows)
    .map((row) => ({
      id: String(row.id),
      name: String(row.name),
      brand: row.brand ? String(row.brand) : null,
      catalogId: row.catalog_id ? String(row.catalog_id) : null,
    }));
}
