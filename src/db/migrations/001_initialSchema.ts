export const INITIAL_SCHEMA = `
CREATE TABLE profile (
  id INTEGER PRIMARY KEY DEFAULT 1 CHECK (id = 1),
  goal_type TEXT NOT NULL,
  sex TEXT,
  age INTEGER,
  height_cm REAL,
  activity TEXT,
  target_weight_kg REAL,
  created_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE goals (
  effective_date TEXT PRIMARY KEY,
  kcal INTEGER NOT NULL,
  protein INTEGER NOT NULL,
  carb INTEGER NOT NULL,
  fat INTEGER NOT NULL,
  water_ml INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE foods (
  id TEXT PRIMARY KEY,
  source TEXT NOT NULL,
  fdc_id INTEGER,
  gtin TEXT,
  name TEXT NOT NULL,
  brand TEXT,
  category TEXT NOT NULL,
  base_unit TEXT,
  portions TEXT NOT NULL,
  reference_nutrients TEXT NOT NULL,
  search_text TEXT NOT NULL,
  replaces_food_id TEXT,
  is_favorite INTEGER NOT NULL,
  deleted_at TEXT
) STRICT;
CREATE INDEX foods_by_gtin ON foods (gtin) WHERE gtin IS NOT NULL;
CREATE INDEX foods_by_replaced_id ON foods (replaces_food_id) WHERE replaces_food_id IS NOT NULL;

CREATE TABLE recipes (
  food_id TEXT PRIMARY KEY,
  ingredients TEXT NOT NULL,
  serving_count REAL,
  cooked_grams REAL
) STRICT;

CREATE TABLE saved_meals (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  items TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE entries (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL,
  meal TEXT NOT NULL,
  food_id TEXT,
  name TEXT NOT NULL,
  brand TEXT,
  base_unit TEXT,
  reference_nutrients TEXT NOT NULL,
  quantity REAL NOT NULL,
  unit_label TEXT NOT NULL,
  unit_base_amount REAL,
  kcal REAL NOT NULL,
  protein REAL,
  carb REAL,
  fat REAL,
  fiber REAL,
  sugars REAL,
  saturated_fat REAL,
  sodium REAL,
  group_id TEXT,
  template_id TEXT,
  group_name TEXT,
  import_id TEXT,
  created_at TEXT NOT NULL
) STRICT;
-- Covers the daily sums, which then read no table row.
CREATE INDEX entries_by_date ON entries (date, kcal, protein, carb, fat);
-- Recent foods and default amounts ignore the components of templates and saved meals.
CREATE INDEX entries_by_food ON entries (food_id, created_at)
  WHERE food_id IS NOT NULL AND group_id IS NULL;

CREATE TABLE water_logs (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL,
  ml INTEGER NOT NULL,
  at TEXT NOT NULL
) STRICT;
CREATE INDEX water_logs_by_date ON water_logs (date);

CREATE TABLE weight_logs (
  date TEXT PRIMARY KEY,
  kg REAL NOT NULL,
  import_id TEXT
) STRICT, WITHOUT ROWID;

CREATE TABLE check_ins (
  date TEXT PRIMARY KEY,
  decision TEXT NOT NULL,
  expenditure_kcal INTEGER NOT NULL,
  previous_kcal INTEGER NOT NULL,
  proposed_kcal INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE import_batches (
  id TEXT PRIMARY KEY,
  file_name TEXT NOT NULL,
  entry_count INTEGER NOT NULL,
  weight_count INTEGER NOT NULL,
  previous_best_streak INTEGER NOT NULL,
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE metadata (
  name TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT, WITHOUT ROWID;
`;
