import type { ComponentType } from "react";
import type { BarcodeSymbology } from "@/domain/barcodes/barcode";
import type { PermissionService } from "./permissions";

export interface BarcodeRead {
  data: string;
  symbology: BarcodeSymbology;
}

export interface BarcodeViewProps {
  isTorchOn: boolean;
  /** Called for every decoded frame, so many times for one barcode. */
  onRead: (read: BarcodeRead) => void;
  /** Called if the camera cannot start. */
  onError: () => void;
}

export interface CameraService extends PermissionService {
  /** Fills its parent and runs the camera while it is mounted. */
  BarcodeView: ComponentType<BarcodeViewProps>;
}
