import { createEntryRepo } from "@/db/repositories/entryRepo";
import { createFoodRepo } from "@/db/repositories/foodRepo";
import { createUserFoodRepo } from "@/db/repositories/userFoodRepo";
import { getServingAmount } from "@/domain/amount";
import { createFoodDraft } from "@/domain/entry";
import { createTestCatalog } from "./createTestCatalog";
import { createTestStore } from "./createTestStore";
import { createTestFood } from "./foods";
import { saveCustomFood } from "./ownFoods";

/** A food whose id is its name. */
export const createNamedFood = (name, fields) => createTestFood({ id: name, name, ...fields });

/** A `FoodRepo` on a catalog of `foods`, or with no catalog if `foods` is null. */
export async function createSearchFixture(foods) {
  const store = await createTestStore({ openCatalog: foods && createTestCatalog(foods) });
  const foodRepo = createFoodRepo(store);
  const userFoodRepo = createUserFoodRepo(store);
  const searchFoods = async (query) => (await foodRepo.interpretLine(query)).matches;
  return {
    ...foodRepo,
    searchFoods,
    userFoodRepo,
    searchNames: async (query) => (await searchFoods(query)).map(({ food }) => food.name),
    saveCustomFood: (name, fields) =>
      saveCustomFood(store, createNamedFood(name, { id: `custom ${name}`, ...fields })),
    logFood: (food, amount = getServingAmount(food)) =>
      createEntryRepo(store).logEntries({
        drafts: [createFoodDraft({ food, amount })],
        date: "2027-01-08",
        meal: "lunch",
      }),
    /** Makes every later catalog query fail. */
    closeCatalog: async () => (await store.catalog).connection.close(),
  };
}
