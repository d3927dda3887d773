import { setUpTemporaryDirectory } from "@test/helpers/temporaryDirectory";
import {
  BAR_NUTRIENTS,
  createRevisionRecord,
  writeBrandedArchive,
} from "@test/helpers/usdaArchives";
import { readBrandedFoods } from "./brandedFoods";
import { createPopularFoods } from "./popularFoods";

const getPath = setUpTemporaryDirectory();
const OTHER_UPC = "011111111110";

function readRecords(records, popularProducts = []) {
  const archivePath = writeBrandedArchive(getPath("b.zip"), records.length, (i) => records[i]);
  return readBrandedFoods(archivePath, createPopularFoods(popularProducts));
}
const readFoods = async (...records) => (await readRecords(records)).foods;
const withNutrients = (values) => ({ nutrients: { ...BAR_NUTRIENTS, ...values } });

test("a record becomes a food with a readable name, brand and serving", async () => {
  expect(await readFoods({})).toMatchObject([
    {
      id: "usda-gtin-0012345678905",
      name: "Almond Bar",
      brand: "Acme",
      category: "snack",
      baseUnit: "g",
      portions: [{ label: "1 bar", baseAmount: 50 }],
      referenceNutrients: { kcal: 400, protein: 20, carb: 45, fat: 15, fiber: null },
    },
  ]);
});

test.each([
  ["per-serving values (no modified date)", { modified_date: "" }],
  ["energy or a macro missing", { nutrients: { 1008: 400 } }],
  ["over 902 kcal", withNutrients({ 1008: 903 })],
  ["macros over 105 g", withNutrients({ 1005: 71 })],
  ["0 kcal with macros", withNutrients({ 1008: 0 })],
  ["invalid barcode", { gtin_upc: "012345678906" }],
])("a record is dropped and counted for: %s", async (reason, record) => {
  const { foods, counts } = await readRecords([record]);
  expect([foods, [...counts]]).toEqual([[], [[`Dropped: ${reason}`, 1]]]);
});

test.each([
  ["macros of 105 g", withNutrients({ 1005: 70 }), { referenceNutrients: { carb: 70 } }],
  ["impossible sodium", withNutrients({ 1093: 40001 }), { referenceNutrients: { sodium: null } }],
  ["a serving in MLT", { serving_size_unit: "MLT" }, { baseUnit: "ml" }],
  ["a serving in MG", { serving_size_unit: "MG" }, { baseUnit: "g" }],
  ["a serving of 0", { serving_size: 0 }, { portions: [] }],
  ["a serving over 1,000", { serving_size: 1001 }, { portions: [] }],
  ["a float serving", { serving_size: "52.70000076" }, { portions: [{ baseAmount: 52.7 }] }],
  ["only an owner", { brand_name: "" }, { brand: "Acme Foods" }],
  ["a discontinued date", { discontinued_date: "2020-01-01" }, { tier: "obscure" }],
  ["a case code", { gtin_upc: "10012345678902" }, { gtins: [] }],
  ["an in-store code", { gtin_upc: "212345678909" }, { gtins: [] }],
])("a record with %s is kept", async (_, record, expectedFood) => {
  expect(await readFoods(record)).toMatchObject([expectedFood]);
});

test("the newest valid record of a barcode wins, whatever its padding", async () => {
  const foods = await readFoods(
    withNutrients({ 1008: 390 }),
    { ...withNutrients({ 1008: 410 }), gtin_upc: "00012345678905" },
    { ...withNutrients({ 1008: 200 }), modified_date: "" },
  );
  expect(foods).toMatchObject([{ referenceNutrients: { kcal: 410 } }]);
});

test("a repaired barcode does not displace a valid one", async () => {
  const foods = await readFoods({}, { description: "OTHER", gtin_upc: "01234567890" });
  expect(foods).toMatchObject([{ name: "Almond Bar" }]);
});

test("packages with equal values share one food, under the lowest barcode", async () => {
  expect(await readFoods({ gtin_upc: OTHER_UPC }, {})).toMatchObject([
    { id: "usda-gtin-0011111111110", gtins: ["0011111111110", "0012345678905"] },
  ]);
});

test("a package with other values is found only by its barcode", async () => {
  expect(await readFoods({ gtin_upc: OTHER_UPC, serving_size: 25 }, {})).toMatchObject([
    { gtins: ["0012345678905"], isBarcodeOnly: false },
    { gtins: ["0011111111110"], isBarcodeOnly: true, portions: [{ baseAmount: 25 }] },
  ]);
});

test("different products with the same words are both listed", async () => {
  const foods = await readFoods(
    { description: "MILK CHOCOLATE", branded_food_category: "Chocolate", gtin_upc: OTHER_UPC },
    { description: "CHOCOLATE MILK", branded_food_category: "Milk", serving_size: 240 },
  );
  expect(foods.map((food) => food.isBarcodeOnly)).toEqual([false, false]);
});

test("an archive in the shape of USDA's original yields the last revision of each barcode", async () => {
  const foods = await readFoods(
    ...Array.from({ length: 1200 }, (_, index) => createRevisionRecord(index, 300)),
  );
  expect(foods.map((food) => food.referenceNutrients.kcal)).toEqual(Array(300).fill(303));
});

describe("a popular product", () => {
  const createProduct = (kcal) => [
    ...["012345678905", 1, "ACME", "Classic Bar", "snack", ["1 bar", 50, "g"]],
    [kcal, 20, 45, 15, null, null, null, null],
  ];

  test("gives its name and id to its other packages", async () => {
    const { foods } = await readRecords([{}, { gtin_upc: OTHER_UPC }], [createProduct(400)]);
    expect(foods).toMatchObject([
      {
        id: "usda-gtin-0012345678905",
        name: "Classic Bar",
        tier: "popular",
        gtins: ["0012345678905", "0011111111110"],
      },
    ]);
  });

  test("that differs from the archive is reported, and takes the archive's values", async () => {
    expect(await readRecords([{}], [createProduct(350)])).toMatchObject({
      foods: [{ referenceNutrients: { kcal: 400 } }],
      problems: [expect.stringContaining("differs from the archive")],
    });
  });

  test("that the archive lacks is reported and kept", async () => {
    expect(await readRecords([{ modified_date: "" }], [createProduct(400)])).toMatchObject({
      foods: [{ name: "Classic Bar" }],
      problems: [expect.stringContaining("is not in the archive")],
    });
  });
});
