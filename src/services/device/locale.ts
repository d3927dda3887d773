import { getCalendars, getLocales } from "expo-localization";
import type { DeviceLocale } from "../services";

export function getDeviceLocale(): DeviceLocale {
  const [{ decimalSeparator, measurementSystem }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    decimalSeparator: decimalSeparator === "," ? "," : ".",
    usesUsUnits: measurementSystem === "us",
    uses24HourClock: uses24hourClock ?? true,
  };
}
