import { shiftDay } from "@/domain/dates";

/** Weights on consecutive days, or every `step` days, that end on `lastDay`. */
export function createWeights(kgValues, { lastDay = "2027-01-08", step = 1 } = {}) {
  return kgValues.map((kg, index) => ({
    date: shiftDay(lastDay, (index + 1 - kgValues.length) * step),
    kg,
    importId: null,
  }));
}

/** Totals of consecutive days that end on `lastDay`. A null is a day with no entries. */
export function createDayTotals(kcalValues, lastDay = "2027-01-07") {
  return kcalValues
    .map((kcal, index) => ({
      date: shiftDay(lastDay, index + 1 - kcalValues.length),
      kcal,
      protein: 120,
      carb: 0,
      fat: 0,
    }))
    .filter(({ kcal }) => kcal !== null);
}

/** `count` values that start at `first` and change by `step`. */
export function createSequence(count, first, step = 0) {
  return Array.from({ length: count }, (_, index) => first + index * step);
}
