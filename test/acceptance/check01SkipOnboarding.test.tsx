import { screen } from "@testing-library/react-native";
import { createGoalsRepo } from "@/db/repositories/goalsRepo";
import { press, renderApp } from "@test/helpers/renderApp";

test("skipping onboarding shows an empty day, 0 of 2000 kcal and a streak of 0", async () => {
  const { store } = await renderApp({ isFirstLaunch: true });

  await press("Skip");

  expect(screen.getByText(/Nothing logged yet/)).toBeOnTheScreen();
  expect(screen.getByText("0 / 2,000")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Streak, 0 days" })).toBeOnTheScreen();
  expect(await createGoalsRepo(store).listGoalHistory()).toMatchObject([
    { kcal: 2000, protein: 120, carb: 220, fat: 65, waterMl: 2000 },
  ]);
});
