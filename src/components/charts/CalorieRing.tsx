import { StyleSheet, View } from "react-native";
import { AnimatedCircularProgress } from "react-native-circular-progress";
import { useReducedMotion } from "react-native-reanimated";
import { formatNumber } from "@/domain/format";
import { calculateProgress, isOverGoal } from "@/domain/goals";
import { useTheme } from "@/theme/ThemeContext";
import { SPACING } from "@/theme/tokens";
import { useIsScreenNarrow } from "../layout/useIsScreenNarrow";
import { AppText } from "../typography/AppText";
import { Strong } from "../typography/Strong";
import { useFontScale } from "../typography/useFontScale";

const RING_SIZES = { regular: 132, narrow: 108 };
/** The ring has room to spare around its text, so it grows by this share of the text's growth. */
const RING_GROWTH_RATIO = 0.75;

export function describeKcalProgress(eaten: number, goal: number): string {
  if (goal === 0) return `${formatNumber(eaten)} kcal eaten`;
  const balance = `${formatNumber(Math.abs(goal - eaten))} ${eaten > goal ? "over" : "left"}`;
  return `${formatNumber(eaten)} of ${formatNumber(goal)} kcal, ${balance}`;
}

function getCenterTexts(eaten: number, goal: number): [figure: string, caption: string] {
  if (goal === 0) return [formatNumber(eaten), "kcal eaten"];
  if (eaten > goal) return [`+${formatNumber(eaten - goal)}`, "over"];
  return [formatNumber(goal - eaten), "kcal left"];
}

/** The day's energy against its goal, with the remainder in the center. */
export function CalorieRing({ eaten, goal }: { eaten: number; goal: number }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isNarrow = useIsScreenNarrow();
  const ringScale = 1 + RING_GROWTH_RATIO * (useFontScale() - 1);
  const isOver = isOverGoal(eaten, goal);
  const [figure, caption] = getCenterTexts(eaten, goal);
  return (
    <View style={styles.container}>
      <View>
        <AnimatedCircularProgress
          size={Math.round(ringScale * (isNarrow ? RING_SIZES.narrow : RING_SIZES.regular))}
          width={isNarrow ? 10 : 12}
          rotation={0}
          lineCap="round"
          fill={calculateProgress(eaten, goal) * 100}
          duration={isMotionReduced ? 0 : 500}
          tintColor={isOver ? colors.warning : colors.primary}
          backgroundColor={colors.fill}
        />
        <View style={[StyleSheet.absoluteFill, styles.center]}>
          <AppText variant={isNarrow ? "figure" : "title"} color={isOver ? "warning" : "text"}>
            {figure}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
        </View>
      </View>
      <AppText variant="caption" color="secondaryText">
        <Strong>{formatNumber(eaten)}</Strong> / {formatNumber(goal)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: SPACING.xs },
  center: { alignItems: "center", justifyContent: "center" },
});
