import Papa from "papaparse";
import { UserFacingError } from "../errors";
import type { NamedBytes } from "./archive";
import type { ProgressReporter } from "./progress";

const CHUNK_SIZE = 256 * 1024;

export const describeWrongEncoding = (fileName: string) =>
  `${fileName} isn’t a CSV file in UTF-8 text. If a spreadsheet saved it, save it again as “CSV UTF-8”.`;

export const normalizeLineEnds = (text: string) => text.replace(/\r\n?/g, "\n");

/** Decodes UTF-8, which is the only encoding that Expo's `TextDecoder` has on a phone. */
export async function decodeText(
  { name, bytes }: NamedBytes,
  reportProgress: ProgressReporter,
): Promise<string> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const parts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE) {
    const end = offset + CHUNK_SIZE;
    try {
      parts.push(decoder.decode(bytes.subarray(offset, end), { stream: end < bytes.length }));
    } catch (error) {
      throw new UserFacingError(describeWrongEncoding(name), { cause: error });
    }
    await reportProgress(offset / bytes.length);
  }
  return normalizeLineEnds(parts.join(""));
}

interface CsvSource {
  fileName: string;
  text: string;
  delimiter: string;
}

function countLineBreaks(cells: string[]): number {
  return cells.reduce(
    (sum, cell) => (cell.includes("\n") ? sum + cell.split("\n").length - 1 : sum),
    0,
  );
}

/** Calls `handleRecord` with the cells of each record and the line on which it starts. */
export function parseCsvRecords(
  { fileName, text, delimiter }: CsvSource,
  reportProgress: ProgressReporter,
  handleRecord: (cells: string[], line: number) => void,
): Promise<void> {
  let line = 1;

  async function handleChunk({ data, errors, meta }: Papa.ParseResult<string[]>) {
    const malformedIndexes = new Set(errors.map((error) => error.row));
    data.forEach((cells, index) => {
      const lineBreakCount = countLineBreaks(cells);
      // A stray quote within one line is harmless. Across lines, it merges rows into one cell.
      if (lineBreakCount > 0 && malformedIndexes.has(index)) {
        throw new UserFacingError(
          `Line ${line} of ${fileName} has a quotation mark that is never closed. Remove it, or export the file again.`,
        );
      }
      handleRecord(cells, line);
      line += 1 + lineBreakCount;
    });
    await reportProgress(meta.cursor / text.length);
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter,
      newline: "\n",
      chunkSize: CHUNK_SIZE,
      chunk(results: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        handleChunk(results)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(),
    });
  });
}
