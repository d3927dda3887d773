import { createCatalogRepo } from "@/db/repositories/catalogRepo";
import { parsePortionLabel } from "@/domain/amount";
import { normalizeBarcode } from "@/domain/barcodes/barcode";
import { POPULAR_PRODUCTS } from "@data/popularProducts";
import { loadStarterAssets } from "@test/helpers/starterAssets";

let catalog;
let foods;
beforeAll(async () => {
  catalog = await createCatalogRepo(await loadStarterAssets().openCatalog());
  foods = await catalog.selectFoods("");
});

test("every SR28 food and popular product is included", () => {
  expect(foods).toHaveLength(8789 + POPULAR_PRODUCTS.length);
});

test("an SR28 food has USDA's values", async () => {
  expect(await catalog.selectFoodsById(["usda-ndb-09040"])).toMatchObject([
    { name: "Banana", referenceNutrients: { kcal: 89, protein: 1.09 } },
  ]);
});

test.each([
  ["016000275287", "Cheerios", 359, 12.8],
  ["04963406", "Coca-Cola", 39, 0],
  ["894700010137", "Chobani", 53, 9.41],
  ["857777004195", "RXBAR", 404, 23.1],
])("the barcode %s finds %s", async (code, brand, kcal, protein) => {
  const food = await catalog.findFoodByBarcode(normalizeBarcode(code));
  expect(food).toMatchObject({ brand, referenceNutrients: { kcal, protein } });
});

test("no name has USDA's boilerplate", () => {
  const boilerplate = /separable|or fryers|trimmed to|NFS|NS as to|Babyfood|, ,/;
  expect(foods.map(({ name }) => name).filter((name) => boilerplate.test(name))).toEqual([]);
});

test("every portion label starts with its count", () => {
  const labels = foods.flatMap(({ portions }) => portions.map(({ label }) => label));
  expect(labels.filter((label) => !parsePortionLabel(label))).toEqual([]);
});
