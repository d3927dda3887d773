import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/buttons/Button";
import { describeEntries } from "@/components/food/useEntryRemoval";
import { DateButton } from "@/components/forms/DateButton";
import { Row } from "@/components/layout/Row";
import { Sheet } from "@/components/layout/Sheet";
import { AppText } from "@/components/typography/AppText";
import { shiftDay, type DayKey } from "@/domain/dates";
import type { Entry } from "@/domain/entry";
import { useToday } from "@/hooks/useToday";
import { SPACING } from "@/theme/tokens";

interface CopyDaySheetProps {
  sourceDate: DayKey;
  entries: Entry[];
  onSubmit: (date: DayKey) => void;
  onClose: () => void;
}

export function CopyDaySheet({ sourceDate, entries, onSubmit, onClose }: CopyDaySheetProps) {
  const today = useToday();
  const [date, setDate] = useState(sourceDate === today ? shiftDay(today, -1) : today);
  return (
    <Sheet title="Copy the whole day to" onClose={onClose}>
      <AppText color="secondaryText">
        Adds {describeEntries(entries)} to the same meals on the day you choose.
      </AppText>
      <Row wraps style={styles.actions}>
        <DateButton date={date} onChange={setDate} />
        <Button
          label="Copy day"
          disabled={date === sourceDate}
          onPress={() => onSubmit(date)}
          style={styles.submit}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { rowGap: SPACING.sm }, submit: { flexGrow: 1 } });
