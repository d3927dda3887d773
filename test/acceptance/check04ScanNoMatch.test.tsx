import { screen } from "@testing-library/react-native";
import { createTestCatalog } from "../helpers/createTestCatalog";
import { fillFields, press, renderApp } from "../helpers/renderApp";
import { scanBarcode, UNKNOWN_BARCODE } from "../helpers/scanner";

test("an unknown barcode becomes a custom food that the next scan opens", async () => {
  await renderApp({ openCatalog: createTestCatalog() });
  await press("Scan barcode");

  await scanBarcode(UNKNOWN_BARCODE);
  expect(screen.getByText("Product not found")).toBeOnTheScreen();

  await press("Create custom food");
  expect(screen.getByLabelText("Barcode")).toHaveDisplayValue(UNKNOWN_BARCODE);

  await fillFields({ Name: "Oat bar", "Serving size": "40", Calories: "160" });
  await press("Save food");
  await press("Back");
  await scanBarcode(UNKNOWN_BARCODE);

  expect(screen.getByRole("heading", { name: "Oat bar" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Log 160 kcal" })).toBeOnTheScreen();
});
