import { setTimeZone, TIME_ZONES } from "@test/helpers/timeZone";
import { countDaysBetween, formatRelativeDay, getWeekRange, shiftDay, toDayKey } from "./dates";

const DAYLIGHT_SAVING_CHANGES = [
  ["2027-03-14", "2027-03-15"],
  ["2027-11-07", "2027-11-08"],
  ["2027-03-28", "2027-03-29"],
  ["2027-10-31", "2027-11-01"],
];

describe.each(TIME_ZONES)("in %s", (timeZone) => {
  beforeAll(() => setTimeZone(timeZone));

  test.each(["2027-01-08T00:00", "2027-01-08T23:59"])("%s belongs to its local date", (time) => {
    expect(toDayKey(new Date(time))).toBe("2027-01-08");
  });

  test.each(DAYLIGHT_SAVING_CHANGES)("the day after %s is %s", (day, nextDay) => {
    expect(shiftDay(day, 1)).toBe(nextDay);
  });

  test.each(DAYLIGHT_SAVING_CHANGES)("%s and %s are one day apart", (day, nextDay) => {
    expect(countDaysBetween(day, nextDay)).toBe(1);
  });

  test("a Sunday ends the week that began on Monday", () => {
    expect(getWeekRange("2027-03-14")).toEqual({ firstDay: "2027-03-08", lastDay: "2027-03-14" });
  });
});

test.each([
  ["America/Los_Angeles", "2027-01-07"],
  ["Asia/Singapore", "2027-01-08"],
])("one instant in %s is on %s", (timeZone, expected) => {
  setTimeZone(timeZone);

  expect(toDayKey(new Date("2027-01-08T02:00:00Z"))).toBe(expected);
});

test.each([
  ["2027-01-08", "Today"],
  ["2027-01-07", "Yesterday"],
  ["2027-01-04", "Mon, Jan 4"],
  ["2026-12-30", "Dec 30, 2026"],
])("%s reads as %s", (day, expected) => {
  expect(formatRelativeDay(day, "2027-01-08")).toBe(expected);
});
