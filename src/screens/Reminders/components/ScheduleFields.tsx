import { useState } from "react";
import { Notice } from "@/components/feedback/Notice";
import { FieldRow } from "@/components/forms/FieldRow";
import { SegmentedControl } from "@/components/forms/SegmentedControl";
import { ListCard } from "@/components/layout/ListCard";
import { IconTile } from "@/components/media/IconTile";
import type { ReminderSettings } from "@/domain/flags";
import { TimeRow } from "./TimeRow";

const INTERVAL_OPTIONS = [1, 2, 3, 4].map((hours) => ({ value: hours, label: `${hours} h` }));

type TimeRange = Pick<ReminderSettings, "startTime" | "endTime">;

interface ScheduleFieldsProps {
  settings: ReminderSettings;
  onChange: (changes: Partial<ReminderSettings>) => void;
}

export function ScheduleFields({ settings, onChange }: ScheduleFieldsProps) {
  // An invalid range stays on screen unsaved, so that changing the other time can correct it.
  const [invalidRange, setInvalidRange] = useState<TimeRange | null>(null);
  const { startTime, endTime } = invalidRange ?? settings;

  function changeRange(range: TimeRange) {
    const isValid = range.startTime <= range.endTime;
    setInvalidRange(isValid ? null : range);
    if (isValid) onChange(range);
  }

  return (
    <>
      <ListCard>
        <FieldRow
          title="Every"
          leading={<IconTile icon="timer-outline" tone="water" size={36} />}
          controlWidth={192}
        >
          <SegmentedControl
            label="Hours between reminders"
            options={INTERVAL_OPTIONS}
            value={settings.intervalHours}
            onChange={(intervalHours) => onChange({ intervalHours })}
          />
        </FieldRow>
        <TimeRow
          title="Start"
          icon="weather-sunset-up"
          time={startTime}
          onChange={(time) => changeRange({ startTime: time, endTime })}
        />
        <TimeRow
          title="End"
          icon="weather-night"
          time={endTime}
          onChange={(time) => changeRange({ startTime, endTime: time })}
        />
      </ListCard>
      {invalidRange && (
        <Notice
          tone="error"
          message="The end can’t be before the start. Change either time to save it."
        />
      )}
    </>
  );
}
