import type { FoodCategory } from "@/domain/foodCategories";

/** A commonly eaten food. The asset build takes its nutrients from the USDA row `id`. */
export interface StapleFood {
  /** `usda-ndb-` plus the NDB number, or `usda-fndds-` plus the survey code (full build only). */
  id: string;
  /** Null for an SR28 food that FoodData Central does not list. */
  fdcId: number | null;
  name: string;
  aliases: string[];
  /** Selects the icon. */
  category: FoodCategory;
  /** Labels with USDA's weights in grams. The first is the serving. */
  portions: [label: string, grams: number][];
  /** Grams per ml, from a USDA portion weight. If present, the food's base unit is ml. */
  density?: number;
}
