import { openSetting } from "@test/helpers/navigation";
import { act, screen } from "@testing-library/react-native";
import { createWaterRepo } from "@/db/repositories/waterRepo";
import { listPendingTimes, seedReminders } from "@test/helpers/reminders";
import { flushUpdates, press, renderApp, resumeAt, typeInto } from "@test/helpers/renderApp";

const TODAY = "2027-01-08";

async function openReminders(options = {}) {
  const app = await renderApp(options);
  await openSetting("Reminders");
  return app;
}

const toggleReminders = () => press("Water reminders", "switch");

async function chooseTime(rowName, time) {
  await press(rowName);
  await typeInto("Date and time picker", `${TODAY}T${time}`);
}

async function refusePermission() {
  const app = await openReminders();
  app.services.notifications.permission.answer = "blocked";
  await toggleReminders();
  return app;
}

test("turning reminders on asks for permission and schedules them", async () => {
  const { services } = await openReminders();

  await toggleReminders();

  expect(listPendingTimes(services, TODAY)).toEqual(["13:00", "15:00", "17:00", "19:00", "21:00"]);
});

test("turning reminders off cancels them", async () => {
  const { services } = await openReminders({ seed: seedReminders });

  await toggleReminders();

  expect(services.notifications.pending.size).toBe(0);
});

test("the next reminder follows the device's clock format", async () => {
  await openReminders({ seed: seedReminders, locale: { uses24HourClock: false } });

  expect(screen.getByText("Next reminder today at 1:00 PM")).toBeOnTheScreen();
});

test("a new interval reschedules", async () => {
  const { services } = await openReminders({ seed: seedReminders });

  await press("3 h", "radio");

  expect(listPendingTimes(services, TODAY)).toEqual(["15:00", "18:00", "21:00"]);
});

test("an end before the start shows a message and keeps the schedule", async () => {
  const { services } = await openReminders({ seed: seedReminders });

  await chooseTime(/^End/, "08:00");

  expect(screen.getByRole("alert")).toHaveTextContent(/The end can’t be before the start/);
  expect(listPendingTimes(services, TODAY)).toEqual(["13:00", "17:00", "21:00"]);
});

test("changing the other time saves a range that was invalid", async () => {
  const { services } = await openReminders({ seed: seedReminders });
  await chooseTime(/^Start/, "22:00");

  await chooseTime(/^End/, "23:00");

  expect(listPendingTimes(services, TODAY)).toEqual(["22:00"]);
});

test("a refused permission shows a note that opens the system settings", async () => {
  const { services } = await refusePermission();

  await press("Open settings");

  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

test("Settings says when reminders are on but not allowed", async () => {
  await refusePermission();

  await press("Back");

  expect(screen.getByRole("button", { name: "Reminders, Not allowed" })).toBeOnTheScreen();
});

test("reminders start on return from allowing them in the system settings", async () => {
  const { services } = await refusePermission();

  services.notifications.permission.state = "granted";
  await resumeAt(services, `${TODAY}T12:45`);

  expect(services.notifications.pending.size).toBe(60);
});

test.each(["undetermined", "denied"])(
  "restored settings offer the permission request on a new phone that reports %s",
  async (state) => {
    const { services } = await openReminders({
      async seed(store, seedServices) {
        await seedReminders(store, seedServices);
        seedServices.notifications.permission.state = state;
      },
    });

    await press("Allow notifications");

    expect(services.notifications.pending.size).toBe(60);
  },
);

test("a scheduling failure is shown, and Try again recovers", async () => {
  const { services } = await openReminders({ seed: seedReminders });
  const schedule = jest.spyOn(services.notifications, "schedule").mockRejectedValue(new Error());
  await press("1 h", "radio");
  schedule.mockRestore();

  await press("Try again");

  expect(services.notifications.pending.size).toBe(60);
});

test("a scheduling failure does not disturb water logging", async () => {
  const { services } = await renderApp({ seed: seedReminders, goals: { waterMl: 500 } });
  jest.spyOn(services.notifications, "cancel").mockRejectedValue(new Error());

  await press("Add 500 ml of water");

  expect(screen.getByLabelText(/^Water, 500 of 500 ml/)).toBeOnTheScreen();
  expect(screen.queryByText(/couldn.t be/)).not.toBeOnTheScreen();
});

test("removing a water log restores today's reminders", async () => {
  const { services } = await renderApp({
    async seed(store, seedServices) {
      await seedReminders(store, seedServices);
      await createWaterRepo(store).logWater({ date: TODAY, ml: 2000 });
    },
  });

  await press("Custom amount and water log");
  await press(/^Remove 2,000 ml/);

  expect(listPendingTimes(services, TODAY)).toEqual(["13:00", "17:00", "21:00"]);
});

test("the window is refilled on foreground", async () => {
  const { services } = await renderApp({ seed: seedReminders });

  await resumeAt(services, "2027-02-20T10:00");

  expect(listPendingTimes(services, "2027-02-20")).toEqual(["13:00", "17:00", "21:00"]);
});

test("tapping a reminder opens Today on the current day", async () => {
  const { services } = await renderApp({ seed: seedReminders });
  await press("Previous day");
  await openSetting("Reminders");

  act(() => services.notifications.emitTap());
  await flushUpdates();

  expect(screen.getByRole("button", { name: "Today, open calendar" })).toBeOnTheScreen();
});

test("a run in flight leaves no reminder after the data is deleted", async () => {
  const { services, store } = await openReminders({ seed: seedReminders });
  const { notifications } = services;
  let finishScheduling;
  jest.spyOn(notifications, "schedule").mockImplementationOnce(async (reminder) => {
    await new Promise((resolve) => (finishScheduling = resolve));
    notifications.pending.set(reminder.id, reminder);
  });
  await press("1 h", "radio");

  await store.database.execute("DELETE FROM profile");
  await notifications.cancelAll();
  screen.unmount();
  finishScheduling();
  await flushUpdates();

  expect(notifications.pending.size).toBe(0);
});

test("closing the app keeps the reminders", async () => {
  const { services } = await renderApp({ seed: seedReminders });

  screen.unmount();
  await flushUpdates();

  expect(services.notifications.pending.size).toBe(60);
});
