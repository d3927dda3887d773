import { useId, useRef } from "react";
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { MIN_TOUCH_SIZE } from "@/theme/tokens";
import { isStrayTap } from "./isStrayTap";

const DOUBLE_TAP_WINDOW_MS = 500;

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  /** The spoken name. */
  label: string;
  onPress: () => void;
  /** For a control that writes and stays on screen. */
  ignoresDoubleTap?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a spoken name, a pressed state and a minimum target size. */
export function Touchable({
  label,
  onPress,
  ignoresDoubleTap,
  role = "button",
  disabled,
  style,
  ...props
}: TouchableProps) {
  const controlId = useId();
  const lastPressTime = useRef(-Infinity);

  function handlePress(event?: GestureResponderEvent) {
    // A press by a screen reader or a keyboard has no touch.
    const touch = event?.nativeEvent?.changedTouches?.[0];
    if (touch && isStrayTap(touch, controlId)) return;
    const time = performance.now();
    if (ignoresDoubleTap && time - lastPressTime.current < DOUBLE_TAP_WINDOW_MS) return;
    lastPressTime.current = time;
    onPress();
  }

  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
});
