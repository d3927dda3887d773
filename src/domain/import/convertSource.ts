import type { DayKey } from "../dates";
import {
  findDateOrder,
  resolveConventions,
  type ImportOptions,
  type RequiredOption,
} from "./conventions";
import { createEntryIdGenerator, GRANULARITIES, type EntryContent } from "./entryIds";
import { readEntryRow } from "./entryRow";
import type { ImportRow } from "./importTable";
import { isUnknownValue } from "./numberCells";
import { ignoreProgress, processInChunks, scaleProgress } from "./progress";
import type { ImportSource } from "./readImportFile";
import { assertUsableRow, type RowContext } from "./rowValues";
import { createSkippedRow, SkippedRowError, type RowLocation, type SkippedRow } from "./skippedRow";
import { readWeightRow, type ImportedWeight } from "./weightRow";

export interface ImportedEntry extends EntryContent, RowLocation {
  id: string;
}

export interface ImportRecords {
  entries: ImportedEntry[];
  weights: ImportedWeight[];
  skippedRows: SkippedRow[];
}

export interface Conversion extends ImportRecords {
  /** While there are any, the records omit the tables that depend on them. */
  requiredOptions: RequiredOption[];
}

/** Returns a function that adds a row of one table to `records`. */
function createRowConverter(context: RowContext, records: ImportRecords) {
  const createEntryId = createEntryIdGenerator();
  const { columns } = context;

  function addEntry(row: ImportRow) {
    const content = readEntryRow(row, context);
    const id = createEntryId(content, row.cells.gramleafId || undefined);
    records.entries.push({ id, fileName: row.fileName, line: row.line, ...content });
  }

  function addWeight(row: ImportRow) {
    records.weights.push(readWeightRow(row, context));
  }

  function addOrSkip(row: ImportRow, addRecord: (row: ImportRow) => void) {
    try {
      assertUsableRow(row);
      addRecord(row);
    } catch (error) {
      if (!(error instanceof SkippedRowError)) throw error;
      records.skippedRows.push(createSkippedRow(row, error.message));
    }
  }

  return (row: ImportRow) => {
    if (!columns.weight) return addOrSkip(row, addEntry);
    if (!columns.kcal) return addOrSkip(row, addWeight);
    // In a table of both, a day may have only one of the two.
    if (!isUnknownValue(row.cells.kcal ?? "")) addOrSkip(row, addEntry);
    if (!isUnknownValue(row.cells.weight ?? "")) addOrSkip(row, addWeight);
  };
}

/** Keeps, for each date, only the most detailed rows, and each of them from one file only. */
function removeOverlappingEntries({ entries, skippedRows }: ImportRecords): ImportedEntry[] {
  const getRank = (entry: ImportedEntry) => GRANULARITIES.indexOf(entry.granularity);
  const bestRanks = new Map<DayKey, number>();
  for (const entry of entries) {
    bestRanks.set(entry.date, Math.min(getRank(entry), bestRanks.get(entry.date) ?? Infinity));
  }

  const entriesById = new Map<string, ImportedEntry>();
  for (const entry of entries) {
    const original = entriesById.get(entry.id);
    if (getRank(entry) !== bestRanks.get(entry.date)) {
      skippedRows.push(
        createSkippedRow(entry, "It’s a total of rows that are imported one by one."),
      );
    } else if (original) {
      skippedRows.push(createSkippedRow(entry, `It’s also in ${original.fileName}.`));
    } else {
      entriesById.set(entry.id, entry);
    }
  }
  return [...entriesById.values()];
}

/** Keeps the last weight of each date, as logging a weight again does. */
function removeReplacedWeights({ weights, skippedRows }: ImportRecords): ImportedWeight[] {
  const weightsByDate = new Map<DayKey, ImportedWeight>();
  for (const weight of weights) {
    const replaced = weightsByDate.get(weight.date);
    if (replaced) {
      skippedRows.push(createSkippedRow(replaced, "A later row has a weight for the same day."));
    }
    weightsByDate.set(weight.date, weight);
  }
  return [...weightsByDate.values()];
}

/** Converts the text of `source` to entries and weights. */
export async function convertSource(
  { tables, skippedFiles }: ImportSource,
  { today, ...answers }: ImportOptions & { today: DayKey },
  reportProgress = ignoreProgress,
): Promise<Conversion> {
  const options = { ...answers, dateOrder: findDateOrder(tables) ?? answers.dateOrder };
  const skippedRows = skippedFiles.map((file) => createSkippedRow(file, file.reason));
  const records: ImportRecords = { entries: [], weights: [], skippedRows };
  const requiredOptionsByName = new Map<string, RequiredOption>();
  const rowCount = tables.reduce((sum, table) => sum + table.rows.length, 0);
  let progress = 0;

  for (const table of tables) {
    const { conventions, requiredOptions } = resolveConventions(table, options);
    requiredOptions.forEach((option) => requiredOptionsByName.set(option.name, option));
    if (requiredOptions.length > 0) continue;

    const context = { ...conventions, columns: table.columns, today, daysByText: new Map() };
    const convertRow = createRowConverter(context, records);
    const start = progress;
    progress += table.rows.length / rowCount;
    await processInChunks(table.rows, scaleProgress(reportProgress, start, progress), (rows) =>
      rows.forEach(convertRow),
    );
  }

  return {
    entries: removeOverlappingEntries(records),
    weights: removeReplacedWeights(records),
    skippedRows,
    requiredOptions: [...requiredOptionsByName.values()],
  };
}
