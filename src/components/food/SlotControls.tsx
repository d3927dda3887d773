import { StyleSheet, useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import type { MealSlot } from "@/domain/meals";
import { SPACING } from "@/theme/tokens";
import { COMPACT_FONT_SCALE } from "@/theme/typography";
import { Button } from "../buttons/Button";
import { DateButton } from "../forms/DateButton";
import { Row } from "../layout/Row";
import { MealPicker } from "./MealPicker";

interface SlotControlsProps {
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
  const { fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  // With large text, the keyboard would push the quantity field off the top of a small screen.
  const showsMealPicker = !isKeyboardVisible || fontScale <= COMPACT_FONT_SCALE;
  return (
    <>
      {showsMealPicker && (
        <MealPicker meal={slot.meal} onChange={(meal) => onChange({ ...slot, meal })} />
      )}
      <Row wraps style={styles.actions}>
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
  submit: { flexGrow: 1 },
});
