import { createEntryRepo } from "@/db/repositories/entryRepo";
import { createQuickDraft } from "@/domain/entry";
import { createNutrients } from "@/domain/nutrients";
import { CHICKEN, EGG, OATS } from "./foods";

export function createTestTemplate(overrides = {}) {
  return {
    id: "test-template",
    name: "Test template",
    mealTags: ["lunch"],
    isVegetarian: false,
    items: [],
    photo: 1,
    credit: { author: "Author", license: "Unlicense", sourceUrl: "https://example.com" },
    ...overrides,
  };
}

/** 333 kcal and 19.2 g protein. */
export const OATS_AND_EGGS = createTestTemplate({
  id: "oats-and-eggs",
  name: "Oats and eggs",
  mealTags: ["breakfast"],
  isVegetarian: true,
  items: [
    { foodId: OATS.id, baseAmount: 50 },
    { foodId: EGG.id, baseAmount: 100 },
  ],
});

/** 330 kcal and 62 g protein. */
export const CHICKEN_PLATE = createTestTemplate({
  id: "chicken-plate",
  name: "Chicken plate",
  mealTags: ["lunch", "dinner"],
  items: [{ foodId: CHICKEN.id, baseAmount: 200 }],
});

/** Logs one entry that has no food. */
export function logIntake(store, date, nutrients = { kcal: 100 }) {
  const drafts = [createQuickDraft("Earlier meal", createNutrients(nutrients))];
  return createEntryRepo(store).logEntries({ date, meal: "breakfast", drafts });
}

export async function logDays(store, dates) {
  for (const date of dates) await logIntake(store, date);
}
