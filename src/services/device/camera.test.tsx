import { fireEvent, render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { camera } from "./camera";

function renderCamera(isTorchOn = false) {
  const callbacks = { onRead: jest.fn(), onError: jest.fn() };
  render(<camera.BarcodeView isTorchOn={isTorchOn} {...callbacks} />);
  return { ...callbacks, view: screen.UNSAFE_getByType(CameraView) };
}

test.each([
  ["ean13", "016000275287"],
  ["upc_a", "016000275287"],
  ["upc_e", "04963406"],
  ["ean8", "96385074"],
])("reports a read of type %s unchanged", (type, data) => {
  const { view, onRead } = renderCamera();
  fireEvent(view, "barcodeScanned", { type, data });
  expect(onRead).toHaveBeenCalledWith({ symbology: type, data });
});

test("ignores a QR code", () => {
  const { view, onRead } = renderCamera();
  fireEvent(view, "barcodeScanned", { type: "qr", data: "016000275287" });
  expect(onRead).not.toHaveBeenCalled();
});

test("reports a camera that cannot start", () => {
  const { view, onError } = renderCamera();
  fireEvent(view, "mountError", { message: "Camera is in use" });
  expect(onError).toHaveBeenCalledTimes(1);
});

test("turns the torch on", () => {
  expect(renderCamera(true).view.props.enableTorch).toBe(true);
});
