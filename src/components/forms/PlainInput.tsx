import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { use, type Ref } from "react";
import {
  Platform,
  StyleSheet,
  TextInput,
  type FocusEvent,
  type TextInputProps,
} from "react-native";
import { useTheme } from "@/theme/ThemeContext";
import { MIN_TOUCH_SIZE } from "@/theme/tokens";
import { FONT_FAMILIES, MAX_FONT_SCALE } from "@/theme/typography";
import { SheetContext } from "../layout/Sheet";

const NUMERIC_INPUT_MODES = { decimal: "decimal", integer: "numeric" } as const;

interface PlainInputProps extends TextInputProps {
  numeric?: keyof typeof NUMERIC_INPUT_MODES;
  ref?: Ref<TextInput>;
}

/** A themed text input with no frame. Inside a sheet, it lifts the sheet above the keyboard. */
export function PlainInput({ numeric, style, onFocus, ...props }: PlainInputProps) {
  const { colors, scheme } = useTheme();
  const Input = use(SheetContext)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;

  function handleFocus(event: FocusEvent) {
    // iOS applies `selectTextOnFocus` to a tap and to `focus()`, but not to `autoFocus`.
    if (Platform.OS === "ios" && numeric && props.autoFocus) {
      (event.currentTarget as TextInput).setSelection(0, props.value?.length ?? 0);
    }
    onFocus?.(event);
  }

  return (
    <Input
      inputMode={numeric && NUMERIC_INPUT_MODES[numeric]}
      selectTextOnFocus={numeric !== undefined}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      {...props}
      onFocus={handleFocus}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: 16,
    fontFamily: FONT_FAMILIES.medium,
    // The frame around the input shows the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
