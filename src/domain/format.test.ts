import { formatFixed, formatNumber } from "./format";

test.each([
  [1234.5, 0, "1,235"],
  [1234.5678, 2, "1,234.57"],
  [7, 1, "7"],
  [-0.7, 1, "−0.7"],
  [-0.01, 1, "0"],
  [null, 1, "—"],
])("formatNumber shows %d at up to %d decimals as %s", (value, decimalCount, expected) => {
  expect(formatNumber(value, decimalCount)).toBe(expected);
});

test("formatFixed keeps trailing zeros", () => {
  expect(formatFixed(79, 1)).toBe("79.0");
});
