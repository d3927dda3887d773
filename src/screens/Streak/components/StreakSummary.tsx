import { View } from "react-native";
import { Row } from "@/components/layout/Row";
import { Icon } from "@/components/media/Icon";
import { AppText } from "@/components/typography/AppText";
import type { DayKey } from "@/domain/dates";
import { formatCount } from "@/domain/format";
import type { CurrentStreak } from "@/domain/streak";
import { useToday } from "@/hooks/useToday";
import { createThemedStyles } from "@/theme/ThemeContext";
import { RADII, SPACING } from "@/theme/tokens";

interface StreakSummaryProps {
  current: CurrentStreak;
  bestDayCount: number;
}

function describeNextStep({ lastDay }: CurrentStreak, today: DayKey): string {
  if (lastDay === null) return "Log any food to start a streak.";
  return lastDay === today
    ? "Today counts. See you tomorrow."
    : "Log a food today to keep it going.";
}

export function StreakSummary({ current, bestDayCount }: StreakSummaryProps) {
  const styles = useStyles();
  const today = useToday();
  const currentText = formatCount(current.dayCount, "day");
  const bestText = formatCount(bestDayCount, "day");
  return (
    <View style={styles.summary}>
      <Row wraps gap="lg">
        <View style={styles.flame}>
          <Icon name="fire" size={44} color={current.dayCount > 0 ? "warning" : "secondaryText"} />
        </View>
        <View
          accessible
          role="group"
          aria-label={`Current streak, ${currentText}`}
          style={styles.growing}
        >
          <AppText variant="caption" weight="bold" color="warning">
            Current streak
          </AppText>
          <AppText variant="display">{currentText}</AppText>
        </View>
      </Row>
      <AppText>{describeNextStep(current, today)}</AppText>
      <Row
        accessible
        role="group"
        aria-label={`Best streak, ${bestText}`}
        wraps
        style={styles.best}
      >
        <Icon name="trophy-outline" size={20} color="warning" />
        <AppText variant="label" style={styles.growing}>
          Best streak
        </AppText>
        <AppText weight="bold">{bestText}</AppText>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.warningTint,
  },
  flame: { padding: 10, borderRadius: RADII.pill, backgroundColor: colors.card },
  growing: { flexGrow: 1 },
  best: { padding: SPACING.md, borderRadius: RADII.tile, backgroundColor: colors.card },
}));
