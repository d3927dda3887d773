import { createWeightRepo } from "@/db/repositories/weightRepo";
import type { DayKey } from "@/domain/dates";
import type { WeightLog } from "@/domain/weight";
import { useStoreMutation, type WriteOptions } from "./useStoreMutation";
import { useStoreQuery } from "./useStoreQuery";

/** In ascending order. */
export function useWeights() {
  return useStoreQuery({
    key: ["weights"],
    topics: ["weights"],
    read: (store) => createWeightRepo(store).listWeights(),
  });
}

interface WeightChange {
  weight: WeightLog;
  previousDate?: DayKey;
}

export function useSaveWeight(options?: WriteOptions<void, WeightChange>) {
  return useStoreMutation({
    topics: ["weights"],
    write: (store, { weight, previousDate }: WeightChange) =>
      createWeightRepo(store).saveWeight(weight, previousDate),
    ...options,
  });
}

export function useDeleteWeight(options?: WriteOptions<void, WeightLog>) {
  return useStoreMutation({
    topics: ["weights"],
    write: (store, weight: WeightLog) => createWeightRepo(store).deleteWeight(weight.date),
    ...options,
  });
}
