import type { Meal } from "../meals";

export interface PhotoCredit {
  author: string;
  license: string;
  sourceUrl: string;
}

/** A ready-made meal. The asset build ships one only with its photograph. */
export interface MealTemplate {
  id: string;
  name: string;
  mealTags: Meal[];
  isVegetarian: boolean;
  /** `baseAmount` is in grams, or in ml for a liquid. */
  items: { foodId: string; baseAmount: number }[];
  /** The bundler's asset id of the 4:3 photograph. */
  photo: number;
  credit: PhotoCredit;
}
