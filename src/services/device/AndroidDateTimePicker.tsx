import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import type { DateTimePickerProps } from "../services";
import { getDeviceLocale } from "./locale";

/**
 * Opens the system dialog once. The library's component opens it again whenever a callback prop
 * changes, which discards the user's selection.
 */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, maximumDate, onConfirm, onCancel } = props;
  const confirmDate = useEffectEvent(onConfirm);
  const cancelDialog = useEffectEvent(onCancel);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour: getDeviceLocale().uses24HourClock,
      // The app's weeks start on Monday.
      firstDayOfWeek: 1,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
