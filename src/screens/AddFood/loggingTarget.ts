import type { Entry } from "@/domain/entry";
import type { LoggableItem } from "@/domain/foodListItems";
import type { MealSlot } from "@/domain/meals";
import type { QuickAddFormValues } from "@/domain/forms/quickAddForm";

/** What every list of the screen needs to log a row. */
export interface LoggingTarget {
  slot: MealSlot;
  /** The entries logged since the screen opened. */
  addedEntries: Entry[];
  /** The text of each dismissed quick add sheet, by the JSON of the values that it opened with. */
  unsavedQuickAdds: Map<string, QuickAddFormValues>;
  addItem: (item: LoggableItem) => void;
  /** Adds entries that the caller has logged to the running total. */
  recordAddition: (entries: Entry[]) => void;
}
