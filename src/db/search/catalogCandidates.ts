import { createLetterMask } from "@/domain/search/letterMask";
import type { QueryVariant } from "@/domain/search/queryVariants";
import type { CatalogCandidate } from "@/domain/search/rankCatalogFoods";
import { isCorrectable, listSpellingProbes, type Vocabulary } from "@/domain/search/spelling";
import type { SqlExecutor } from "@/services/sql";
import type { CatalogRepo } from "../repositories/catalogRepo";
import { createRankQuery } from "./rankQuery";

const GENERIC_LIMIT = "65";
/** When generic foods fill the results, only the best known products can rank among them. */
const BRANDED_LIMIT = "min(60, 80 - (SELECT count(*) FROM generic))";
const LOOSE_LIMIT = "20";
const SIMILAR_WORD_LIMIT = 40;

/** The first matches in static rank order, with separate limits for generic and branded foods. */
export async function selectCatalogCandidates(
  catalog: CatalogRepo,
  variants: QueryVariant[],
): Promise<CatalogCandidate[]> {
  const strictVariants = variants.filter((variant) => !variant.isLoose);
  const looseVariants = variants.filter((variant) => variant.isLoose);
  const genericQuery = createRankQuery("generic_index", strictVariants, GENERIC_LIMIT);
  const otherQueries = [createRankQuery("branded_index", strictVariants, BRANDED_LIMIT)];
  if (looseVariants.length > 0) {
    otherQueries.push(createRankQuery("generic_index", looseVariants, LOOSE_LIMIT));
  }
  const [row] = await catalog.connection.queryRows(
    `WITH generic AS MATERIALIZED (${genericQuery.sql})
     SELECT json_group_array(rowid) AS ranks FROM (
       SELECT * FROM generic UNION ALL ${otherQueries.map(({ sql }) => sql).join(" UNION ALL ")})`,
    [genericQuery, ...otherQueries].flatMap(({ parameters }) => parameters),
  );
  const ranks = new Set<number>(JSON.parse(String(row?.ranks)));
  return catalog.rowCache.readCandidates([...ranks].sort((first, second) => first - second));
}

/** SQL for `bits` without its lowest set bit. */
const clearLowestBit = (bits: string) => `(${bits} & (${bits} - 1))`;

/** The words that start like the typed one, and lack at most 2 of its letters and add at most 3. */
const SIMILAR_WORDS_QUERY = `SELECT * FROM (
  SELECT word, frequency FROM (
    SELECT word, frequency, ? & ~letter_mask AS missing, letter_mask & ~? AS added
    FROM vocabulary WHERE word BETWEEN ? AND ? AND length(word) >= ?)
  WHERE ${clearLowestBit(clearLowestBit("missing"))} = 0
    AND ${clearLowestBit(clearLowestBit(clearLowestBit("added")))} = 0
  ORDER BY (missing <> 0) + (added <> 0) + (${clearLowestBit("missing")} <> 0)
    + (${clearLowestBit("added")} <> 0), frequency DESC
  LIMIT ${SIMILAR_WORD_LIMIT})`;

/** The part of the vocabulary that could correct `typedWords`. */
export async function selectSimilarWords(
  catalog: SqlExecutor,
  typedWords: string[],
): Promise<Vocabulary> {
  const words = typedWords.filter(isCorrectable);
  if (words.length === 0) return new Map();
  const rows = await catalog.queryRows(
    [
      "SELECT word, frequency FROM vocabulary WHERE word IN (SELECT value FROM json_each(?))",
      ...words.map(() => SIMILAR_WORDS_QUERY),
    ].join(" UNION ALL "),
    [
      JSON.stringify(words.flatMap(listSpellingProbes)),
      ...words.flatMap((word) => {
        const [mask, firstLetter] = [createLetterMask(word), word.charAt(0)];
        return [mask, mask, firstLetter, `${firstLetter}~`, word.length - 2];
      }),
    ],
  );
  return new Map(rows.map((row) => [String(row.word), Number(row.frequency)]));
}
