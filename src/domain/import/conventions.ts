import { UserFacingError } from "../errors";
import type { DecimalSeparator } from "../numbers";
import type { WeightUnit } from "../weight";
import type { DateOrder } from "./dateCells";
import type { CellSample, ImportTable } from "./importTable";
import { quoteCell } from "./skippedRow";

/** How a table writes its values. */
export interface Conventions {
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator;
  /** The unit of the weights that state none. */
  weightUnit: WeightUnit;
}

/** The user's answers. An answer applies only where the file leaves the convention open. */
export type ImportOptions = Partial<Conventions>;

export interface RequiredOption {
  name: keyof Conventions;
  /** A cell whose meaning depends on the answer. */
  sample: CellSample;
}

const describeSample = ({ text, line, fileName }: CellSample) =>
  `${quoteCell(text)} on line ${line} of ${fileName}`;

/** The order that the dates of `tables` prove. The files of one export share it. */
export function findDateOrder(tables: readonly ImportTable[]): DateOrder | undefined {
  const findSample = (order: DateOrder) =>
    tables.map(({ evidence }) => evidence.dates[order]).find(Boolean);
  const [dayFirst, monthFirst] = [findSample("day-first"), findSample("month-first")];
  if (dayFirst && monthFirst) {
    throw new UserFacingError(
      `The dates are in two different orders: ${describeSample(dayFirst)} has the day first, and ${describeSample(monthFirst)} has the month first. Give them all one format, or export the file again.`,
    );
  }
  if (dayFirst) return "day-first";
  return monthFirst && "month-first";
}

function findDecimalSeparator({ evidence }: ImportTable): DecimalSeparator | undefined {
  const { ".": point, ",": comma } = evidence.numbers;
  if (point && comma) return undefined;
  return point ? "." : comma && ",";
}

/** The conventions of `table`, which are valid only if no option is required. */
export function resolveConventions(
  table: ImportTable,
  options: ImportOptions,
): { conventions: Conventions; requiredOptions: RequiredOption[] } {
  const { dateOrder, weightUnit } = options;
  const decimalSeparator = findDecimalSeparator(table) ?? options.decimalSeparator;
  const { dates, numbers, weightWithoutUnit } = table.evidence;

  const requiredOptions: RequiredOption[] = [];
  if (!dateOrder && dates.ambiguous) {
    requiredOptions.push({ name: "dateOrder", sample: dates.ambiguous });
  }
  if (!decimalSeparator && numbers.ambiguous) {
    requiredOptions.push({ name: "decimalSeparator", sample: numbers.ambiguous });
  }
  if (!weightUnit && weightWithoutUnit) {
    requiredOptions.push({ name: "weightUnit", sample: weightWithoutUnit });
  }

  // Where an option is neither known nor required, no cell depends on it.
  const conventions: Conventions = {
    dateOrder: dateOrder ?? "month-first",
    decimalSeparator: decimalSeparator ?? ".",
    weightUnit: weightUnit ?? "kg",
  };
  return { conventions, requiredOptions };
}
