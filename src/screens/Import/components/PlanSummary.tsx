import { StyleSheet, View } from "react-native";
import { Notice } from "@/components/feedback/Notice";
import { Card } from "@/components/layout/Card";
import { Divider } from "@/components/layout/Divider";
import { Row } from "@/components/layout/Row";
import { IconTile } from "@/components/media/IconTile";
import { AppText } from "@/components/typography/AppText";
import { useIsTextLarge } from "@/components/typography/useIsTextLarge";
import { formatDay, type DayRange } from "@/domain/dates";
import { formatCount, formatNumber } from "@/domain/format";
import { getDayRange, type ImportPlan } from "@/domain/import/importPlan";
import { SPACING } from "@/theme/tokens";

function formatDayRange({ firstDay, lastDay }: DayRange): string {
  const days = firstDay === lastDay ? [firstDay] : [firstDay, lastDay];
  // No-break spaces keep each date on one line.
  return days.map((day) => formatDay(day, "MMM\u00a0d,\u00a0yyyy")).join(" – ");
}

function Count({ value, label }: { value: number; label: string }) {
  return (
    <View accessible style={styles.count}>
      <AppText variant="figure" color={value === 0 ? "secondaryText" : "text"}>
        {formatNumber(value)}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
    </View>
  );
}

export function PlanSummary({ fileName, plan }: { fileName: string; plan: ImportPlan }) {
  const { entries, weights, skippedRows, existingCount } = plan;
  const isTextLarge = useIsTextLarge();
  const range = getDayRange([...entries, ...weights]);
  return (
    <Card>
      <Row gap="md">
        {!isTextLarge && (
          <IconTile
            icon={range ? "file-check-outline" : "file-outline"}
            tone={range ? "primary" : "muted"}
          />
        )}
        <View style={styles.titles}>
          <AppText variant="section" role="heading">
            {range ? formatDayRange(range) : "Nothing new to add"}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </AppText>
        </View>
      </Row>
      <Divider />
      <Row wraps style={styles.counts}>
        <Count value={entries.length} label={entries.length === 1 ? "New entry" : "New entries"} />
        <Count value={weights.length} label={weights.length === 1 ? "New weight" : "New weights"} />
        <Count value={skippedRows.length} label="Skipped" />
      </Row>
      {existingCount > 0 && (
        <Notice
          tone="primary"
          icon="check-circle-outline"
          message={`${formatCount(existingCount, "row is", "rows are")} already in your diary.`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, gap: SPACING.xxs },
  counts: { rowGap: SPACING.sm },
  count: { flexGrow: 1, alignItems: "center" },
});
