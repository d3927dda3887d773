import type { Entry, EntryGroup } from "@/domain/entry";
import { MEALS, type Meal } from "@/domain/meals";

/** A meal card is a run of these rows, which starts with its `meal` row. */
export type DiaryRow = { key: string } & (
  | { type: "meal"; meal: Meal; entries: Entry[] }
  | { type: "repeat"; meal: Meal; entries: Entry[] }
  | { type: "group"; meal: Meal; group: EntryGroup; entries: Entry[] }
  | { type: "entry"; entry: Entry }
);

function createEntryRow(entry: Entry): DiaryRow {
  return { key: entry.id, type: "entry", entry };
}

/** The entries of a group follow its heading, at the position of the group's first entry. */
function createEntryRows(mealEntries: Entry[]): DiaryRow[] {
  return mealEntries.flatMap((entry) => {
    const { group } = entry;
    if (!group) return createEntryRow(entry);
    const entries = mealEntries.filter((other) => other.group?.id === group.id);
    if (entries[0] !== entry) return [];
    return [
      { key: `group-${entry.id}`, type: "group", meal: entry.meal, group, entries },
      ...entries.map(createEntryRow),
    ];
  });
}

/** An empty meal offers to repeat that meal from `previousDayEntries`. */
export function createDiaryRows(dayEntries: Entry[], previousDayEntries: Entry[]): DiaryRow[] {
  return MEALS.flatMap((meal): DiaryRow[] => {
    const entries = dayEntries.filter((entry) => entry.meal === meal);
    const previousEntries = previousDayEntries.filter((entry) => entry.meal === meal);
    const offersRepeat = entries.length === 0 && previousEntries.length > 0;
    return [
      { key: meal, type: "meal", meal, entries },
      ...(offersRepeat
        ? [{ key: `repeat-${meal}`, type: "repeat", meal, entries: previousEntries } as const]
        : createEntryRows(entries)),
    ];
  });
}
