import { useWindowDimensions, View } from "react-native";
import { TemplatePhoto } from "@/components/templates/TemplatePhoto";
import { useIsTextLarge } from "@/components/typography/useIsTextLarge";
import { useServices } from "@/services/ServicesContext";
import { createThemedStyles } from "@/theme/ThemeContext";
import { RADII, SPACING } from "@/theme/tokens";

/** The photographs shrink on a short screen and are omitted with large text, to leave room for the choices. */
const SHORT_WINDOW_HEIGHT = 700;

/** The first three template photographs, fanned out. Decorative. */
export function MealPhotos() {
  const styles = useStyles();
  const [left, center, right] = useServices().mealTemplates;
  const height = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 92 : 168;
  if (useIsTextLarge() || !left || !center || !right) return null;
  return (
    <View aria-hidden style={[styles.photos, { height }]}>
      <TemplatePhoto photo={left.photo} style={[styles.side, styles.left]} />
      <View style={styles.centerFrame}>
        <TemplatePhoto photo={center.photo} style={styles.center} />
      </View>
      <TemplatePhoto photo={right.photo} style={[styles.side, styles.right]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photos: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    marginVertical: "auto",
  },
  side: { height: "72%", aspectRatio: 0.85, borderRadius: RADII.card },
  left: { transform: [{ rotate: "-7deg" }] },
  right: { transform: [{ rotate: "7deg" }] },
  centerFrame: {
    zIndex: 1,
    height: "100%",
    aspectRatio: 0.84,
    marginHorizontal: -SPACING.md,
    padding: SPACING.xs,
    borderRadius: RADII.card + SPACING.xs,
    backgroundColor: colors.background,
  },
  center: { flex: 1, borderRadius: RADII.card },
}));
