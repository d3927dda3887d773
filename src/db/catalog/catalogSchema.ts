/** The `user_version` of a catalog that this code can read. */
export const CATALOG_FORMAT_VERSION = 1;

/** A branded food's id is this prefix plus its first barcode, so only the barcode is stored. */
export const GTIN_ID_PREFIX = "usda-gtin-";

/** Gram values are stored multiplied by this, which makes nearly all of them 2-byte integers. */
export const GRAM_SCALE = 100;

const unscale = (column: string) => `round(${column} / ${GRAM_SCALE}.0, 6) AS ${column}`;

const WORD_INDEX = `fts5(words, content='', detail=none, columnsize=0, prefix='1 2 3', tokenize='ascii')`;

/**
 * Read foods through the `foods` view. `food_rank` is the static search order, so an index scan
 * returns the best candidates first and a LIMIT needs no sort.
 */
export const CATALOG_SCHEMA = `
CREATE TABLE food_rows (
  food_rank INTEGER PRIMARY KEY,
  id TEXT,
  gtin INTEGER,
  fdc_id INTEGER,
  name TEXT NOT NULL,
  aliases TEXT,
  brand_id INTEGER,
  class_id INTEGER NOT NULL,
  portion_set_id INTEGER NOT NULL,
  is_suggestible INTEGER NOT NULL,
  kcal NUMERIC NOT NULL,
  protein NUMERIC,
  carb NUMERIC,
  fat NUMERIC,
  fiber NUMERIC,
  sugars NUMERIC,
  saturated_fat NUMERIC,
  sodium NUMERIC
);
CREATE UNIQUE INDEX food_rows_by_id ON food_rows (id) WHERE id IS NOT NULL;
CREATE INDEX suggestible_food_rows ON food_rows (is_suggestible) WHERE is_suggestible = 1;

CREATE TABLE brands (brand_id INTEGER PRIMARY KEY, brand TEXT NOT NULL, brand_keywords TEXT);
CREATE TABLE classes (class_id INTEGER PRIMARY KEY, tier TEXT, category TEXT, base_unit TEXT);
CREATE TABLE portion_sets (portion_set_id INTEGER PRIMARY KEY, portions TEXT NOT NULL);
CREATE TABLE barcodes (barcode INTEGER PRIMARY KEY, food_rank INTEGER NOT NULL);

CREATE VIRTUAL TABLE generic_index USING ${WORD_INDEX};
CREATE VIRTUAL TABLE branded_index USING ${WORD_INDEX};
CREATE TABLE vocabulary (
  word TEXT PRIMARY KEY,
  letter_mask INTEGER NOT NULL,
  frequency INTEGER NOT NULL
) WITHOUT ROWID;

CREATE VIEW foods AS SELECT
  food_rank,
  coalesce(id, printf('${GTIN_ID_PREFIX}%013d', gtin)) AS id,
  iif(gtin IS NULL, NULL, printf('%013d', gtin)) AS gtin,
  fdc_id, name, aliases, brand, brand_keywords, tier, category, base_unit, portions,
  coalesce(portions ->> '$[0][1]', 100) AS serving_amount,
  is_suggestible, kcal, sodium,
  ${["protein", "carb", "fat", "fiber", "sugars", "saturated_fat"].map(unscale).join(", ")}
FROM food_rows
LEFT JOIN brands USING (brand_id)
LEFT JOIN classes USING (class_id)
LEFT JOIN portion_sets USING (portion_set_id);
`;
