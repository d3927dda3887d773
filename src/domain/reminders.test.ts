import { format } from "date-fns";
import fc from "fast-check";
import { setTimeZone, TIME_ZONES } from "@test/helpers/timeZone";
import { listExpectedReminders } from "./reminders";

const SETTINGS = { enabled: true, intervalHours: 4, startTime: "09:00", endTime: "21:00" };

function listReminders(now, { isTodayGoalMet = false, ...settings } = {}) {
  return listExpectedReminders({
    settings: { ...SETTINGS, ...settings },
    now: new Date(now),
    isTodayGoalMet,
  });
}

function listTimesOn(day, reminders) {
  return reminders
    .filter(({ fireAt }) => format(fireAt, "yyyy-MM-dd") === day)
    .map(({ fireAt }) => format(fireAt, "HH:mm"));
}

beforeEach(() => setTimeZone("Europe/Berlin"));

test.each([
  [{}, ["09:00", "13:00", "17:00", "21:00"]],
  [{ endTime: "20:59" }, ["09:00", "13:00", "17:00"]],
  [
    { startTime: "08:30", endTime: "11:30", intervalHours: 1 },
    ["08:30", "09:30", "10:30", "11:30"],
  ],
  [{ endTime: "09:00" }, ["09:00"]],
])("%j runs from start to end inclusive", (settings, expectedTimes) => {
  expect(listTimesOn("2027-01-08", listReminders("2027-01-08T00:00", settings))).toEqual(
    expectedTimes,
  );
});

test.each([{ enabled: false }, { endTime: "08:59" }, { startTime: "23:00", endTime: "01:00" }])(
  "%j gives no reminder",
  (settings) => {
    expect(listReminders("2027-01-08T00:00", settings)).toEqual([]);
  },
);

test("a time that is not after now is left out", () => {
  expect(listTimesOn("2027-01-08", listReminders("2027-01-08T13:00"))).toEqual(["17:00", "21:00"]);
});

test("a met goal starts the window tomorrow", () => {
  const [first] = listReminders("2027-01-08T12:00", { isTodayGoalMet: true });

  expect(first.fireAt).toEqual(new Date("2027-01-09T09:00"));
});

test("the window continues across midnight", () => {
  const [first] = listReminders("2027-12-31T23:59", { startTime: "00:00" });

  expect(first.fireAt).toEqual(new Date("2028-01-01T00:00"));
});

test("only the last reminder asks the user to open the app", () => {
  const reminders = listReminders("2027-01-08T12:00");

  expect(reminders.filter(({ body }) => /open Gramleaf/.test(body))).toEqual([reminders.at(-1)]);
});

test("the id changes when a reminder stops being the last", () => {
  const last = listReminders("2027-01-08T12:00").at(-1);
  const secondToLast = listReminders("2027-01-08T14:00").at(-2);

  expect(secondToLast.fireAt).toEqual(last.fireAt);
  expect(secondToLast.id).not.toBe(last.id);
});

describe.each([
  ["America/Los_Angeles", "2027-03-14", "2027-11-07"],
  ["Europe/Berlin", "2027-03-28", "2027-10-31"],
])("in %s", (timeZone, springDay, autumnDay) => {
  const nightSettings = { startTime: "01:00", endTime: "04:00", intervalHours: 1 };
  beforeEach(() => setTimeZone(timeZone));

  test.each([springDay, autumnDay])("the wall-clock times hold on %s", (day) => {
    const reminders = listReminders(new Date(`${day}T12:00`).getTime() - 3 * 86_400_000);

    expect(listTimesOn(day, reminders)).toEqual(["09:00", "13:00", "17:00", "21:00"]);
  });

  test("the skipped hour adds no duplicate", () => {
    expect(listTimesOn(springDay, listReminders(`${springDay}T00:00`, nightSettings))).toEqual([
      "01:00",
      "03:00",
      "04:00",
    ]);
  });

  test("the repeated hour fires once", () => {
    expect(listTimesOn(autumnDay, listReminders(`${autumnDay}T00:00`, nightSettings))).toEqual([
      "01:00",
      "02:00",
      "03:00",
      "04:00",
    ]);
  });
});

test.each(TIME_ZONES)("in %s any schedule gives 60 ascending future instants", (timeZone) => {
  setTimeZone(timeZone);
  const anyTime = fc
    .integer({ min: 0, max: 1439 })
    .map((minute) => new Date(minute * 60_000).toISOString().slice(11, 16));
  const anyNow = fc.date({
    min: new Date("2027-01-01"),
    max: new Date("2028-01-01"),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(
      anyNow,
      fc.tuple(anyTime, anyTime),
      fc.integer({ min: 1, max: 4 }),
      (now, times, intervalHours) => {
        const [startTime, endTime] = [...times].sort();
        const instants = listReminders(now, { startTime, endTime, intervalHours }).map(
          ({ fireAt }) => fireAt,
        );
        expect(instants).toHaveLength(60);
        expect(instants.every((instant, index) => instant > (instants[index - 1] ?? now))).toBe(
          true,
        );
      },
    ),
    { seed: 3, numRuns: 300 },
  );
});
