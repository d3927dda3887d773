import { createEntryRepo } from "@/db/repositories/entryRepo";
import { getServingAmount, GRAM } from "@/domain/amount";
import { toDayKey } from "@/domain/dates";
import { createFoodDraft } from "@/domain/entry";

/** Logs `grams` of `food`, or one serving, by default at today's breakfast. Returns the entry. */
export async function logFood(
  store,
  food,
  { grams, date = toDayKey(store.clock.getNow()), meal = "breakfast" } = {},
) {
  const amount = grams ? { quantity: grams, unit: GRAM } : getServingAmount(food);
  const [entry] = await createEntryRepo(store).logEntries({
    date,
    meal,
    drafts: [createFoodDraft({ food, amount })],
  });
  return entry;
}

export function listEntries(store, date = toDayKey(store.clock.getNow())) {
  return createEntryRepo(store).listEntries(date);
}
