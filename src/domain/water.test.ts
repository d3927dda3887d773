import { convertToMl, formatVolume, isWaterGoalMet } from "./water";
import { createWaterAmountField, createWaterGoalField } from "./forms/waterFields";

function parseGoal(text, volumeUnit) {
  return createWaterGoalField({
    volumeUnit,
    currentWaterMl: 2000,
    decimalSeparator: ".",
  }).safeParse(text);
}

test.each([
  [1999, false],
  [2000, true],
  [2500, true],
])("%d ml meets a goal of 2,000 ml: %s", (totalMl, expected) => {
  expect(isWaterGoalMet(totalMl, 2000, "ml")).toBe(expected);
});

test("four drinks of 16 fl oz meet a goal of 64 fl oz", () => {
  expect(isWaterGoalMet(4 * convertToMl(16, "flOz"), convertToMl(64, "flOz"), "flOz")).toBe(true);
});

test("every amount in tenths of a fl oz reads back as typed", () => {
  const field = createWaterAmountField("flOz", ".");
  for (let tenths = 1; tenths <= 2000; tenths++) {
    expect(formatVolume(field.parse(String(tenths / 10)), "flOz", 1)).toBe(`${tenths / 10} fl oz`);
  }
});

test.each([
  ["500", "ml", 500],
  ["6,000", "ml", 6000],
  ["64", "flOz", 1893],
  ["203", "flOz", 6000],
])("the goal %s %s is stored as %d ml", (text, unit, expectedMl) => {
  expect(parseGoal(text, unit).data).toBe(expectedMl);
});

test("an untouched goal in fl oz keeps its exact ml", () => {
  expect(parseGoal("68", "flOz").data).toBe(2000);
});

test.each([
  ["499", "ml", "Enter a whole number from 500 to 6,000 ml"],
  ["6001", "ml", "Enter a whole number from 500 to 6,000 ml"],
  ["16", "flOz", "Enter a whole number from 17 to 203 fl oz"],
])("the goal %s %s is refused", (text, unit, expectedMessage) => {
  expect(parseGoal(text, unit).error.issues).toMatchObject([{ message: expectedMessage }]);
});
