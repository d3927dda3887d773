import { createNamedFood } from "@test/helpers/createSearchFixture";
import { createTestCatalog } from "@test/helpers/createTestCatalog";
import { createCatalogRowCache, MAX_CACHED_ROW_COUNT } from "./catalogRowCache";

const RANKS = Array.from({ length: MAX_CACHED_ROW_COUNT + 1 }, (_, rank) => rank);

let cache, queryRows;
beforeEach(async () => {
  const connection = await createTestCatalog(
    RANKS.map((rank) => createNamedFood(`Food ${rank}`)),
  )();
  queryRows = jest.spyOn(connection, "queryRows");
  cache = createCatalogRowCache(connection);
});

test("the food of a candidate needs no further statement", async () => {
  const [candidate] = await cache.readCandidates([7]);
  expect(await cache.readFoods([7])).toMatchObject([{ id: candidate.id }]);
  expect(queryRows).toHaveBeenCalledTimes(1);
});

test("a full cache reads its rows again", async () => {
  const [candidate] = await cache.readCandidates(RANKS);
  expect(await cache.readFoods([0])).toMatchObject([{ id: candidate.id }]);
  expect(queryRows).toHaveBeenCalledTimes(2);
});
