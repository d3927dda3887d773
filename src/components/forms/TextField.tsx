import { useState, type ReactNode, type Ref } from "react";
import {
  StyleSheet,
  View,
  type StyleProp,
  type TextInput,
  type TextInputProps,
  type ViewStyle,
} from "react-native";
import { SPACING } from "@/theme/tokens";
import { AppText } from "../typography/AppText";
import { FieldError } from "./FieldError";
import { FieldFrame } from "./FieldFrame";
import { PlainInput } from "./PlainInput";

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
  label: string;
  /** Shown after the text, such as `g`. */
  unit?: string;
  error?: string;
  /** Shows a number keypad and selects the text on focus. */
  numeric?: "decimal" | "integer";
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  unit,
  error,
  numeric,
  accessory,
  style,
  onBlur,
  onFocus,
  ...props
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <AppText variant="caption" weight="semibold" color="secondaryText" aria-hidden>
        {label}
      </AppText>
      <FieldFrame isFocused={isFocused} hasError={Boolean(error)}>
        <PlainInput
          aria-label={label}
          numeric={numeric}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {unit ? (
          <AppText color="secondaryText" style={styles.unit}>
            {unit}
          </AppText>
        ) : null}
        {accessory}
      </FieldFrame>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  unit: { flexShrink: 0, paddingRight: SPACING.sm },
});
