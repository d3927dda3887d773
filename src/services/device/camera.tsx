import { Camera, CameraView, type BarcodeScanningResult } from "expo-camera";
import { StyleSheet } from "react-native";
import type { BarcodeSymbology } from "@/domain/barcodes/barcode";
import type { BarcodeViewProps, CameraService } from "../camera";
import { toPermissionState } from "./permissionState";

const SYMBOLOGIES: BarcodeSymbology[] = ["ean13", "ean8", "upc_a", "upc_e"];

function BarcodeView({ isTorchOn, onRead, onError }: BarcodeViewProps) {
  function reportBarcode({ type, data }: BarcodeScanningResult) {
    const symbology = SYMBOLOGIES.find((name) => name === type);
    if (symbology) onRead({ data, symbology });
  }

  // The default `autofocus="off"` focuses continuously; "on" focuses once and locks.
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: SYMBOLOGIES }}
      onBarcodeScanned={reportBarcode}
      onMountError={() => onError()}
    />
  );
}

export const camera: CameraService = {
  getPermission: async () => toPermissionState(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionState(await Camera.requestCameraPermissionsAsync()),
  BarcodeView,
};
