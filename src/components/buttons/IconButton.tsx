import { StyleSheet, View } from "react-native";
import { useTheme } from "@/theme/ThemeContext";
import { RADII, type ColorName } from "@/theme/tokens";
import { TONES, type Tone } from "@/theme/tones";
import { Icon, type IconName } from "../media/Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  /** Draws a filled circle of diameter `size` behind the icon. */
  tone?: Tone;
  size?: number;
  /** The icon's color when there is no `tone`. */
  color?: ColorName;
}

export function IconButton({
  icon,
  tone,
  size = 36,
  color = "text",
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable {...props} style={[styles.centered, style]}>
      {tone ? (
        <View
          style={[
            styles.centered,
            styles.circle,
            { width: size, height: size, backgroundColor: colors[TONES[tone].background] },
          ]}
        >
          <Icon name={icon} color={TONES[tone].foreground} />
        </View>
      ) : (
        <Icon name={icon} size={24} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center" },
  circle: { borderRadius: RADII.pill },
});
