import type { Food } from "@/domain/food";
import type { SqlExecutor, SqlValue } from "@/services/sql";
import { CATALOG_FORMAT_VERSION, GTIN_ID_PREFIX } from "../catalog/catalogSchema";
import { CATALOG_FOOD_COLUMNS, parseCatalogFood } from "../catalog/parseCatalogFood";
import { createCatalogRowCache, type CatalogRowCache } from "../search/catalogRowCache";

const SELECTED_COLUMNS = CATALOG_FOOD_COLUMNS.map((column) => `foods.${column}`).join(", ");

export interface CatalogRepo {
  connection: SqlExecutor;
  rowCache: CatalogRowCache;
  /**
   * Selects from the `foods` view of `catalogSchema.ts`. `clause` is the SQL after `FROM foods`
   * and must not contain user text. Nutrient columns are per 100 g or ml, and `serving_amount` is
   * the g or ml in a serving. `food_rank` and `is_suggestible = 1` are indexed; `id` is not.
   */
  selectFoods(clause: string, parameters?: SqlValue[]): Promise<Food[]>;
  /** Omits the ids that the catalog lacks. */
  selectFoodsById(ids: readonly string[]): Promise<Food[]>;
  /** The food of the first barcode in `gtins` that has one, with that barcode as its `gtin`. */
  findFoodByBarcode(gtins: readonly string[]): Promise<Food | null>;
}

/** Reads the end of each large table, which a truncated file lacks. */
async function validateCatalog(connection: SqlExecutor) {
  const [row] = await connection.queryRows(
    `SELECT user_version,
       (SELECT name FROM foods ORDER BY food_rank DESC LIMIT 1),
       (SELECT max(barcode) FROM barcodes),
       (SELECT max(word) FROM vocabulary),
       (SELECT rowid FROM generic_index WHERE generic_index MATCH 'z*' LIMIT 1),
       (SELECT rowid FROM branded_index WHERE branded_index MATCH 'z*' LIMIT 1)
     FROM pragma_user_version`,
  );
  if (row?.user_version !== CATALOG_FORMAT_VERSION) {
    throw new Error(`Catalog format is ${row?.user_version}; expected ${CATALOG_FORMAT_VERSION}.`);
  }
}

/** Rejects if `connection` does not hold a usable catalog. */
export async function createCatalogRepo(connection: SqlExecutor): Promise<CatalogRepo> {
  await validateCatalog(connection);

  async function selectFoods(clause: string, parameters: SqlValue[] = []) {
    const sql = `SELECT ${SELECTED_COLUMNS} FROM foods ${clause}`;
    return (await connection.queryRows(sql, parameters)).map(parseCatalogFood);
  }

  return {
    connection,
    rowCache: createCatalogRowCache(connection),
    selectFoods,

    async selectFoodsById(ids) {
      const barcodes = ids
        .filter((id) => id.startsWith(GTIN_ID_PREFIX))
        .map((id) => Number(id.slice(GTIN_ID_PREFIX.length)));
      const foods = await selectFoods(
        `WHERE food_rank IN (
           SELECT food_rank FROM json_each(?) AS ids JOIN food_rows ON food_rows.id = ids.value
           UNION ALL
           SELECT food_rank FROM json_each(?) AS codes JOIN barcodes ON barcode = codes.value)`,
        [JSON.stringify(ids), JSON.stringify(barcodes)],
      );
      return foods.filter((food) => ids.includes(food.id));
    },

    async findFoodByBarcode(gtins) {
      for (const gtin of gtins) {
        const [food] = await selectFoods(
          "WHERE food_rank = (SELECT food_rank FROM barcodes WHERE barcode = ?)",
          [Number(gtin)],
        );
        if (food) return { ...food, gtin };
      }
      return null;
    },
  };
}
