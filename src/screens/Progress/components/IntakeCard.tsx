import { useState } from "react";
import { View } from "react-native";
import { Path, Rect } from "react-native-svg";
import { ChartFrame, type ChartScale } from "@/components/charts/ChartFrame";
import { SegmentedControl } from "@/components/forms/SegmentedControl";
import { Card } from "@/components/layout/Card";
import { AppText } from "@/components/typography/AppText";
import { formatDay, formatRelativeDay, listDays, shiftDay } from "@/domain/dates";
import type { DayTotals } from "@/domain/dayTotals";
import { formatNumber } from "@/domain/format";
import { findGoalsOnDay } from "@/domain/goals";
import { clampToRange } from "@/domain/numbers";
import { createAxisTicks } from "@/domain/progress/axisTicks";
import { calculateMean } from "@/domain/progress/statistics";
import { useToday } from "@/hooks/useToday";
import { useGoalHistory } from "@/queries/goals";
import { useTheme } from "@/theme/ThemeContext";

const DAY_COUNT = 28;
const BAR_WIDTH_SHARE = 0.62;
const NUTRIENT_OPTIONS = [
  { label: "Calories", value: "kcal" },
  { label: "Protein", value: "protein" },
] as const;

/** Four weeks of daily energy or protein as bars, with each day's goal as a dashed line. */
export function IntakeCard({ dayTotals }: { dayTotals: DayTotals[] }) {
  const { colors } = useTheme();
  const today = useToday();
  const goalHistory = useGoalHistory();
  const [nutrient, setNutrient] = useState<"kcal" | "protein">("kcal");
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const firstDay = shiftDay(today, 1 - DAY_COUNT);
  const days = listDays({ firstDay, lastDay: today }).map((date) => ({
    date,
    value: dayTotals.find((totals) => totals.date === date)?.[nutrient] ?? null,
    goal: findGoalsOnDay(goalHistory, date)[nutrient],
  }));
  if (days.every(({ value }) => value === null)) return null;

  // Today is still incomplete, so it is left out of the average.
  const pastValues = days.slice(0, -1).flatMap(({ value }) => value ?? []);
  const average = pastValues.length > 0 ? calculateMean(pastValues) : null;
  const defaultDay = average === null ? days.at(-1) : undefined;
  const selectedDay = selectedIndex === null ? defaultDay : days[selectedIndex];
  const unit = nutrient === "kcal" ? "kcal" : "g protein";
  const goalText = `${formatNumber((selectedDay ?? days.at(-1))?.goal ?? null)} ${unit}`;
  const max = Math.max(...days.map(({ value, goal }) => Math.max(value ?? 0, goal)));

  const renderPlot = ({ toX, toY, plotWidth }: ChartScale) => {
    const barWidth = (plotWidth / DAY_COUNT) * BAR_WIDTH_SHARE;
    const goalSteps = days.map(
      ({ goal }, index) => `${toX(index / DAY_COUNT)} ${toY(goal)}H${toX((index + 1) / DAY_COUNT)}`,
    );
    return (
      <>
        {days.map(({ date, value, goal }, index) => (
          <Rect
            key={date}
            x={toX((index + 0.5) / DAY_COUNT) - barWidth / 2}
            y={toY(value ?? 0)}
            width={barWidth}
            height={toY(0) - toY(value ?? 0)}
            rx={barWidth / 2}
            fill={
              nutrient === "kcal" && (value ?? 0) > goal * 1.1 ? colors.warning : colors.primary
            }
            opacity={selectedDay && selectedDay.date !== date ? 0.35 : 1}
          />
        ))}
        <Path
          d={`M${goalSteps.join("L")}`}
          fill="none"
          stroke={colors.text}
          strokeWidth={1.2}
          strokeDasharray={[4, 4]}
        />
      </>
    );
  };

  return (
    <Card>
      <View accessible aria-live="polite">
        <AppText variant="caption" color="secondaryText">
          {selectedDay ? formatRelativeDay(selectedDay.date, today) : "Daily average, last 4 weeks"}
        </AppText>
        <AppText variant="figure">
          {formatNumber(selectedDay ? selectedDay.value : average)}
          <AppText color="secondaryText"> / {goalText}</AppText>
        </AppText>
      </View>
      <ChartFrame
        label={`Daily chart of the last 4 weeks: an average of ${formatNumber(average)} against a goal of ${goalText}`}
        height={120}
        yTicks={createAxisTicks({ min: 0, max }, 10)}
        xLabels={[0, 9, 18, 27].map((offset) => formatDay(shiftDay(firstDay, offset), "MMM d"))}
        onTouch={(fraction) =>
          setSelectedIndex(
            clampToRange(Math.floor(fraction * DAY_COUNT), { min: 0, max: DAY_COUNT - 1 }),
          )
        }
        renderPlot={renderPlot}
      />
      <SegmentedControl
        label="Nutrient"
        options={NUTRIENT_OPTIONS}
        value={nutrient}
        onChange={(newNutrient) => {
          setNutrient(newNutrient);
          setSelectedIndex(null);
        }}
      />
    </Card>
  );
}
