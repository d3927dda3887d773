import type { MealSlot } from "@/domain/meals";
import { DateSubmitRow, type SubmitProps } from "../forms/DateSubmitRow";
import { MealPicker } from "./MealPicker";

export interface SlotControlsProps extends SubmitProps {
  slot: MealSlot;
  onChange: (slot: MealSlot) => void;
}

/** The meal picker, above the date button and the primary action. */
export function SlotControls({ slot, onChange, ...submitProps }: SlotControlsProps) {
  return (
    <>
      <MealPicker meal={slot.meal} onChange={(meal) => onChange({ ...slot, meal })} />
      <DateSubmitRow
        {...submitProps}
        date={slot.date}
        onChangeDate={(date) => onChange({ ...slot, date })}
      />
    </>
  );
}
