import { shiftDay, type DayKey } from "@/domain/dates";
import { isMilestone, type CurrentStreak } from "@/domain/streak";
import type { Store } from "../store";
import { createFlagRepo } from "./flagRepo";
import { createMetadataRepo } from "./metadataRepo";

// Both queries step through Julian day numbers, with one lookup in the date index for each step.
const IS_PREVIOUS_DAY_LOGGED = "date(day - 1) IN (SELECT date FROM entries)";

/** Steps back from the latest logged day in a range until a day is empty. */
const CURRENT_STREAK_SQL = `
  WITH RECURSIVE streak (day) AS (
    SELECT julianday(max(date)) FROM entries WHERE date BETWEEN ? AND ?
    UNION ALL
    SELECT day - 1 FROM streak WHERE ${IS_PREVIOUS_DAY_LOGGED})
  SELECT count(day) AS day_count, date(max(day)) AS last_day FROM streak`;

/** Steps back through each run before a date. From an empty day, it jumps to the next run. */
const LONGEST_RUN_SQL = `
  WITH RECURSIVE runs (day, day_count) AS (
    SELECT julianday(?), 0
    UNION ALL
    SELECT day - 1, iif(${IS_PREVIOUS_DAY_LOGGED}, day_count + 1, 0) FROM runs WHERE day_count > 0
    UNION ALL
    SELECT (SELECT julianday(max(date)) FROM entries WHERE date < date(day)), 1 FROM runs
    WHERE day_count = 0 AND date(day) > (SELECT min(date) FROM entries))
  SELECT max(day_count) AS day_count FROM runs`;

/** Entries after `today`, which a clock that moved back leaves behind, never count. */
export function createStreakRepo(store: Store) {
  const flagRepo = createFlagRepo(store);

  async function countCurrentStreak(today: DayKey): Promise<CurrentStreak> {
    const [row] = await store.database.queryRows(CURRENT_STREAK_SQL, [shiftDay(today, -1), today]);
    return { dayCount: Number(row?.day_count), lastDay: row?.last_day?.toString() ?? null };
  }

  /**
   * Returns the greater of `dayCount` and the stored best, and stores it. This runs within a read,
   * so its input is never a cached count from before the data was deleted or restored.
   */
  async function raiseBestStreak(dayCount: number): Promise<number> {
    const { bestStreak } = await flagRepo.getFlags();
    if (dayCount <= bestStreak) return bestStreak;
    // The entries still hold the run, so the next read repeats a write that failed.
    await flagRepo.saveFlags({ bestStreak: dayCount }).catch(() => undefined);
    return dayCount;
  }

  return {
    async getCurrentStreak(today: DayKey): Promise<CurrentStreak> {
      const current = await countCurrentStreak(today);
      await raiseBestStreak(current.dayCount);
      return current;
    },

    /** The search for a longer run starts before the current one, so each day is visited once. */
    async getStreaks(today: DayKey): Promise<{ current: CurrentStreak; bestDayCount: number }> {
      const current = await countCurrentStreak(today);
      const firstDay = shiftDay(current.lastDay ?? today, 1 - current.dayCount);
      const [row] = await store.database.queryRows(LONGEST_RUN_SQL, [firstDay]);
      const longestDayCount = Math.max(current.dayCount, Number(row?.day_count));
      return { current, bestDayCount: await raiseBestStreak(longestDayCount) };
    },

    /** Returns the milestone that the streak stands at, only on the first call for that day. */
    async claimMilestone(today: DayKey): Promise<number | null> {
      const metadataRepo = createMetadataRepo(store);
      const { dayCount, lastDay } = await countCurrentStreak(today);
      if (lastDay === null || !isMilestone(dayCount)) return null;
      if ((await metadataRepo.findValue("lastCelebratedDay")) === lastDay) return null;
      await metadataRepo.saveItem({ name: "lastCelebratedDay", value: lastDay });
      return dayCount;
    },
  };
}
