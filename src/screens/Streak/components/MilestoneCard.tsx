import { StyleSheet, View } from "react-native";
import { ProgressBar } from "@/components/charts/ProgressBar";
import { Card } from "@/components/layout/Card";
import { Row } from "@/components/layout/Row";
import { Icon } from "@/components/media/Icon";
import { AppText } from "@/components/typography/AppText";
import { joinNumbersToUnits } from "@/components/typography/noBreakSpace";
import { formatCount, formatNumber } from "@/domain/format";
import { getNextMilestone } from "@/domain/streak";

export function MilestoneCard({ dayCount }: { dayCount: number }) {
  const milestone = getNextMilestone(dayCount);
  const title = `Next milestone: ${formatCount(milestone, "day")}`;
  const remainingText = `${formatNumber(milestone - dayCount)} to go`;
  return (
    <Card accessible role="group" aria-label={`${title}, ${remainingText}`}>
      <Row spreads wraps>
        <AppText variant="label">{joinNumbersToUnits(title)}</AppText>
        <AppText variant="caption" color="secondaryText">
          {remainingText}
        </AppText>
      </Row>
      <Row>
        <View style={styles.bar}>
          <ProgressBar progress={dayCount / milestone} color="warning" />
        </View>
        <Icon name="flag-variant" size={18} color="warning" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { flex: 1 } });
