import { createEntry, type Entry } from "@/domain/entry";
import type { ImportRecords } from "@/domain/import/convertSource";
import { planImport, type DiaryIndex } from "@/domain/import/importPlan";
import { ignoreProgress, processInChunks } from "@/domain/import/progress";
import type { ImportBatch } from "@/domain/importBatch";
import type { SqlExecutor } from "@/services/sql";
import { entriesTable } from "../schemas/entriesTable";
import { importBatchesTable, weightLogsTable } from "../schemas/tables";
import type { Store } from "../store";
import { insertRecords, selectRecords } from "../table";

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

export function createImportRepo({ database, clock, createId }: Store) {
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
        const batch = { id: importId, fileName, ...counts, createdAt };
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

    undoImport: (importId: string) =>
      database.runTransaction(async (transaction) => {
        await transaction.execute("DELETE FROM entries WHERE import_id = ?", [importId]);
        await transaction.execute("DELETE FROM weight_logs WHERE import_id = ?", [importId]);
        await transaction.execute("DELETE FROM import_batches WHERE id = ?", [importId]);
      }),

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
