import { fireEvent, screen } from "@testing-library/react-native";
import { addMilliseconds } from "date-fns";
import { LATCH_TIMEOUT_MS } from "@/domain/barcodes/scanLatch";
import { createTestCatalog } from "./createTestCatalog";
import { flushUpdates, press, renderApp } from "./renderApp";

/** A valid EAN-13 that no catalog has. */
export const UNKNOWN_BARCODE = "4006381333931";

/** Shows a barcode to the camera, which reports it for three consecutive frames. */
export async function scanBarcode(data, symbology = "ean13") {
  const camera = await screen.findByLabelText("Camera");
  for (let frame = 0; frame < 3; frame++) fireEvent(camera, "read", { data, symbology });
  await flushUpdates();
}

/** Renders the app on the test catalog and opens the scanner from Today. */
export async function openScanner({ permission, ...options } = {}) {
  const app = await renderApp({ openCatalog: createTestCatalog(), ...options });
  Object.assign(app.services.camera.permission, permission);
  await press("Scan barcode");
  return app;
}

export function exceedLatchTimeout({ clock }) {
  clock.setNow(addMilliseconds(clock.getNow(), LATCH_TIMEOUT_MS));
}
