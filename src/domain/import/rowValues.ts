import type { DayKey } from "../dates";
import type { Columns } from "./columns";
import type { Conventions } from "./conventions";
import { parseDateText, splitDateCell } from "./dateCells";
import type { ImportRow } from "./importTable";
import { parseMeasurement } from "./numberCells";
import { quoteCell, SkippedRowError } from "./skippedRow";
import { UNIT_FACTORS, type MeasuredField } from "./units";

/** What the rows of one table are read with. */
export interface RowContext extends Conventions {
  columns: Columns;
  today: DayKey;
  /** Caches parsed dates, because a diary repeats each of them many times. */
  daysByText: Map<string, DayKey | null>;
}

const EARLIEST_DAY = "1970-01-01";
const DELETED_MARKER = /^(1([.,]0+)?|true|yes|wahr|vrai|verdadero)$/i;
const DEFECT_REASONS = {
  extraCells: "It has more values than the header has columns.",
  truncated: "The file ends in the middle of this row. It may be an incomplete download.",
};

/** Throws a `SkippedRowError` for a row that is malformed or was deleted. */
export function assertUsableRow({ cells, defect }: ImportRow): void {
  if (defect) throw new SkippedRowError(DEFECT_REASONS[defect]);
  if (DELETED_MARKER.test(cells.deleted ?? "")) {
    throw new SkippedRowError("It was deleted in the other app.");
  }
}

export function readDate(
  { cells }: ImportRow,
  { dateOrder, today, daysByText }: RowContext,
): DayKey {
  const { dateText } = splitDateCell(cells.date ?? "");
  if (!dateText) throw new SkippedRowError("It has no date.");
  if (!daysByText.has(dateText))
    daysByText.set(dateText, parseDateText(dateText, dateOrder, today));
  const day = daysByText.get(dateText);
  if (!day || day < EARLIEST_DAY) throw new SkippedRowError(`${quoteCell(dateText)} isn’t a date.`);
  if (day > today) throw new SkippedRowError(`${quoteCell(dateText)} is in the future.`);
  return day;
}

interface MeasuredCell {
  field: MeasuredField;
  /** The field's name in a message. */
  label: string;
  text: string;
  /** Applies if the cell states no unit. If absent, the value is in the unit that is stored. */
  defaultUnit?: string;
}

/** The non-negative value of `cell`, in the unit that Gramleaf stores. */
export function readMeasuredCell(cell: MeasuredCell, { decimalSeparator }: RowContext): number {
  const { field, label, text, defaultUnit } = cell;
  const measurement = parseMeasurement(text, decimalSeparator);
  if (!measurement) throw new SkippedRowError(`${label} ${quoteCell(text)} isn’t a number.`);
  if (measurement.value < 0) throw new SkippedRowError(`${label} ${quoteCell(text)} is negative.`);

  const unit = measurement.unit || defaultUnit;
  if (!unit) return measurement.value;
  const factor = UNIT_FACTORS[field].get(unit);
  if (!factor) throw new SkippedRowError(`${label} has the unknown unit ${quoteCell(unit)}.`);
  return measurement.value * factor;
}
