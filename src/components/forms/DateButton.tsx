import { useState } from "react";
import { Keyboard } from "react-native";
import { formatRelativeDay, parseDayKey, toDayKey, type DayKey } from "@/domain/dates";
import { useToday } from "@/hooks/useToday";
import { useServices } from "@/services/ServicesContext";
import { Button } from "../buttons/Button";

interface DateButtonProps {
  date: DayKey;
  onChange: (date: DayKey) => void;
}

/** Shows a day and opens the system's date picker. A future day cannot be chosen. */
export function DateButton({ date, onChange }: DateButtonProps) {
  const { DateTimePicker, clock } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const label = formatRelativeDay(date, today);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmDate(value: Date) {
    setIsOpen(false);
    const chosenDay = toDayKey(value);
    if (chosenDay <= today) onChange(chosenDay);
  }

  return (
    <>
      <Button
        variant="neutral"
        icon="calendar-blank-outline"
        label={label}
        spokenLabel={`Date, ${label}`}
        onPress={openPicker}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          title="Choose a day"
          value={parseDayKey(date)}
          maximumDate={clock.getNow()}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
