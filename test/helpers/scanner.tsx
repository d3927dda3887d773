import { fireEvent, screen } from "@testing-library/react-native";
import { flushUpdates } from "./renderApp";

/** A valid EAN-13 that no catalog has. */
export const UNKNOWN_BARCODE = "4006381333931";

/** Shows a barcode to the camera, which reports it for three consecutive frames. */
export async function scanBarcode(data, symbology = "ean13") {
  const camera = await screen.findByLabelText("Camera");
  for (let frame = 0; frame < 3; frame++) fireEvent(camera, "read", { data, symbology });
  await flushUpdates();
}
