import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import type { FoodAmount } from "@/domain/amount";
import type { Barcode } from "@/domain/barcodes/barcodeInput";
import { createScanLatch } from "@/domain/barcodes/scanLatch";
import { useBarcodeLookup, type BarcodeMiss } from "@/queries/barcodes";
import { useServices } from "@/services/ServicesContext";

interface BarcodeReaderOptions {
  /** Ignores the camera, such as while a sheet covers it. */
  isPaused: boolean;
  onMatch: (match: FoodAmount) => void;
  onMiss: (miss: BarcodeMiss) => void;
}

/** Turns the camera's stream of reads into one result for each barcode that comes into view. */
export function useBarcodeReader({ isPaused, onMatch, onMiss }: BarcodeReaderOptions) {
  const { clock } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const lookUpBarcode = useBarcodeLookup();
  const [latch] = useState(() => createScanLatch(() => clock.getNow()));
  const [isLookingUp, setIsLookingUp] = useState(false);
  // A ref, because several frames can arrive before the next render.
  const hasPendingLookup = useRef(false);
  const lastMatchedGtin = useRef<string | null>(null);

  // No read renews the latch while another screen is open, and the product may still be in view.
  useEffect(() => {
    if (isFocused && lastMatchedGtin.current) latch.latchBarcode(lastMatchedGtin.current);
  }, [isFocused, latch]);

  async function submitBarcode(barcode: Barcode) {
    if (hasPendingLookup.current) return;
    hasPendingLookup.current = true;
    setIsLookingUp(true);
    const result = await lookUpBarcode(barcode);
    const [gtin] = barcode;
    latch.latchBarcode(gtin);
    lastMatchedGtin.current = result.kind === "found" ? gtin : null;
    hasPendingLookup.current = false;
    setIsLookingUp(false);

    if (!navigation.isFocused()) return;
    if (result.kind === "found") onMatch(result.match);
    else onMiss(result);
  }

  function handleRead(barcode: Barcode) {
    if (!latch.renewIfLatched(barcode[0]) && !isPaused) void submitBarcode(barcode);
  }

  return { isLookingUp, handleRead, submitBarcode, releaseBarcode: latch.releaseBarcode };
}
