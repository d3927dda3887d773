import fc from "fast-check";
import { shiftDay } from "@/domain/dates";
import { createTestStore } from "@test/helpers/createTestStore";
import { logDays } from "@test/helpers/meals";
import { setTimeZone, TIME_ZONES } from "@test/helpers/timeZone";
import { createFlagRepo } from "./flagRepo";
import { createStreakRepo } from "./streakRepo";

const TODAY = "2027-01-08";

/** `offsets` count back from `today`; a negative one is in the future. */
async function createDiary(offsets, today = TODAY) {
  const store = await createTestStore({ now: "2030-01-01T12:00" });
  await logDays(
    store,
    offsets.map((offset) => shiftDay(today, -offset)),
  );
  return { store, streakRepo: createStreakRepo(store) };
}

test.each([
  ["no entries", [], 0, 0],
  ["a run that ends today", [0, 1, 2], 3, 3],
  ["a run that ends yesterday", [1, 2], 2, 2],
  ["a run that ended two days ago", [2, 3], 0, 2],
  ["several entries a day", [0, 0, 1, 1, 1], 2, 2],
  ["a longer earlier run", [0, 2, 3, 4, 5000], 1, 3],
  ["entries after today", [-4, -3, -2, -1, 0], 1, 1],
  ["only entries after today", [-2, -1], 0, 0],
])("%s", async (_description, offsets, expectedCurrent, expectedBest) => {
  const { streakRepo } = await createDiary(offsets);

  const { current, bestDayCount } = await streakRepo.getStreaks(TODAY);

  expect([current.dayCount, bestDayCount]).toEqual([expectedCurrent, expectedBest]);
});

test("the streaks of any diary equal those of a day-by-day count", async () => {
  const offsetsArbitrary = fc.array(fc.integer({ min: -3, max: 25 }), {
    maxLength: 40,
    size: "max",
  });
  const property = fc.asyncProperty(offsetsArbitrary, async (offsets) => {
    const countRun = (offset) => (offsets.includes(offset) ? 1 + countRun(offset + 1) : 0);
    const { streakRepo } = await createDiary(offsets);

    const { current, bestDayCount } = await streakRepo.getStreaks(TODAY);

    expect(current.dayCount).toBe(countRun(0) || countRun(1));
    expect(bestDayCount).toBe(
      Math.max(0, ...offsets.filter((offset) => offset >= 0).map(countRun)),
    );
  });
  await fc.assert(property, { seed: 7, numRuns: 60 });
});

test.each(TIME_ZONES)("a streak continues across daylight-saving changes in %s", async (zone) => {
  setTimeZone(zone);
  const offsets = Array.from({ length: 250 }, (_, offset) => offset);
  const { streakRepo } = await createDiary(offsets, "2027-11-10");

  expect(await streakRepo.getCurrentStreak("2027-11-10")).toEqual({
    dayCount: 250,
    lastDay: "2027-11-10",
  });
});

describe("the best streak", () => {
  test("survives the deletion of its entries", async () => {
    const { store, streakRepo } = await createDiary([0, 1, 2]);
    await streakRepo.getCurrentStreak(TODAY);

    await store.database.execute("DELETE FROM entries");

    expect((await streakRepo.getStreaks(TODAY)).bestDayCount).toBe(3);
  });

  test("is not lowered by a shorter run", async () => {
    const { store, streakRepo } = await createDiary([0]);
    await createFlagRepo(store).saveFlags({ bestStreak: 9 });

    await streakRepo.getStreaks(TODAY);

    expect((await createFlagRepo(store).getFlags()).bestStreak).toBe(9);
  });

  test("is not written for an empty diary", async () => {
    const { store, streakRepo } = await createDiary([]);

    await streakRepo.getStreaks(TODAY);

    expect(store.keyValueStore.items.size).toBe(0);
  });

  test("is still shown when it cannot be stored", async () => {
    const { store, streakRepo } = await createDiary([0, 1]);
    store.keyValueStore.setItem = () => Promise.reject(new Error("disk is full"));

    expect((await streakRepo.getStreaks(TODAY)).bestDayCount).toBe(2);
  });
});

describe("a milestone", () => {
  test("is claimed once, also on the next morning", async () => {
    const { streakRepo } = await createDiary([0, 1, 2]);

    const claims = [
      await streakRepo.claimMilestone(TODAY),
      await streakRepo.claimMilestone(TODAY),
      await streakRepo.claimMilestone(shiftDay(TODAY, 1)),
    ];

    expect(claims).toEqual([3, null, null]);
  });

  test("is claimed again by a later streak", async () => {
    const { streakRepo } = await createDiary([0, 1, 2, 4, 5, 6]);
    await streakRepo.claimMilestone(shiftDay(TODAY, -4));

    expect(await streakRepo.claimMilestone(TODAY)).toBe(3);
  });

  test("is not claimed at another length", async () => {
    const { streakRepo } = await createDiary([0, 1, 2, 3]);

    expect(await streakRepo.claimMilestone(TODAY)).toBeNull();
  });
});
