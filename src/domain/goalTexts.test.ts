import { describeOutcome, describeProteinLeft } from "./goalTexts";

const createTotals = ([kcal, protein]) => ({ kcal, protein, carb: 0, fat: 0 });

test.each([
  [[190, 6.6], [2000, 120], "Leaves 1,810 kcal and 113 g protein today"],
  [[1500, 120], [2000, 120], "Leaves 500 kcal today, with protein met"],
  [[2100, 50], [2000, 120], "Puts you 100 kcal over today"],
  [[1027, 50], [0, 0], "Brings you to 1,027 kcal today"],
])("the intake %j against the goals %j: %s", (intake, goals, expected) => {
  expect(describeOutcome(createTotals(intake), createTotals(goals), "today")).toBe(expected);
});

test.each([
  [6.6, 120, "113 g protein to go"],
  [119.8, 120, "1 g protein to go"],
  [120, 120, "Protein goal met"],
  [50, 0, ""],
])("%d of %d g protein reads %j", (eaten, goal, expected) => {
  expect(describeProteinLeft(createTotals([0, eaten]), createTotals([0, goal]))).toBe(expected);
});
