import { useState, type ReactNode } from "react";
import { formatSlot, type MealSlot } from "@/domain/meals";
import { useToday } from "@/hooks/useToday";
import { SlotSheet } from "./SlotSheet";

interface SlotChooserProps {
  sheetTitle: string;
  slot: MealSlot;
  onChange: (slot: MealSlot) => void;
  renderButton: (button: { label: string; spokenLabel: string; onPress: () => void }) => ReactNode;
}

/** A button, labeled like `Lunch · Today`, that opens a sheet to change the meal and day. */
export function SlotChooser({ sheetTitle, slot, onChange, renderButton }: SlotChooserProps) {
  const [isOpen, setIsOpen] = useState(false);
  const label = formatSlot(slot, useToday());

  function chooseSlot(newSlot: MealSlot) {
    setIsOpen(false);
    onChange(newSlot);
  }

  return (
    <>
      {renderButton({
        label,
        spokenLabel: `${label}, change meal or day`,
        onPress: () => setIsOpen(true),
      })}
      {isOpen && (
        <SlotSheet
          title={sheetTitle}
          initialSlot={slot}
          submitLabel="Choose"
          onSubmit={chooseSlot}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
