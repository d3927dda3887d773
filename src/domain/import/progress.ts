/**
 * Receives the completed fraction, from 0 to 1. The work waits for the result, so a reporter can
 * yield to the UI, or cancel the work by rejecting.
 */
export type ProgressReporter = (fraction: number) => Promise<void>;

export const ignoreProgress: ProgressReporter = async () => undefined;

const ITEMS_PER_CHUNK = 1000;

/** A reporter for one step, which fills the range from `start` to `end` of `reportProgress`. */
export function scaleProgress(
  reportProgress: ProgressReporter,
  start: number,
  end: number,
): ProgressReporter {
  return (fraction) => reportProgress(start + fraction * (end - start));
}

/** Calls `processChunk` on consecutive slices of `items`, and reports progress after each. */
export async function processInChunks<Item>(
  items: readonly Item[],
  reportProgress: ProgressReporter,
  processChunk: (chunk: Item[]) => void | Promise<void>,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += ITEMS_PER_CHUNK) {
    await processChunk(items.slice(offset, offset + ITEMS_PER_CHUNK));
    await reportProgress(Math.min(1, (offset + ITEMS_PER_CHUNK) / items.length));
  }
}
