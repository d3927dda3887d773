import fc from "fast-check";
import { formatInputNumber } from "./format";
import { parseNumber, roundHalfUp } from "./numbers";

describe("parseNumber", () => {
  test.each([
    ["1.5", 1.5],
    ["1,5", 1.5],
    [".5", 0.5],
    [",5", 0.5],
    ["5.", 5],
    ["1/2", 0.5],
    ["1 1/2", 1.5],
    ["½", 0.5],
    ["1½", 1.5],
    ["1 ½", 1.5],
    ["  2  ", 2],
    ["1,51", 1.51],
    ["0,125", 0.125],
  ])("reads %j as %d in every locale", (text, expected) => {
    expect([parseNumber(text, "."), parseNumber(text, ",")]).toEqual([expected, expected]);
  });

  test.each([
    ["1,500", ".", 1500],
    ["1,500", ",", 1.5],
    ["1.500", ".", 1.5],
    ["1.500", ",", 1500],
    ["1,234.5", ".", 1234.5],
    ["1.234,5", ",", 1234.5],
  ])("reads %j with the decimal separator %j as %d", (text, separator, expected) => {
    expect(parseNumber(text, separator)).toBe(expected);
  });

  test.each(["", " ", "abc", "-1", "1e3", "1/0", "1.2.3", "1,2,3", "12 g", "0x10", "1 2", "."])(
    "rejects %j",
    (text) => {
      expect(parseNumber(text, ".")).toBeNull();
    },
  );

  test("reads the initial text of a field back unchanged in every locale", () => {
    const value = fc.integer({ min: 0, max: 500000 }).map((hundredths) => hundredths / 100);
    fc.assert(
      fc.property(value, fc.constantFrom(".", ","), (number, separator) => {
        expect(parseNumber(formatInputNumber(number), separator)).toBe(number);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  [189.5, 0, 190],
  [67.7 * 0.5, 1, 33.9],
  [3.25, 1, 3.3],
  [1.005, 2, 1.01],
  [0.04, 1, 0],
])("roundHalfUp rounds %d at %d decimals to %d", (value, decimalCount, expected) => {
  expect(roundHalfUp(value, decimalCount)).toBe(expected);
});
