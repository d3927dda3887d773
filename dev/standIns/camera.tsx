import { useEffect, type KeyboardEvent } from "react";
import { createPortal } from "react-dom";
import type { BarcodeSymbology } from "@/domain/barcodes/barcode";
import type { BarcodeViewProps, CameraService } from "@/services/camera";
import { getOptions } from "../previewOptions";
import { createPermissionService } from "./permissions";

const SAMPLE_BARCODES = {
  "Cereal (UPC-A)": "016000275287",
  "Cola (UPC-E)": "04963406",
  "Unknown (EAN-13)": "4006381333931",
};
const SYMBOLOGY_BY_LENGTH: Record<number, BarcodeSymbology> = { 8: "upc_e", 12: "upc_a" };

/** A real camera decodes one barcode in several consecutive frames. */
const FRAMES_PER_SCAN = 3;

function ScanSimulator({ onRead }: Pick<BarcodeViewProps, "onRead">) {
  function scanBarcode(data: string) {
    const symbology = SYMBOLOGY_BY_LENGTH[data.length] ?? "ean13";
    for (let frame = 0; frame < FRAMES_PER_SCAN; frame++) onRead({ data, symbology });
  }

  function scanOnEnter({ key, currentTarget }: KeyboardEvent<HTMLInputElement>) {
    if (key !== "Enter") return;
    scanBarcode(currentTarget.value.trim());
    currentTarget.value = "";
  }

  // The portal keeps the controls clickable above the app's viewfinder overlay.
  return createPortal(
    <div className="scan-simulator">
      <input aria-label="Simulated barcode" placeholder="Barcode ↵" onKeyDown={scanOnEnter} />
      <select
        aria-label="Sample barcodes"
        value=""
        onChange={(event) => scanBarcode(event.target.value)}
      >
        <option value="">Samples</option>
        {Object.entries(SAMPLE_BARCODES).map(([label, data]) => (
          <option key={data} value={data}>
            {label}
          </option>
        ))}
      </select>
    </div>,
    document.body,
  );
}

function BarcodeView({ isTorchOn, onRead, onError }: BarcodeViewProps) {
  useEffect(() => {
    if (getOptions().camera === "error") onError();
  }, [onError]);

  return (
    <div className={isTorchOn ? "camera torch-on" : "camera"}>
      <svg viewBox="0 0 110 64" aria-hidden>
        <rect width="110" height="64" rx="4" fill="#e8e3d6" />
        <path
          d="M9 32h92"
          stroke="#141412"
          strokeWidth="46"
          strokeDasharray="1 1 1 2 3 1 2 2 1 3 2 1 4 1 1"
        />
      </svg>
      <ScanSimulator onRead={onRead} />
    </div>
  );
}

export const camera: CameraService = {
  ...createPermissionService("camera", "Allow Gramleaf to use the camera?"),
  BarcodeView,
};
