import { normalizeBarcode } from "@/domain/barcodes/barcode";
import { createSearchFixture } from "@test/helpers/createSearchFixture";
import { COLA, OATS } from "@test/helpers/foods";

const SECOND_GTIN = "0049000040869";
let fixture;
beforeEach(async () => {
  fixture = await createSearchFixture([OATS, { ...COLA, gtins: [COLA.gtin, SECOND_GTIN] }]);
});

const findScannedFood = async (code) =>
  (await fixture.findFoodByBarcode(normalizeBarcode(code)))?.food;

test("a barcode finds its product", async () => {
  expect(await findScannedFood("04963406")).toEqual(COLA);
});

test("a product has the barcode that matched", async () => {
  expect(await findScannedFood(SECOND_GTIN)).toEqual({ ...COLA, gtin: SECOND_GTIN });
});

test("an unknown barcode finds nothing", async () => {
  expect(await fixture.findFoodByBarcode(["0016000275287"])).toBeNull();
});

test("a custom food wins over the catalog", async () => {
  await fixture.saveCustomFood("My cola", { gtin: COLA.gtin });
  expect((await findScannedFood(COLA.gtin)).name).toBe("My cola");
});

test("a deleted custom food gives its barcode back to the catalog", async () => {
  await fixture.saveCustomFood("My cola", { gtin: COLA.gtin, replacesFoodId: COLA.id });
  await fixture.userFoodRepo.setDeleted("custom My cola", true);
  expect(await findScannedFood(COLA.gtin)).toEqual(COLA);
});

test("an edited copy wins for every barcode of its original", async () => {
  await fixture.saveCustomFood("My cola", { gtin: COLA.gtin, replacesFoodId: COLA.id });
  expect(await findScannedFood(SECOND_GTIN)).toMatchObject({ name: "My cola", gtin: SECOND_GTIN });
});

test("a logged product is found when the catalog fails", async () => {
  await fixture.logFood(COLA);
  await fixture.closeCatalog();
  expect(await findScannedFood(COLA.gtin)).toMatchObject(COLA);
});

test("search looks up the digits of a barcode", async () => {
  expect(await fixture.searchNames("049000006346")).toEqual(["Cola"]);
});

test("a typed line looks up the digits of a barcode", async () => {
  expect(await fixture.interpretLine(" 049000006346")).toMatchObject({ matches: [{ food: COLA }] });
});

test("getFoods omits unknown ids", async () => {
  const foods = await fixture.getFoods([OATS.id, COLA.id, "usda-gtin-x", "missing"]);
  expect(foods).toEqual(new Map([OATS, COLA].map((food) => [food.id, food])));
});
