import { screen } from "@testing-library/react-native";
import { EGG, OATS } from "@test/helpers/foods";
import { logFood } from "@test/helpers/logFood";
import { press, renderApp } from "@test/helpers/renderApp";

async function openDayDetail() {
  await renderApp({
    async seed(store) {
      const oatsWithFiber = {
        ...OATS,
        referenceNutrients: { ...OATS.referenceNutrients, fiber: 10.1 },
      };
      await logFood(store, oatsWithFiber, { grams: 100 });
      await logFood(store, EGG, { meal: "dinner" });
    },
  });
  await press(/Show day details$/);
}

test("a partial sum says how many foods lack the value", async () => {
  await openDayDetail();

  expect(screen.getByText("10.1 g")).toBeOnTheScreen();
  expect(screen.getByText("No value for 1 of 2 foods")).toBeOnTheScreen();
});

test("a nutrient that no food has is a dash, not 0", async () => {
  await openDayDetail();

  expect(screen.getAllByText("—")).toHaveLength(3);
});

test("protein is shown by meal", async () => {
  await openDayDetail();

  expect(screen.getByLabelText("Dinner, 6.3 g protein")).toBeOnTheScreen();
});
