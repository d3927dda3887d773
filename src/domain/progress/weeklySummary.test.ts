import { createDayTotals, createWeights } from "@test/helpers/series";
import { DEFAULT_GOALS } from "../goals";
import { summarizeWeeks } from "./weeklySummary";

function summarizeTestWeeks(overrides) {
  return summarizeWeeks({
    range: { firstDay: "2026-12-23", lastDay: "2027-01-08" },
    dayTotals: [],
    weights: [],
    goalHistory: [{ ...DEFAULT_GOALS, effectiveDate: "2026-12-01" }],
    ...overrides,
  });
}

test("weeks run from Monday, newest first", () => {
  expect(summarizeTestWeeks().map((week) => week.firstDay)).toEqual([
    "2027-01-04",
    "2026-12-28",
    "2026-12-21",
  ]);
});

test("intake is averaged over logged days only", () => {
  expect(
    summarizeTestWeeks({ dayTotals: createDayTotals([1800, null, 2200]) })[0].averageKcal,
  ).toBe(2000);
});

test("there is no change across a week with no weight", () => {
  const weeks = summarizeTestWeeks({ weights: createWeights([80, 79], { step: 14 }) });

  expect(weeks.map(({ averageKg, changeKg }) => [averageKg, changeKg])).toEqual([
    [79, null],
    [null, null],
    [80, null],
  ]);
});

test("the oldest week compares with the week before the range", () => {
  expect(
    summarizeTestWeeks({ weights: createWeights([81, 80], { lastDay: "2026-12-23", step: 7 }) })[2]
      .changeKg,
  ).toBe(-1);
});

test("each day is judged by the goals that it had", () => {
  const goalHistory = [
    { ...DEFAULT_GOALS, effectiveDate: "2026-12-01" },
    { ...DEFAULT_GOALS, kcal: 1500, effectiveDate: "2027-01-07" },
  ];

  const [week] = summarizeTestWeeks({ dayTotals: createDayTotals([2000, 2000]), goalHistory });

  expect(week.onTargetDays).toEqual([false, false, true, false, false, false, false]);
});
