import { createFoodDraft, type EntryDraft } from "../entry";
import { describeIgnoredAmount } from "../foodListItems";
import { createQuickAddDraft } from "../forms/quickAddForm";
import type { FoodMatch, MealItem } from "./lineInterpretation";

/** What one item of a typed meal logs. `draft` is null while the item is unmatched. */
export interface MealChoice {
  draft: EntryDraft | null;
  /** Says why `draft` does not have the typed amount. */
  note?: string;
  isRemoved?: boolean;
}

export interface MealRow extends MealChoice {
  /** Stays the same while other items are typed, so that the row keeps its edits. */
  key: string;
  text: string;
}

export function createMatchChoice(match: FoodMatch): MealChoice {
  return { draft: createFoodDraft(match), note: describeIgnoredAmount(match) };
}

function getBestChoice({ matches: [bestMatch], quickAdd }: MealItem): MealChoice {
  if (quickAdd) return { draft: createQuickAddDraft(quickAdd) };
  return bestMatch ? createMatchChoice(bestMatch) : { draft: null };
}

/** One row for each item: its choice in `edits`, by row key, else its best match. */
export function listMealRows(
  items: readonly MealItem[],
  edits: Readonly<Record<string, MealChoice>>,
): MealRow[] {
  return items.map((item, index) => {
    const occurrence = items.slice(0, index).filter(({ text }) => text === item.text).length;
    const key = `${occurrence}:${item.text}`;
    return { ...(edits[key] ?? getBestChoice(item)), key, text: item.text };
  });
}

/** Splits the rows that are not removed into the drafts to log and the unmatched texts. */
export function splitMealRows(rows: readonly MealRow[]) {
  const keptRows = rows.filter((row) => !row.isRemoved);
  return {
    drafts: keptRows.flatMap((row) => row.draft ?? []),
    unmatchedTexts: keptRows.filter((row) => row.draft === null).map((row) => row.text),
  };
}
