import type { DecimalSeparator } from "../numbers";
import type { Columns, Field } from "./columns";
import { detectDateOrder, splitDateCell, type DateOrder } from "./dateCells";
import { detectDecimalSeparator, parseMeasurement } from "./numberCells";
import type { RowLocation } from "./skippedRow";
import { UNIT_FACTORS } from "./units";

export interface ImportRow extends RowLocation {
  /** The trimmed text of each matched column. Undefined if the row ends before the column. */
  cells: Partial<Record<Field, string | undefined>>;
  /** Set if the cells do not line up with the header, so that none of them is reliable. */
  defect: "extraCells" | "truncated" | null;
}

export interface CellSample extends RowLocation {
  text: string;
}

/** The first cell of each kind that shows, or leaves open, how a table writes its values. */
interface Evidence {
  dates: Partial<Record<DateOrder | "ambiguous", CellSample>>;
  numbers: Partial<Record<DecimalSeparator | "ambiguous", CellSample>>;
  weightWithoutUnit?: CellSample;
}

/** A CSV file with its cells still as text, because their meaning may depend on an answer. */
export interface ImportTable {
  columns: Columns;
  rows: ImportRow[];
  evidence: Evidence;
}

const NUMERIC_FIELDS = [...Object.keys(UNIT_FACTORS), "quantity"] as Field[];
const WEIGHT_METRIC = /^(body )?weight( \(.*\))?$/i;

/** The lowercase unit that a row's `Unit` cell or the header gives to its weight, or empty. */
export function getStatedWeightUnit({ cells }: ImportRow, columns: Columns): string {
  return cells.unit?.toLowerCase() || columns.weight?.unit || "";
}

function collectEvidence({ columns, evidence }: ImportTable, row: ImportRow) {
  const { cells, fileName, line } = row;
  const { dateText } = splitDateCell(cells.date ?? "");
  const dateOrder = detectDateOrder(dateText);
  if (dateOrder) evidence.dates[dateOrder] ??= { fileName, line, text: dateText };

  for (const field of NUMERIC_FIELDS) {
    const text = cells[field] ?? "";
    const separator = detectDecimalSeparator(text);
    if (separator) evidence.numbers[separator] ??= { fileName, line, text };
  }

  const { weight } = cells;
  if (weight && dateText && !getStatedWeightUnit(row, columns)) {
    const hasNoUnit = parseMeasurement(weight, ".")?.unit === "";
    if (hasNoUnit) evidence.weightWithoutUnit ??= { fileName, line, text: weight };
  }
}

/** Appends `row` to `table`, unless it is a measurement of something other than body weight. */
export function addTableRow(table: ImportTable, row: ImportRow): void {
  if (table.columns.metric && !WEIGHT_METRIC.test(row.cells.metric ?? "")) return;
  table.rows.push(row);
  if (!row.defect) collectEvidence(table, row);
}
