import { useState } from "react";
import type { MealSlot } from "@/domain/meals";
import { Sheet } from "../layout/Sheet";
import { SlotControls } from "./SlotControls";

interface SlotSheetProps {
  title: string;
  initialSlot: MealSlot;
  submitLabel: string;
  onSubmit: (slot: MealSlot) => void;
  onClose: () => void;
}

/** Asks for a meal and a day. */
export function SlotSheet({ title, initialSlot, submitLabel, onSubmit, onClose }: SlotSheetProps) {
  const [slot, setSlot] = useState(initialSlot);
  return (
    <Sheet title={title} onClose={onClose}>
      <SlotControls
        slot={slot}
        onChange={setSlot}
        submitLabel={submitLabel}
        onSubmit={() => onSubmit(slot)}
      />
    </Sheet>
  );
}
