/** Longer than a camera takes to start, and than the usual gap between two decoded frames. */
export const LATCH_TIMEOUT_MS = 3000;

/**
 * A camera reports a barcode for every decoded frame. A latched barcode stays latched until it
 * has not been read for `LATCH_TIMEOUT_MS`.
 */
export function createScanLatch(getNow: () => Date) {
  const lastReadTimes = new Map<string, number>();

  function latchBarcode(gtin: string) {
    lastReadTimes.set(gtin, getNow().getTime());
  }

  return {
    latchBarcode,

    releaseBarcode: (gtin: string) => void lastReadTimes.delete(gtin),

    /** Returns whether `gtin` is latched, and restarts its timeout if so. */
    renewIfLatched(gtin: string): boolean {
      const elapsedMs = getNow().getTime() - (lastReadTimes.get(gtin) ?? -Infinity);
      // The clock can move backward.
      const isLatched = Math.abs(elapsedMs) < LATCH_TIMEOUT_MS;
      if (isLatched) latchBarcode(gtin);
      return isLatched;
    },
  };
}
