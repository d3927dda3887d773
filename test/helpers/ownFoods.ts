import { createUserFoodRepo } from "@/db/repositories/userFoodRepo";
import { createUserFood } from "./foods";

export function saveCustomFood(store, food) {
  return createUserFoodRepo(store).saveFood(createUserFood(food, { source: "custom" }));
}

/** The user's custom foods and recipes. */
export async function listOwnFoods(store) {
  return (await createUserFoodRepo(store).listOwnFoods()).map(({ food }) => food);
}
