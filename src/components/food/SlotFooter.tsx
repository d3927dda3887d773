import { useState } from "react";
import { formatSlot, type MealSlot } from "@/domain/meals";
import { useToday } from "@/hooks/useToday";
import { Button } from "../buttons/Button";
import { useIsLineShort } from "../typography/useIsLineShort";
import { SlotControls, type SlotControlsProps } from "./SlotControls";
import { SlotSheet } from "./SlotSheet";

/** `SlotControls` for a screen's footer. Large text would fill the screen, so it gets a button. */
export function SlotFooter(props: SlotControlsProps) {
  const { slot, onChange, submitLabel, isSubmitDisabled, onSubmit } = props;
  const [isOpen, setIsOpen] = useState(false);
  const label = formatSlot(slot, useToday());
  const isLineShort = useIsLineShort();
  if (!isLineShort) return <SlotControls {...props} />;

  function chooseSlot(newSlot: MealSlot) {
    setIsOpen(false);
    onChange(newSlot);
  }

  return (
    <>
      <Button
        variant="neutral"
        icon="calendar-blank-outline"
        label={label}
        spokenLabel={`${label}, change meal or day`}
        onPress={() => setIsOpen(true)}
      />
      <Button label={submitLabel} disabled={isSubmitDisabled} onPress={onSubmit} />
      {isOpen && (
        <SlotSheet
          title="Meal and day"
          initialSlot={slot}
          submitLabel="Choose"
          onSubmit={chooseSlot}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
