import { StyleSheet, View } from "react-native";
import { formatNumber } from "@/domain/format";
import { calculateProgress } from "@/domain/goals";
import { NUTRIENT_LABELS, type Macro } from "@/domain/nutrients";
import { SPACING } from "@/theme/tokens";
import { Row } from "../layout/Row";
import { useIsScreenNarrow } from "../layout/useIsScreenNarrow";
import { AppText } from "../typography/AppText";
import { Strong } from "../typography/Strong";
import { ProgressBar } from "./ProgressBar";

interface MacroBarProps {
  macro: Macro;
  eaten: number;
  goal: number;
}

export function describeMacroProgress({ macro, eaten, goal }: MacroBarProps): string {
  return `${NUTRIENT_LABELS[macro]} ${formatNumber(eaten, 1)} of ${formatNumber(goal)} g`;
}

/** Protein is drawn larger than the other macros. */
export function MacroBar({ macro, eaten, goal }: MacroBarProps) {
  const isNarrow = useIsScreenNarrow();
  const isProtein = macro === "protein";
  return (
    <View style={styles.bar}>
      <Row spreads wraps gap="xs" style={styles.texts}>
        <AppText variant={isProtein ? "label" : "caption"} weight="semibold">
          {NUTRIENT_LABELS[macro]}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {isProtein ? (
            <AppText variant={isNarrow ? "label" : "section"} weight="bold">
              {formatNumber(eaten)}
            </AppText>
          ) : (
            <Strong>{formatNumber(eaten)}</Strong>
          )}{" "}
          / {formatNumber(goal)} g
        </AppText>
      </Row>
      <ProgressBar
        progress={calculateProgress(eaten, goal)}
        color={macro}
        height={isProtein ? 10 : 7}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: SPACING.xs }, texts: { alignItems: "baseline" } });
