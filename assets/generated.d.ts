// The exports of generated/index.js, which `npm run assets:build` writes.
import type { MealTemplate } from "@/domain/templates/mealTemplate";

export const catalog: {
  /** The bundler's asset id of the SQLite file. */
  asset: number;
  contentHash: string;
  byteCount: number;
};

export const mealTemplates: MealTemplate[];
