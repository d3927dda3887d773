import { z } from "zod";
import { BYTES_PER_MEGABYTE } from "./bytes";
import { checkInSchema } from "./progress/checkIn";
import { timestampSchema } from "./dates";
import { entrySchema } from "./entry";
import { UserFacingError } from "./errors";
import { flagsSchema } from "./flags";
import { userFoodSchema } from "./food";
import { datedGoalsSchema } from "./goals";
import { importBatchSchema } from "./import/importBatch";
import { metadataItemSchema } from "./metadata";
import { profileSchema } from "./profile";
import { recipeSchema } from "./recipe";
import { savedMealSchema } from "./savedMeal";
import { waterLogSchema } from "./water";
import { weightLogSchema } from "./weight";

export const BACKUP_FORMAT = "gramleaf-backup";
export const BACKUP_VERSION = 1;
const MAX_BACKUP_MEGABYTES = 200;

function createRecordList<Schema extends z.ZodObject>(schema: Schema, key: keyof z.infer<Schema>) {
  return z
    .array(schema)
    .refine((records) => new Set(records.map((record) => record[key])).size === records.length);
}

/** Every table of the user database. */
const diarySchema = z.object({
  profile: profileSchema,
  goals: createRecordList(datedGoalsSchema, "effectiveDate"),
  foods: createRecordList(userFoodSchema, "id"),
  recipes: createRecordList(recipeSchema, "foodId"),
  savedMeals: createRecordList(savedMealSchema, "id"),
  waterLogs: createRecordList(waterLogSchema, "id"),
  weightLogs: createRecordList(weightLogSchema, "date"),
  checkIns: createRecordList(checkInSchema, "date"),
  importBatches: createRecordList(importBatchSchema, "id"),
  metadata: createRecordList(metadataItemSchema, "name"),
  entries: createRecordList(entrySchema, "id"),
});
export type Diary = z.infer<typeof diarySchema>;

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.number() });

const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  flags: flagsSchema,
  ...diarySchema.shape,
});
export type Backup = z.infer<typeof backupSchema>;

/** The data from just before a restore. */
export interface SafetyCopy {
  name: string;
  createdAt: Date;
}

/** What the restore preview compares. */
export const recordCountsSchema = z.record(
  z.enum(["entries", "weightLogs", "waterLogs", "ownFoods", "savedMeals"]),
  z.number(),
);
export type RecordCounts = z.infer<typeof recordCountsSchema>;

export function countRecords(diary: Diary): RecordCounts {
  return {
    entries: diary.entries.length,
    weightLogs: diary.weightLogs.length,
    waterLogs: diary.waterLogs.length,
    ownFoods: diary.foods.filter((food) => food.source !== "usda" && food.deletedAt === null)
      .length,
    savedMeals: diary.savedMeals.length,
  };
}

const FOREIGN_FILE_MESSAGE =
  "This file isn’t a Gramleaf backup. Choose a file named like gramleaf-backup-2027-01-08.json. CSV files go through Import.";

function parseJson(text: string): unknown {
  try {
    // Trimming also removes the byte order mark that some editors add.
    return JSON.parse(text.trim());
  } catch {
    const isOwnFile = text.slice(0, 200).includes(BACKUP_FORMAT);
    throw new UserFacingError(
      isOwnFile
        ? "This backup is incomplete. It may have been cut off while it was copied or downloaded."
        : FOREIGN_FILE_MESSAGE,
    );
  }
}

/** Validates the whole file. Throws a `UserFacingError` that names the cause. */
export function parseBackup(text: string): Backup {
  if (text === "")
    throw new UserFacingError("This file is empty. It may not have finished downloading.");
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new UserFacingError(FOREIGN_FILE_MESSAGE);
  if (header.data.version > BACKUP_VERSION) {
    throw new UserFacingError(
      "This backup was made by a newer version of Gramleaf. Update the app to restore it.",
    );
  }
  const backup = z.compile(backupSchema).safeParse(json);
  if (backup.success) return backup.data;
  const location = z.core.toDotPath(backup.error.issues[0]?.path ?? []);
  throw new UserFacingError(
    `This backup is damaged: “${location}” is missing, repeated or invalid.`,
  );
}

/** Refuses an oversized file before it is read. */
export async function readBackupFile(file: {
  byteCount: number;
  readText(): Promise<string>;
}): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new UserFacingError(
      `This file is larger than the ${MAX_BACKUP_MEGABYTES} MB that a backup can be.`,
    );
  }
  return parseBackup(await file.readText());
}
