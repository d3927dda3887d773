import Papa from "papaparse";
import { classifyTable, matchColumns, type TableLayout } from "./columns";
import type { NamedBytes } from "./archive";
import { normalizeLineEnds } from "./csvText";

const DELIMITERS = [",", ";", "\t", "|"];
const SEARCHED_BYTE_COUNT = 32 * 1024;
const SEARCHED_RECORD_COUNT = 30;

export interface Header {
  layout: TableLayout | { kind: "notText" };
  delimiter: string;
  /** The index of the header among the file's records. Titles and notes may precede it. */
  recordIndex: number;
  /** Excludes empty cells after the last name. */
  columnCount: number;
}

/** Finds the delimiter and the record, near the start of `file`, that name the most fields. */
export function findHeader({ name, bytes }: NamedBytes): Header {
  const text = normalizeLineEnds(new TextDecoder().decode(bytes.subarray(0, SEARCHED_BYTE_COUNT)));
  let best = { delimiter: ",", recordIndex: 0, cells: [] as string[], fieldCount: 0 };
  for (const delimiter of DELIMITERS) {
    const config = { delimiter, newline: "\n", preview: SEARCHED_RECORD_COUNT } as const;
    Papa.parse<string[]>(text, config).data.forEach((cells, recordIndex) => {
      const fieldCount = Object.keys(matchColumns(cells)).length;
      if (fieldCount > best.fieldCount) best = { delimiter, recordIndex, cells, fieldCount };
    });
  }
  const { delimiter, recordIndex, cells, fieldCount } = best;
  // UTF-16 and binary data decode to text with NUL characters.
  const isText = fieldCount > 0 || !text.includes("\0");
  return {
    layout: isText ? classifyTable(name, cells) : { kind: "notText" },
    delimiter,
    recordIndex,
    columnCount: cells.findLastIndex((cell) => cell.trim() !== "") + 1,
  };
}
