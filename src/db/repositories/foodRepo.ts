import type { FoodAmount } from "@/domain/amount";
import { normalizeBarcode } from "@/domain/barcode";
import type { Food } from "@/domain/food";
import { splitWords } from "@/domain/search/words";
import type { LineInterpretation } from "@/domain/typedLine/lineInterpretation";
import { foodsTable } from "../schemas/foodsTable";
import type { Store } from "../store";
import { selectRecords } from "../table";
import type { CatalogRepo } from "./catalogRepo";
import { createUserFoodRepo, IS_ACTIVE_FOOD } from "./userFoodRepo";

/** Reads both databases. If the catalog is unavailable, each method uses the user's foods alone. */
export interface FoodRepo {
  /** At most 50 foods, best first. `query` is a name or a barcode's digits, with no amount. */
  searchFoods(query: string): Promise<FoodAmount[]>;
  /** `gtins` comes from `normalizeBarcode`. The food's `gtin` is the one that matched. */
  findFoodByBarcode(gtins: string[]): Promise<FoodAmount | null>;
  /** Catalog foods by id. Unknown ids are omitted. */
  getFoods(ids: string[]): Promise<Map<string, Food>>;
  /** Reads the search field: a food with an optional amount, a whole meal, or calories. */
  interpretLine(text: string): Promise<LineInterpretation>;
}

export function createFoodRepo(store: Store): FoodRepo {
  const { attachDefaultAmounts } = createUserFoodRepo(store);

  /** Resolves to null if the catalog is unavailable or `read` rejects. */
  async function readCatalog<Result>(read: (catalog: CatalogRepo) => Promise<Result>) {
    const catalog = await store.catalog;
    return catalog && read(catalog).catch(() => null);
  }

  async function findBarcodeFood(gtins: string[]): Promise<Food | null> {
    const catalogFood = await readCatalog((catalog) => catalog.findFoodByBarcode(gtins));
    const userFoods = await selectRecords(
      store.database,
      foodsTable,
      `WHERE (gtin IN (SELECT value FROM json_each(?)) OR replaces_food_id = ?)
       AND ${IS_ACTIVE_FOOD} ORDER BY rowid DESC`,
      [JSON.stringify(gtins), catalogFood?.id ?? null],
    );
    const scannedFoods = gtins.flatMap((gtin) => userFoods.filter((food) => food.gtin === gtin));
    const ownFood = scannedFoods.find((food) => food.source !== "usda");
    if (ownFood || !catalogFood) return ownFood ?? scannedFoods[0] ?? null;
    const editedCopy = userFoods.find((food) => food.replacesFoodId === catalogFood.id);
    return editedCopy ? { ...editedCopy, gtin: catalogFood.gtin } : catalogFood;
  }

  async function findFoodByBarcode(gtins: string[]) {
    const food = await findBarcodeFood(gtins);
    return (await attachDefaultAmounts(food ? [food] : []))[0] ?? null;
  }

  async function search(query: string) {
    const words = splitWords(query.slice(0, 200));
    const gtins = normalizeBarcode(query);
    const scanned = gtins.length > 0 ? await findBarcodeFood(gtins) : null;
    if (scanned || words.length === 0) {
      return { foods: scanned ? [scanned] : [], isCatalogUnavailable: false };
    }
    const userFoods = await selectRecords(
      store.database,
      foodsTable,
      `WHERE ${IS_ACTIVE_FOOD} ${"AND instr(' ' || search_text, ?) ".repeat(words.length)} LIMIT 50`,
      words.map((word) => ` ${word}`),
    );
    const expression = words.map((word) => `"${word}"*`).join(" ");
    const catalogFoods = await readCatalog((catalog) =>
      catalog.selectFoods(
        `WHERE food_rank IN (SELECT rowid FROM generic_index WHERE generic_index MATCH ? LIMIT 50)
         OR food_rank IN (SELECT rowid FROM branded_index WHERE branded_index MATCH ? LIMIT 50)
         ORDER BY food_rank`,
        [expression, expression],
      ),
    );
    const hiddenIds = new Set(userFoods.flatMap((food) => [food.id, food.replacesFoodId]));
    const foods = [...userFoods, ...(catalogFoods ?? []).filter(({ id }) => !hiddenIds.has(id))];
    return { foods: foods.slice(0, 50), isCatalogUnavailable: catalogFoods === null };
  }

  return {
    findFoodByBarcode,

    searchFoods: async (query) => attachDefaultAmounts((await search(query)).foods),

    async getFoods(ids) {
      const foods =
        (await readCatalog((catalog) => catalog.selectFoodsById(ids))) ??
        (await selectRecords(
          store.database,
          foodsTable,
          "WHERE source = 'usda' AND id IN (SELECT value FROM json_each(?))",
          [JSON.stringify(ids)],
        ));
      return new Map(foods.map((food) => [food.id, food]));
    },

    async interpretLine(text) {
      const { foods, isCatalogUnavailable } = await search(text);
      const matches = (await attachDefaultAmounts(foods)).map((foodAmount) => ({
        ...foodAmount,
        missingUnit: null,
        outOfRangeAmount: null,
      }));
      return { kind: "search", query: text.trim(), matches, isCatalogUnavailable };
    },
  };
}
