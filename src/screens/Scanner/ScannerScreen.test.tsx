import { listOwnFoods, saveCustomFood } from "@test/helpers/ownFoods";
import { fireEvent, screen } from "@testing-library/react-native";
import { createTestCatalog } from "@test/helpers/createTestCatalog";
import { COLA, OATS } from "@test/helpers/foods";
import { flushUpdates, press, renderApp, resumeAt, typeInto } from "@test/helpers/renderApp";
import {
  exceedLatchTimeout,
  openScanner,
  scanBarcode,
  UNKNOWN_BARCODE,
} from "@test/helpers/scanner";

const queryHeading = (name) => screen.queryByRole("heading", { name });

describe("a match", () => {
  test.each([
    ["UPC-A", "049000006346", "upc_a"],
    ["UPC-A that iOS reports as EAN-13", "049000006346", "ean13"],
    ["UPC-E", "04963406", "upc_e"],
  ])("a %s read opens Food Detail", async (_, data, symbology) => {
    await openScanner();

    await scanBarcode(data, symbology);

    expect(queryHeading("Cola")).toBeOnTheScreen();
  });

  test("Food Detail opens with the amount focused", async () => {
    await openScanner();

    await scanBarcode(COLA.gtin);

    expect(screen.getByLabelText("Quantity")).toHaveProp("autoFocus", true);
  });

  test("several frames of one barcode play one haptic", async () => {
    const { services } = await openScanner();

    await scanBarcode(COLA.gtin);

    expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  test("the camera stops while another screen is open", async () => {
    await openScanner();

    await scanBarcode(COLA.gtin);

    expect(screen.queryByLabelText("Camera", { includeHiddenElements: true })).toBeNull();
  });

  test("going back does not reopen the product that is still in view", async () => {
    const { services } = await openScanner();
    await scanBarcode(COLA.gtin);
    exceedLatchTimeout(services);

    await press("Back");
    await scanBarcode(COLA.gtin);

    expect(queryHeading("Cola")).toBeNull();
  });

  test("a product opens again after it has left the view", async () => {
    const { services } = await openScanner();
    await scanBarcode(COLA.gtin);
    await press("Back");

    exceedLatchTimeout(services);
    await scanBarcode(COLA.gtin);

    expect(queryHeading("Cola")).toBeOnTheScreen();
  });

  test("a custom food wins over the catalog", async () => {
    await openScanner({
      seed: (store) => saveCustomFood(store, { ...COLA, id: "own", name: "My cola" }),
    });

    await scanBarcode(COLA.gtin);

    expect(queryHeading("My cola")).toBeOnTheScreen();
  });
});

describe("no match", () => {
  test("a read with a wrong check digit is ignored", async () => {
    await openScanner();

    await scanBarcode("4006381333932");

    expect(queryHeading("Product not found")).toBeNull();
  });

  test("a dismissed message stays closed while the barcode is in view", async () => {
    await openScanner();
    await scanBarcode(UNKNOWN_BARCODE);

    await press("Dismiss");
    await scanBarcode(UNKNOWN_BARCODE);

    expect(queryHeading("Product not found")).toBeNull();
  });

  test("a catalog that cannot open is named as the cause", async () => {
    await openScanner({ openCatalog: undefined });

    await scanBarcode(COLA.gtin);

    expect(queryHeading("Food database unavailable")).toBeOnTheScreen();
  });

  test("a catalog that fails after opening is named as the cause", async () => {
    const openCatalog = createTestCatalog();
    const connection = await openCatalog();
    await openScanner({ openCatalog: async () => connection });
    jest.spyOn(connection, "queryRows").mockRejectedValue(new Error("disk image is malformed"));

    await scanBarcode(COLA.gtin);

    expect(queryHeading("Food database unavailable")).toBeOnTheScreen();
  });

  test("Search instead replaces the scanner with Add Food", async () => {
    await openScanner();
    await scanBarcode(UNKNOWN_BARCODE);

    await press("Search instead");
    expect(screen.getByLabelText("Search foods")).toBeOnTheScreen();

    await press("Close");
    expect(screen.getByRole("tab", { name: "Today" })).toBeOnTheScreen();
  });

  test("Search instead returns to the Add Food that opened the scanner", async () => {
    await renderApp({ openCatalog: createTestCatalog() });
    await press("Add food");
    await typeInto("Search foods", "oats");
    await press("Scan barcode");
    await scanBarcode(UNKNOWN_BARCODE);

    await press("Search instead");

    expect(screen.getByLabelText("Search foods")).toHaveDisplayValue("oats");
  });

  test("the barcode can be added to a copy of an existing food", async () => {
    const { store } = await openScanner();
    await scanBarcode(UNKNOWN_BARCODE);

    await press("Add barcode to an existing food");
    await typeInto("Search foods", "oats");
    await press(/^Oats, whole grain/);
    await press("Save food");

    expect(await listOwnFoods(store)).toMatchObject([
      { gtin: UNKNOWN_BARCODE, replacesFoodId: OATS.id },
    ]);
  });
});

describe("the camera", () => {
  test("the flashlight button turns on the torch", async () => {
    await openScanner();

    await press("Flashlight", "switch");

    expect(screen.getByLabelText("Camera")).toHaveProp("isTorchOn", true);
  });

  test("a denied permission can be requested again", async () => {
    await openScanner({ permission: { state: "denied" } });

    await press("Allow camera");

    expect(screen.getByLabelText("Camera")).toBeOnTheScreen();
  });

  test("a permission granted in the settings starts the camera on return", async () => {
    const { services } = await openScanner({ permission: { state: "blocked" } });

    services.camera.permission.state = "granted";
    await resumeAt(services, "2027-01-08T12:45");

    expect(screen.getByLabelText("Camera")).toBeOnTheScreen();
  });

  test("a camera that failed to start can be tried again", async () => {
    await openScanner();
    fireEvent(screen.getByLabelText("Camera"), "error");
    await flushUpdates();
    expect(queryHeading("The camera didn’t start")).toBeOnTheScreen();

    await press("Try again");

    expect(screen.getByLabelText("Camera")).toBeOnTheScreen();
  });
});

describe("typed digits", () => {
  async function typeBarcode(text) {
    await press("Type barcode");
    await typeInto("Barcode digits", text);
    await press("Look up");
  }

  test("they find a product while the camera is blocked", async () => {
    await openScanner({ permission: { state: "blocked" } });

    await typeBarcode("0 49000 00634 6");

    expect(queryHeading("Cola")).toBeOnTheScreen();
  });

  test("a wrong digit gets an inline message", async () => {
    await openScanner();

    await typeBarcode("049000006347");

    expect(screen.getByRole("alert")).toHaveTextContent(/isn’t a valid barcode/);
  });
});
