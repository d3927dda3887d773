import { screen } from "@testing-library/react-native";
import { listEntries } from "@test/helpers/logFood";
import { press, renderApp, restartApp, typeInto } from "@test/helpers/renderApp";
import { loadStarterAssets } from "@test/helpers/starterAssets";

const OATS_ENTRY = /^Oats, dry, 50 g, 190 kcal/;
const INTAKE_AFTER_OATS =
  /^190 of 2,000 kcal, 1,810 left\. Protein 6\.6 of 120 g\. Carbs 33\.9 of 220 g\. Fat 3\.3 of 65 g/;

async function logOatsAtBreakfast() {
  await press("Add food");
  await typeInto("Search foods", "oats");
  await press(/^Oats, dry, /);
  await typeInto("Quantity", "50");
  await press("g", "radio");
  await press("Breakfast", "radio");
  await press("Log 190 kcal");
}

test("50 g of USDA oats found by search appears as a breakfast entry", async () => {
  const { store } = await renderApp(loadStarterAssets());

  await logOatsAtBreakfast();

  expect(screen.getByRole("button", { name: OATS_ENTRY })).toBeOnTheScreen();
  expect(await listEntries(store)).toMatchObject([{ meal: "breakfast", foodId: "usda-ndb-08120" }]);
});

test("the ring and the macro bars increase by the entry's values", async () => {
  await renderApp(loadStarterAssets());
  expect(screen.getByRole("button", { name: /^0 of 2,000 kcal/ })).toBeOnTheScreen();

  await logOatsAtBreakfast();

  expect(screen.getByRole("button", { name: INTAKE_AFTER_OATS })).toBeOnTheScreen();
});

test("the entry is still there after a restart", async () => {
  const { services } = await renderApp(loadStarterAssets());
  await logOatsAtBreakfast();

  await restartApp(services);

  expect(await screen.findByRole("button", { name: OATS_ENTRY })).toBeOnTheScreen();
});
