import { createSequence, createWeights } from "@test/helpers/series";
import {
  calculateTargetProgress,
  calculateTrend,
  calculateWeeklyRate,
  findTarget,
} from "./trendWeight";

const TODAY = "2027-01-08";

test.each([
  [1, 79],
  [2, 78.1],
  [7, 80 - 10 * (1 - 0.9 ** 7)],
])("after a gap of %d days the trend from 80 toward 70 is %d", (step, expected) => {
  expect(calculateTrend(createWeights([80, 70], { step }))[1].trendKg).toBeCloseTo(expected);
});

test("the weekly rate is the slope of the last four weeks", () => {
  const weights = createWeights([...createSequence(30, 70, 0.3), ...createSequence(29, 80, -0.05)]);

  expect(calculateWeeklyRate(weights, TODAY)).toBeCloseTo(-0.35);
});

test("there is no weekly rate until the weights span a week", () => {
  expect(calculateWeeklyRate(createWeights([80, 79.5, 79]), TODAY)).toBeNull();
});

test("a target starts from the trend on the day it was set", () => {
  const trend = calculateTrend(createWeights([80, 70, 60]));

  expect(findTarget(55, "2027-01-07", trend).startKg).toBeCloseTo(79);
});

describe("a target of 76 kg from 80 kg", () => {
  const getProgress = (kg, weeklyRate) =>
    calculateTargetProgress({ targetKg: 76, startKg: 80 }, { kg, weeklyRate }, TODAY);

  test("is projected from the weekly rate", () => {
    expect(getProgress(78, -0.5)).toEqual({
      fraction: 0.5,
      remainingKg: 2,
      projectedDate: "2027-02-05",
    });
  });

  test.each([0.3, 0, -0.001, null])("has no date at a rate of %d kg a week", (weeklyRate) => {
    expect(getProgress(78, weeklyRate).projectedDate).toBeNull();
  });

  test("stays reached once the trend has passed it", () => {
    expect(getProgress(75, -0.5).fraction).toBe(1);
  });
});
