export interface RowLocation {
  fileName: string;
  /** The 1-based line on which the row starts. */
  line: number;
}

export interface SkippedRow extends RowLocation {
  reason: string;
}

/** Rejects one row. The message is the reason that the user sees. */
export class SkippedRowError extends Error {
  override name = "SkippedRowError";
}

const MAX_QUOTED_LENGTH = 30;

/** A cell's text in quotation marks, shortened for a message. */
export function quoteCell(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

export function createSkippedRow({ fileName, line }: RowLocation, reason: string): SkippedRow {
  return { fileName, line, reason };
}
