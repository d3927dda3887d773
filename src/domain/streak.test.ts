import { getNextMilestone, isMilestone } from "./streak";

test.each([
  [0, 3],
  [3, 7],
  [12, 14],
  [200, 365],
  [365, 730],
  [1000, 1095],
])("after %i days the next milestone is %i", (dayCount, expected) => {
  expect(getNextMilestone(dayCount)).toBe(expected);
});

test("the milestones of the first two years", () => {
  const dayCounts = Array.from({ length: 731 }, (_, dayCount) => dayCount);

  expect(dayCounts.filter(isMilestone)).toEqual([3, 7, 14, 30, 50, 100, 200, 365, 730]);
});
