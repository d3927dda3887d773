import { createUserFoodRepo } from "@/db/repositories/userFoodRepo";
import { foodsTable } from "@/db/schemas/foodsTable";
import { insertRecords } from "@/db/table";
import { createUserFood } from "./foods";

/** Stores `userFood` as given, with its own id. */
export function saveUserFood(store, userFood) {
  return insertRecords(store.database, foodsTable, [userFood], "update");
}

export function saveCustomFood(store, food) {
  return saveUserFood(store, createUserFood(food, { source: "custom" }));
}

/** The user's custom foods and recipes. */
export async function listOwnFoods(store) {
  return (await createUserFoodRepo(store).listOwnFoods()).map(({ food }) => food);
}
