import { listEntries } from "@test/helpers/logFood";
import { screen } from "@testing-library/react-native";
import { createTestCatalog } from "@test/helpers/createTestCatalog";
import { COLA, createTestFood } from "@test/helpers/foods";
import { advanceTime, fillFields, press, typeInto } from "@test/helpers/renderApp";
import {
  exceedLatchTimeout,
  openScanner,
  scanBarcode,
  UNKNOWN_BARCODE,
} from "@test/helpers/scanner";

const CEREAL = createTestFood({ id: "cereal", name: "Cereal", brand: "O", gtin: "0016000275287" });

async function scanTwoProducts() {
  const app = await openScanner({ openCatalog: createTestCatalog([COLA, CEREAL]) });
  await press("Keep scanning", "radio");
  await scanBarcode(COLA.gtin);
  await scanBarcode(CEREAL.gtin);
  return app;
}

test("each product is logged to the meal at its default amount", async () => {
  const { store } = await scanTwoProducts();

  expect(await listEntries(store)).toMatchObject([
    { name: "Cola", meal: "lunch", amount: { quantity: 1, unit: { label: "1 can" } } },
    { name: "Cereal", meal: "lunch", amount: { quantity: 100, unit: { label: "g" } } },
  ]);
});

test("the running total sums the products", async () => {
  await scanTwoProducts();

  expect(screen.getByText("2 added · 238 kcal · 10 g protein")).toBeOnTheScreen();
});

test("a product that is read again after a pause is not logged twice", async () => {
  const { store, services } = await scanTwoProducts();

  exceedLatchTimeout(services);
  await scanBarcode(COLA.gtin);

  expect(await listEntries(store)).toHaveLength(2);
});

test("a product that is read again shows a hint for three seconds", async () => {
  const { services } = await scanTwoProducts();

  exceedLatchTimeout(services);
  await scanBarcode(COLA.gtin);
  expect(screen.getByText(/^Already added/)).toBeOnTheScreen();

  await advanceTime(3000);
  expect(screen.queryByText(/^Already added/)).toBeNull();
});

test("another repeated product restarts the hint", async () => {
  const { services } = await scanTwoProducts();
  exceedLatchTimeout(services);
  await scanBarcode(COLA.gtin);
  await advanceTime(2000);

  await scanBarcode(CEREAL.gtin);
  await advanceTime(1500);

  expect(screen.getByText(/^Already added/)).toBeOnTheScreen();
});

test("an undone product that is still in view is not logged again", async () => {
  const { store } = await scanTwoProducts();

  await press("Undo");
  await scanBarcode(CEREAL.gtin);

  expect(await listEntries(store)).toMatchObject([{ name: "Cola" }]);
});

test("an earlier product can be removed", async () => {
  const { store } = await scanTwoProducts();

  await press("Remove Cola");

  expect(await listEntries(store)).toMatchObject([{ name: "Cereal" }]);
});

test("a changed amount updates the entry", async () => {
  const { store } = await scanTwoProducts();

  await press(/^Cereal, O, 100 kcal/);
  await typeInto("Quantity", "30");
  await press("Save");

  expect((await listEntries(store))[1].nutrients.kcal).toBe(30);
});

test("a food created for an unknown barcode is logged by the next read", async () => {
  const { store } = await scanTwoProducts();
  await scanBarcode(UNKNOWN_BARCODE);
  await press("Create custom food");
  await fillFields({ Name: "Oat bar", "Serving size": "40", Calories: "160" });
  await press("Save food");

  await scanBarcode(UNKNOWN_BARCODE);

  expect((await listEntries(store))[2].name).toBe("Oat bar");
});

test("Done returns to Today", async () => {
  await scanTwoProducts();

  await press("Done");

  expect(screen.getByRole("tab", { name: "Today" })).toBeSelected();
});
