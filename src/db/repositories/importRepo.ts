import { createEntry, type Entry } from "@/domain/entry";
import type { ImportRecords } from "@/domain/import/convertSource";
import { planImport, type DiaryIndex } from "@/domain/import/importPlan";
import { ignoreProgress, processInChunks } from "@/domain/import/progress";
import type { ImportBatch } from "@/domain/import/importBatch";
import type { SqlExecutor } from "@/services/sql";
import { entriesTable } from "../schemas/entriesTable";
import { importBatchesTable, weightLogsTable } from "../schemas/tables";
import type { Store } from "../store";
import { insertRecords, selectRecords } from "../table";
import { createFlagRepo } from "./flagRepo";

export interface ImportRequest {
  fileName: string;
  records: ImportRecords;
}

async function readDiaryIndex(executor: SqlExecutor): Promise<DiaryIndex> {
  const entryRows = await executor.queryRows("SELECT id, date FROM entries");
  const weightRows = await executor.queryRows("SELECT date FROM weight_logs");
  return {
    entries: entryRows.map((row) => ({ id: String(row.id), date: String(row.date) })),
    weightDates: weightRows.map((row) => String(row.date)),
  };
}

/** Returns the best streak from before the import, or null if `importId` is unknown. */
async function deleteImport(transaction: SqlExecutor, importId: string): Promise<number | null> {
  const [batch] = await selectRecords(transaction, importBatchesTable, "WHERE id = ?", [importId]);
  if (!batch) return null;
  // The best that a later import recorded may include the days of this one.
  await transaction.execute(
    "UPDATE import_batches SET previous_best_streak = min(previous_best_streak, ?)",
    [batch.previousBestStreak],
  );
  await transaction.execute("DELETE FROM entries WHERE import_id = ?", [importId]);
  await transaction.execute("DELETE FROM weight_logs WHERE import_id = ?", [importId]);
  await transaction.execute("DELETE FROM import_batches WHERE id = ?", [importId]);
  return batch.previousBestStreak;
}

export function createImportRepo(store: Store) {
  const { database, clock, createId } = store;
  const flagRepo = createFlagRepo(store);

  return {
    /** The newest first. */
    listImports: () =>
      selectRecords(database, importBatchesTable, "ORDER BY created_at DESC, rowid DESC"),

    previewImport: async (records: ImportRecords) =>
      planImport(records, await readDiaryIndex(database)),

    /** Adds the records that the diary lacks. An import that adds none is not listed. */
    saveImport: ({ fileName, records }: ImportRequest, reportProgress = ignoreProgress) =>
      database.runTransaction(async (transaction): Promise<ImportBatch> => {
        const { entries, weights } = planImport(records, await readDiaryIndex(transaction));
        const [importId, createdAt] = [createId(), clock.getNow().toISOString()];
        const counts = { entryCount: entries.length, weightCount: weights.length };
        const { bestStreak: previousBestStreak } = await flagRepo.getFlags();
        const batch = { id: importId, fileName, ...counts, previousBestStreak, createdAt };
        if (entries.length + weights.length === 0) return batch;

        await insertRecords(transaction, importBatchesTable, [batch]);
        const weightLogs = weights.map(({ date, kg }) => ({ date, kg, importId }));
        await insertRecords(transaction, weightLogsTable, weightLogs);
        await processInChunks(entries, reportProgress, (chunk) => {
          const newEntries = chunk.map(({ draft, id, date, meal }) =>
            createEntry(draft, { id, date, meal, importId, createdAt }),
          );
          return insertRecords(transaction, entriesTable, newEntries);
        });
        return batch;
      }),

    /** Resets the stored best streak. The next read raises it to the longest run that remains. */
    async undoImport(importId: string): Promise<void> {
      const bestStreak = await database.runTransaction((transaction) =>
        deleteImport(transaction, importId),
      );
      if (bestStreak !== null) await flagRepo.saveFlags({ bestStreak });
    },

    /** Passes all entries to `handlePage` in diary order, one calendar month at a time. */
    async readEntryPages(handlePage: (entries: Entry[]) => void): Promise<void> {
      const monthRows = await database.queryRows(
        "SELECT DISTINCT substr(date, 1, 7) AS month FROM entries ORDER BY month",
      );
      const clause = "WHERE date BETWEEN ? AND ? ORDER BY date, created_at, rowid";
      for (const { month } of monthRows) {
        const range = [`${month}-01`, `${month}-31`];
        handlePage(await selectRecords(database, entriesTable, clause, range));
      }
    },
  };
}
