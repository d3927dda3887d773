import { UserFacingError } from "../errors";
import { formatNumber } from "../format";
import type { NamedBytes } from "./archive";
import type { Columns, Field } from "./columns";
import { decodeText, parseCsvRecords } from "./csvText";
import type { Header } from "./header";
import { addTableRow, type ImportRow, type ImportTable } from "./importTable";
import { MAX_ROW_COUNT, SHORTER_EXPORT_ADVICE } from "./limits";
import { scaleProgress, type ProgressReporter } from "./progress";

interface TableFormat extends Omit<Header, "layout"> {
  columns: Columns;
  maxRowCount: number;
}

const DECODING_FRACTION = 0.2;

const hasText = (cell: string) => cell.trim() !== "";

/** Reads the matched columns of every non-empty record after the header. */
export async function readTable(
  file: NamedBytes,
  { columns, delimiter, recordIndex, columnCount, maxRowCount }: TableFormat,
  reportProgress: ProgressReporter,
): Promise<ImportTable> {
  const table: ImportTable = { columns, rows: [], evidence: { dates: {}, numbers: {} } };
  const matchedColumns = Object.entries(columns).filter(([, column]) => column);
  let recordCount = 0;

  function addRecord(record: string[], line: number) {
    if (recordCount++ <= recordIndex || !record.some(hasText)) return;
    const cells: ImportRow["cells"] = {};
    for (const [field, { index }] of matchedColumns) cells[field as Field] = record[index]?.trim();
    const defect = record.slice(columnCount).some(hasText) ? "extraCells" : null;
    addTableRow(table, { fileName: file.name, line, cells, defect });
    if (table.rows.length > maxRowCount) {
      throw new UserFacingError(
        `This file is over the limit of ${formatNumber(MAX_ROW_COUNT)} rows. ${SHORTER_EXPORT_ADVICE}`,
      );
    }
  }

  const text = await decodeText(file, scaleProgress(reportProgress, 0, DECODING_FRACTION));
  const source = { fileName: file.name, text, delimiter };
  await parseCsvRecords(source, scaleProgress(reportProgress, DECODING_FRACTION, 1), addRecord);

  // Spreadsheets may omit a row's trailing empty cells, but they end that row with a line break.
  const lastRow = table.rows.at(-1);
  if (
    lastRow &&
    !text.endsWith("\n") &&
    Object.values(lastRow.cells).some((cell) => cell === undefined)
  ) {
    lastRow.defect = "truncated";
  }
  return table;
}
