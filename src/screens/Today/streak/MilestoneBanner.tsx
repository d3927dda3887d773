import { View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { Icon } from "@/components/media/Icon";
import { IconTile } from "@/components/media/IconTile";
import { AppText } from "@/components/typography/AppText";
import { joinNumbersToUnits } from "@/components/typography/noBreakSpace";
import { useIsTextLarge } from "@/components/typography/useIsTextLarge";
import { formatCount } from "@/domain/format";
import { getNextMilestone } from "@/domain/streak";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { createThemedStyles } from "@/theme/ThemeContext";
import { FLOATING_SHADOW, RADII, SPACING } from "@/theme/tokens";

const SPARKLES = [
  { size: 12, delayMs: 300, marginTop: 14 },
  { size: 20, delayMs: 450, marginTop: -10 },
  { size: 10, delayMs: 600, marginTop: 18 },
];

export function MilestoneBanner({ dayCount }: { dayCount: number }) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const title = `${formatCount(dayCount, "day")} in a row`;
  useAnnouncement(title);
  return (
    <View style={styles.banner}>
      {!isTextLarge && <IconTile icon="fire" tone="warning" />}
      <View style={styles.texts}>
        <AppText variant="section">{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          Next up: {joinNumbersToUnits(formatCount(getNextMilestone(dayCount), "day"))}
        </AppText>
      </View>
      <View style={styles.sparkles}>
        {SPARKLES.map(({ size, delayMs, marginTop }) => (
          // Entering animations follow the system's reduced-motion setting.
          <Animated.View key={delayMs} entering={ZoomIn.delay(delayMs)} style={{ marginTop }}>
            <Icon name="star-four-points" size={size} color="carb" />
          </Animated.View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginHorizontal: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  texts: { flex: 1 },
  sparkles: { flexDirection: "row", alignItems: "center" },
}));
