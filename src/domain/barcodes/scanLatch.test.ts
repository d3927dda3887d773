import { createScanLatch, LATCH_TIMEOUT_MS } from "./scanLatch";

/** Latches the barcode "a" at time 0. `readAt` reports whether a later read is latched. */
function createLatchedBarcode() {
  let timeMs = 0;
  const latch = createScanLatch(() => new Date(timeMs));
  latch.latchBarcode("a");
  function readAt(readTimeMs, gtin = "a") {
    timeMs = readTimeMs;
    return latch.renewIfLatched(gtin);
  }
  return { latch, readAt };
}

test("continued reads keep a barcode latched past the timeout", () => {
  const { readAt } = createLatchedBarcode();

  expect([1, 2, 3].map((step) => readAt(step * (LATCH_TIMEOUT_MS - 1)))).not.toContain(false);
});

test("a barcode is released after the timeout", () => {
  expect(createLatchedBarcode().readAt(LATCH_TIMEOUT_MS)).toBe(false);
});

test("another barcode is not latched", () => {
  expect(createLatchedBarcode().readAt(1, "b")).toBe(false);
});

test("a clock that moves back does not keep a barcode latched", () => {
  expect(createLatchedBarcode().readAt(-3_600_000)).toBe(false);
});

test("releaseBarcode ends the latch at once", () => {
  const { latch, readAt } = createLatchedBarcode();

  latch.releaseBarcode("a");

  expect(readAt(1)).toBe(false);
});
