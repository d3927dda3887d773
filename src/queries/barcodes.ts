import { createFoodRepo } from "@/db/repositories/foodRepo";
import type { Store } from "@/db/store";
import type { FoodAmount } from "@/domain/amount";
import type { Barcode } from "@/domain/barcodes/barcodeInput";
import { useStore } from "./StoreContext";

export interface BarcodeMiss {
  kind: "notFound" | "unavailable";
  gtin: string;
}

type BarcodeResult = { kind: "found"; match: FoodAmount } | BarcodeMiss;

async function lookUpBarcode(store: Store, gtins: Barcode): Promise<BarcodeResult> {
  const [gtin] = gtins;
  try {
    const match = await createFoodRepo(store).findFoodByBarcode(gtins);
    if (match) return { kind: "found", match };
    // The food repository hides a catalog failure, so only a direct read confirms the miss.
    const catalog = await store.catalog;
    await catalog?.findFoodByBarcode(gtins);
    return { kind: catalog ? "notFound" : "unavailable", gtin };
  } catch {
    return { kind: "unavailable", gtin };
  }
}

/** Returns a function that looks up a barcode and never rejects. */
export function useBarcodeLookup() {
  const store = useStore();
  return (gtins: Barcode) => lookUpBarcode(store, gtins);
}
