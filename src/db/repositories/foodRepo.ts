import type { FoodAmount } from "@/domain/amount";
import { normalizeBarcode } from "@/domain/barcodes/barcode";
import type { Food } from "@/domain/food";
import type { LineInterpretation, MealItem } from "@/domain/typedLine/lineInterpretation";
import { readLine } from "@/domain/typedLine/readLine";
import { resolveAmount } from "@/domain/typedLine/resolveAmount";
import { resolveItems } from "@/domain/typedLine/resolveItems";
import { foodsTable } from "../schemas/foodsTable";
import { createFoodSearch, type FoodSearch } from "../search/createFoodSearch";
import type { Store } from "../store";
import { selectRecords } from "../table";
import { createUserFoodRepo, IS_ACTIVE_FOOD } from "./userFoodRepo";

/** The alternatives that each item of a meal offers. */
const MEAL_ITEM_MATCH_COUNT = 15;

/** Reads both databases. If the catalog is unavailable, each method uses the user's foods alone. */
export interface FoodRepo {
  /** `gtins` comes from `normalizeBarcode`. The food's `gtin` is the one that matched. */
  findFoodByBarcode(gtins: string[]): Promise<FoodAmount | null>;
  /** Catalog foods by id. Unknown ids are omitted. */
  getFoods(ids: string[]): Promise<Map<string, Food>>;
  /** Reads the search field: a food with an optional amount, a whole meal, or calories. */
  interpretLine(text: string): Promise<LineInterpretation>;
}

export function createFoodRepo(store: Store): FoodRepo {
  const { attachDefaultAmounts } = createUserFoodRepo(store);

  /** The food of the first matching barcode, as a list of at most one. */
  async function lookUpBarcode(search: FoodSearch, gtins: string[]): Promise<FoodAmount[]> {
    if (gtins.length === 0) return [];
    const catalogFood = await search.readCatalog((catalog) => catalog.findFoodByBarcode(gtins));
    const userFoods = await selectRecords(
      store.database,
      foodsTable,
      `WHERE (gtin IN (SELECT value FROM json_each(?)) OR replaces_food_id = ?)
       AND ${IS_ACTIVE_FOOD} ORDER BY +rowid DESC`,
      [JSON.stringify(gtins), catalogFood?.id ?? null],
    );
    const scannedFoods = gtins.flatMap((gtin) => userFoods.filter((food) => food.gtin === gtin));
    const ownFood = scannedFoods.find((food) => food.source !== "usda");
    const editedCopy = userFoods.find((food) => food.replacesFoodId === catalogFood?.id);
    const catalogMatch = catalogFood && { ...(editedCopy ?? catalogFood), gtin: catalogFood.gtin };
    const food = ownFood ?? catalogMatch ?? scannedFoods[0];
    return food ? attachDefaultAmounts([food]) : [];
  }

  async function readItems(search: FoodSearch, text: string): Promise<MealItem[]> {
    const [scanned] = await lookUpBarcode(search, normalizeBarcode(text));
    if (scanned) {
      const query = text.trim();
      const matches = [resolveAmount(scanned, { name: query, amount: null })];
      return [{ text: query, query, matches, quickAdd: null }];
    }
    const { decimalSeparator } = store.locale;
    const lineItems = await readLine(text, { findHits: search.findHits, decimalSeparator });
    const matchCount = lineItems.length > 1 ? MEAL_ITEM_MATCH_COUNT : undefined;
    const items = lineItems.map((item) => ({ ...item, hits: item.hits.slice(0, matchCount) }));
    return resolveItems(items, await search.loadFoods(items.flatMap((item) => item.hits)));
  }

  return {
    async findFoodByBarcode(gtins) {
      const [scanned] = await lookUpBarcode(createFoodSearch(store), gtins);
      return scanned ?? null;
    },

    async getFoods(ids) {
      const { readCatalog } = createFoodSearch(store);
      const catalogFoods = await readCatalog((catalog) => catalog.selectFoodsById(ids));
      const clause = "WHERE id IN (SELECT value FROM json_each(?))";
      const foods =
        catalogFoods ??
        (await selectRecords(store.database, foodsTable, clause, [JSON.stringify(ids)]));
      return new Map(foods.map((food) => [food.id, food]));
    },

    async interpretLine(text) {
      const search = createFoodSearch(store);
      const items = await readItems(search, text);
      const isCatalogUnavailable = search.isCatalogUnavailable() || !(await store.catalog);
      if (items.length > 1) return { kind: "meal", items, isCatalogUnavailable };
      const { query = text.trim(), matches = [], quickAdd } = items[0] ?? {};
      if (quickAdd) return { kind: "quickAdd", ...quickAdd };
      return { kind: "search", query, matches, isCatalogUnavailable };
    },
  };
}
