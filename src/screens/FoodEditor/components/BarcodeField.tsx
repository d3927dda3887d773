import { useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { IconButton } from "@/components/buttons/IconButton";
import { Notice } from "@/components/feedback/Notice";
import { FormField } from "@/components/forms/FormField";
import { Sheet } from "@/components/layout/Sheet";
import { CameraPanel } from "@/components/scanner/CameraPanel";
import { parseBarcode, type Barcode } from "@/domain/barcodes/barcodeInput";
import type { Food } from "@/domain/food";
import { useCustomFoodByBarcode } from "@/queries/customFoods";
import { useServices } from "@/services/ServicesContext";
import type { FoodFormControl } from "./FoodFormControl";

interface BarcodeFieldProps {
  control: FoodFormControl;
  /** The food that is being edited or copied. */
  food?: Food;
  onScan: (gtin: string) => void;
}

export function BarcodeField({ control, food, onScan }: BarcodeFieldProps) {
  const { haptics } = useServices();
  const [isScanning, setIsScanning] = useState(false);
  // Frames keep arriving while the sheet closes.
  const hasRead = useRef(false);
  const gtin = parseBarcode(useWatch({ control, name: "barcode" }))?.[0] ?? null;
  const foodWithBarcode = useCustomFoodByBarcode(gtin).data;
  const previousGtin = food?.source === "custom" ? food.gtin : null;

  function openCamera() {
    hasRead.current = false;
    setIsScanning(true);
  }

  function handleRead([scannedGtin]: Barcode) {
    if (hasRead.current) return;
    hasRead.current = true;
    haptics.playSuccess();
    setIsScanning(false);
    onScan(scannedGtin);
  }

  return (
    <>
      <FormField
        control={control}
        name="barcode"
        label="Barcode"
        placeholder="Optional"
        inputMode="numeric"
        accessory={
          <IconButton
            icon="barcode-scan"
            label="Scan the barcode"
            color="primary"
            onPress={openCamera}
          />
        }
      />
      {foodWithBarcode && foodWithBarcode.id !== food?.id && (
        <Notice
          tone="warning"
          message={`Your food “${foodWithBarcode.name}” already has this barcode. Saving moves it here.`}
        />
      )}
      {gtin && previousGtin && gtin !== previousGtin && (
        <Notice tone="primary" message={`This replaces the barcode ${previousGtin}.`} />
      )}
      {isScanning && (
        <Sheet title="Scan the barcode" onClose={() => setIsScanning(false)}>
          <CameraPanel onRead={handleRead} />
        </Sheet>
      )}
    </>
  );
}
