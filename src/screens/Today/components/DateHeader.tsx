import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/buttons/Button";
import { IconButton } from "@/components/buttons/IconButton";
import { Touchable } from "@/components/buttons/Touchable";
import { MonthCalendar } from "@/components/charts/MonthCalendar";
import { HeaderBar } from "@/components/layout/HeaderBar";
import { Row } from "@/components/layout/Row";
import { Sheet } from "@/components/layout/Sheet";
import { Icon } from "@/components/media/Icon";
import { AppText } from "@/components/typography/AppText";
import { formatRelativeDay, shiftDay, type DayKey } from "@/domain/dates";
import { useToday } from "@/hooks/useToday";
import { SPACING, TODAY_HEADER_HEIGHT } from "@/theme/tokens";
import { StreakBadge } from "../streak/StreakBadge";

interface DateHeaderProps {
  date: DayKey;
  onChange: (date: DayKey) => void;
}

export function DateHeader({ date, onChange }: DateHeaderProps) {
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const title = formatRelativeDay(date, today);
  const isToday = date === today;

  function chooseDate(day: DayKey) {
    setIsCalendarOpen(false);
    onChange(day);
  }

  return (
    <HeaderBar spreads wraps gap="xxs" style={styles.header}>
      <Row style={styles.navigation}>
        <IconButton
          icon="chevron-left"
          label="Previous day"
          color="secondaryText"
          onPress={() => onChange(shiftDay(date, -1))}
        />
        <Touchable
          label={`${title}, open calendar`}
          onPress={() => setIsCalendarOpen(true)}
          style={styles.title}
        >
          <AppText variant={isToday ? "title" : "section"} weight="extraBold" numberOfLines={1}>
            {title}
          </AppText>
          {isToday && <Icon name="chevron-down" size={20} color="secondaryText" />}
        </Touchable>
        {!isToday && (
          <IconButton
            icon="chevron-right"
            label="Next day"
            color="secondaryText"
            onPress={() => onChange(shiftDay(date, 1))}
          />
        )}
      </Row>
      <StreakBadge />
      {isCalendarOpen && (
        <Sheet title="Go to a day" onClose={() => setIsCalendarOpen(false)}>
          <MonthCalendar selectedDate={date} onSelect={chooseDate} />
          {!isToday && (
            <Button label="Back to today" variant="primary" onPress={() => chooseDate(today)} />
          )}
        </Sheet>
      )}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TODAY_HEADER_HEIGHT,
    alignContent: "center",
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  navigation: { columnGap: 0 },
  title: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
