import { createTestStore } from "@test/helpers/createTestStore";
import { DEFAULT_GOALS, findGoalsOnDay } from "@/domain/goals";
import { createGoalsRepo } from "./goalsRepo";

async function saveGoalsAt(store, time, kcal) {
  store.clock.setNow(time);
  await createGoalsRepo(store).saveGoals({ ...DEFAULT_GOALS, kcal });
}

const getKcalGoal = async (store, day) =>
  findGoalsOnDay(await createGoalsRepo(store).listGoalHistory(), day).kcal;

test("new goals leave past days unchanged", async () => {
  const store = await createTestStore();
  await saveGoalsAt(store, "2027-01-01T09:00", 2400);

  await saveGoalsAt(store, "2027-01-08T09:00", 1800);

  expect([await getKcalGoal(store, "2027-01-07"), await getKcalGoal(store, "2027-01-08")]).toEqual([
    2400, 1800,
  ]);
});

test("goals saved after the clock moved back stay in force", async () => {
  const store = await createTestStore();
  await saveGoalsAt(store, "2027-01-08T09:00", 2400);

  await saveGoalsAt(store, "2027-01-07T09:00", 1800);

  expect(await getKcalGoal(store, "2027-01-09")).toBe(1800);
});
