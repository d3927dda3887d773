import Papa from "papaparse";
import { formatAmount, getBaseAmount } from "./amount";
import type { Entry } from "./entry";
import { formatInputNumber } from "./format";
import { MEAL_LABELS } from "./meals";
import type { DecimalSeparator } from "./numbers";
import { convertFromKg, type WeightLog, type WeightUnit } from "./weight";

/** Without it, Excel decodes the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";
const LINE_END = "\r\n";
/** Includes leading apostrophes, so that `unescapeFormula` can restore any text exactly. */
const FORMULA_START = /^'*[=+\-@\t\r]/;

type Cell = string | number | null;

const ENTRY_COLUMNS: Record<string, (entry: Entry) => Cell> = {
  Date: (entry) => entry.date,
  Meal: (entry) => MEAL_LABELS[entry.meal],
  "Food Name": (entry) => entry.name,
  Brand: (entry) => entry.brand,
  Amount: (entry) => formatAmount(entry.amount),
  "Amount (g)": (entry) => (entry.baseUnit === "g" ? getBaseAmount(entry.amount) : null),
  "Amount (ml)": (entry) => (entry.baseUnit === "ml" ? getBaseAmount(entry.amount) : null),
  "Calories (kcal)": (entry) => entry.nutrients.kcal,
  "Protein (g)": (entry) => entry.nutrients.protein,
  "Carbs (g)": (entry) => entry.nutrients.carb,
  "Fat (g)": (entry) => entry.nutrients.fat,
  "Fiber (g)": (entry) => entry.nutrients.fiber,
  "Sugars (g)": (entry) => entry.nutrients.sugars,
  "Saturated Fat (g)": (entry) => entry.nutrients.saturatedFat,
  "Sodium (mg)": (entry) => entry.nutrients.sodium,
  "Gramleaf ID": (entry) => entry.id,
};

/** Removes the apostrophe that an export puts before text that a spreadsheet would evaluate. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}

/** Where decimals have a comma, spreadsheets expect semicolons between the fields. */
function formatRows(rows: Cell[][], decimalSeparator: DecimalSeparator): string {
  const formatCell = (cell: Cell) =>
    typeof cell === "number" ? formatInputNumber(cell).replace(".", decimalSeparator) : cell;
  const text = Papa.unparse(
    rows.map((row) => row.map(formatCell)),
    {
      delimiter: decimalSeparator === "," ? ";" : ",",
      newline: LINE_END,
      escapeFormulae: FORMULA_START,
      // A spreadsheet of another region may split at the other delimiter.
      quotes: (cell) => /[;,\t]\s*[=+\-@]/.test(cell),
    },
  );
  return text + LINE_END;
}

/** Formats one page at a time, so that a long diary is never in memory as objects. */
export function createEntriesCsvWriter(decimalSeparator: DecimalSeparator) {
  const parts = [BYTE_ORDER_MARK, formatRows([Object.keys(ENTRY_COLUMNS)], decimalSeparator)];
  const cellReaders = Object.values(ENTRY_COLUMNS);
  return {
    addEntries(entries: readonly Entry[]): void {
      const rows = entries.map((entry) => cellReaders.map((readCell) => readCell(entry)));
      if (rows.length > 0) parts.push(formatRows(rows, decimalSeparator));
    },
    getText: () => parts.join(""),
  };
}

export function formatWeightsCsv(
  weights: readonly WeightLog[],
  unit: WeightUnit,
  decimalSeparator: DecimalSeparator,
): string {
  const rows = weights.map(({ date, kg }) => [date, convertFromKg(kg, unit)]);
  return BYTE_ORDER_MARK + formatRows([["Date", `Weight (${unit})`], ...rows], decimalSeparator);
}
