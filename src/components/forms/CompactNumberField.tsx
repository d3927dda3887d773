import { useState } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/theme/tokens";
import { FONT_FAMILIES } from "@/theme/typography";
import { AppText } from "../typography/AppText";
import { FieldFrame } from "./FieldFrame";
import { PlainInput } from "./PlainInput";

interface CompactNumberFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  /** The spoken name. */
  label: string;
  unit: string;
  numeric?: "decimal" | "integer";
}

/** A number field for a `FieldRow`, which shows the label and the error. */
export function CompactNumberField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  unit,
  numeric = "integer",
}: CompactNumberFieldProps<Input, Output>) {
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { invalid },
  } = useController({ control, name });
  return (
    <FieldFrame isFocused={isFocused} hasError={invalid} style={styles.frame}>
      <PlainInput
        ref={ref}
        aria-label={label}
        accessibilityHint={unit}
        numeric={numeric}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      <AppText variant="caption" color="secondaryText" aria-hidden style={styles.unit}>
        {unit}
      </AppText>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.md,
    borderRadius: RADII.tile,
  },
  // A width of 0 keeps the text's length out of the row's layout.
  input: { width: 0, fontSize: 17, fontFamily: FONT_FAMILIES.bold },
  unit: { flexShrink: 0 },
});
