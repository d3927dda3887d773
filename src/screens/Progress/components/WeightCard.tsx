import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SegmentedControl } from "@/components/forms/SegmentedControl";
import { Card } from "@/components/layout/Card";
import { Row } from "@/components/layout/Row";
import { Icon } from "@/components/media/Icon";
import { AppText } from "@/components/typography/AppText";
import { useIsTextLarge } from "@/components/typography/useIsTextLarge";
import { formatRelativeDay, shiftDay, type DayKey } from "@/domain/dates";
import type { ProgressReport } from "@/domain/progress/progressReport";
import type { TrendPoint } from "@/domain/progress/trendWeight";
import { formatWeight, formatWeightChange, formatWeightInput } from "@/domain/weight";
import { useToday } from "@/hooks/useToday";
import { useFlags } from "@/queries/flags";
import { WeightChart } from "./WeightChart";

const RANGE_OPTIONS = [
  { label: "4 weeks", value: 28 },
  { label: "12 weeks", value: 84 },
  { label: "All time", value: Infinity },
];
/** The narrowest time axis, so that a first weight has a chart too. */
const MIN_AXIS_DAY_COUNT = 6;

interface WeightCardProps {
  report: ProgressReport;
  latestPoint: TrendPoint;
}

export function WeightCard({ report: { trend, weeklyRate }, latestPoint }: WeightCardProps) {
  const today = useToday();
  const { weightUnit } = useFlags();
  const isTextLarge = useIsTextLarge();
  const [dayCount, setDayCount] = useState(84);
  const [selectedDate, setSelectedDate] = useState<DayKey | null>(null);

  const rangeStart = dayCount === Infinity ? "" : shiftDay(today, 1 - dayCount);
  const points = trend.filter(({ date }) => date >= rangeStart);
  const [firstPoint] = points;
  const latestAxisStart = shiftDay(today, -MIN_AXIS_DAY_COUNT);
  const dataStart = firstPoint?.date ?? rangeStart;
  const firstDay = dataStart < latestAxisStart ? dataStart : latestAxisStart;
  const selectedPoint = points.find(({ date }) => date === selectedDate);

  function changeRange(newDayCount: number) {
    setDayCount(newDayCount);
    setSelectedDate(null);
  }

  return (
    <Card>
      <Row spreads wraps style={styles.figures}>
        <View accessible aria-live="polite">
          <AppText variant="caption" color="secondaryText">
            {selectedPoint ? formatRelativeDay(selectedPoint.date, today) : "Trend weight"}
          </AppText>
          <AppText variant="display">
            {formatWeightInput(selectedPoint?.kg ?? latestPoint.trendKg, weightUnit)}
            <AppText color="secondaryText"> {weightUnit}</AppText>
          </AppText>
        </View>
        <View accessible style={isTextLarge ? styles.stackedChange : styles.change}>
          {!selectedPoint && firstPoint && points.length > 1 && (
            <TrendChange changeKg={latestPoint.trendKg - firstPoint.trendKg} />
          )}
          <AppText variant="caption" color="secondaryText">
            {selectedPoint && `Trend ${formatWeight(selectedPoint.trendKg, weightUnit)}`}
            {!selectedPoint &&
              weeklyRate !== null &&
              `${formatWeightChange(weeklyRate, weightUnit, 2)} ${weightUnit} a week`}
          </AppText>
        </View>
      </Row>
      <WeightChart
        points={points}
        range={{ firstDay, lastDay: today }}
        selectedPoint={selectedPoint}
        onSelect={setSelectedDate}
      />
      <SegmentedControl
        label="Chart range"
        options={RANGE_OPTIONS}
        value={dayCount}
        onChange={changeRange}
      />
    </Card>
  );
}

function TrendChange({ changeKg }: { changeKg: number }) {
  const { weightUnit } = useFlags();
  const directionIcon = changeKg > 0 ? "trending-up" : "trending-down";
  return (
    <Row gap="xs">
      <Icon
        name={Math.abs(changeKg) < 0.05 ? "trending-neutral" : directionIcon}
        size={18}
        color="primary"
      />
      <AppText weight="bold" color="primary">
        {formatWeightChange(changeKg, weightUnit)} {weightUnit}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: "flex-end" },
  change: { alignItems: "flex-end", paddingBottom: 3 },
  stackedChange: { width: "100%" },
});
