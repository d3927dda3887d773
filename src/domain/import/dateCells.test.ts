import { detectDateOrder, parseDateText, parseTimeText, splitDateCell } from "./dateCells";

const TODAY = "2027-01-08";

test.each([
  "2026-09-05",
  "2026/9/5",
  "20260905",
  "5/9/2026",
  "05.09.26",
  "5 Sep 2026",
  "05-SEP-26",
  "5th Sept 2026",
  "Sep 5, 2026",
  "Saturday, September 5, 2026",
  "46270",
])("reads %s in a day-first file", (text) => {
  expect(parseDateText(text, "day-first", TODAY)).toBe("2026-09-05");
});

test("reads the month first in a month-first file", () => {
  expect(parseDateText("5/9/2026", "month-first", TODAY)).toBe("2026-05-09");
});

test.each(["2026-02-30", "31/31/2026", "5/9", "Total", "######"])("rejects the date %s", (text) => {
  expect(parseDateText(text, "day-first", TODAY)).toBeNull();
});

test.each([
  ["13/10/2026", "day-first"],
  ["08/27/2025", "month-first"],
  ["1/2/23", "ambiguous"],
  ["1/1/2023", null],
  ["2026-01-02", null],
  ["45/01/2026", null],
])("detects the order of %s as %s", (text, order) => {
  expect(detectDateOrder(text)).toBe(order);
});

test.each([
  ["2026-10-16T08:05:00Z", "2026-10-16", "08:05:00Z"],
  ["Oct 16, 2026, 8:05 AM", "Oct 16, 2026", "8:05 AM"],
  ["16.10.2026", "16.10.2026", ""],
])("splits %s into its date and time", (text, dateText, timeText) => {
  expect(splitDateCell(text)).toEqual({ dateText, timeText });
});

test.each([
  ["05:17", 317],
  ["9:00 AM", 540],
  ["12:10 am", 10],
  ["12:10:00 PM", 730],
  ["6 p.m.", 1080],
  ["0.375", 540],
  ["25:00", null],
  ["7", null],
  ["", null],
])("reads the time %j as minute %s", (text, minutes) => {
  expect(parseTimeText(text)).toBe(minutes);
});
