export const TIME_ZONES = ["America/Los_Angeles", "Asia/Singapore", "Europe/Berlin"];

/** Sets the process time zone until the test file ends. Available in `*.test.ts` files. */
export function setTimeZone(timeZone) {
  globalThis.setTimeZone(timeZone);
}
