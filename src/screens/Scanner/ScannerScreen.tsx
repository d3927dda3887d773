import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { TextButton } from "@/components/buttons/TextButton";
import { AmountSheet } from "@/components/food/AmountSheet";
import { SlotTitle } from "@/components/food/SlotTitle";
import { FoodPicker } from "@/components/ingredients/FoodPicker";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { CameraPanel } from "@/components/scanner/CameraPanel";
import type { FoodAmount } from "@/domain/amount";
import type { Food } from "@/domain/food";
import { useOvernightReset } from "@/hooks/useOvernightReset";
import { useReturnToToday } from "@/hooks/useReturnToToday";
import type { RootScreenProps } from "@/navigation/routes";
import type { BarcodeMiss } from "@/queries/barcodes";
import { useServices } from "@/services/ServicesContext";
import { BarcodeEntrySheet } from "./components/BarcodeEntrySheet";
import { BarcodeMissSheet } from "./components/BarcodeMissSheet";
import { ScannedList } from "./components/ScannedList";
import { ScannerFooter } from "./components/ScannerFooter";
import { useBarcodeReader } from "./hooks/useBarcodeReader";
import { useScannedEntries, type ScannedEntry } from "./hooks/useScannedEntries";

/** What covers the camera. */
type Overlay =
  | BarcodeMiss
  | { kind: "barcodeEntry" }
  | { kind: "amount"; entry: ScannedEntry }
  | { kind: "foodPicker"; gtin: string; text: string };

export function ScannerScreen({ navigation, route }: RootScreenProps<"Scanner">) {
  const { slot } = route.params;
  const { haptics } = useServices();
  const isFocused = useIsFocused();
  const returnToToday = useReturnToToday();
  const [keepsScanning, setKeepsScanning] = useState(false);
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const scanned = useScannedEntries(slot);
  useOvernightReset(slot, (currentSlot) => {
    navigation.setParams({ slot: currentSlot });
    scanned.clearList();
  });
  const reader = useBarcodeReader({
    isPaused: overlay !== null,
    onMatch: keepsScanning ? scanned.addProduct : openFoodDetail,
    onMiss(miss) {
      haptics.playTap();
      setOverlay(miss);
    },
  });
  const closeOverlay = () => setOverlay(null);

  function openFoodDetail(match: FoodAmount) {
    haptics.playSuccess();
    navigation.navigate("FoodDetail", { ...match, slot, focusesAmount: true });
  }

  function openSearch() {
    closeOverlay();
    // Replaces this screen unless Add Food is already below it.
    navigation.popTo("AddFood", { slot });
  }

  function openFoodEditor(gtin: string, food?: Food) {
    closeOverlay();
    reader.releaseBarcode(gtin);
    // Without a slot the editor returns to the camera, where the next read logs the new food.
    navigation.navigate("FoodEditor", { food, gtin, slot: keepsScanning ? undefined : slot });
  }

  if (overlay?.kind === "foodPicker") {
    return (
      <FoodPicker
        title="Which food is it?"
        placeholder="Search foods"
        text={overlay.text}
        onChangeText={(text) => setOverlay({ ...overlay, text })}
        isEligible={(food) => food.source !== "recipe"}
        onSelect={({ choice }) => openFoodEditor(overlay.gtin, choice.food)}
        onClose={closeOverlay}
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          isModal
          title={
            // The key closes the title's sheet when a read opens another screen.
            <SlotTitle
              key={String(isFocused)}
              slot={slot}
              onChange={(newSlot) => navigation.setParams({ slot: newSlot })}
            />
          }
        />
      }
      footer={
        <ScannerFooter
          entries={scanned.entries}
          keepsScanning={keepsScanning}
          onChangeMode={setKeepsScanning}
          onUndo={scanned.removeEntry}
          onTypeBarcode={() => setOverlay({ kind: "barcodeEntry" })}
          onDone={() => returnToToday(slot.date)}
        />
      }
    >
      <CameraPanel
        isActive={isFocused}
        isExpanded={scanned.entries.length === 0}
        hint={reader.isLookingUp ? "Looking it up…" : scanned.hint}
        onRead={reader.handleRead}
        fallbackAction={<TextButton label="Search by name" onPress={openSearch} />}
      />
      {keepsScanning && (
        <ScannedList
          entries={scanned.entries}
          slot={slot}
          onAdjust={(entry) => setOverlay({ kind: "amount", entry })}
          onRemove={scanned.removeEntry}
        />
      )}

      {overlay?.kind === "barcodeEntry" && (
        <BarcodeEntrySheet
          onSubmit={(barcode) => {
            closeOverlay();
            void reader.submitBarcode(barcode);
          }}
          onClose={closeOverlay}
        />
      )}
      {(overlay?.kind === "notFound" || overlay?.kind === "unavailable") && (
        <BarcodeMissSheet
          miss={overlay}
          onCreate={() => openFoodEditor(overlay.gtin)}
          onSearch={openSearch}
          onAttach={() => setOverlay({ kind: "foodPicker", gtin: overlay.gtin, text: "" })}
          onClose={closeOverlay}
        />
      )}
      {overlay?.kind === "amount" && (
        <AmountSheet
          draft={overlay.entry}
          submitLabel="Save"
          onSubmit={(amount) => {
            closeOverlay();
            scanned.changeAmount(overlay.entry, amount);
          }}
          onClose={closeOverlay}
        />
      )}
    </Screen>
  );
}
