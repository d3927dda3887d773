import { screen } from "@testing-library/react-native";
import { logIntake } from "../helpers/meals";
import { press, renderApp } from "../helpers/renderApp";
import { loadStarterAssets } from "../helpers/starterAssets";

const NUTRITION_LINE = /([\d,]+) kcal · ([\d.]+) g protein/;

test("check 11: after 100 of 128 g protein, each suggestion has 15 g and fits the calories", async () => {
  await renderApp({
    ...loadStarterAssets(),
    goals: { kcal: 2259, protein: 128, carb: 296, fat: 63 },
    seed: (store) =>
      logIntake(store, "2027-01-08", { kcal: 1740, protein: 100, carb: 200, fat: 60 }),
  });

  await press(/^What should I eat/);

  const suggestions = await screen.findAllByRole("button", { name: NUTRITION_LINE });
  expect(suggestions).toHaveLength(3 + 5);
  for (const suggestion of suggestions) {
    const [, kcal, protein] = NUTRITION_LINE.exec(suggestion.props.accessibilityLabel);
    expect(Number(protein)).toBeGreaterThanOrEqual(15);
    expect(Number(kcal)).toBeLessThanOrEqual(2259 - 1740 + 100);
  }
});
