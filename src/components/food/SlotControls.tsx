import { StyleSheet } from "react-native";
import type { MealSlot } from "@/domain/meals";
import { SPACING } from "@/theme/tokens";
import { Button } from "../buttons/Button";
import { DateButton } from "../forms/DateButton";
import { Row } from "../layout/Row";
import { useIsLineShort } from "../typography/useIsLineShort";
import { MealPicker } from "./MealPicker";

export interface SlotControlsProps {
  slot: MealSlot;
  onChange: (slot: MealSlot) => void;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  onSubmit: () => void;
}

/** The meal picker, above the date button and the primary action. */
export function SlotControls({
  slot,
  onChange,
  submitLabel,
  isSubmitDisabled,
  onSubmit,
}: SlotControlsProps) {
  return (
    <>
      <MealPicker meal={slot.meal} onChange={(meal) => onChange({ ...slot, meal })} />
      <Row wraps style={[styles.actions, useIsLineShort() && styles.stacked]}>
        <DateButton date={slot.date} onChange={(date) => onChange({ ...slot, date })} />
        <Button
          label={submitLabel}
          disabled={isSubmitDisabled}
          onPress={onSubmit}
          style={styles.submit}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { rowGap: SPACING.sm, marginTop: SPACING.xs },
  stacked: { flexDirection: "column", flexWrap: "nowrap", alignItems: "stretch" },
  submit: { flexGrow: 1 },
});
