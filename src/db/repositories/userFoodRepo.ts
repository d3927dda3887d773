import { amountSchema, getDefaultAmount, type Amount, type FoodAmount } from "@/domain/amount";
import { shiftDay } from "@/domain/dates";
import type { Food, UserFood } from "@/domain/food";
import type { MealSlot } from "@/domain/meals";
import type { SqlExecutor, SqlRow } from "@/services/sql";
import { foodsTable } from "../schemas/foodsTable";
import type { Store } from "../store";
import { insertRecords, selectRecords } from "../table";

const RECENT_FOOD_COUNT = 20;
const USUAL_FOODS = { maxCount: 5, windowDayCount: 28, minDayCount: 2 };

/** A SQL condition on `foods`: not deleted, and not replaced by the user's edited copy. */
export const IS_ACTIVE_FOOD = `foods.deleted_at IS NULL AND foods.id NOT IN (
  SELECT replaces_food_id FROM foods WHERE replaces_food_id IS NOT NULL AND deleted_at IS NULL)`;

/** Cheaper than finding when each of thousands of foods was last logged. */
export const LATEST_FOOD_IDS =
  "SELECT food_id FROM entries WHERE group_id IS NULL ORDER BY rowid DESC LIMIT 200";
const IS_IN_LATEST_ENTRIES = `(foods.id IN (${LATEST_FOOD_IDS})
  OR foods.replaces_food_id IN (${LATEST_FOOD_IDS}))`;

/**
 * A SQL expression on `foods` for `column` of the food's last entry. An edited copy inherits the
 * entries of the food that it replaces. The user did not choose the components of a template or a
 * saved meal, or their amounts, one by one, so they do not count.
 */
export function createLastEntryQuery(column: "rowid" | "created_at"): string {
  const selectLast = (idCondition: string) => `(
    SELECT ${column} FROM entries WHERE food_id ${idCondition} AND group_id IS NULL
    ORDER BY created_at DESC, rowid DESC LIMIT 1)`;
  // `IN` builds a temporary table for each food, which the foods that are no copy avoid.
  return `iif(foods.replaces_food_id IS NULL,
    ${selectLast("= foods.id")}, ${selectLast("IN (foods.id, foods.replaces_food_id)")})`;
}

/** The amount in a row's entry columns. Null if the row has no entry. */
export function parseLastAmount(row: SqlRow): Amount | null {
  const { quantity, unit_label: label, unit_base_amount: baseAmount } = row;
  return quantity === null ? null : amountSchema.parse({ quantity, unit: { label, baseAmount } });
}

export async function findUserFood(executor: SqlExecutor, id: string): Promise<UserFood | null> {
  const [food] = await selectRecords(executor, foodsTable, "WHERE id = ?", [id]);
  return food ?? null;
}

/** Copies catalog foods into the user database, so that they can be logged without the catalog. */
export async function keepCatalogFoods(transaction: SqlExecutor, foods: readonly Food[]) {
  for (const food of foods.filter(({ source }) => source === "usda")) {
    const isFavorite = (await findUserFood(transaction, food.id))?.isFavorite ?? false;
    const copy = { ...food, isFavorite, replacesFoodId: null, deletedAt: null };
    await insertRecords(transaction, foodsTable, [copy], "update");
  }
}

/** The foods in the user database: custom foods, recipes and the catalog foods in use. */
export function createUserFoodRepo({ database, clock }: Store) {
  async function getLastAmounts(foods: readonly Food[]): Promise<Map<string, Amount | null>> {
    const rows = await database.queryRows(
      `SELECT foods.id, quantity, unit_label, unit_base_amount
       FROM foods JOIN entries ON entries.rowid = ${createLastEntryQuery("rowid")}
       WHERE foods.id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(foods.map((food) => food.id))],
    );
    return new Map(rows.map((row) => [String(row.id), parseLastAmount(row)]));
  }

  /** Pairs each food with the amount last logged, else one serving. */
  async function attachDefaultAmounts(foods: readonly Food[]): Promise<FoodAmount[]> {
    const lastAmounts = await getLastAmounts(foods);
    return foods.map((food) => ({
      food,
      amount: getDefaultAmount(food, lastAmounts.get(food.id) ?? null),
    }));
  }

  async function selectFoodAmounts(clause: string, parameters: (string | number)[] = []) {
    return attachDefaultAmounts(await selectRecords(database, foodsTable, clause, parameters));
  }

  function selectRecentFoods(condition: string) {
    return selectRecords(
      database,
      foodsTable,
      `JOIN entries ON entries.rowid = ${createLastEntryQuery("rowid")}
       WHERE ${condition} AND ${IS_ACTIVE_FOOD}
       ORDER BY entries.created_at DESC, entries.rowid DESC LIMIT ?`,
      [RECENT_FOOD_COUNT],
    );
  }

  return {
    attachDefaultAmounts,

    /** Includes deleted foods. */
    findFood: (id: string) => findUserFood(database, id),

    /** The latest entries nearly always hold enough foods, which saves a lookup for every food. */
    async listRecentFoods(): Promise<FoodAmount[]> {
      const foods = await selectRecentFoods(IS_IN_LATEST_ENTRIES);
      const isComplete = foods.length === RECENT_FOOD_COUNT;
      return attachDefaultAmounts(isComplete ? foods : await selectRecentFoods("TRUE"));
    },

    /** The foods eaten at `meal` on the most days of the four weeks before `date`. */
    listUsualFoods: ({ date, meal }: MealSlot) =>
      selectFoodAmounts(
        `JOIN (
           SELECT coalesce(copy.id, food_id) AS current_id,
             count(DISTINCT date) AS day_count, max(date) AS last_day
           FROM entries INDEXED BY entries_by_date
           LEFT JOIN foods AS copy ON copy.replaces_food_id = food_id AND copy.deleted_at IS NULL
           WHERE date >= ? AND date < ? AND meal = ? AND group_id IS NULL GROUP BY current_id
         ) AS usage ON usage.current_id = foods.id
         WHERE day_count >= ? AND ${IS_ACTIVE_FOOD} ORDER BY day_count DESC, last_day DESC LIMIT ?`,
        [
          shiftDay(date, -USUAL_FOODS.windowDayCount),
          date,
          meal,
          USUAL_FOODS.minDayCount,
          USUAL_FOODS.maxCount,
        ],
      ),

    listFavoriteFoods: () =>
      selectFoodAmounts(`WHERE is_favorite AND ${IS_ACTIVE_FOOD} ORDER BY search_text`),

    /** Custom foods and recipes. */
    listOwnFoods: () =>
      selectFoodAmounts(`WHERE source <> 'usda' AND ${IS_ACTIVE_FOOD} ORDER BY search_text`),

    setFavorite: (food: Food, isFavorite: boolean) =>
      database.runTransaction(async (transaction) => {
        await keepCatalogFoods(transaction, [food]);
        await transaction.execute("UPDATE foods SET is_favorite = ? WHERE id = ?", [
          Number(isFavorite),
          food.id,
        ]);
      }),

    setDeleted: (id: string, isDeleted: boolean) =>
      database.execute("UPDATE foods SET deleted_at = ? WHERE id = ?", [
        isDeleted ? clock.getNow().toISOString() : null,
        id,
      ]),
  };
}
