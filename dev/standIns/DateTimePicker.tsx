import { format, parse } from "date-fns";
import { useState } from "react";
import type { DateTimePickerProps } from "@/services/services";
import { useTheme } from "@/theme/ThemeContext";
import { getOptions } from "../previewOptions";
import { SystemDialog } from "./SystemDialog";

const INPUT_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

export function DateTimePicker(props: DateTimePickerProps) {
  const { mode, title, value, maximumDate, onConfirm, onCancel } = props;
  const inputFormat = INPUT_FORMATS[mode];
  const [text, setText] = useState(format(value, inputFormat));
  const { scheme } = useTheme();
  if (getOptions().picker === "crash") throw new Error("Injected by the option picker=crash.");
  return (
    <SystemDialog
      style={{ colorScheme: scheme }}
      title={title}
      cancelLabel="Cancel"
      confirmLabel="Done"
      onCancel={onCancel}
      onConfirm={() => onConfirm(parse(text, inputFormat, value))}
    >
      <input
        required
        type={mode}
        aria-label={mode === "date" ? "Date" : "Time"}
        value={text}
        max={mode === "date" && maximumDate ? format(maximumDate, inputFormat) : undefined}
        onChange={(event) => setText(event.target.value)}
      />
    </SystemDialog>
  );
}
