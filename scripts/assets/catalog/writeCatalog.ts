import { chmod, rm } from "node:fs/promises";
import {
  CATALOG_FORMAT_VERSION,
  CATALOG_SCHEMA,
  GRAM_SCALE,
  GTIN_ID_PREFIX,
} from "@/db/catalog/catalogSchema";
import { roundHalfUp } from "@/domain/numbers";
import { createLetterMask } from "@/domain/search/letterMask";
import type { SqlExecutor, SqlValue } from "@/services/sql";
import { openNodeConnection } from "../../lib/nodeSqlite";
import { CATALOG_TIERS, type CatalogFood } from "./catalogFood";
import { isSuggestible } from "./isSuggestible";
import { countWords, findBrandKeywords, listIndexedWords } from "./wordStatistics";

const ROWS_PER_INSERT = 2000;
/** Rarer words are mostly label misspellings, which must not be offered as corrections. */
const MIN_VOCABULARY_FREQUENCY = 4;

/** `target` is a table name, with a column list unless each row has every column in order. */
async function insertRows(connection: SqlExecutor, target: string, rows: SqlValue[][]) {
  const columns = rows[0]?.map((_, index) => `value ->> ${index}`).join(", ");
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_INSERT) {
    await connection.execute(`INSERT INTO ${target} SELECT ${columns} FROM jsonb_each(?)`, [
      JSON.stringify(rows.slice(offset, offset + ROWS_PER_INSERT)),
    ]);
  }
}

/** Assigns ids to distinct rows in order of first use. */
function createLookupTable<Row extends SqlValue[]>() {
  const ids = new Map<string, number>();
  const rows: [number, ...Row][] = [];
  function getId(...row: Row): number {
    const key = row.join("\n");
    const id = ids.get(key) ?? rows.push([rows.length + 1, ...row]);
    ids.set(key, id);
    return id;
  }
  return { rows, getId };
}

function compareFoods(first: CatalogFood, second: CatalogFood): number {
  return (
    CATALOG_TIERS.indexOf(first.tier) - CATALOG_TIERS.indexOf(second.tier) ||
    second.popularity - first.popularity ||
    first.name.length - second.name.length ||
    (first.id < second.id ? -1 : 1)
  );
}

function encodeNutrients({ referenceNutrients }: CatalogFood): SqlValue[] {
  const { kcal, protein, carb, fat, fiber, sugars, saturatedFat, sodium } = referenceNutrients;
  const scaledGrams = [protein, carb, fat, fiber, sugars, saturatedFat].map((grams) =>
    grams === null ? null : roundHalfUp(grams * GRAM_SCALE, 4),
  );
  return [roundHalfUp(kcal, 4), ...scaledGrams, sodium === null ? null : roundHalfUp(sodium, 4)];
}

/** Returns the brands as `[brand_id, brand]`. */
async function insertFoods(connection: SqlExecutor, rankedFoods: CatalogFood[]) {
  const brands = createLookupTable<[brand: string]>();
  const classes = createLookupTable<[tier: string, category: string, baseUnit: string]>();
  const portionSets = createLookupTable<[portions: string]>();
  const rows = rankedFoods.map((food, rank) => [
    rank,
    food.id === GTIN_ID_PREFIX + food.gtins[0] ? null : food.id,
    food.gtins[0] ? Number(food.gtins[0]) : null,
    food.fdcId,
    food.name,
    food.aliases.join("\n") || null,
    food.brand === null ? null : brands.getId(food.brand),
    classes.getId(food.tier, food.category, food.baseUnit),
    portionSets.getId(JSON.stringify(food.portions.map((unit) => [unit.label, unit.baseAmount]))),
    Number(isSuggestible(food)),
    ...encodeNutrients(food),
  ]);
  await insertRows(connection, "food_rows", rows);
  await insertRows(connection, "classes", classes.rows);
  await insertRows(connection, "portion_sets", portionSets.rows);
  return brands.rows;
}

async function insertWordIndexes(connection: SqlExecutor, rankedFoods: CatalogFood[]) {
  const rowsByIndex: Record<string, SqlValue[][]> = { generic_index: [], branded_index: [] };
  rankedFoods.forEach((food, rank) => {
    const isProduct = food.gtins.length > 0 || food.tier === "popular" || food.tier === "branded";
    const rows = rowsByIndex[isProduct ? "branded_index" : "generic_index"];
    if (!food.isBarcodeOnly) rows?.push([rank, listIndexedWords(food).join(" ")]);
  });
  for (const [index, rows] of Object.entries(rowsByIndex)) {
    await insertRows(connection, `${index} (rowid, words)`, rows);
    await connection.execute(`INSERT INTO ${index} (${index}) VALUES ('optimize')`);
  }
}

/** Creates the catalog's tables in an empty database. Rejects if two foods share an id or barcode. */
export async function populateCatalog(connection: SqlExecutor, foods: readonly CatalogFood[]) {
  const rankedFoods = [...foods].sort(compareFoods);
  const statistics = countWords(rankedFoods.filter((food) => !food.isBarcodeOnly));
  await connection.executeScript(`BEGIN; ${CATALOG_SCHEMA}`);

  const brands = await insertFoods(connection, rankedFoods);
  await insertRows(
    connection,
    "brands",
    brands.map(([id, brand]) => [id, brand, findBrandKeywords(brand, statistics)]),
  );
  await insertRows(
    connection,
    "barcodes",
    rankedFoods.flatMap((food, rank) => food.gtins.map((gtin) => [Number(gtin), rank])),
  );
  await insertWordIndexes(connection, rankedFoods);
  await insertRows(
    connection,
    "vocabulary",
    [...statistics]
      .filter(([word, { frequency }]) => frequency >= MIN_VOCABULARY_FREQUENCY && !/\d/.test(word))
      .map(([word, { frequency }]) => [word, createLetterMask(word), frequency]),
  );
  await connection.executeScript(`PRAGMA user_version = ${CATALOG_FORMAT_VERSION}; COMMIT`);
}

/** Writes the catalog file. The same foods, in any order, give the same bytes. */
export async function writeCatalog(foods: readonly CatalogFood[], outputPath: string) {
  const connection = openNodeConnection();
  try {
    await populateCatalog(connection, foods);
    await rm(outputPath, { force: true });
    await connection.execute("VACUUM INTO ?", [outputPath]);
    // node-sqlite3-wasm creates files that only their owner can read.
    await chmod(outputPath, 0o644);
  } finally {
    await connection.close();
  }
}
