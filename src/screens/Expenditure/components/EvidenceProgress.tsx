import { StyleSheet, View } from "react-native";
import { ProgressBar } from "@/components/charts/ProgressBar";
import { Card } from "@/components/layout/Card";
import { ListRow } from "@/components/layout/ListRow";
import { Row } from "@/components/layout/Row";
import { AppText } from "@/components/typography/AppText";
import { Strong } from "@/components/typography/Strong";
import { formatCount } from "@/domain/format";
import { calculateProgress } from "@/domain/goals";
import { describeMissingEvidence } from "@/domain/progress/describeMissingEvidence";
import {
  MIN_COMPLETE_DAY_COUNT,
  MIN_WEIGHT_SPAN_DAY_COUNT,
  type ExpenditureEvidence,
} from "@/domain/progress/expenditure";
import { SPACING } from "@/theme/tokens";

export function EvidenceProgress({ evidence }: { evidence: ExpenditureEvidence }) {
  const requirements = [
    {
      title: "Fully logged days",
      count: evidence.completeDayCount,
      minCount: MIN_COMPLETE_DAY_COUNT,
    },
    {
      title: "Days between weights",
      count: evidence.weightSpanDayCount,
      minCount: MIN_WEIGHT_SPAN_DAY_COUNT,
    },
  ];
  return (
    <Card style={styles.card}>
      <ListRow
        icon="fire"
        tone="warning"
        title="Learning what you burn"
        subtitle={describeMissingEvidence(evidence)}
      />
      {requirements.map(({ title, count, minCount }) => (
        <View
          key={title}
          accessible
          role="img"
          aria-label={`${title}: ${count} of ${minCount}`}
          style={styles.requirement}
        >
          <Row spreads wraps>
            <AppText variant="label">{title}</AppText>
            <AppText variant="caption" color="secondaryText">
              <Strong>{Math.min(count, minCount)}</Strong> / {minCount}
            </AppText>
          </Row>
          <ProgressBar progress={calculateProgress(count, minCount)} color="primary" />
        </View>
      ))}
      {evidence.partialDayCount > 0 && (
        <AppText variant="caption" color="secondaryText">
          Not counted: {formatCount(evidence.partialDayCount, "partly logged day")}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  requirement: { gap: SPACING.xs },
});
