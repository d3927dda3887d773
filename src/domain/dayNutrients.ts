import type { Entry } from "./entry";
import { roundHalfUp } from "./numbers";
import type { NutrientKey } from "./nutrients";

interface NutrientSum {
  /** Null if there are entries and none has a value. */
  total: number | null;
  /** The number of entries that have no value. */
  unknownCount: number;
}

export function sumNutrient(entries: readonly Entry[], key: NutrientKey): NutrientSum {
  const values = entries.flatMap((entry) => entry.nutrients[key] ?? []);
  const unknownCount = entries.length - values.length;
  const total = roundHalfUp(
    values.reduce((sum, value) => sum + value, 0),
    1,
  );
  return { total: values.length === 0 && unknownCount > 0 ? null : total, unknownCount };
}
