import { createFakePermission } from "./createFakePermission";

export function createFakeNotifications() {
  const pending = new Map();
  const tapListeners = new Set();
  return {
    ...createFakePermission(),
    pending,
    listPendingIds: async () => [...pending.keys()],
    schedule: async (notification) => void pending.set(notification.id, notification),
    cancel: async (id) => void pending.delete(id),
    cancelAll: async () => pending.clear(),
    addTapListener(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    emitTap: () => tapListeners.forEach((listener) => listener()),
  };
}
