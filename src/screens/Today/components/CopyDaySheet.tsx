import { useState } from "react";
import { describeEntries } from "@/components/food/useEntryRemoval";
import { DateSubmitRow } from "@/components/forms/DateSubmitRow";
import { Sheet } from "@/components/layout/Sheet";
import { AppText } from "@/components/typography/AppText";
import { shiftDay, type DayKey } from "@/domain/dates";
import type { Entry } from "@/domain/entry";
import { useToday } from "@/hooks/useToday";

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
      <DateSubmitRow
        date={date}
        onChangeDate={setDate}
        submitLabel="Copy day"
        isSubmitDisabled={date === sourceDate}
        onSubmit={() => onSubmit(date)}
      />
    </Sheet>
  );
}
