import { createWaterRepo, type WaterRequest } from "@/db/repositories/waterRepo";
import type { DayKey } from "@/domain/dates";
import type { WaterLog } from "@/domain/water";
import { useServices } from "@/services/ServicesContext";
import { useStoreMutation, type WriteOptions } from "./useStoreMutation";
import { useStoreQuery } from "./useStoreQuery";

export function useWaterLogs(date: DayKey) {
  return useStoreQuery({
    key: ["waterLogs", date],
    topics: ["water"],
    read: (store) => createWaterRepo(store).listWaterLogs(date),
    keepsPreviousData: true,
  });
}

/** Plays the logging haptic on success. */
export function useLogWater(options?: WriteOptions<void, WaterRequest>) {
  const { haptics } = useServices();
  return useStoreMutation({
    topics: ["water"],
    async write(store, request: WaterRequest) {
      await createWaterRepo(store).logWater(request);
      haptics.playTap();
    },
    ...options,
  });
}

export function useDeleteWaterLog(options?: WriteOptions<unknown, WaterLog>) {
  return useStoreMutation({
    topics: ["water"],
    write: (store, log: WaterLog) => createWaterRepo(store).deleteWaterLog(log),
    ...options,
  });
}

export function useRestoreWaterLog() {
  return useStoreMutation({
    topics: ["water"],
    write: (store, log: WaterLog) => createWaterRepo(store).restoreWaterLog(log),
  });
}
