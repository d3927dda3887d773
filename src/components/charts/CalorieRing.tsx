import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AnimatedCircularProgress } from "react-native-circular-progress";
import { useReducedMotion } from "react-native-reanimated";
import { formatNumber } from "@/domain/format";
import { calculateProgress, isOverGoal } from "@/domain/goals";
import { useTheme } from "@/theme/ThemeContext";
import { SPACING } from "@/theme/tokens";
import { COMPACT_FONT_SCALE } from "@/theme/typography";
import { AppText } from "../typography/AppText";
import { Strong } from "../typography/Strong";

const RING_SIZES = { regular: 132, narrow: 112 };
const NARROW_SCREEN_WIDTH = 360;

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
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const isOver = isOverGoal(eaten, goal);
  const [figure, caption] = getCenterTexts(eaten, goal);
  return (
    <View style={styles.container}>
      <View>
        <AnimatedCircularProgress
          size={isNarrow ? RING_SIZES.narrow : RING_SIZES.regular}
          width={isNarrow ? 10 : 12}
          rotation={0}
          lineCap="round"
          fill={calculateProgress(eaten, goal) * 100}
          duration={isMotionReduced ? 0 : 500}
          tintColor={isOver ? colors.warning : colors.primary}
          backgroundColor={colors.fill}
        />
        <View style={[StyleSheet.absoluteFill, styles.center]}>
          <AppText
            variant={isNarrow ? "figure" : "title"}
            color={isOver ? "warning" : "text"}
            maxFontSizeMultiplier={1.1}
          >
            {figure}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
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
