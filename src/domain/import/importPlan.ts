import type { DayKey, DayRange } from "../dates";
import type { ImportedEntry, ImportRecords } from "./convertSource";
import { getIdGranularity, type Granularity } from "./entryIds";
import { createSkippedRow } from "./skippedRow";

export interface DiaryIndex {
  entries: { id: string; date: DayKey }[];
  weightDates: DayKey[];
}

/** The records that an import adds to a diary. */
export interface ImportPlan extends ImportRecords {
  /** The entries and weights of the file that the diary already has. */
  existingCount: number;
}

/** Undefined stands for the entries that were logged in Gramleaf. */
type DayGranularities = Set<Granularity | undefined>;

/** The reason that `entry` would count food of its day twice, or null. */
function findOverlap(entry: ImportedEntry, existing: DayGranularities | undefined): string | null {
  const granularity = getIdGranularity(entry.id);
  if (!existing || !granularity) return null;
  if ([...existing].some((other) => other && other !== granularity)) {
    return "This day came from an earlier import. Undo that import to use this file instead.";
  }
  const isLoggedDay = granularity === "day" && existing.has(undefined);
  return isLoggedDay ? "It’s the total of a day that already has food in your diary." : null;
}

export function planImport(records: ImportRecords, diary: DiaryIndex): ImportPlan {
  const existingIds = new Set<string>();
  const granularitiesByDate = new Map<DayKey, DayGranularities>();
  for (const { id, date } of diary.entries) {
    existingIds.add(id);
    const granularities = granularitiesByDate.get(date) ?? new Set();
    granularitiesByDate.set(date, granularities.add(getIdGranularity(id)));
  }

  const absentEntries = records.entries.filter(({ id }) => !existingIds.has(id));
  const entries: ImportedEntry[] = [];
  const skippedRows = [...records.skippedRows];
  for (const entry of absentEntries) {
    const overlap = findOverlap(entry, granularitiesByDate.get(entry.date));
    if (overlap) skippedRows.push(createSkippedRow(entry, overlap));
    else entries.push(entry);
  }

  const weightDates = new Set(diary.weightDates);
  const weights = records.weights.filter(({ date }) => !weightDates.has(date));
  const existingCount =
    records.entries.length - absentEntries.length + records.weights.length - weights.length;
  return { entries, weights, skippedRows, existingCount };
}

/** The first and last date of `records`, or null if there are none. */
export function getDayRange(records: readonly { date: DayKey }[]): DayRange | null {
  const days = [...new Set(records.map(({ date }) => date))].sort();
  const [firstDay, lastDay] = [days[0], days.at(-1)];
  return firstDay && lastDay ? { firstDay, lastDay } : null;
}
