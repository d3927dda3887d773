import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { LocalNotification, NotificationService } from "../notifications";
import { toPermissionState } from "./permissionState";

const CHANNEL_ID = "water-reminders";

/** iOS converts a date to an interval when the call arrives, and rejects one that is not positive. */
const MIN_LEAD_TIME_MS = 2000;

/** Creating an existing channel keeps the user's settings for it. */
async function ensureChannel() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Water reminders",
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

async function scheduleNotification({ id, fireAt, title, body }: LocalNotification) {
  await ensureChannel();
  if (fireAt.getTime() - Date.now() < MIN_LEAD_TIME_MS) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: CHANNEL_ID,
    },
  });
}

function addTapListener(listener: () => void) {
  function reportTap() {
    Notifications.clearLastNotificationResponse();
    listener();
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  // A tap that launched the app arrived before any listener existed.
  if (Notifications.getLastNotificationResponse()) reportTap();
  return () => subscription.remove();
}

export function createNotificationService(): NotificationService {
  // Without a handler, a notification that fires in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows the prompt only after a channel exists.
      await ensureChannel();
      const options = { ios: { allowAlert: true, allowSound: true } };
      return toPermissionState(await Notifications.requestPermissionsAsync(options));
    },
    async listPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    schedule: scheduleNotification,
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    addTapListener,
  };
}
