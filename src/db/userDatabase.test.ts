import { openNodeConnection } from "../../scripts/lib/nodeSqlite";
import { createUserDatabase } from "./userDatabase";

async function createDatabase() {
  const database = createUserDatabase(openNodeConnection());
  await database.executeScript("CREATE TABLE items (name TEXT)");
  return database;
}

const insertItem = (executor, name) => executor.execute("INSERT INTO items VALUES (?)", [name]);

async function insertAndFail(transaction) {
  await insertItem(transaction, "rolled back");
  throw new Error("injected failure");
}

test("a failed transaction changes nothing", async () => {
  const database = await createDatabase();

  await expect(database.runTransaction(insertAndFail)).rejects.toThrow("injected failure");

  expect(await database.queryRows("SELECT * FROM items")).toEqual([]);
});

test("a failed transaction does not roll back one that overlaps it", async () => {
  const database = await createDatabase();

  await Promise.allSettled([
    database.runTransaction((transaction) => insertItem(transaction, "kept")),
    database.runTransaction(insertAndFail),
  ]);

  expect(await database.queryRows("SELECT * FROM items")).toEqual([{ name: "kept" }]);
});

test("a statement does not join a running transaction", async () => {
  const database = await createDatabase();

  await Promise.allSettled([database.runTransaction(insertAndFail), insertItem(database, "kept")]);

  expect(await database.queryRows("SELECT * FROM items")).toEqual([{ name: "kept" }]);
});
