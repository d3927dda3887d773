import { addMonths, endOfMonth, startOfMonth } from "date-fns";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  formatDay,
  getWeekRange,
  listDays,
  parseDayKey,
  toDayKey,
  type DayKey,
} from "@/domain/dates";
import { findGoalsOnDay, isOnTarget } from "@/domain/goals";
import { useChangeAnnouncement } from "@/hooks/useAnnouncement";
import { useToday } from "@/hooks/useToday";
import { useDayTotals } from "@/queries/entries";
import { useGoalHistory } from "@/queries/goals";
import { useTheme } from "@/theme/ThemeContext";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/theme/tokens";
import { TONES } from "@/theme/tones";
import { IconButton } from "../buttons/IconButton";
import { Touchable } from "../buttons/Touchable";
import { Row } from "../layout/Row";
import { AppText } from "../typography/AppText";
import { useIsTextLarge } from "../typography/useIsTextLarge";

const DAY_STATUSES = {
  logged: { label: "Logged", tone: TONES.primary },
  onTarget: { label: "On target", tone: TONES.solid },
};
type DayStatus = (typeof DAY_STATUSES)[keyof typeof DAY_STATUSES];

interface MonthCalendarProps {
  selectedDate: DayKey;
  onSelect: (date: DayKey) => void;
}

/** A month of days that marks the logged and the on-target ones. Future days are disabled. */
export function MonthCalendar({ selectedDate, onSelect }: MonthCalendarProps) {
  const { colors } = useTheme();
  const today = useToday();
  const goalHistory = useGoalHistory();
  const [month, setMonth] = useState(() => startOfMonth(parseDayKey(selectedDate)));
  const firstDay = toDayKey(month);
  const lastDay = toDayKey(endOfMonth(month));
  const { data: dayTotals } = useDayTotals({ firstDay, lastDay });
  const gridDays = listDays({ firstDay: getWeekRange(firstDay).firstDay, lastDay });
  const title = formatDay(firstDay, "MMMM yyyy");
  useChangeAnnouncement(title);

  function findStatus(day: DayKey): DayStatus | undefined {
    const totals = dayTotals?.find(({ date }) => date === day);
    if (!totals) return undefined;
    return DAY_STATUSES[
      isOnTarget(totals, findGoalsOnDay(goalHistory, day)) ? "onTarget" : "logged"
    ];
  }

  return (
    <View style={styles.calendar}>
      <Row spreads>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText variant="label">{title}</AppText>
        <IconButton
          icon="chevron-right"
          label="Next month"
          disabled={lastDay >= today}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <View style={styles.grid}>
        {gridDays.slice(0, 7).map((day) => (
          <AppText
            key={`weekday-${day}`}
            aria-hidden
            variant="caption"
            color="secondaryText"
            align="center"
            style={styles.cell}
          >
            {formatDay(day, "EEEEE")}
          </AppText>
        ))}
        {gridDays.map((day) =>
          day < firstDay ? (
            <View key={day} style={styles.cell} />
          ) : (
            <DayCell
              key={day}
              day={day}
              status={findStatus(day)}
              isSelected={day === selectedDate}
              isFuture={day > today}
              onPress={() => onSelect(day)}
            />
          ),
        )}
      </View>
      <Row wraps gap="lg" style={styles.legend}>
        {Object.values(DAY_STATUSES).map(({ label, tone }) => (
          <Row key={label} gap="xs">
            <View
              style={[
                styles.swatch,
                { backgroundColor: colors[tone.background], borderColor: colors.primary },
              ]}
            />
            <AppText variant="caption" color="secondaryText">
              {label}
            </AppText>
          </Row>
        ))}
      </Row>
    </View>
  );
}

interface DayCellProps {
  day: DayKey;
  status: DayStatus | undefined;
  isSelected: boolean;
  isFuture: boolean;
  onPress: () => void;
}

function DayCell({ day, status, isSelected, isFuture, onPress }: DayCellProps) {
  const { colors } = useTheme();
  const size = useIsTextLarge() ? MIN_TOUCH_SIZE : 40;
  const label = [formatDay(day, "EEEE, MMMM d"), status?.label, isSelected && "selected"]
    .filter(Boolean)
    .join(", ");
  return (
    <Touchable
      label={label}
      disabled={isFuture}
      onPress={onPress}
      style={[styles.cell, styles.centered]}
    >
      <View
        style={[
          styles.outline,
          { width: size, height: size, borderColor: isSelected ? colors.text : "transparent" },
        ]}
      >
        <View
          style={[
            styles.centered,
            styles.disc,
            status && { backgroundColor: colors[status.tone.background] },
          ]}
        >
          <AppText variant="caption" weight="bold" color={status?.tone.foreground}>
            {formatDay(day, "d")}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: SPACING.xs, marginHorizontal: -SPACING.md },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { width: "14.28%" },
  centered: { alignItems: "center", justifyContent: "center" },
  outline: { padding: 1.5, borderRadius: RADII.pill, borderWidth: 1.5 },
  disc: { flex: 1, borderRadius: RADII.pill },
  legend: { justifyContent: "center", marginTop: SPACING.xs },
  swatch: { width: 12, height: 12, borderWidth: 1, borderRadius: RADII.pill },
});
