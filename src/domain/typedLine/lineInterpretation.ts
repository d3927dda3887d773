import type { FoodAmount } from "../amount";
import type { Nutrients } from "../nutrients";

/** A search result with the typed amount, or with its default amount if none applies. */
export interface FoodMatch extends FoodAmount {
  /**
   * The typed unit (`cup`) or size (`large`) if this food lacks it. `amount` is then the default
   * amount, or for a size the typed count of the ordinary portion.
   */
  missingUnit: string | null;
  /** The typed amount (`9000 g`) if it is outside `QUANTITY_RANGE`. `amount` is then the default. */
  outOfRangeAmount: string | null;
}

export interface QuickAdd {
  name: string | null;
  nutrients: Nutrients;
}

export interface MealItem {
  /** The item as typed. */
  text: string;
  /** `text` without its amount. */
  query: string;
  /** Best first. Empty for an unmatched item and for a quick add. */
  matches: FoodMatch[];
  quickAdd: QuickAdd | null;
}

/** `isCatalogUnavailable` means that only the user's own and recent foods were searched. */
export type LineInterpretation =
  | { kind: "search"; query: string; matches: FoodMatch[]; isCatalogUnavailable: boolean }
  | { kind: "meal"; items: MealItem[]; isCatalogUnavailable: boolean }
  | ({ kind: "quickAdd" } & QuickAdd);
