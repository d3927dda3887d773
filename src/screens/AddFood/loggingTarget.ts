import type { Entry } from "@/domain/entry";
import type { LoggableItem } from "@/domain/foodListItems";
import type { MealSlot } from "@/domain/meals";

/** What every list of the screen needs to log a row. */
export interface LoggingTarget {
  slot: MealSlot;
  /** The entries logged since the screen opened. */
  addedEntries: Entry[];
  addItem: (item: LoggableItem) => void;
  /** Adds entries that the caller has logged to the running total. */
  recordAddition: (entries: Entry[]) => void;
}
