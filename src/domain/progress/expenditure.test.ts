import { createDayTotals, createSequence, createWeights } from "@test/helpers/series";
import { describeMissingEvidence } from "./describeMissingEvidence";
import { estimateExpenditure } from "./expenditure";

const PROFILE = { goalType: "lose", sex: "m", age: 30, heightCm: 180, activity: "moderate" };
const FALLING_KG = createSequence(28, 81, -0.05);

function estimateTestExpenditure(overrides) {
  return estimateExpenditure({
    dayTotals: createDayTotals(createSequence(28, 2000)),
    weights: createWeights(FALLING_KG),
    profile: PROFILE,
    kcalGoal: 2000,
    today: "2027-01-08",
    ...overrides,
  });
}

test("the measured value is the mean intake minus 7,700 kcal for each kg of slope", () => {
  expect(estimateTestExpenditure().estimate.measuredKcal).toBeCloseTo(2385);
});

test.each([
  ["unlogged days", createDayTotals([...createSequence(20, 2000), ...Array(8).fill(null)])],
  [
    "partly logged days",
    createDayTotals([...createSequence(22, 2000), ...createSequence(6, 1100)]),
  ],
  ["today", createDayTotals([...createSequence(28, 2000), 1500], "2027-01-08")],
  ["days before the window", createDayTotals([1500, ...createSequence(28, 2000)])],
])("%s never count as low intake", (_kind, dayTotals) => {
  expect(estimateTestExpenditure({ dayTotals }).estimate.meanIntakeKcal).toBe(2000);
});

test.each([
  [0, 71],
  [14, 177],
  [27, 89.6],
])("a mistyped weight at index %d (%d kg) is ignored", (index, kg) => {
  const weights = createWeights(FALLING_KG.with(index, kg));

  expect(estimateTestExpenditure({ weights }).estimate.measuredKcal).toBeCloseTo(2385);
});

test("two weights that cannot both be right give no estimate", () => {
  expect(
    estimateTestExpenditure({ weights: createWeights([80, 70], { step: 14 }) }).estimate,
  ).toBeNull();
});

test("more weights give the measurement a larger share", () => {
  const sparse = estimateTestExpenditure({
    weights: createWeights([81, 80.3], { step: 14 }),
  }).estimate;

  expect(estimateTestExpenditure().estimate.evidenceShare).toBeGreaterThan(sparse.evidenceShare);
});

test("an incomplete profile starts from the value that the goal implies", () => {
  expect(
    estimateTestExpenditure({ profile: { ...PROFILE, sex: null } }).estimate.startingKcal,
  ).toBe(2500);
});

test.each([
  [13, 15, "Needs 1 more fully logged day"],
  [14, 14, "Needs two weights 14 days apart (yours span 13 days)"],
  [0, 0, "Needs 14 more fully logged days and two weights 14 days apart"],
])("%d logged days and %d daily weights: %s", (dayCount, weightCount, expected) => {
  const result = estimateTestExpenditure({
    dayTotals: createDayTotals(createSequence(dayCount, 2000)),
    weights: createWeights(createSequence(weightCount, 80)),
  });

  expect(result.estimate).toBeNull();
  expect(describeMissingEvidence(result)).toBe(expected);
});
