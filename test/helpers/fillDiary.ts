import { createEntryRepo } from "@/db/repositories/entryRepo";
import { createFlagRepo } from "@/db/repositories/flagRepo";
import { createImportRepo } from "@/db/repositories/importRepo";
import { createProfileRepo } from "@/db/repositories/profileRepo";
import { createProgressRepo } from "@/db/repositories/progressRepo";
import { createRecipeRepo } from "@/db/repositories/recipeRepo";
import { createSavedMealRepo } from "@/db/repositories/savedMealRepo";
import { createWaterRepo } from "@/db/repositories/waterRepo";
import { createQuickDraft } from "@/domain/entry";
import { DEFAULT_GOALS } from "@/domain/goals";
import { createNutrients } from "@/domain/nutrients";
import { createDrafts, createUserFood, EGG, OATS, WEIGHTLESS_BAR } from "./foods";
import { logFood } from "./logFood";
import { saveUserFood } from "./ownFoods";

export const DRAFTS = createDrafts([OATS, EGG]);

export const ONBOARDING_RESULT = {
  profile: {
    goalType: "lose",
    sex: "m",
    age: 30,
    heightCm: 180,
    activity: "moderate",
    targetWeightKg: null,
  },
  goals: DEFAULT_GOALS,
  weightKg: 80,
};

export const CHECK_IN_ANSWER = {
  decision: "accepted",
  proposal: {
    expenditureKcal: 2600,
    currentGoals: DEFAULT_GOALS,
    proposedGoals: { ...DEFAULT_GOALS, kcal: 2100 },
  },
};

export function createImportRequest(date) {
  const draft = createQuickDraft("Imported lunch", createNutrients({ kcal: 640, protein: 31.5 }));
  return {
    fileName: "history.csv",
    records: {
      entries: [{ id: `imported-${date}`, date, meal: "lunch", draft }],
      weights: [{ date, kg: 81.6466266 }],
      skippedRows: [],
    },
  };
}

/** Writes at least one record to every table, and changes flags. */
export async function fillDiary(store) {
  const date = "2027-01-08";
  const ownBar = createUserFood(WEIGHTLESS_BAR, { isFavorite: true });
  await createProfileRepo(store).completeOnboarding(ONBOARDING_RESULT);
  await saveUserFood(store, ownBar);
  await createEntryRepo(store).logEntries({
    date,
    meal: "breakfast",
    drafts: DRAFTS,
    template: { templateId: "meal-1", name: "Usual breakfast" },
  });
  await logFood(store, ownBar, { meal: "snack" });
  await createSavedMealRepo(store).saveMeal({
    id: "meal-1",
    name: "Usual breakfast",
    items: DRAFTS,
    createdAt: "2027-01-01T08:00:00.000Z",
  });
  await createRecipeRepo(store).saveRecipe({
    name: "Crêpes “maison”",
    content: { ingredients: DRAFTS, servingCount: 2, cookedGrams: null },
  });
  await createWaterRepo(store).logWater({ date, ml: 250 });
  await createImportRepo(store).saveImport(createImportRequest("2026-12-01"));
  await createProgressRepo(store).saveTarget(75);
  await createProgressRepo(store).answerCheckIn(CHECK_IN_ANSWER);
  await createFlagRepo(store).saveFlags({ isOnboardingDone: true, theme: "dark", bestStreak: 21 });
}

/** The rows of every table, read without the app's own table list. */
export async function dumpTables(database) {
  const tables = await database.queryRows("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const pairs = await Promise.all(
    tables.map(async ({ name }) => [name, await database.queryRows(`SELECT * FROM ${name}`)]),
  );
  return Object.fromEntries(pairs);
}
