import { DEFAULT_GOALS } from "../goals";
import { proposeGoals } from "./goalProposal";

const proposeKcal = (expenditureKcal, goalKcal) =>
  proposeGoals(
    { kcal: expenditureKcal, meanWeightKg: 80 },
    { ...DEFAULT_GOALS, kcal: goalKcal },
    "lose",
  )?.proposedGoals.kcal;

test.each([
  ["follows the goal's adjustment", 2600, 2000, 2100],
  ["rises by at most 150", 3200, 2000, 2150],
  ["falls by at most 150", 1900, 2000, 1850],
  ["stops at 1200", 1400, 1300, 1200],
  ["is omitted for a tiny change", 2510, 2000, undefined],
  ["is omitted if it could not reach 1200", 2000, 1000, undefined],
])("the proposal %s", (_behavior, expenditureKcal, goalKcal, expected) => {
  expect(proposeKcal(expenditureKcal, goalKcal)).toBe(expected);
});

test("the proposal splits the macros by the goal rules and keeps the water goal", () => {
  const { proposedGoals } = proposeGoals({ kcal: 2600, meanWeightKg: 80 }, DEFAULT_GOALS, "lose");

  expect(proposedGoals).toEqual({ kcal: 2100, protein: 128, carb: 266, fat: 58, waterMl: 2000 });
});
