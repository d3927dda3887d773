import type { LocalNotification, NotificationService } from "@/services/notifications";
import { clock } from "./clock";
import { notificationTapEvent } from "./events";
import { createPermissionService } from "./permissions";

const scheduledById = new Map<string, LocalNotification>();

/** In firing order. A notification whose time has passed counts as delivered. */
export function listPendingNotifications(): LocalNotification[] {
  const now = clock.getNow();
  return [...scheduledById.values()]
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
}

export const notifications: NotificationService = {
  ...createPermissionService("notifications", "Allow Gramleaf to send you notifications?"),
  listPendingIds: async () => listPendingNotifications().map(({ id }) => id),
  schedule: async (notification) => void scheduledById.set(notification.id, notification),
  cancel: async (id) => void scheduledById.delete(id),
  cancelAll: async () => scheduledById.clear(),
  addTapListener: notificationTapEvent.addListener,
};
