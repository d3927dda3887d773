import type { BaseUnit } from "@/domain/food";
import type { FoodCategory } from "@/domain/foodCategories";

type Detail = number | null;

/** A well-known US product, with its label values from USDA's branded foods. */
export type PopularProduct = [
  upc: string,
  fdcId: number,
  brand: string,
  name: string,
  category: FoodCategory,
  serving: [label: string, size: number, unit: BaseUnit],
  /** Per 100 g or ml. Sodium is in mg. */
  nutrients: [
    kcal: number,
    protein: number,
    carb: number,
    fat: number,
    fiber: Detail,
    sugars: Detail,
    saturatedFat: Detail,
    sodium: Detail,
  ],
];
