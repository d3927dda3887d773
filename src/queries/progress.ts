import { createProgressRepo, type CheckInAnswer } from "@/db/repositories/progressRepo";
import type { DayKey } from "@/domain/dates";
import { WEEKS_PER_PAGE } from "@/domain/progress/progressReport";
import { useStoreMutation, type WriteOptions } from "./useStoreMutation";
import { useStoreQuery } from "./useStoreQuery";

export function useProgressReport(
  today: DayKey,
  { weekCount = WEEKS_PER_PAGE, subscribed = true } = {},
) {
  return useStoreQuery({
    key: ["progressReport", today, weekCount],
    topics: ["entries", "weights", "goals", "profile", "checkIns"],
    keepsPreviousData: true,
    subscribed,
    read: (store) => createProgressRepo(store).getReport(today, weekCount),
  });
}

export function useSaveTarget(options?: WriteOptions<void, number | null>) {
  return useStoreMutation({
    topics: ["profile", "metadata"],
    write: (store, targetKg: number | null) => createProgressRepo(store).saveTarget(targetKg),
    ...options,
  });
}

export function useAnswerCheckIn(options?: WriteOptions<void, CheckInAnswer>) {
  return useStoreMutation({
    topics: ["checkIns", "goals"],
    write: (store, answer: CheckInAnswer) => createProgressRepo(store).answerCheckIn(answer),
    ...options,
  });
}
