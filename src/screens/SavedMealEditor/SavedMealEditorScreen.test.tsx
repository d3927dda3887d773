import { listEntries } from "@test/helpers/logFood";
import { openFoodsTab } from "@test/helpers/navigation";
import { screen } from "@testing-library/react-native";
import { EGG } from "@test/helpers/foods";
import { press, typeInto } from "@test/helpers/renderApp";
import { createEntryRepo } from "@/db/repositories/entryRepo";
import { createSavedMealRepo } from "@/db/repositories/savedMealRepo";
import { getServingAmount } from "@/domain/amount";
import { createFoodDraft } from "@/domain/entry";

const MEAL = {
  id: "meal",
  name: "Eggs",
  items: [createFoodDraft({ food: EGG, amount: getServingAmount(EGG) })],
  createdAt: "2027-01-01T08:00:00.000Z",
};

const listMeals = (store) => createSavedMealRepo(store).listMeals();

async function openSavedMeal() {
  const app = await openFoodsTab("Meals", {
    seed: (store) => createSavedMealRepo(store).saveMeal(MEAL),
  });
  await press(/^Eggs, 72 kcal/);
  await press("Edit");
  return app;
}

async function saveQuantity(text) {
  await press(/^Egg, 72 kcal/);
  await typeInto("Quantity", text);
  await press("Update");
  await press("Save meal");
}

test("a new meal is saved with its foods and amounts", async () => {
  const { store } = await openFoodsTab("Meals");
  await press("New meal");
  await typeInto("Name", "Porridge");
  await press("Add foods");
  await typeInto("Search foods", "60 g oats");
  await press("Add Oats, whole grain");
  await press("Done");

  await press("Save meal");

  expect(await listMeals(store)).toMatchObject([
    { name: "Porridge", items: [{ name: "Oats, whole grain", amount: { quantity: 60 } }] },
  ]);
});

test("a changed amount updates the same meal", async () => {
  const { store } = await openSavedMeal();

  await saveQuantity("3");

  expect(await listMeals(store)).toMatchObject([
    { id: "meal", items: [{ amount: { quantity: 3 } }] },
  ]);
});

test("editing a meal leaves past days unchanged", async () => {
  const { store } = await openSavedMeal();
  const entries = await createEntryRepo(store).logEntries({
    date: "2027-01-07",
    meal: "breakfast",
    drafts: MEAL.items,
    template: { templateId: MEAL.id, name: MEAL.name },
  });

  await typeInto("Name", "Three eggs");
  await saveQuantity("3");

  expect(await listEntries(store, "2027-01-07")).toEqual(entries);
});

test("a meal with no food is refused", async () => {
  await openSavedMeal();

  await press("Remove Egg");
  await press("Save meal");

  expect(screen.getByRole("alert")).toHaveTextContent("Add at least one food");
});

test("going back after removing a food asks first", async () => {
  await openSavedMeal();

  await press("Remove Egg");
  await press("Back");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("the meal's detail screen shows the saved change", async () => {
  await openSavedMeal();

  await saveQuantity("2");

  expect(screen.getByRole("button", { name: "Log 143 kcal" })).toBeOnTheScreen();
});

test("deleting a meal also closes its detail screen", async () => {
  const { store } = await openSavedMeal();

  await press("Delete meal");

  expect(await listMeals(store)).toEqual([]);
  expect(screen.getByRole("button", { name: "Create a meal" })).toBeOnTheScreen();
});
