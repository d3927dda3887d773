import { screen } from "@testing-library/react-native";
import { createGoalsRepo } from "@/db/repositories/goalsRepo";
import { enterBody } from "@test/helpers/bodyForm";
import { press, renderApp } from "@test/helpers/renderApp";

test("male, 30, 180 cm, 80 kg, moderate, lose gives 2259 kcal and 128 g protein", async () => {
  const { store } = await renderApp({ isFirstLaunch: true });

  await press("Lose weight", "radio");
  await press("Continue");
  await enterBody();
  await press("Continue");
  await press("Save and start");

  expect(await createGoalsRepo(store).listGoalHistory()).toMatchObject([
    { kcal: 2259, protein: 128, carb: 296, fat: 63 },
  ]);
  expect(screen.getByText("0 / 2,259")).toBeOnTheScreen();
});
