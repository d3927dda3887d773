import {
  calculateProgress,
  DEFAULT_GOALS,
  findGoalsOnDay,
  isOnTarget,
  splitKcalGoal,
  suggestGoals,
} from "./goals";

const BODY = { sex: "m", age: 30, heightCm: 180, weightKg: 80, activity: "moderate" };

describe("suggestGoals", () => {
  test.each([
    ["lose", { kcal: 2259, protein: 128, carb: 296, fat: 63 }],
    ["maintain", { kcal: 2759, protein: 128, carb: 389, fat: 77 }],
    ["gain", { kcal: 3059, protein: 160, carb: 414, fat: 85 }],
  ])("for the goal %s", (goalType, expected) => {
    expect(suggestGoals(BODY, goalType)).toEqual(expected);
  });

  test("subtracts 161 kcal from the basal rate of a woman", () => {
    expect(suggestGoals({ ...BODY, sex: "f", activity: "sedentary" }, "maintain").kcal).toBe(1937);
  });

  test("never goes below 1200 kcal", () => {
    expect(
      suggestGoals(
        { sex: "f", age: 80, heightCm: 150, weightKg: 45, activity: "sedentary" },
        "lose",
      ).kcal,
    ).toBe(1200);
  });
});

test("carbs are never negative", () => {
  expect(splitKcalGoal(1200, 200, "gain").carb).toBe(0);
});

test.each([
  ["2026-12-01", 2000],
  ["2027-01-07", 2000],
  ["2027-01-08", 1800],
])("the goal on %s is %d kcal", (day, expected) => {
  const history = [
    { ...DEFAULT_GOALS, effectiveDate: "2027-01-01" },
    { ...DEFAULT_GOALS, kcal: 1800, effectiveDate: "2027-01-08" },
  ];

  expect(findGoalsOnDay(history, day).kcal).toBe(expected);
});

test.each([
  [500, 2000, 0.25],
  [2500, 2000, 1],
  [10, 0, 0],
])("the progress of %d toward %d is %d", (value, goal, expected) => {
  expect(calculateProgress(value, goal)).toBe(expected);
});

test.each([
  [1800, 108, true],
  [2200, 200, true],
  [1799, 120, false],
  [2201, 120, false],
  [2000, 107.9, false],
])(
  "%d kcal and %d g protein are on target for the default goals: %s",
  (kcal, protein, expected) => {
    expect(isOnTarget({ kcal, protein, carb: 0, fat: 0 }, DEFAULT_GOALS)).toBe(expected);
  },
);
