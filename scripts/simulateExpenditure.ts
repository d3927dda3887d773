// Usage: npm run expenditure:simulate
import { simulateUsers } from "./simulation/simulateUsers";

const USER_COUNT = 1000;
const SEED = 1;

const { estimatedUserCount, medianFormulaError, medianEstimateError } = simulateUsers(
  USER_COUNT,
  SEED,
);
console.log(`Users with an estimate after 28 days: ${estimatedUserCount} of ${USER_COUNT}`);
console.log(`Median error of the formula: ${medianFormulaError.toFixed(0)} kcal`);
console.log(`Median error of the estimate: ${medianEstimateError.toFixed(0)} kcal`);
