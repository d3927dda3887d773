import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "@/theme/tokens";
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
      <View style={styles.frameArea}>
        <View style={styles.frame}>
          {CORNERS.map((position, index) => (
            <View key={index} style={[styles.corner, position]} />
          ))}
        </View>
      </View>
      <View style={styles.hint}>
        <AppText
          variant="caption"
          weight="semibold"
          align="center"
          aria-live="polite"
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
    padding: SPACING.md,
    // As tall as a one-line hint and its margin, so that the frame is centered.
    paddingTop: 45,
    pointerEvents: "none",
  },
  frameArea: { flex: 1, width: "72%", maxWidth: 280, justifyContent: "center" },
  frame: { height: "84%", maxHeight: 170 },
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
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: "rgba(0, 0, 0, 0.7)",
  },
  hintText: { color: "white" },
});
