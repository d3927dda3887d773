import { StyleSheet, View } from "react-native";
import { Circle, Line, Path } from "react-native-svg";
import { ChartFrame, type ChartScale } from "@/components/charts/ChartFrame";
import { AppText } from "@/components/typography/AppText";
import {
  countDaysBetween,
  formatDay,
  shiftDay,
  toDayNumber,
  type DayKey,
  type DayRange,
} from "@/domain/dates";
import { formatCount } from "@/domain/format";
import { createAxisTicks } from "@/domain/progress/axisTicks";
import type { TrendPoint } from "@/domain/progress/trendWeight";
import { convertFromKg, formatWeight } from "@/domain/weight";
import { useFlags } from "@/queries/flags";
import { useTheme } from "@/theme/ThemeContext";

const CHART_HEIGHT = 156;
const DENSE_POINT_COUNT = 200;

interface WeightChartProps {
  points: TrendPoint[];
  range: DayRange;
  selectedPoint: TrendPoint | undefined;
  onSelect: (date: DayKey) => void;
}

/** The logged weights as dots, under the trend line. A touch selects the nearest weight. */
export function WeightChart({ points, range, selectedPoint, onSelect }: WeightChartProps) {
  const { colors } = useTheme();
  const { weightUnit } = useFlags();
  const [firstPoint, lastPoint] = [points[0], points.at(-1)];
  if (!firstPoint || !lastPoint) {
    return (
      <View style={styles.empty}>
        <AppText color="secondaryText" align="center">
          No weights in this range
        </AppText>
      </View>
    );
  }

  const dayCount = countDaysBetween(range.firstDay, range.lastDay);
  const firstDayNumber = toDayNumber(range.firstDay);
  const toFraction = (point: TrendPoint) => (point.dayNumber - firstDayNumber) / dayCount;
  const values = points
    .flatMap(({ kg, trendKg }) => [kg, trendKg])
    .map((kg) => convertFromKg(kg, weightUnit));
  const yTicks = createAxisTicks(
    { min: Math.min(...values) - 0.1, max: Math.max(...values) + 0.1 },
    0.5,
  );
  const xLabels = [0, 1, 2, 3].map((index) =>
    formatDay(
      shiftDay(range.firstDay, Math.round((dayCount * index) / 3)),
      dayCount > 365 ? "MMM ’yy" : "MMM d",
    ),
  );

  function selectNearest(fraction: number) {
    const getDistance = (point: TrendPoint) => Math.abs(toFraction(point) - fraction);
    onSelect(
      points.reduce((best, point) => (getDistance(point) < getDistance(best) ? point : best)).date,
    );
  }

  const renderPlot = ({ toX, toY }: ChartScale) => {
    const locate = (point: TrendPoint, kg: number) => ({
      cx: toX(toFraction(point)),
      cy: toY(convertFromKg(kg, weightUnit)),
    });
    const formatPosition = ({ cx, cy }: { cx: number; cy: number }) =>
      `${cx.toFixed(1)} ${cy.toFixed(1)}`;
    const marker = selectedPoint
      ? locate(selectedPoint, selectedPoint.kg)
      : locate(lastPoint, lastPoint.trendKg);
    return (
      <>
        {/* All dots are one path of short round strokes, so thousands of them stay cheap. */}
        <Path
          d={points.map((point) => `M${formatPosition(locate(point, point.kg))}h0.01`).join("")}
          stroke={colors.secondaryText}
          strokeOpacity={0.45}
          strokeWidth={points.length > DENSE_POINT_COUNT ? 2 : 4.5}
          strokeLinecap="round"
        />
        <Path
          d={`M${points.map((point) => formatPosition(locate(point, point.trendKg))).join("L")}`}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {selectedPoint && (
          <Line
            x1={marker.cx}
            x2={marker.cx}
            y1={0}
            y2="100%"
            stroke={colors.secondaryText}
            strokeDasharray={[3, 3]}
          />
        )}
        <Circle
          {...marker}
          r={5.5}
          fill={selectedPoint ? colors.text : colors.primary}
          stroke={colors.card}
          strokeWidth={2}
        />
      </>
    );
  };

  const label = `Weight chart, ${formatCount(points.length, "weight")}, from ${formatWeight(firstPoint.kg, weightUnit)} on ${formatDay(firstPoint.date, "MMMM d, yyyy")} to ${formatWeight(lastPoint.kg, weightUnit)} on ${formatDay(lastPoint.date, "MMMM d, yyyy")}`;
  return (
    <ChartFrame
      label={label}
      height={CHART_HEIGHT}
      yTicks={yTicks}
      xLabels={xLabels}
      onTouch={selectNearest}
      renderPlot={renderPlot}
    />
  );
}

const styles = StyleSheet.create({
  empty: { height: CHART_HEIGHT + 19, justifyContent: "center" },
});
