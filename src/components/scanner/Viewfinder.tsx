import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "@/theme/tokens";
import { COMPACT_FONT_SCALE } from "@/theme/typography";
import { AppText } from "../typography/AppText";

const CORNER_SIZE = 36;
const CORNER_STROKE = 4;
const CORNERS = [
  { top: 0, left: 0, transform: [{ rotate: "0deg" }] },
  { top: 0, right: 0, transform: [{ rotate: "90deg" }] },
  { bottom: 0, right: 0, transform: [{ rotate: "180deg" }] },
  { bottom: 0, left: 0, transform: [{ rotate: "270deg" }] },
];

/** The aiming frame over the camera image, with a line of guidance at the bottom. */
export function Viewfinder({ hint }: { hint: string }) {
  return (
    <View style={styles.overlay}>
      <View style={styles.frame}>
        {CORNERS.map((position, index) => (
          <View key={index} style={[styles.corner, position]} />
        ))}
      </View>
      <View style={styles.hint}>
        <AppText
          variant="caption"
          weight="semibold"
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.hintText}
        >
          {hint}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    pointerEvents: "none",
  },
  frame: { width: "68%", maxWidth: 280, height: "52%", maxHeight: 170 },
  corner: {
    position: "absolute",
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderColor: "white",
    borderTopWidth: CORNER_STROKE,
    borderLeftWidth: CORNER_STROKE,
    borderTopLeftRadius: RADII.card,
  },
  hint: {
    position: "absolute",
    bottom: SPACING.md,
    maxWidth: "92%",
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: "rgba(0, 0, 0, 0.7)",
  },
  hintText: { color: "white" },
});
