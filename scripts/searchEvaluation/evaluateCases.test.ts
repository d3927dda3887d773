import { createFoodRepo } from "@/db/repositories/foodRepo";
import { createTestStore } from "@test/helpers/createTestStore";
import { loadStarterAssets } from "@test/helpers/starterAssets";
import { CASE_SETS, listFailures, readCases } from "./evaluateCases";

let foodRepo;
beforeAll(async () => (foodRepo = createFoodRepo(await createTestStore(loadStarterAssets()))));

test.each(CASE_SETS)(
  "the starter catalog gets 95% of $fileName right",
  async ({ fileName, kind }) => {
    const cases = readCases(fileName).filter(({ build }) => build !== "full");
    const failures = await listFailures(foodRepo, cases, kind);
    expect(failures.length / cases.length).toBeLessThanOrEqual(0.05);
  },
);

test.each([
  ["food", "banana=100"],
  ["amount", "egg=50"],
  ["item count", "egg=100; toast"],
])("a wrong %s is a failure", async (_, expected) => {
  expect(await listFailures(foodRepo, [{ input: "2 eggs", expected }], "lines")).toHaveLength(1);
});
