import type { DayKey } from "../dates";
import { isInRange } from "../numbers";
import { formatWeight, WEIGHT_KG_RANGE } from "../weight";
import { getStatedWeightUnit, type ImportRow } from "./importTable";
import { isUnknownValue } from "./numberCells";
import { readDate, readMeasuredCell, type RowContext } from "./rowValues";
import { quoteCell, SkippedRowError, type RowLocation } from "./skippedRow";

export interface ImportedWeight extends RowLocation {
  date: DayKey;
  kg: number;
}

export function readWeightRow(row: ImportRow, context: RowContext): ImportedWeight {
  const date = readDate(row, context);
  const text = row.cells.weight ?? "";
  if (isUnknownValue(text)) throw new SkippedRowError("It has no weight.");

  const defaultUnit = getStatedWeightUnit(row, context.columns) || context.weightUnit;
  const kg = readMeasuredCell({ field: "weight", label: "Weight", text, defaultUnit }, context);
  if (!isInRange(kg, WEIGHT_KG_RANGE)) {
    const { min, max } = WEIGHT_KG_RANGE;
    throw new SkippedRowError(
      `Weight ${quoteCell(text)} is outside ${formatWeight(min, context.weightUnit)} to ${formatWeight(max, context.weightUnit)}.`,
    );
  }
  return { fileName: row.fileName, line: row.line, date, kg };
}
