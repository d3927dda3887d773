import type { BaseUnit, Food } from "@/domain/food";

/** Search order, best first. `obscure` covers baby food and rows that few people eat. */
export const CATALOG_TIERS = ["staple", "generic", "popular", "branded", "obscure"] as const;
export type CatalogTier = (typeof CATALOG_TIERS)[number];

/** A cleaned food: the output of the source readers and the input of `writeCatalog`. */
export interface CatalogFood extends Omit<Food, "source" | "gtin" | "baseUnit"> {
  baseUnit: BaseUnit;
  tier: CatalogTier;
  /** Orders the foods of one tier: higher is more common. */
  popularity: number;
  /** Other names that find the food. They are not shown. */
  aliases: string[];
  /** Every 13-digit barcode of the food. A branded food's id is `usda-gtin-` plus the first. */
  gtins: string[];
  /** True for a product that only its barcode finds, because search lists a near-duplicate. */
  isBarcodeOnly: boolean;
}
