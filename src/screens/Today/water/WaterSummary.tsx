import { StyleSheet, View } from "react-native";
import { ProgressBar } from "@/components/charts/ProgressBar";
import { Row } from "@/components/layout/Row";
import { Icon } from "@/components/media/Icon";
import { AppText } from "@/components/typography/AppText";
import { formatNumber } from "@/domain/format";
import { calculateProgress } from "@/domain/goals";
import { convertFromMl, formatVolume, isWaterGoalMet } from "@/domain/water";
import { useChangeAnnouncement } from "@/hooks/useAnnouncement";
import { useFlags } from "@/queries/flags";
import { SPACING } from "@/theme/tokens";

interface WaterSummaryProps {
  /** Null while the logs load or if they cannot be read. */
  totalMl: number | null;
  goalMl: number;
  /** Set on one summary only, since the card stays mounted behind the sheet. */
  announcesChanges?: boolean;
}

export function WaterSummary({ totalMl, goalMl, announcesChanges }: WaterSummaryProps) {
  const { volumeUnit } = useFlags();
  const total = formatNumber(totalMl && convertFromMl(totalMl, volumeUnit));
  const goal = formatVolume(goalMl, volumeUnit);
  const isGoalMet = isWaterGoalMet(totalMl ?? 0, goalMl, volumeUnit);
  const label = `Water, ${total} of ${goal}${isGoalMet ? ", goal reached" : ""}`;
  useChangeAnnouncement(announcesChanges && totalMl !== null ? label : undefined);
  return (
    <View accessible role="img" aria-label={label} style={styles.summary}>
      <Row gap="xs" wraps>
        <Icon name={isGoalMet ? "check-circle" : "water"} size={18} color="water" />
        <AppText weight="bold">{total}</AppText>
        <AppText variant="caption" color="secondaryText">
          / {goal}
        </AppText>
      </Row>
      <ProgressBar progress={calculateProgress(totalMl ?? 0, goalMl)} color="water" />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACING.xs } });
