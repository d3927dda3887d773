import { screen } from "@testing-library/react-native";
import { logFoods, openAddFood } from "@test/helpers/addFood";
import { createTestCatalog } from "@test/helpers/createTestCatalog";
import { COLA, EGG, OATS } from "@test/helpers/foods";
import { listEntries } from "@test/helpers/logFood";
import { CHICKEN_PLATE } from "@test/helpers/meals";
import { press, renderApp, resumeAt } from "@test/helpers/renderApp";
import { openScanner, scanBarcode } from "@test/helpers/scanner";

const NEXT_MORNING = new Date(2027, 0, 9, 7, 30);
const seed = (store) => logFoods(store, [OATS, EGG], "2027-01-01");

test("Add Food logs to breakfast on the next morning", async () => {
  const { services, store } = await openAddFood({ seed });

  await resumeAt(services, NEXT_MORNING);
  await press("Add Egg");

  expect(await listEntries(store, "2027-01-09")).toMatchObject([{ meal: "breakfast" }]);
});

test("Add Food starts a new running total on the next morning", async () => {
  const { services } = await openAddFood({ seed });
  await press("Add Egg");

  await resumeAt(services, NEXT_MORNING);

  expect(screen.queryByText(/^1 added/)).toBeNull();
});

test("a resume just after midnight keeps the day", async () => {
  const { services, store } = await openAddFood({ seed });

  await resumeAt(services, new Date(2027, 0, 9, 0, 5));
  await press("Add Egg");

  expect(await listEntries(store, "2027-01-08")).toHaveLength(1);
});

test("a past day that the user chose stays", async () => {
  const { services, store } = await renderApp({ seed });
  await press("Previous day");
  await press("Add food");

  await resumeAt(services, NEXT_MORNING);
  await press("Add Egg");

  expect(await listEntries(store, "2027-01-07")).toHaveLength(1);
});

test("the scanner logs to breakfast on the next morning", async () => {
  const { services, store } = await openScanner();

  await resumeAt(services, NEXT_MORNING);
  await scanBarcode(COLA.gtin);
  await press(/^Log \d/);

  expect(await listEntries(store, "2027-01-09")).toMatchObject([{ meal: "breakfast" }]);
});

test("a suggestion logs to breakfast on the next morning", async () => {
  const { services, store } = await renderApp({
    openCatalog: createTestCatalog(),
    mealTemplates: [CHICKEN_PLATE],
  });
  await press(/^What should I eat/);

  await resumeAt(services, NEXT_MORNING);
  await press(/^Log Chicken plate/);

  expect((await listEntries(store, "2027-01-09"))[0].meal).toBe("breakfast");
});

test("Food Detail logs to breakfast on the next morning", async () => {
  const { services, store } = await openAddFood({ seed });
  await press(/^Egg, /);

  await resumeAt(services, NEXT_MORNING);
  await press(/^Log \d/);

  expect(await listEntries(store, "2027-01-09")).toMatchObject([{ meal: "breakfast" }]);
});

test("Meal Detail logs to breakfast on the next morning", async () => {
  const { services, store } = await renderApp({
    openCatalog: createTestCatalog(),
    mealTemplates: [CHICKEN_PLATE],
  });
  await press(/^What should I eat/);
  await press(/^Chicken plate/);

  await resumeAt(services, NEXT_MORNING);
  await press(/^Log \d/);

  expect((await listEntries(store, "2027-01-09"))[0].meal).toBe("breakfast");
});
