import { readFile, stat } from "node:fs/promises";
import { basename } from "node:path";
import { parseArgs } from "node:util";
import { z } from "zod";
import { toDayKey } from "@/domain/dates";
import { convertSource, type Conversion } from "@/domain/import/convertSource";
import { DATE_ORDERS } from "@/domain/import/dateCells";
import { readImportFile } from "@/domain/import/readImportFile";
import { roundNutrients } from "@/domain/nutrients";
import { weightUnitSchema } from "@/domain/weight";
import { reportFailure } from "./lib/reportFailure";

const USAGE = `Usage: npm run -s import:preview -- FILE [options]
  --date-order day-first|month-first
  --decimal-separator point|comma
  --weight-unit kg|lb`;

const flagsSchema = z.object({
  "date-order": z.enum(DATE_ORDERS).optional(),
  "decimal-separator": z.enum(["point", "comma"]).optional(),
  "weight-unit": weightUnitSchema.optional(),
});
const SEPARATORS = { point: ".", comma: "," } as const;

function parseCommandLine() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(
      Object.keys(flagsSchema.shape).map((flag) => [flag, { type: "string" } as const]),
    ),
  });
  const { data: flags, error } = flagsSchema.safeParse(values);
  if (error) throw new Error(`${z.prettifyError(error)}\n${USAGE}`);
  const [path] = positionals;
  if (!path || positionals.length > 1) throw new Error(USAGE);
  const separatorName = flags["decimal-separator"];
  return {
    path,
    dateOrder: flags["date-order"],
    decimalSeparator: separatorName && SEPARATORS[separatorName],
    weightUnit: flags["weight-unit"],
  };
}

function createReport({ entries, weights, skippedRows, requiredOptions }: Conversion) {
  return {
    entries: entries.map(({ date, meal, draft }) => {
      const { kcal, protein, carb, fat } = roundNutrients(draft.referenceNutrients);
      return { date, meal, name: draft.name, kcal, protein, carb, fat };
    }),
    weights: weights.map(({ date, kg }) => ({ date, kg })),
    skippedRows,
    requiredOptions: requiredOptions.map(({ name }) => name),
  };
}

async function printPreview() {
  const { path, ...options } = parseCommandLine();
  const source = await readImportFile({
    name: basename(path),
    byteCount: (await stat(path)).size,
    readBytes: () => readFile(path),
  });
  const conversion = await convertSource(source, { ...options, today: toDayKey(new Date()) });
  console.log(JSON.stringify(createReport(conversion), null, 2));
}

printPreview().catch(reportFailure);
