import { createFakeStoreServices } from "@test/fakes/createFakeStoreServices";
import { openUserDatabase } from "./openUserDatabase";

const VERSION_1 = "CREATE TABLE items (name TEXT); INSERT INTO items VALUES ('oats')";
const VERSION_2 = "ALTER TABLE items ADD COLUMN grams REAL";

async function createVersion1() {
  const { databases } = createFakeStoreServices();
  await openUserDatabase(databases, [VERSION_1]);
  return databases;
}

const readItems = (databases) => databases.connection.queryRows("SELECT * FROM items");

test("a new database needs no safety copy", async () => {
  expect((await createVersion1()).copyUserDatabase).not.toHaveBeenCalled();
});

test("only the pending migrations run", async () => {
  const databases = await createVersion1();

  await openUserDatabase(databases, [VERSION_1, VERSION_2]);

  expect(await readItems(databases)).toEqual([{ name: "oats", grams: null }]);
});

test("no migration runs if the safety copy fails", async () => {
  const databases = await createVersion1();
  databases.copyUserDatabase.mockRejectedValue(new Error("ENOSPC"));

  await expect(openUserDatabase(databases, [VERSION_1, VERSION_2])).rejects.toThrow("ENOSPC");

  expect(await readItems(databases)).toEqual([{ name: "oats" }]);
});

test("a failed migration rolls back the ones before it", async () => {
  const databases = await createVersion1();

  await expect(openUserDatabase(databases, [VERSION_1, VERSION_2, "NOT SQL"])).rejects.toThrow();

  expect(await readItems(databases)).toEqual([{ name: "oats" }]);
});

test("a database from a newer version is refused and kept", async () => {
  const databases = await createVersion1();

  await expect(openUserDatabase(databases, [])).rejects.toThrow(/newer version/);

  expect(await readItems(databases)).toEqual([{ name: "oats" }]);
});
