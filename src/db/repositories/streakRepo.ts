import { shiftDay, type DayKey } from "@/domain/dates";
import { isMilestone, type CurrentStreak } from "@/domain/streak";
import type { Store } from "../store";
import { createFlagRepo } from "./flagRepo";
import { createMetadataRepo } from "./metadataRepo";

/** One index lookup for each day of the streak. */
const CURRENT_STREAK_SQL = `
  WITH RECURSIVE streak (day) AS (
    SELECT max(date) FROM entries WHERE date BETWEEN ? AND ?
    UNION ALL
    SELECT (SELECT date FROM entries WHERE date = date(day, '-1 day')) FROM streak
    WHERE day IS NOT NULL)
  SELECT count(day) AS day_count, max(day) AS last_day FROM streak`;

/** One index lookup for each logged day before a date, however many entries the day has. */
const LONGEST_RUN_SQL = `
  WITH RECURSIVE runs (day, later_day, later_length) AS (
    SELECT (SELECT max(date) FROM entries WHERE date < ?), NULL, 0
    UNION ALL
    SELECT (SELECT max(date) FROM entries WHERE date < day), julianday(day),
      iif(later_day - julianday(day) = 1, later_length + 1, 1)
    FROM runs WHERE day IS NOT NULL)
  SELECT max(later_length) AS day_count FROM runs`;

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
