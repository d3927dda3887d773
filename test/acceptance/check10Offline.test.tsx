import net from "node:net";
import { listEntries } from "../helpers/logFood";
import { press, renderApp, typeInto } from "../helpers/renderApp";
import { scanBarcode } from "../helpers/scanner";
import { loadStarterAssets } from "../helpers/starterAssets";

const CHEERIOS_UPC = "016000275287";

/** Makes each network API throw, and returns the function that records the attempts. */
function blockNetwork() {
  const attemptRequest = jest.fn(() => {
    throw new Error("The network is unavailable.");
  });
  for (const name of ["fetch", "XMLHttpRequest", "WebSocket"]) {
    Object.defineProperty(globalThis, name, { value: attemptRequest, configurable: true });
  }
  jest.spyOn(net.Socket.prototype, "connect").mockImplementation(attemptRequest);
  return attemptRequest;
}

afterEach(() => jest.restoreAllMocks());

test("a fresh install searches, scans and logs with no network call", async () => {
  const attemptRequest = blockNetwork();
  const { store } = await renderApp({ ...loadStarterAssets(), isFirstLaunch: true });
  await press(/^Skip/);

  await press("Add food");
  await typeInto("Search foods", "banana");
  await press(/^Banana, \d+ kcal/);
  await press(/^Log \d+ kcal/);

  await press("Scan barcode");
  await scanBarcode(CHEERIOS_UPC, "upc_a");
  await press(/^Log \d+ kcal/);

  expect(await listEntries(store, "2027-01-08")).toMatchObject([
    { name: "Banana" },
    { brand: "Cheerios", referenceNutrients: { kcal: 359, protein: 12.8 } },
  ]);
  expect(attemptRequest).not.toHaveBeenCalled();
});
