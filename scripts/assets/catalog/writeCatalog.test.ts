import { mkdtempSync, readFileSync, rmSync, truncateSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createCatalogRepo } from "@/db/repositories/catalogRepo";
import { createNutrients } from "@/domain/nutrients";
import { createCatalogFood } from "@test/helpers/createTestCatalog";
import { CHICKEN, COLA, createTestFood, EGG, OATS } from "@test/helpers/foods";
import { openNodeConnection } from "../../lib/nodeSqlite";
import { writeCatalog } from "./writeCatalog";

const FOODS = [OATS, EGG, CHICKEN, COLA];
let directory;
beforeEach(() => (directory = mkdtempSync(join(tmpdir(), "gramleaf-catalog-"))));
afterEach(() => rmSync(directory, { recursive: true }));

async function writeFoods(foods, fileName = "catalog.db") {
  const path = join(directory, fileName);
  await writeCatalog(foods.map(createCatalogFood), path);
  return path;
}

const openCatalog = (path) => createCatalogRepo(openNodeConnection(path, { readOnly: true }));

test("foods read back unchanged", async () => {
  const catalog = await openCatalog(await writeFoods(FOODS));
  const foods = await catalog.selectFoodsById(FOODS.map((food) => food.id));
  expect(new Set(foods)).toEqual(new Set(FOODS));
});

test("nutrients keep all of their decimals", async () => {
  const referenceNutrients = createNutrients({ kcal: 52.5, fat: 0.07, saturatedFat: 3.126 });
  const catalog = await openCatalog(await writeFoods([createTestFood({ referenceNutrients })]));
  expect(await catalog.selectFoods("")).toMatchObject([{ referenceNutrients }]);
});

test("the file does not depend on the order of the input", async () => {
  const firstPath = await writeFoods(FOODS, "first.db");
  const secondPath = await writeFoods([...FOODS].reverse(), "second.db");
  expect(readFileSync(firstPath).equals(readFileSync(secondPath))).toBe(true);
});

test("foods can be filtered by category and nutrients per serving", async () => {
  const catalog = await openCatalog(await writeFoods(FOODS));
  const clause = "WHERE category <> 'grain' AND protein * serving_amount / 100 BETWEEN 5 AND 10";
  expect(await catalog.selectFoods(clause)).toEqual([EGG]);
});

test("a barcode that two foods share is rejected", async () => {
  await expect(writeFoods([COLA, { ...COLA, id: "other" }])).rejects.toThrow(/barcodes/);
});

test("a truncated catalog is rejected", async () => {
  const path = await writeFoods(FOODS);
  truncateSync(path, 8192);
  await expect(openCatalog(path)).rejects.toThrow(/malformed/);
});

test("a catalog of another format version is rejected", async () => {
  const connection = openNodeConnection(await writeFoods(FOODS));
  await connection.executeScript("PRAGMA user_version = 99");
  await expect(createCatalogRepo(connection)).rejects.toThrow(/format is 99/);
});
