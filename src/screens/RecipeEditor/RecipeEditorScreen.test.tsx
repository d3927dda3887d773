import { listEntries } from "@test/helpers/logFood";
import { openFoodsTab } from "@test/helpers/navigation";
import { listOwnFoods, saveCustomFood } from "@test/helpers/ownFoods";
import { screen } from "@testing-library/react-native";
import { createTestFood } from "@test/helpers/foods";
import { fillFields, press, typeInto } from "@test/helpers/renderApp";
import { createNutrients } from "@/domain/nutrients";

async function openIngredientPicker(options) {
  const app = await openFoodsTab("Recipes", options);
  await press("New recipe");
  await typeInto("Name", "Pancakes");
  await press("Add ingredients");
  return app;
}

/** 200 g of oats and 2 eggs, which have 901 kcal. */
async function fillIngredients(options) {
  const app = await openIngredientPicker(options);
  await typeInto("Search foods", "200 g oats");
  await press("Add Oats, whole grain");
  await typeInto("Search foods", "egg");
  await press(/^Egg, 72 kcal/);
  await typeInto("Quantity", "2");
  await press("Add");
  await press("Done");
  return app;
}

async function saveAndLogFourServings() {
  const app = await fillIngredients();
  await typeInto("Number of servings", "4");
  await press("Save recipe");
  await press(/^Pancakes/);
  await press("Log 225 kcal");
  return app;
}

test("a recipe with servings logs as one food", async () => {
  const { store } = await saveAndLogFourServings();

  expect(await listEntries(store)).toMatchObject([{ name: "Pancakes", nutrients: { kcal: 225 } }]);
});

test("a recipe with a cooked weight is logged in grams", async () => {
  await fillIngredients();

  await press("Cooked weight", "radio");
  await typeInto("Weight without the pot", "500");
  await press("Save recipe");

  expect(screen.getByLabelText(/^Pancakes, 180 kcal .*, 100 g$/)).toBeOnTheScreen();
});

test("editing a recipe leaves its entries unchanged", async () => {
  const { store } = await saveAndLogFourServings();
  const entries = await listEntries(store);
  await press("Foods", "tab");
  await press("Options for Pancakes");
  await press("Edit");

  await press("Remove Egg");
  await fillFields({ Name: "Porridge", "Number of servings": "2" });
  await press("Save recipe");

  expect(await listOwnFoods(store)).toMatchObject([{ referenceNutrients: { kcal: 379 } }]);
  expect(await listEntries(store)).toEqual(entries);
});

test("a cooked weight below the weight of the macros is refused", async () => {
  await fillIngredients();

  await press("Cooked weight", "radio");
  await typeInto("Weight without the pot", "50");
  await press("Save recipe");

  expect(screen.getByRole("alert")).toHaveTextContent(/weigh more than this/);
});

test("a recipe needs an ingredient", async () => {
  await openIngredientPicker();
  await press("Done");

  await typeInto("Number of servings", "4");
  await press("Save recipe");

  expect(screen.getByRole("alert")).toHaveTextContent("Add at least one ingredient");
});

test("an ingredient that lacks a macro says so, and the others still count", async () => {
  const referenceNutrients = createNutrients({ kcal: 50, carb: 10, fat: 1 });
  await fillIngredients({
    seed: (store) => saveCustomFood(store, createTestFood({ name: "Sauce", referenceNutrients })),
  });

  await press("Add ingredients");
  await typeInto("Search foods", "sauce");
  await press("Add Sauce");
  await press("Done");

  expect(screen.getByText("Unknown: protein")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^951 kcal, Protein \d/)).toBeOnTheScreen();
});

test("one typed line adds several ingredients", async () => {
  await openIngredientPicker();

  await typeInto("Search foods", "200 g oats, 2 eggs");
  await press("Add 2 foods");
  await press("Done");

  expect(screen.getByLabelText(/^901 kcal/)).toBeOnTheScreen();
});

test("adjusting one food of a typed line keeps the others", async () => {
  await openIngredientPicker();
  await typeInto("Search foods", "200 g oats, 1 egg");

  await press(/^Egg, 72 kcal/);
  await typeInto("Quantity", "2");
  await press("Add all 2");
  await press("Done");

  expect(screen.getByLabelText(/^901 kcal/)).toBeOnTheScreen();
});

test("an item of a typed line that matches nothing is named", async () => {
  await openIngredientPicker();

  await typeInto("Search foods", "200 g oats, 2 zzyzx");

  expect(screen.getByRole("alert")).toHaveTextContent("No match for “2 zzyzx”");
});

test("going back from the picker returns to the form with its input", async () => {
  await openIngredientPicker();

  await press("Back");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Pancakes");
});
