import { detectDecimalSeparator, parseMeasurement } from "./numberCells";

test.each([
  ["12.5", ".", 12.5, ""],
  ["1,234.5", ".", 1234.5, ""],
  ["1.234,5", ",", 1234.5, ""],
  ["1\u00a0234,5", ",", 1234.5, ""],
  ["1'234.5", ".", 1234.5, ""],
  ["1,234", ".", 1234, ""],
  ["1,234", ",", 1.234, ""],
  ["1,205E+03", ",", 1205, ""],
  ["１２", ".", 12, ""],
  ["-3", ".", -3, ""],
  ["-0.00", ".", 0, ""],
  ["180.4 LBS", ".", 180.4, "lbs"],
])("reads %s with the separator %s", (text, separator, value, unit) => {
  expect(parseMeasurement(text, separator)).toEqual({ value, unit });
});

test.each(["#VALUE!", "about 5", "1.2.3", "Infinity", "12%"])("rejects %s", (text) => {
  expect(parseMeasurement(text, ".")).toBeNull();
});

test.each([
  ["12.5", "."],
  ["0.125", "."],
  ["1,234.5", "."],
  ["12,5", ","],
  ["1.234.567", ","],
  ["1,234", "ambiguous"],
  ["1.234", "ambiguous"],
  ["1234", null],
  ["n.a.", null],
])("detects the separator of %s as %s", (text, separator) => {
  expect(detectDecimalSeparator(text)).toBe(separator);
});
