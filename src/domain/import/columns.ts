import { UNIT_FACTORS, type MeasuredField } from "./units";

/** The lowercase header names of each field, in order of preference. */
const TEXT_HEADERS = {
  date: ["date", "day", "date/time", "timestamp"],
  time: ["time"],
  meal: ["meal", "meal type", "group", "type"],
  name: ["food name", "food", "name", "item"],
  brand: ["brand"],
  amount: ["amount"],
  quantity: ["quantity", "serving qty"],
  unit: ["units", "unit", "serving size"],
  metric: ["metric"],
  deleted: ["deleted"],
  gramleafId: ["gramleaf id"],
};

/** A unit may follow these names, as in `Fat (g)`. `Energy` needs one, because it may be in kJ. */
const MEASURED_HEADERS: Record<MeasuredField, string[]> = {
  kcal: ["calories", "energy kcal", "kcal", "energy kj"],
  protein: ["protein"],
  carb: ["carbohydrates", "carbs", "carbohydrate", "total carbs"],
  fat: ["fat", "total fat"],
  fiber: ["fiber", "fibre", "dietary fiber"],
  sugars: ["sugars", "sugar"],
  saturatedFat: ["saturated fat", "saturated"],
  sodium: ["sodium"],
  weight: ["weight", "body weight", "scale weight"],
};

export type Field = keyof typeof TEXT_HEADERS | MeasuredField;

interface Column {
  index: number;
  /** The unit in the header, which is a key of the field's `UNIT_FACTORS`. */
  unit?: string;
}
export type Columns = Partial<Record<Field, Column>>;

const EXERCISE_WORD = /exercise|workout|\b(reps|minutes|duration|burned)\b/i;

/** `Fat (g)`, `FAT [G]` and `fat_g` all become `fat g`. */
function normalizeHeader(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s_,()[\]]+/g, " ")
    .trim();
}

function findColumn(headers: string[], names: string[], units: string[]): Column | undefined {
  for (const name of names) {
    const spellings = [name, ...units.map((unit) => `${name} ${unit}`)];
    const spelling = spellings.find((candidate) => headers.includes(candidate));
    if (spelling) {
      const unit = units.find((candidate) => spelling.endsWith(` ${candidate}`));
      return { index: headers.indexOf(spelling), unit };
    }
  }
  return undefined;
}

/** The fields that `headerCells` names. */
export function matchColumns(headerCells: string[]): Columns {
  const headers = headerCells.map(normalizeHeader);
  const columns: Columns = {};
  for (const [field, names] of Object.entries({ ...TEXT_HEADERS, ...MEASURED_HEADERS })) {
    const units = field in UNIT_FACTORS ? [...UNIT_FACTORS[field as MeasuredField].keys()] : [];
    const column = findColumn(headers, names, units);
    if (column) columns[field as Field] = column;
  }
  return columns;
}

export type TableLayout =
  { kind: "records"; columns: Columns } | { kind: "exercise" | "withoutCalories" | "unrelated" };

/**
 * Decides what a table holds. In a layout of records, `columns.kcal` marks food entries and
 * `columns.weight` body weights; a table of daily totals may have both.
 */
export function classifyTable(fileName: string, headerCells: string[]): TableLayout {
  const { kcal, weight, ...columns } = matchColumns(headerCells);
  const { date, name, meal, metric, amount, quantity, unit } = columns;
  const hasMacros = Boolean(columns.protein ?? columns.carb ?? columns.fat);

  if (!date) return { kind: "unrelated" };
  if (metric && amount) return { kind: "records", columns: { date, metric, unit, weight: amount } };
  if (!hasMacros && [fileName, ...headerCells].some((text) => EXERCISE_WORD.test(text))) {
    return { kind: "exercise" };
  }
  // Beside a food or a meal, `Weight` is the weight of the food.
  const bodyWeight = name || meal ? undefined : weight;
  if (kcal && (hasMacros || name || meal)) {
    return { kind: "records", columns: { ...columns, kcal, weight: bodyWeight } };
  }
  if (bodyWeight)
    return { kind: "records", columns: { date, unit, deleted: columns.deleted, weight } };
  const isFoodLog = hasMacros || (name && (meal || amount || quantity));
  return { kind: isFoodLog ? "withoutCalories" : "unrelated" };
}
