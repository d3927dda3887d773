import type { SourceNutrients } from "./readNutrients";

export interface SourcePortion {
  /** Starts with its count: `.5 cup, chopped`. */
  text: string;
  grams: number;
}

/** A row of SR28, SR Legacy or the survey, before cleaning. */
export interface GenericRecord {
  id: string;
  fdcId: number | null;
  dataset: "sr" | "survey";
  description: string;
  synonyms: string[];
  /** The SR food group or the survey's WWEIA category. */
  groupCode: number;
  nutrients: SourceNutrients;
  portions: SourcePortion[];
}

export function formatNdbId(ndbNumber: string): string {
  return `usda-ndb-${ndbNumber.padStart(5, "0")}`;
}

export const SURVEY_ID_PREFIX = "usda-fndds-";
