import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { Touchable } from "@/components/buttons/Touchable";
import { AppText } from "@/components/typography/AppText";
import { formatDay, getWeekRange, listDays, type DayKey } from "@/domain/dates";
import { formatNumber } from "@/domain/format";
import { calculateProgress, isOverGoal } from "@/domain/goals";
import { useToday } from "@/hooks/useToday";
import { useDayTotals } from "@/queries/entries";
import { useGoals } from "@/queries/goals";
import { useTheme } from "@/theme/ThemeContext";
import { SPACING } from "@/theme/tokens";
import { COMPACT_FONT_SCALE } from "@/theme/typography";

const RING_SIZE = 36;
const RING_WIDTH = 3;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - RING_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface WeekStripProps {
  date: DayKey;
  onSelect: (date: DayKey) => void;
}

export function WeekStrip({ date, onSelect }: WeekStripProps) {
  const week = getWeekRange(date);
  const { data: dayTotals } = useDayTotals(week);
  return (
    <View style={styles.strip}>
      {listDays(week).map((day) => (
        <DayRing
          key={day}
          day={day}
          kcal={dayTotals?.find((totals) => totals.date === day)?.kcal ?? 0}
          isSelected={day === date}
          onPress={() => onSelect(day)}
        />
      ))}
    </View>
  );
}

interface DayRingProps {
  day: DayKey;
  kcal: number;
  isSelected: boolean;
  onPress: () => void;
}

/** Seven of these share one line, so their text is limited. The calendar shows it at full size. */
function DayRing({ day, kcal, isSelected, onPress }: DayRingProps) {
  const { colors } = useTheme();
  const isFuture = day > useToday();
  const { kcal: kcalGoal } = useGoals(day);
  const progress = calculateProgress(kcal, kcalGoal);
  const ring = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: RING_WIDTH, fill: "none" };
  const label = `${formatDay(day, "EEEE, MMMM d")}, ${formatNumber(kcal)} kcal${isSelected ? ", selected" : ""}`;
  return (
    <Touchable label={label} disabled={isFuture} onPress={onPress} style={styles.day}>
      <AppText
        variant="micro"
        weight={isSelected ? "extraBold" : "semibold"}
        color={isSelected ? "primary" : "secondaryText"}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {formatDay(day, "EEEEE")}
      </AppText>
      <View>
        {/* Rotated so that the arc starts at the top. */}
        <View style={styles.rotated}>
          <Svg width={RING_SIZE} height={RING_SIZE}>
            <Circle {...ring} stroke={colors.border} />
            {progress > 0 && (
              <Circle
                {...ring}
                stroke={isOverGoal(kcal, kcalGoal) ? colors.warning : colors.primary}
                strokeLinecap="round"
                strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
              />
            )}
            {isSelected && (
              <Circle cx={CENTER} cy={CENTER} r={RADIUS - 3.5} fill={colors.primary} />
            )}
          </Svg>
        </View>
        <View style={[StyleSheet.absoluteFill, styles.number]}>
          <AppText
            variant="caption"
            weight="bold"
            color={isSelected ? "onPrimary" : "text"}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {formatDay(day, "d")}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", marginHorizontal: -10 },
  day: { flex: 1, alignItems: "center", gap: SPACING.xxs },
  rotated: { transform: [{ rotate: "-90deg" }] },
  number: { alignItems: "center", justifyContent: "center" },
});
