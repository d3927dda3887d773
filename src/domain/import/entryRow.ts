import { WEIGHTLESS_SERVING } from "../amount";
import { unescapeFormula } from "../csvExport";
import { createQuickDraft } from "../entry";
import type { Unit } from "../food";
import { formatInputNumber } from "../format";
import { getMealAtTime, MEAL_LABELS, type Meal } from "../meals";
import { NUTRIENT_LABELS, type NutrientKey, type Nutrients } from "../nutrients";
import { parseTimeText, splitDateCell } from "./dateCells";
import type { EntryContent, Granularity } from "./entryIds";
import type { ImportRow } from "./importTable";
import { isUnknownValue, parseMeasurement } from "./numberCells";
import { readDate, readMeasuredCell, type RowContext } from "./rowValues";
import { quoteCell, SkippedRowError } from "./skippedRow";

const MAX_KCAL = 20_000;
const MAX_GRAMS = 5000;
const MAX_SODIUM_MG = 200_000;
const MAX_TEXT_LENGTH = 300;

/** Snack is first, for names such as `After-dinner snack`. */
const MEAL_PATTERNS: [Meal, RegExp][] = [
  ["snack", /snack/i],
  ["breakfast", /breakfast/i],
  ["lunch", /lunch/i],
  ["dinner", /dinner|supper/i],
];
const TOTAL_MEAL = /^(daily )?totals?$/i;
const EXERCISE_MEAL = /^exercises?$/i;
const INVISIBLE_CHARACTERS = /[\0-\x1f\x7f\xa0]+/g;

function readText(text: string | undefined): string {
  if (!text) return "";
  if (text.length > MAX_TEXT_LENGTH) {
    throw new SkippedRowError(`${quoteCell(text)} is over ${MAX_TEXT_LENGTH} characters long.`);
  }
  return unescapeFormula(text).replace(INVISIBLE_CHARACTERS, " ").trim().normalize();
}

function readNutrient(key: NutrientKey, { cells }: ImportRow, context: RowContext): number | null {
  const text = cells[key] ?? "";
  if (isUnknownValue(text)) return null;
  const label = NUTRIENT_LABELS[key];
  const defaultUnit = context.columns[key]?.unit;
  const value = readMeasuredCell({ field: key, label, text, defaultUnit }, context);
  const maxValue = key === "kcal" ? MAX_KCAL : key === "sodium" ? MAX_SODIUM_MG : MAX_GRAMS;
  if (value > maxValue) throw new SkippedRowError(`${label} ${quoteCell(text)} is too high.`);
  return value;
}

function readNutrients(row: ImportRow, context: RowContext): Nutrients {
  const kcal = readNutrient("kcal", row, context);
  if (kcal === null) throw new SkippedRowError("It has no calories.");
  return {
    kcal,
    protein: readNutrient("protein", row, context),
    carb: readNutrient("carb", row, context),
    fat: readNutrient("fat", row, context),
    fiber: readNutrient("fiber", row, context),
    sugars: readNutrient("sugars", row, context),
    saturatedFat: readNutrient("saturatedFat", row, context),
    sodium: readNutrient("sodium", row, context),
  };
}

/** The named meal, else the meal at the row's time, else snack. */
function readMeal({ cells }: ImportRow): Meal {
  const [namedMeal] = MEAL_PATTERNS.find(([, pattern]) => pattern.test(cells.meal ?? "")) ?? [];
  if (namedMeal) return namedMeal;
  // A spreadsheet may append 00:00 to a date that has no time.
  const dateMinutes = parseTimeText(splitDateCell(cells.date ?? "").timeText) || null;
  const minutes = parseTimeText(cells.time ?? "") ?? dateMinutes;
  return minutes === null ? "snack" : getMealAtTime(new Date(2000, 0, 1, 0, minutes));
}

/** The row's whole amount as one serving with no weight: `600 g`, `1.5 Cup`, `2 × 1 slice`. */
function readServing({ cells }: ImportRow, { decimalSeparator }: RowContext): Unit {
  const amountText = readText(cells.amount).replace(/^(\d+)(?:\.00?|(\.\d)0)(?= )/, "$1$2");
  const hasUnit = /[^\d\s.,]/.test(amountText) && !isUnknownValue(amountText);
  if (hasUnit) return { label: amountText, baseAmount: null };

  const quantity = parseMeasurement(cells.quantity ?? amountText, decimalSeparator)?.value ?? 0;
  const unitText = readText(cells.unit);
  if (!(quantity > 0 && Number.isFinite(quantity) && unitText)) return WEIGHTLESS_SERVING;
  const separator = /^\d/.test(unitText) ? " × " : " ";
  const label = `${formatInputNumber(quantity)}${separator}${unitText}`.replace(/^1 × /, "");
  return { label, baseAmount: null };
}

function getGranularity({ cells }: ImportRow, { columns }: RowContext): Granularity {
  if (TOTAL_MEAL.test(cells.meal ?? "")) return "day";
  if (columns.name) return "food";
  return columns.meal || columns.time ? "meal" : "day";
}

export function readEntryRow(row: ImportRow, context: RowContext): EntryContent {
  if (EXERCISE_MEAL.test(row.cells.meal ?? "")) {
    throw new SkippedRowError("It’s exercise, not food.");
  }
  const date = readDate(row, context);
  const nutrients = readNutrients(row, context);
  const meal = readMeal(row);
  const granularity = getGranularity(row, context);
  // An entry on a day with no food would count toward the streak and lower the average intake.
  if (granularity === "day" && nutrients.kcal === 0) {
    throw new SkippedRowError("No food was logged on this day.");
  }
  const names = { food: "Imported food", meal: `${MEAL_LABELS[meal]} total`, day: "Daily total" };

  const draft = createQuickDraft(readText(row.cells.name) || names[granularity], nutrients);
  draft.brand = readText(row.cells.brand) || null;
  draft.amount = { quantity: 1, unit: readServing(row, context) };
  return { date, meal, granularity, draft };
}
