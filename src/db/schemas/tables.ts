import { z } from "zod";
import { checkInSchema } from "@/domain/progress/checkIn";
import { datedGoalsSchema } from "@/domain/goals";
import { importBatchSchema } from "@/domain/import/importBatch";
import { metadataItemSchema } from "@/domain/metadata";
import { profileSchema } from "@/domain/profile";
import { recipeSchema } from "@/domain/recipe";
import { savedMealSchema } from "@/domain/savedMeal";
import { waterLogSchema } from "@/domain/water";
import { weightLogSchema } from "@/domain/weight";
import { defineTable } from "./defineTable";

export const profileTable = defineTable("profile", profileSchema);
export const goalsTable = defineTable("goals", datedGoalsSchema);
export const recipesTable = defineTable("recipes", recipeSchema, ["ingredients"]);
export const savedMealsTable = defineTable("saved_meals", savedMealSchema, ["items"]);
export const checkInsTable = defineTable("check_ins", checkInSchema);
export const importBatchesTable = defineTable("import_batches", importBatchSchema);
export const metadataTable = defineTable("metadata", metadataItemSchema);

// Compiled, because a long diary has thousands of these rows.
export const waterLogsTable = defineTable("water_logs", z.compile(waterLogSchema));
export const weightLogsTable = defineTable("weight_logs", z.compile(weightLogSchema));
