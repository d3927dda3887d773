import { roundHalfUp, type NumberRange } from "../numbers";

const MAX_INTERVAL_COUNT = 5;

/** Ascending round values, 2 to 7 of them, that enclose `range`. `minStep` must be positive. */
export function createAxisTicks({ min, max }: NumberRange, minStep: number): number[] {
  const roughStep = Math.max(minStep, (max - min) / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= roughStep) ?? 10);
  const firstIndex = Math.floor(min / step);
  const length = Math.max(2, Math.ceil(max / step) - firstIndex + 1);
  return Array.from({ length }, (_, index) => roundHalfUp((firstIndex + index) * step, 2));
}
