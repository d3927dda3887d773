import { simulateUsers } from "./simulateUsers";

test.each([1, 2, 3])(
  "with seed %d the estimate's median error is at most half the formula's",
  (seed) => {
    const { medianEstimateError, medianFormulaError } = simulateUsers(1000, seed);

    expect(medianEstimateError).toBeLessThanOrEqual(medianFormulaError / 2);
  },
);
