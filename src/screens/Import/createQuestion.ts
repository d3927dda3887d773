import type { Option } from "@/components/forms/options";
import { formatDay, type DayKey } from "@/domain/dates";
import type { Conventions, RequiredOption } from "@/domain/import/conventions";
import { parseDateText, type DateOrder } from "@/domain/import/dateCells";
import { parseMeasurement } from "@/domain/import/numberCells";
import { quoteCell } from "@/domain/import/skippedRow";
import type { DecimalSeparator } from "@/domain/numbers";

interface Question {
  title: string;
  /** Each label shows what the sample means with that answer. */
  choices: (Option<Conventions[keyof Conventions]> & { hint: string })[];
}

export function createQuestion(
  { name, sample: { text } }: RequiredOption,
  today: DayKey,
): Question {
  const formatDate = (order: DateOrder) => {
    const day = parseDateText(text, order, today);
    return day ? formatDay(day, "MMMM d, yyyy") : text;
  };
  const formatValue = (separator: DecimalSeparator) =>
    String(parseMeasurement(text, separator)?.value ?? text);
  const describeMark = (separator: DecimalSeparator) =>
    `The ${text.includes(",") ? "comma" : "point"} marks ${text.includes(separator) ? "decimals" : "thousands"}`;

  switch (name) {
    case "dateOrder":
      return {
        title: `Which day is ${quoteCell(text)}?`,
        choices: [
          { value: "month-first", label: formatDate("month-first"), hint: "Month first" },
          { value: "day-first", label: formatDate("day-first"), hint: "Day first" },
        ],
      };
    case "decimalSeparator":
      return {
        title: `Which number is ${quoteCell(text)}?`,
        choices: [
          { value: ".", label: formatValue("."), hint: describeMark(".") },
          { value: ",", label: formatValue(","), hint: describeMark(",") },
        ],
      };
    case "weightUnit":
      return {
        title: `Which weight is ${quoteCell(text)}?`,
        choices: [
          { value: "lb", label: `${text} lb`, hint: "Pounds" },
          { value: "kg", label: `${text} kg`, hint: "Kilograms" },
        ],
      };
  }
}
