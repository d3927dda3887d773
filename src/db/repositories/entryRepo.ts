import { addMilliseconds } from "date-fns";
import { toDayKey, type DayKey, type DayRange } from "@/domain/dates";
import { dayTotalsSchema, type DayTotals } from "@/domain/dayTotals";
import { createEntry, type Entry, type EntryDraft, type EntryGroup } from "@/domain/entry";
import { UserFacingError } from "@/domain/errors";
import type { Meal, MealSlot } from "@/domain/meals";
import type { SqlExecutor } from "@/services/sql";
import { entriesTable } from "../schemas/entriesTable";
import type { Store } from "../store";
import { insertRecords, selectRecords } from "../table";
import { keepCatalogFoods } from "./userFoodRepo";

export interface LogRequest extends MealSlot {
  drafts: readonly EntryDraft[];
  /** The template or saved meal that the drafts come from. */
  template?: Omit<EntryGroup, "id">;
}

export interface CopyRequest {
  entries: readonly Entry[];
  date: DayKey;
  /** If omitted, each copy keeps the meal of its original. */
  meal?: Meal;
}

/** Each write is one transaction and returns what is needed to undo it. */
export interface EntryRepo {
  listEntries(date: DayKey): Promise<Entry[]>;
  /** One row for each day in `range` that has entries, in ascending order. */
  listDayTotals(range: DayRange): Promise<DayTotals[]>;
  logEntries(request: LogRequest): Promise<Entry[]>;
  copyEntries(request: CopyRequest): Promise<Entry[]>;
  /** Writes entries under their existing ids: an edit, a move, or the undo of a deletion. */
  saveEntries(entries: readonly Entry[]): Promise<void>;
  deleteEntries(entries: readonly Entry[]): Promise<void>;
}

/** The entries of one write are 1 ms apart, so that their order survives a deletion and its undo. */
function createTimestamp(now: Date, index: number): string {
  return addMilliseconds(now, index).toISOString();
}

export function createEntryRepo({ database, clock, createId }: Store): EntryRepo {
  function assertNotFuture(date: DayKey) {
    if (date > toDayKey(clock.getNow())) {
      throw new UserFacingError("Food can’t be logged on a future day.");
    }
  }

  const upsertEntries = (transaction: SqlExecutor, entries: readonly Entry[]) =>
    insertRecords(transaction, entriesTable, entries, "update");

  return {
    listEntries: (date) =>
      selectRecords(database, entriesTable, "WHERE date = ? ORDER BY created_at, rowid", [date]),

    async listDayTotals({ firstDay, lastDay }) {
      const rows = await database.queryRows(
        `SELECT date, total(kcal) AS kcal, round(total(protein), 1) AS protein,
           round(total(carb), 1) AS carb, round(total(fat), 1) AS fat
         FROM entries WHERE date BETWEEN ? AND ? GROUP BY date ORDER BY date`,
        [firstDay, lastDay],
      );
      return rows.map((row) => dayTotalsSchema.parse(row));
    },

    async logEntries({ drafts, date, meal, template }) {
      assertNotFuture(date);
      const now = clock.getNow();
      const group = template ? { ...template, id: createId() } : null;
      const entries = drafts.map((draft, index) =>
        createEntry(draft, {
          id: createId(),
          date,
          meal,
          group,
          createdAt: createTimestamp(now, index),
        }),
      );
      await database.runTransaction(async (transaction) => {
        await keepCatalogFoods(
          transaction,
          drafts.flatMap((draft) => draft.food ?? []),
        );
        await upsertEntries(transaction, entries);
      });
      return entries;
    },

    async copyEntries({ entries, date, meal }) {
      assertNotFuture(date);
      const now = clock.getNow();
      const newGroups = new Map(
        entries.map(({ group }) => [group?.id, group && { ...group, id: createId() }]),
      );
      const copies = entries.map((entry, index) =>
        createEntry(entry, {
          id: createId(),
          date,
          meal: meal ?? entry.meal,
          group: newGroups.get(entry.group?.id),
          createdAt: createTimestamp(now, index),
        }),
      );
      await database.runTransaction((transaction) => upsertEntries(transaction, copies));
      return copies;
    },

    saveEntries: (entries) =>
      database.runTransaction((transaction) => upsertEntries(transaction, entries)),

    deleteEntries: (entries) =>
      database.execute("DELETE FROM entries WHERE id IN (SELECT value FROM json_each(?))", [
        JSON.stringify(entries.map((entry) => entry.id)),
      ]),
  };
}
