import { createTestStore } from "@test/helpers/createTestStore";
import { createSequence, createWeights } from "@test/helpers/series";
import { weightLogsTable } from "./schemas/tables";
import { insertRecords, selectRecords } from "./table";

test.each([0, 1, 24, 25, 26, 50, 777])("%d inserted records all read back", async (count) => {
  const { database } = await createTestStore();
  const weights = createWeights(createSequence(count, 60, 0.01));

  await insertRecords(database, weightLogsTable, weights);

  expect(await selectRecords(database, weightLogsTable, "ORDER BY date")).toEqual(weights);
});
