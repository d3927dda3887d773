import { View } from "react-native";
import { CATEGORY_ICONS } from "@/components/food/foodIcons";
import { Icon, type IconName } from "@/components/media/Icon";
import type { EntryDraft } from "@/domain/entry";
import { createThemedStyles } from "@/theme/ThemeContext";
import { FLOATING_SHADOW, RADII, SPACING, type ColorName } from "@/theme/tokens";

/** One for each icon that fits on the plate. */
const ICON_COLORS: ColorName[] = ["fat", "protein", "carb", "warning"];
const DEFAULT_ICONS: IconName[] = ["food-drumstick", "leaf", "barley"];

/** Stands in for a photograph: a laid table, with the icons of the meal's foods on the plate. */
export function PlateIllustration({ drafts }: { drafts: readonly EntryDraft[] }) {
  const styles = useStyles();
  const foodIcons = new Set(
    drafts.flatMap(({ food }) => (food ? [CATEGORY_ICONS[food.category]] : [])),
  );
  const icons = foodIcons.size > 0 ? [...foodIcons].slice(0, ICON_COLORS.length) : DEFAULT_ICONS;
  return (
    <View aria-hidden style={styles.table}>
      <View style={styles.cutlery}>
        <Icon name="silverware-fork" size={64} color="primary" />
      </View>
      <View style={styles.plate}>
        <View style={styles.well}>
          {icons.map((icon, index) => (
            <Icon
              key={icon}
              name={icon}
              size={icons.length > 1 ? 34 : 56}
              color={ICON_COLORS[index]}
            />
          ))}
        </View>
      </View>
      <View style={styles.cutlery}>
        <Icon name="silverware-spoon" size={64} color="primary" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: {
    height: 168,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.card,
    backgroundColor: colors.primaryTint,
  },
  // The glyphs are drawn diagonally.
  cutlery: { opacity: 0.5, transform: [{ rotate: "-45deg" }] },
  plate: {
    width: 140,
    height: 140,
    padding: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  well: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
}));
