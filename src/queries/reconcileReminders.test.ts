import { createGoalsRepo } from "@/db/repositories/goalsRepo";
import { createProfileRepo } from "@/db/repositories/profileRepo";
import { createWaterRepo } from "@/db/repositories/waterRepo";
import { EMPTY_BODY } from "@/domain/forms/bodyForm";
import { DEFAULT_GOALS } from "@/domain/goals";
import { createFakeNotifications } from "@test/fakes/createFakeNotifications";
import { createTestStore } from "@test/helpers/createTestStore";
import { listPendingTimes, seedReminders } from "@test/helpers/reminders";
import { setTimeZone } from "@test/helpers/timeZone";
import { reconcileReminders } from "./reconcileReminders";

const TODAY = "2027-01-08";
const ALL_TIMES = ["09:00", "13:00", "17:00", "21:00"];
const REMAINING_TIMES = ["13:00", "17:00", "21:00"];

let store;
let notifications;
const reconcile = (signal) => reconcileReminders(store, notifications, signal);
const listTimes = (day) => listPendingTimes({ notifications }, day);
const meetGoal = (date) => createWaterRepo(store).logWater({ date, ml: DEFAULT_GOALS.waterMl });

beforeEach(async () => {
  setTimeZone("Europe/Berlin");
  store = await createTestStore();
  notifications = createFakeNotifications();
  await createProfileRepo(store).completeOnboarding({
    profile: { ...EMPTY_BODY, goalType: "maintain", targetWeightKg: null },
    goals: DEFAULT_GOALS,
    weightKg: null,
  });
  await seedReminders(store, { notifications });
});

test.each(["undetermined", "denied", "blocked"])(
  "nothing is scheduled while the permission is %s",
  async (state) => {
    notifications.permission.state = state;

    await reconcile();

    expect(notifications.pending.size).toBe(0);
  },
);

test("concurrent runs schedule each reminder once", async () => {
  const schedule = jest.spyOn(notifications, "schedule");

  await Promise.all([reconcile(), reconcile(), reconcile()]);

  expect(schedule).toHaveBeenCalledTimes(60);
});

test("meeting the goal cancels only today's reminders and the outdated last one", async () => {
  await reconcile();
  const cancel = jest.spyOn(notifications, "cancel");

  await meetGoal(TODAY);
  await reconcile();

  expect(listTimes(TODAY)).toEqual([]);
  expect(cancel).toHaveBeenCalledTimes(REMAINING_TIMES.length + 1);
});

test("meeting a past day's goal cancels nothing", async () => {
  await meetGoal("2027-01-07");

  await reconcile();

  expect(listTimes(TODAY)).toEqual(REMAINING_TIMES);
});

test("raising the goal restores today's reminders", async () => {
  await meetGoal(TODAY);
  await reconcile();

  await createGoalsRepo(store).saveGoals({ ...DEFAULT_GOALS, waterMl: 2500 });
  await reconcile();

  expect(listTimes(TODAY)).toEqual(REMAINING_TIMES);
});

test("after midnight, yesterday's met goal no longer counts", async () => {
  await meetGoal(TODAY);
  store.clock.setNow("2027-01-09T00:01");

  await reconcile();

  expect(listTimes("2027-01-09")).toEqual(ALL_TIMES);
});

test("a time zone change moves the reminders to the new local times", async () => {
  await reconcile();

  setTimeZone("Asia/Singapore");
  await reconcile();

  expect(listTimes("2027-01-09")).toEqual(ALL_TIMES);
  expect(notifications.pending.size).toBe(60);
});

test("a run after a failure completes the window", async () => {
  jest.spyOn(notifications, "schedule").mockRejectedValueOnce(new Error("Alarm service failed"));
  await expect(reconcile()).rejects.toThrow("Alarm service failed");

  await reconcile();

  expect(notifications.pending.size).toBe(60);
});

test("an aborted run schedules nothing more", async () => {
  const controller = new AbortController();
  const schedule = jest
    .spyOn(notifications, "schedule")
    .mockImplementation(async () => controller.abort());

  await reconcile(controller.signal);

  expect(schedule).toHaveBeenCalledTimes(1);
});

test("without a profile every reminder is cancelled", async () => {
  await reconcile();

  await store.database.execute("DELETE FROM profile");
  await reconcile();

  expect(notifications.pending.size).toBe(0);
});
