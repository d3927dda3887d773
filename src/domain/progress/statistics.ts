/** NaN for no values. */
export function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** NaN for no values. */
export function calculateMedian(values: readonly number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return calculateMean(sorted.slice(Math.floor(middle), Math.ceil(middle) + 1));
}

export function sumSquaredDeviations(values: readonly number[]): number {
  const mean = calculateMean(values);
  return values.reduce((sum, value) => sum + (value - mean) ** 2, 0);
}
