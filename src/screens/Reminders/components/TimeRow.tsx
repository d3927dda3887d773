import { useState } from "react";
import { ListRow } from "@/components/layout/ListRow";
import type { IconName } from "@/components/media/Icon";
import {
  convertTimeOfDayToDate,
  formatTime,
  toTimeOfDay,
  type TimeOfDay,
} from "@/domain/timeOfDay";
import { useServices } from "@/services/ServicesContext";

interface TimeRowProps {
  title: string;
  icon: IconName;
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

/** Shows a time of day and opens the system's time picker. */
export function TimeRow({ title, icon, time, onChange }: TimeRowProps) {
  const { DateTimePicker, locale } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const value = convertTimeOfDayToDate(time);

  function confirmTime(chosenDate: Date) {
    setIsOpen(false);
    onChange(toTimeOfDay(chosenDate));
  }

  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        tone="water"
        value={formatTime(value, locale.uses24HourClock)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="time"
          title={title}
          value={value}
          onConfirm={confirmTime}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
