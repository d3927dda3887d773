import type { QueryTerm, QueryVariant } from "@/domain/search/queryVariants";

/** FTS5 reads prefixes up to this length from an index, and stops at the LIMIT. */
const INDEXED_PREFIX_LENGTH = 3;
/** Below this total frequency, reading every match of a prefix is fast enough. */
const FREQUENT_PREFIX_FREQUENCY = 1000;

/**
 * For a longer prefix FTS5 first merges every match, which takes 10 ms for `chicken*`. So if the
 * prefix, which is this SQL's two parameters, is frequent, its phrase is replaced by its words.
 */
const wrapInPrefixExpansion = (
  expressionSql: string,
) => `replace(${expressionSql}, '"' || ? || '"*', (
  SELECT iif(total(frequency) < ${FREQUENT_PREFIX_FREQUENCY}, '"' || prefix || '"*',
    group_concat('"' || word || '"', ' OR '))
  FROM (SELECT ? AS prefix) LEFT JOIN vocabulary ON word BETWEEN prefix AND prefix || '~'))`;

/** Words hold only letters and digits, so quoting them leaves no FTS syntax. */
function createTermExpression({ forms, prefix }: QueryTerm): string {
  const isIndexed = prefix !== null && prefix.length <= INDEXED_PREFIX_LENGTH;
  const words = isIndexed ? forms.filter((form) => !form.startsWith(prefix)) : forms;
  const phrases = words.map((word) => `"${word}"`);
  return `(${(prefix === null ? phrases : [`"${prefix}"*`, ...phrases]).join(" OR ")})`;
}

/** A query for the `food_rank` of the first foods that match any of `variants`. */
export function createRankQuery(
  index: "generic_index" | "branded_index",
  variants: QueryVariant[],
  limitSql: string,
) {
  const expressions = variants.map(({ terms }) => terms.map(createTermExpression).join(" AND "));
  const longPrefixes = variants
    .flatMap(({ terms }) => terms.map(({ prefix }) => prefix ?? ""))
    .filter((prefix) => prefix.length > INDEXED_PREFIX_LENGTH);
  const expandedPrefixes = index === "branded_index" ? [...new Set(longPrefixes)] : [];
  const expressionSql = expandedPrefixes.reduce(wrapInPrefixExpansion, "?");
  return {
    sql: `SELECT * FROM (SELECT rowid FROM ${index} WHERE ${index} MATCH ${expressionSql} LIMIT ${limitSql})`,
    parameters: [
      [...new Set(expressions)].join(" OR "),
      ...expandedPrefixes.flatMap((prefix) => [prefix, prefix]),
    ],
  };
}
