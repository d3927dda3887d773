import { View } from "react-native";
import { Card } from "@/components/layout/Card";
import { Row } from "@/components/layout/Row";
import { AppText } from "@/components/typography/AppText";
import { Strong } from "@/components/typography/Strong";
import { formatDay, isDayInRange, shiftDay, type DayKey } from "@/domain/dates";
import { formatCount, formatNumber, UNKNOWN_VALUE } from "@/domain/format";
import type { WeeklySummary } from "@/domain/progress/weeklySummary";
import { formatWeight, formatWeightChange } from "@/domain/weight";
import { useToday } from "@/hooks/useToday";
import { useFlags } from "@/queries/flags";
import { useProfile } from "@/queries/profile";
import { createThemedStyles } from "@/theme/ThemeContext";
import { RADII, SPACING } from "@/theme/tokens";

const GOAL_DIRECTIONS = { lose: -1, maintain: 0, gain: 1 };

function formatWeekTitle(week: WeeklySummary, today: DayKey): string {
  if (isDayInRange(today, week)) return "This week";
  const isRecent = week.lastDay > shiftDay(today, -300);
  return `${formatDay(week.firstDay, "MMM d")} – ${formatDay(week.lastDay, isRecent ? "MMM d" : "MMM d, yyyy")}`;
}

export function WeekCard({ week }: { week: WeeklySummary }) {
  const styles = useStyles();
  const { weightUnit } = useFlags();
  const goalDirection = GOAL_DIRECTIONS[useProfile()?.goalType ?? "maintain"];
  const title = formatWeekTitle(week, useToday());
  const average =
    week.averageKg === null ? UNKNOWN_VALUE : formatWeight(week.averageKg, weightUnit);
  const change =
    week.changeKg === null ? UNKNOWN_VALUE : formatWeightChange(week.changeKg, weightUnit);
  const isTowardGoal = (week.changeKg ?? 0) * goalDirection > 0;
  const [kcal, protein] = [formatNumber(week.averageKcal), formatNumber(week.averageProtein)];
  const onTargetCount = week.onTargetDays.filter(Boolean).length;
  const label = `${title}: average ${average}, change ${change}, ${kcal} kcal and ${protein} g protein a day, ${formatCount(onTargetCount, "day")} on target`;

  return (
    <Card accessible role="group" aria-label={label} style={styles.card}>
      <Row spreads wraps>
        <AppText weight="bold">{title}</AppText>
        <Row>
          {week.averageKg !== null && <AppText weight="bold">{average}</AppText>}
          <View style={[styles.badge, isTowardGoal && styles.towardGoal]}>
            <AppText
              variant="caption"
              weight="bold"
              color={isTowardGoal ? "primary" : "secondaryText"}
            >
              {change}
            </AppText>
          </View>
        </Row>
      </Row>
      <Row spreads wraps>
        <AppText variant="caption" color="secondaryText">
          {week.averageKcal === null ? (
            "No food logged"
          ) : (
            <>
              <Strong>{kcal}</Strong> kcal · <Strong>{protein} g</Strong> protein
            </>
          )}
        </AppText>
        <Row gap="xxs">
          {week.onTargetDays.map((isOnTarget, index) => (
            <View key={index} style={[styles.dot, isOnTarget && styles.onTarget]} />
          ))}
          <AppText variant="caption" color="secondaryText">
            {` ${onTargetCount} on target`}
          </AppText>
        </Row>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm, paddingVertical: 14, marginBottom: SPACING.md },
  badge: {
    minWidth: 46,
    alignItems: "center",
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
  towardGoal: { backgroundColor: colors.primaryTint },
  dot: { width: 7, height: 7, borderRadius: RADII.pill, backgroundColor: colors.fieldBorder },
  onTarget: { backgroundColor: colors.primary },
}));
