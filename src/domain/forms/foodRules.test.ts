import { findMismatchedMacroKcal } from "./foodRules";

test.each([
  ["a gap of exactly 20% is accepted", { kcal: 120, carb: 25 }, null],
  ["a gap above 20% is reported", { kcal: 121, carb: 25 }, 100],
  ["calories that are too low are reported", { kcal: 79, carb: 25 }, 100],
  ["a gap of 10 kcal is accepted at any percentage", { kcal: 10, carb: 0 }, null],
  ["a gap of 11 kcal with no macros is reported", { kcal: 11, carb: 0 }, 0],
  ["an unknown macro gives no report", { kcal: 500, carb: null }, null],
])("%s", (_, values, expected) => {
  expect(findMismatchedMacroKcal({ protein: 0, fat: 0, ...values })).toBe(expected);
});
