import { openFoodsTab } from "@test/helpers/navigation";
import { listOwnFoods, saveCustomFood } from "@test/helpers/ownFoods";
import { screen } from "@testing-library/react-native";
import { createTestCatalog } from "@test/helpers/createTestCatalog";
import { COLA, WEIGHTLESS_BAR } from "@test/helpers/foods";
import { fillFields, press, renderApp, typeInto } from "@test/helpers/renderApp";
import { scanBarcode, UNKNOWN_BARCODE } from "@test/helpers/scanner";

const BAR = { ...WEIGHTLESS_BAR, gtin: UNKNOWN_BARCODE };
const seed = (store) => saveCustomFood(store, BAR);

describe("a new food", () => {
  async function fillNewFood(textsByLabel, options) {
    const app = await openFoodsTab("Foods", options);
    await press("New food");
    await fillFields({ Name: "Granola", "Serving size": "50", Calories: "200", ...textsByLabel });
    return app;
  }

  test("it is listed after saving", async () => {
    await fillNewFood({ Protein: "5", "Serving name": "scoop" });

    await press("Save food");

    expect(screen.getByLabelText("Granola, 200 kcal · 5 g protein, 1 scoop")).toBeOnTheScreen();
  });

  test("it can have a serving with no weight", async () => {
    const { store } = await fillNewFood({ "Serving size": "" });

    await press("No weight", "radio");
    await press("Save food");

    expect(await listOwnFoods(store)).toMatchObject([{ baseUnit: null }]);
  });

  test("the optional nutrients are saved", async () => {
    const { store } = await fillNewFood();

    await press("Add fiber, sugars and more");
    await fillFields({ Fiber: "3", Sodium: "40" });
    await press("Save food");

    expect(await listOwnFoods(store)).toMatchObject([
      { referenceNutrients: { fiber: 6, sodium: 80, sugars: null } },
    ]);
  });

  test("a macro that outweighs the serving blocks saving", async () => {
    const { store } = await fillNewFood({ Protein: "51" });

    await press("Save food");

    expect(screen.getByRole("alert")).toHaveTextContent("More than the 50 g serving");
    expect(await listOwnFoods(store)).toEqual([]);
  });

  test("correcting the serving size clears the macro's error", async () => {
    await fillNewFood({ Protein: "51" });
    await press("Save food");

    await typeInto("Serving size", "500");

    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("calories that do not match the macros warn and still save", async () => {
    const { store } = await fillNewFood({ Protein: "5", Carbs: "10", Fat: "2" });
    expect(screen.getByRole("alert")).toHaveTextContent(/about 78 kcal. Alcohol and fiber/);

    await press("Save food");

    expect(await listOwnFoods(store)).toHaveLength(1);
  });

  test("the scan button fills in the barcode", async () => {
    await fillNewFood();

    await press("Scan the barcode");
    await scanBarcode("04963406", "upc_e");

    expect(screen.getByLabelText("Barcode")).toHaveDisplayValue("0049000006346");
  });

  test("a barcode that another food has is pointed out", async () => {
    await fillNewFood({ Barcode: UNKNOWN_BARCODE }, { seed });

    expect(screen.getByRole("alert")).toHaveTextContent(/“Homemade bar” already has this barcode/);
  });

  test("going back asks before the input is lost", async () => {
    await fillNewFood();

    await press("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("a failed save keeps the input", async () => {
    const { store } = await fillNewFood();
    await store.database.executeScript("PRAGMA query_only = ON");

    await press("Save food");

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Granola");
  });
});

describe("a custom food opened from Food Detail", () => {
  async function openEditor() {
    const app = await openFoodsTab("Foods", { seed });
    await press(/^Homemade bar/);
    await press("Edit food");
    return app;
  }

  test("saving returns to Food Detail with the new values", async () => {
    await openEditor();

    await typeInto("Calories", "220");
    await press("Save food");

    expect(screen.getByRole("button", { name: "Log 220 kcal" })).toBeOnTheScreen();
  });

  test("a second edit starts from the saved values", async () => {
    await openEditor();
    await typeInto("Calories", "220");
    await press("Save food");

    await press("Edit food");

    expect(screen.getByLabelText("Calories")).toHaveDisplayValue("220");
  });

  test("deleting also closes Food Detail", async () => {
    await openEditor();

    await press("Delete food");

    expect(screen.getByRole("button", { name: "Create a food" })).toBeOnTheScreen();
  });

  test("Undo restores the deleted food", async () => {
    const { store } = await openEditor();
    await press("Delete food");

    await press("Undo");

    expect(await listOwnFoods(store)).toMatchObject([{ id: BAR.id }]);
  });
});

describe("a copy of a USDA food", () => {
  async function saveCopy() {
    await renderApp({ openCatalog: createTestCatalog() });
    await press("Scan barcode");
    await scanBarcode(COLA.gtin);
    await press("Edit a copy");
    await typeInto("Calories", "150");
    await press("Save food");
  }

  test("saving continues to the copy's Food Detail", async () => {
    await saveCopy();

    expect(screen.getByRole("button", { name: "Log 150 kcal" })).toBeOnTheScreen();
  });

  test("the original's Food Detail does not remain below", async () => {
    await saveCopy();

    await press("Back");

    expect(screen.getByLabelText("Camera")).toBeOnTheScreen();
  });
});
