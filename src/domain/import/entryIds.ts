import type { EntryDraft } from "../entry";
import type { MealSlot } from "../meals";
import { roundHalfUp } from "../numbers";

/** What one row stands for, from the most detailed to the least. */
export const GRANULARITIES = ["food", "meal", "day"] as const;
export type Granularity = (typeof GRANULARITIES)[number];

export interface EntryContent extends MealSlot {
  granularity: Granularity;
  draft: EntryDraft;
}

const getIdPrefix = (granularity: Granularity) => `import-${granularity}-`;

/** The granularity of an imported entry's id. Undefined for an entry logged in Gramleaf. */
export function getIdGranularity(id: string): Granularity | undefined {
  return GRANULARITIES.find((granularity) => id.startsWith(getIdPrefix(granularity)));
}

/** 32-bit FNV-1a. Only rows of the same date can collide. */
function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(36);
}

/**
 * Returns a function that gives each row of one table the id that it has in every export of the
 * same diary. Stored entries have these ids: changing the formula makes a repeated import add
 * duplicates.
 */
export function createEntryIdGenerator(): (content: EntryContent, statedId?: string) => string {
  const occurrenceCounts = new Map<string, number>();
  const countOccurrence = (key: string) => {
    const occurrence = (occurrenceCounts.get(key) ?? 0) + 1;
    occurrenceCounts.set(key, occurrence);
    return occurrence;
  };

  return ({ granularity, date, meal, draft }, statedId) => {
    // A row that was copied in a spreadsheet repeats the id of its original.
    if (statedId && countOccurrence(statedId) === 1) return statedId;
    // A total grows while its day is still being logged, so its energy does not identify it.
    const kcal = granularity === "food" ? roundHalfUp(draft.referenceNutrients.kcal) : "";
    const hash = hashText(`${meal}|${draft.name.toLowerCase()}|${kcal}|${statedId ?? ""}`);
    const key = `${getIdPrefix(granularity)}${date}-${hash}`;
    return `${key}-${countOccurrence(key)}`;
  };
}
