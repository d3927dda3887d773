import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createNotificationService } from "./notifications";

jest.mock("react-native", () => ({ Platform: {} }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const createReminder = (delayMs) => ({
  id: "water-1",
  fireAt: new Date(Date.now() + delayMs),
  title: "Water",
  body: "Have a glass.",
});
const HOUR_MS = 3_600_000;

let service;

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = "android";
  service = createNotificationService();
});

test("shows a notification that fires in the foreground", async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test("schedules a one-shot notification on the channel that it creates", async () => {
  const reminder = createReminder(HOUR_MS);
  await service.schedule(reminder);
  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "water-1",
    content: { title: "Water", body: "Have a glass.", sound: true },
    trigger: { type: "date", date: reminder.fireAt, channelId },
  });
});

test("creates no channel on iOS", async () => {
  Platform.OS = "ios";
  await service.schedule(createReminder(HOUR_MS));
  expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
});

test.each([-HOUR_MS, 0, 500])(
  "skips a notification due in %d ms, which iOS may reject",
  async (delayMs) => {
    await service.schedule(createReminder(delayMs));
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  },
);

test("creates the channel before Android's permission prompt", async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    const hasChannel = Notifications.setNotificationChannelAsync.mock.calls.length > 0;
    return { status: hasChannel ? "granted" : "undetermined" };
  });
  expect(await service.requestPermission()).toBe("granted");
});

test("lists the ids of pending notifications", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: "water-1" }]);
  expect(await service.listPendingIds()).toEqual(["water-1"]);
});

test("reports a tap while the app runs", () => {
  const listener = jest.fn();
  service.addTapListener(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({});
  expect(listener).toHaveBeenCalledTimes(1);
});

test("reports the tap that launched the app only once", () => {
  let lastResponse = {};
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  const listener = jest.fn();
  service.addTapListener(listener);
  service.addTapListener(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});
