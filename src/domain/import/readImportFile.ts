import { BYTES_PER_MEGABYTE } from "../bytes";
import { UserFacingError } from "../errors";
import { extractCsvFiles, type NamedBytes } from "./archive";
import { describeWrongEncoding } from "./csvText";
import { findHeader, type Header } from "./header";
import type { ImportTable } from "./importTable";
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT, SHORTER_EXPORT_ADVICE } from "./limits";
import { isUnknownValue } from "./numberCells";
import { ignoreProgress, scaleProgress, type ProgressReporter } from "./progress";
import { readTable } from "./readTable";
import type { SkippedRow } from "./skippedRow";

interface ImportFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface ImportSource {
  fileName: string;
  tables: ImportTable[];
  /** The files of a zip that may hold records but cannot be read. */
  skippedFiles: SkippedRow[];
}

type RefusalKind = Exclude<Header["layout"]["kind"], "records"> | "noRows";

/** In order of precedence, for a zip in which no file can be imported. */
const REFUSALS: Record<RefusalKind, (fileName: string) => string> = {
  withoutCalories: (fileName) =>
    `${fileName} has no calories or nutrients to import: it needs a Calories column with values. From Cronometer, export Daily Nutrition instead.`,
  notText: describeWrongEncoding,
  noRows: (fileName) => `${fileName} has no food or weight rows. Export a longer date range.`,
  exercise: (fileName) => `${fileName} is an exercise log. Choose a food or weight export.`,
  unrelated: (fileName) =>
    `Gramleaf found no food or weight columns in ${fileName}. It needs a header row in English with Date, and either Weight or Calories with Food Name, Meal or Protein.`,
};

function assertImportable({ name, byteCount }: ImportFile) {
  if (byteCount > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new UserFacingError(
      `This file is over the limit of ${MAX_FILE_MEGABYTES} MB. ${SHORTER_EXPORT_ADVICE}`,
    );
  }
  if (/\.json$/i.test(name)) {
    throw new UserFacingError(
      "This is a JSON file. If it’s a Gramleaf backup, restore it in Settings. To import, choose a CSV or zip file.",
    );
  }
}

async function readCsvFile(
  file: NamedBytes,
  maxRowCount: number,
  reportProgress: ProgressReporter,
): Promise<ImportTable | RefusalKind> {
  const header = findHeader(file);
  if (header.layout.kind !== "records") return header.layout.kind;
  const { columns } = header.layout;
  const table = await readTable(file, { ...header, columns, maxRowCount }, reportProgress);
  if (table.rows.length === 0) return "noRows";
  const hasValues =
    columns.weight || table.rows.some(({ cells }) => !isUnknownValue(cells.kcal ?? ""));
  return hasValues ? table : "withoutCalories";
}

/** Reads a CSV file or a zip of them. Rejects with a `UserFacingError` if nothing can be read. */
export async function readImportFile(
  file: ImportFile,
  reportProgress = ignoreProgress,
): Promise<ImportSource> {
  assertImportable(file);
  const bytes = await file.readBytes();
  if (bytes.length === 0) throw new UserFacingError("This file is empty. Export it again.");
  await reportProgress(0);

  const csvFiles = extractCsvFiles({ name: file.name, bytes });
  const totalByteCount = csvFiles.reduce((sum, csvFile) => sum + csvFile.bytes.length, 1);
  const tables: ImportTable[] = [];
  const refusals: (SkippedRow & { kind: RefusalKind })[] = [];
  let [progress, remainingRowCount] = [0, MAX_ROW_COUNT];
  for (const csvFile of csvFiles) {
    const start = progress;
    progress += csvFile.bytes.length / totalByteCount;
    const reportFileProgress = scaleProgress(reportProgress, start, progress);
    const result = await readCsvFile(csvFile, remainingRowCount, reportFileProgress);
    if (typeof result === "string") {
      const reason = REFUSALS[result](csvFile.name);
      refusals.push({ kind: result, fileName: csvFile.name, line: 1, reason });
    } else {
      tables.push(result);
      remainingRowCount -= result.rows.length;
    }
  }

  if (tables.length === 0) {
    const precedence = Object.keys(REFUSALS);
    refusals.sort(
      (first, second) => precedence.indexOf(first.kind) - precedence.indexOf(second.kind),
    );
    throw new UserFacingError(refusals[0]?.reason);
  }
  const skippedFiles = refusals.filter(
    ({ kind }) => kind === "withoutCalories" || kind === "notText",
  );
  return { fileName: file.name, tables, skippedFiles };
}
