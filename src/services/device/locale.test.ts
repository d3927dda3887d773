import { getCalendars, getLocales } from "expo-localization";
import { getDeviceLocale } from "./locale";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

test.each([
  ["the US", [".", "us", false], [".", true, false]],
  ["Germany", [",", "metric", true], [",", false, true]],
  ["a device that reports nothing", [null, null, null], [".", false, true]],
])("reads the settings of %s", (_region, settings, expected) => {
  const [decimalSeparator, measurementSystem, uses24hourClock] = settings;
  getLocales.mockReturnValue([{ decimalSeparator, measurementSystem }]);
  getCalendars.mockReturnValue([{ uses24hourClock }]);
  const locale = getDeviceLocale();
  expect([locale.decimalSeparator, locale.usesUsUnits, locale.uses24HourClock]).toEqual(expected);
});
