import type { Diary } from "@/domain/backup";
import { profileSchema } from "@/domain/profile";
import type { SqlExecutor } from "@/services/sql";
import { entriesTable } from "./schemas/entriesTable";
import { foodsTable } from "./schemas/foodsTable";
import {
  checkInsTable,
  goalsTable,
  importBatchesTable,
  metadataTable,
  profileTable,
  recipesTable,
  savedMealsTable,
  waterLogsTable,
  weightLogsTable,
} from "./schemas/tables";
import { insertRecords, selectRecords, type Table } from "./table";

const ENTRIES_PER_PAGE = 500;

type DiaryLists = { [Name in Exclude<keyof Diary, "profile">]: Diary[Name][number] };

const LIST_TABLES: { [Name in keyof DiaryLists]: Table<DiaryLists[Name]> } = {
  goals: goalsTable,
  foods: foodsTable,
  recipes: recipesTable,
  savedMeals: savedMealsTable,
  waterLogs: waterLogsTable,
  weightLogs: weightLogsTable,
  checkIns: checkInsTable,
  importBatches: importBatchesTable,
  metadata: metadataTable,
  entries: entriesTable,
};
const LIST_NAMES = Object.keys(LIST_TABLES) as (keyof DiaryLists)[];

/** In pages, so that the raw rows of a long diary are never all in memory. */
async function readAllEntries(transaction: SqlExecutor): Promise<Diary["entries"]> {
  const [row] = await transaction.queryRows("SELECT max(rowid) AS last_rowid FROM entries");
  const entries: Diary["entries"] = [];
  for (let offset = 0; offset < Number(row?.last_rowid); offset += ENTRIES_PER_PAGE) {
    const clause = "WHERE rowid > ? AND rowid <= ? ORDER BY rowid";
    entries.push(
      ...(await selectRecords(transaction, entriesTable, clause, [
        offset,
        offset + ENTRIES_PER_PAGE,
      ])),
    );
  }
  return entries;
}

/** Rejects if there is no profile. */
export async function readDiary(transaction: SqlExecutor): Promise<Diary> {
  const [profile] = await selectRecords(transaction, profileTable);
  return {
    profile: profileSchema.parse(profile),
    goals: await selectRecords(transaction, goalsTable),
    foods: await selectRecords(transaction, foodsTable),
    recipes: await selectRecords(transaction, recipesTable),
    savedMeals: await selectRecords(transaction, savedMealsTable),
    waterLogs: await selectRecords(transaction, waterLogsTable),
    weightLogs: await selectRecords(transaction, weightLogsTable),
    checkIns: await selectRecords(transaction, checkInsTable),
    importBatches: await selectRecords(transaction, importBatchesTable),
    metadata: await selectRecords(transaction, metadataTable),
    entries: await readAllEntries(transaction),
  };
}

export async function clearDiary(transaction: SqlExecutor): Promise<void> {
  for (const { name } of [profileTable, ...Object.values(LIST_TABLES)]) {
    await transaction.execute(`DELETE FROM ${name}`);
  }
}

export async function replaceDiary(transaction: SqlExecutor, diary: Diary): Promise<void> {
  const lists: { [Name in keyof DiaryLists]: DiaryLists[Name][] } = diary;
  const insertList = <Name extends keyof DiaryLists>(name: Name) =>
    insertRecords(transaction, LIST_TABLES[name], lists[name]);

  // Building an index from all rows is faster than updating it for each row.
  const indexes = await transaction.queryRows(
    "SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND sql IS NOT NULL",
  );
  for (const { name } of indexes) await transaction.execute(`DROP INDEX ${name}`);
  await clearDiary(transaction);
  await insertRecords(transaction, profileTable, [diary.profile]);
  for (const name of LIST_NAMES) await insertList(name);
  for (const { sql } of indexes) await transaction.execute(String(sql));
}
