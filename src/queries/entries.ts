import { createEntryRepo, type CopyRequest, type LogRequest } from "@/db/repositories/entryRepo";
import type { DayKey, DayRange } from "@/domain/dates";
import type { Entry } from "@/domain/entry";
import { useServices } from "@/services/ServicesContext";
import { useStoreMutation, type WriteOptions } from "./useStoreMutation";
import { useStoreQuery } from "./useStoreQuery";

/** While another day loads, the result is still the previous day's, so it names its `date`. */
export function useDayEntries(date: DayKey) {
  return useStoreQuery({
    key: ["dayEntries", date],
    topics: ["entries"],
    read: async (store) => ({ date, entries: await createEntryRepo(store).listEntries(date) }),
    keepsPreviousData: true,
    // A cached day could have changed while it was not shown.
    gcTime: 0,
  });
}

export function useDayTotals(range: DayRange) {
  return useStoreQuery({
    key: ["dayTotals", range],
    topics: ["entries"],
    read: (store) => createEntryRepo(store).listDayTotals(range),
  });
}

/** Plays the logging haptic on success. */
export function useLogEntries(options?: WriteOptions<Entry[], LogRequest>) {
  const { haptics } = useServices();
  return useStoreMutation({
    topics: ["entries"],
    async write(store, request: LogRequest) {
      const entries = await createEntryRepo(store).logEntries(request);
      haptics.playTap();
      return entries;
    },
    ...options,
  });
}

export function useCopyEntries(options?: WriteOptions<Entry[], CopyRequest>) {
  return useStoreMutation({
    topics: ["entries"],
    write: (store, request: CopyRequest) => createEntryRepo(store).copyEntries(request),
    ...options,
  });
}

export function useSaveEntries(options?: WriteOptions<void, readonly Entry[]>) {
  return useStoreMutation({
    topics: ["entries"],
    write: (store, entries: readonly Entry[]) => createEntryRepo(store).saveEntries(entries),
    ...options,
  });
}

export function useDeleteEntries(options?: WriteOptions<void, readonly Entry[]>) {
  return useStoreMutation({
    topics: ["entries"],
    write: (store, entries: readonly Entry[]) => createEntryRepo(store).deleteEntries(entries),
    ...options,
  });
}
