import { addHours, min, subDays } from "date-fns";
import { createFlagRepo } from "@/db/repositories/flagRepo";
import { createProfileRepo } from "@/db/repositories/profileRepo";
import { createUserFoodRepo, keepCatalogFoods } from "@/db/repositories/userFoodRepo";
import { entriesTable } from "@/db/schemas/entriesTable";
import { foodsTable } from "@/db/schemas/foodsTable";
import { savedMealsTable, waterLogsTable, weightLogsTable } from "@/db/schemas/tables";
import { openStore, type Store, type StoreServices } from "@/db/store";
import { insertRecords } from "@/db/table";
import { getServingAmount, GRAM, MILLILITER } from "@/domain/amount";
import { parseDayKey, toDayKey, type DayKey } from "@/domain/dates";
import { createEntry, createFoodDraft } from "@/domain/entry";
import type { Food } from "@/domain/food";
import { DEFAULT_GOALS, suggestGoals } from "@/domain/goals";
import { MEALS } from "@/domain/meals";
import type { PreviewOptions } from "../previewOptions";
import {
  createDemoHistory,
  CURRENT_WEIGHT_KG,
  HISTORY_DAY_COUNT,
  type DemoDay,
} from "./demoHistory";
import {
  DEMO_FAVORITES,
  DEMO_FOOD_IDS,
  DEMO_OWN_FOODS,
  OATS_BREAKFAST,
  type DemoDish,
  type DemoFoodName,
} from "./demoMenu";

const BODY = { sex: "m", age: 30, heightCm: 180, activity: "moderate" } as const;
const MEAL_HOURS = { breakfast: 8, lunch: 12, snack: 16, dinner: 19 };

function getFood(foods: Food[], name: DemoFoodName): Food {
  const food = foods.find(({ id }) => id === DEMO_FOOD_IDS[name]);
  if (!food) throw new Error(`The catalog lacks the demo food ${name} (${DEMO_FOOD_IDS[name]}).`);
  return food;
}

function createDrafts(foods: Food[], dish: DemoDish) {
  return dish.map(([name, quantity, countsServings]) => {
    const food = getFood(foods, name);
    const measure = food.baseUnit === "ml" ? MILLILITER : GRAM;
    const unit = countsServings ? getServingAmount(food).unit : measure;
    return createFoodDraft({ food, amount: { quantity, unit } });
  });
}

function createRecords({ clock, createId }: Store, foods: Food[], days: DemoDay[]) {
  const getTimestamp = (date: DayKey, hour: number) =>
    min([addHours(parseDayKey(date), hour), clock.getNow()]).toISOString();
  return {
    entries: days.flatMap(({ date, dishes }) =>
      MEALS.flatMap((meal) => {
        const createdAt = getTimestamp(date, MEAL_HOURS[meal]);
        return createDrafts(foods, dishes[meal] ?? []).map((draft) =>
          createEntry(draft, { id: createId(), date, meal, createdAt }),
        );
      }),
    ),
    waterLogs: days.flatMap(({ date, waterAmountsMl }) =>
      waterAmountsMl.map((ml, index) => ({
        id: createId(),
        date,
        ml,
        at: getTimestamp(date, 8 + 2 * index),
      })),
    ),
    weightLogs: days.flatMap(({ date, weightKg }) =>
      weightKg === null ? [] : { date, kg: weightKg, importId: null },
    ),
  };
}

async function saveHistory(store: Store, isOverGoal: boolean) {
  const now = store.clock.getNow();
  const catalogFoods = await (await store.catalog)?.selectFoodsById(Object.values(DEMO_FOOD_IDS));
  const foods = [...(catalogFoods ?? []), ...DEMO_OWN_FOODS];
  const records = createRecords(store, foods, createDemoHistory(toDayKey(now), isOverGoal));
  const savedMeal = {
    id: "demo-breakfast",
    name: "My usual breakfast",
    items: createDrafts(foods, OATS_BREAKFAST),
    createdAt: now.toISOString(),
  };
  await store.database.runTransaction(async (transaction) => {
    await keepCatalogFoods(transaction, foods);
    await insertRecords(transaction, foodsTable, DEMO_OWN_FOODS);
    await insertRecords(transaction, entriesTable, records.entries);
    await insertRecords(transaction, waterLogsTable, records.waterLogs);
    await insertRecords(transaction, weightLogsTable, records.weightLogs);
    await insertRecords(transaction, savedMealsTable, [savedMeal]);
  });
  for (const name of DEMO_FAVORITES) {
    await createUserFoodRepo(store).setFavorite(getFood(foods, name), true);
  }
}

async function saveProfile(store: Store, daysAgo: number) {
  const clock = { getNow: () => subDays(store.clock.getNow(), daysAgo) };
  await createProfileRepo({ ...store, clock }).completeOnboarding({
    profile: { ...BODY, goalType: "lose", targetWeightKg: daysAgo > 0 ? 76 : null },
    goals: { ...DEFAULT_GOALS, ...suggestGoals({ ...BODY, weightKg: CURRENT_WEIGHT_KG }, "lose") },
    weightKg: null,
  });
  await createFlagRepo(store).saveFlags({ isOnboardingDone: true });
}

/** Fills an empty user database. The variant `empty` has only the profile and its goals. */
export async function loadDemoData(
  services: StoreServices,
  variant: NonNullable<PreviewOptions["demo"]>,
) {
  const store = await openStore(services);
  await saveProfile(store, variant === "empty" ? 0 : HISTORY_DAY_COUNT);
  if (variant !== "empty") await saveHistory(store, variant === "over");
  await store.database.close();
}
