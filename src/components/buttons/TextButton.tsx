import { StyleSheet } from "react-native";
import { SPACING, type ColorName } from "@/theme/tokens";
import { AppText } from "../typography/AppText";
import { Touchable, type TouchableProps } from "./Touchable";

interface TextButtonProps extends Omit<TouchableProps, "children"> {
  color?: ColorName;
}

export function TextButton({ label, color = "primary", style, ...props }: TextButtonProps) {
  return (
    <Touchable {...props} label={label} style={[styles.button, style]}>
      <AppText weight="bold" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: "center", paddingHorizontal: SPACING.sm },
});
