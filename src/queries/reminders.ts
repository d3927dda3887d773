import { useMutation, useMutationState } from "@tanstack/react-query";
import { useEffect } from "react";
import type { DayKey } from "@/domain/dates";
import { useServices } from "@/services/ServicesContext";
import { readExpectedReminders, reconcileReminders } from "./reconcileReminders";
import { useStore } from "./StoreContext";
import { useStoreQuery } from "./useStoreQuery";

const SYNC_MUTATION_KEY = ["reconcileReminders"];

/**
 * The notification permission and the reminders that it would allow.
 * Each read, including a `refetch`, makes `useReminderSync` reconcile.
 */
export function useReminderPlan(today: DayKey) {
  const { notifications } = useServices();
  return useStoreQuery({
    key: ["reminderPlan", today],
    topics: ["flags", "goals", "water"],
    read: async (store) => ({
      permission: await notifications.getPermission(),
      reminders: await readExpectedReminders(store),
    }),
    gcTime: 0,
  });
}

/** Reconciles on foreground, on a new day, and on a change of water, goals or settings. */
export function useReminderSync(today: DayKey) {
  const store = useStore();
  const { notifications, addResumeListener } = useServices();
  const { data, dataUpdatedAt, refetch } = useReminderPlan(today);
  const { mutate: reconcile } = useMutation({
    mutationKey: SYNC_MUTATION_KEY,
    mutationFn: (signal?: AbortSignal) => reconcileReminders(store, notifications, signal),
    meta: { showsOwnError: true },
  });

  useEffect(() => addResumeListener(() => void refetch()), [addResumeListener, refetch]);

  useEffect(() => {
    if (!data) return;
    const controller = new AbortController();
    reconcile(controller.signal);
    return () => controller.abort();
  }, [data, dataUpdatedAt, reconcile]);

  // Deleting all data unmounts this hook. The last run cancels what a run in flight has scheduled.
  // Android also unmounts it with the activity, and then the last run keeps the reminders.
  useEffect(() => () => reconcile(undefined), [reconcile]);
}

export function useHasReminderSyncFailed(): boolean {
  const statuses = useMutationState({
    filters: { mutationKey: SYNC_MUTATION_KEY },
    select: (mutation) => mutation.state.status,
  });
  return statuses.at(-1) === "error";
}
