import { useState } from "react";
import type { MealSlot } from "@/domain/meals";
import { Sheet } from "../layout/Sheet";
import { AppText } from "../typography/AppText";
import { SlotControls } from "./SlotControls";

interface SlotSheetProps {
  title: string;
  initialSlot: MealSlot;
  /** The slot that the entries are in, which cannot be chosen. */
  sourceSlot?: MealSlot;
  submitLabel: string;
  onSubmit: (slot: MealSlot) => void;
  onClose: () => void;
}

/** Asks for a meal and a day. */
export function SlotSheet({
  title,
  initialSlot,
  sourceSlot,
  submitLabel,
  onSubmit,
  onClose,
}: SlotSheetProps) {
  const [slot, setSlot] = useState(initialSlot);
  return (
    <Sheet title={title} onClose={onClose}>
      {sourceSlot && <AppText color="secondaryText">Choose another meal or day.</AppText>}
      <SlotControls
        slot={slot}
        onChange={setSlot}
        submitLabel={submitLabel}
        isSubmitDisabled={slot.date === sourceSlot?.date && slot.meal === sourceSlot.meal}
        onSubmit={() => onSubmit(slot)}
      />
    </Sheet>
  );
}
