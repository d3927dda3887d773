import { screen } from "@testing-library/react-native";
import { createSavedMealRepo } from "@/db/repositories/savedMealRepo";
import {
  getSearchField,
  listLoggedFoods,
  openAddFood,
  pressTwice,
  pressWhileLoading,
} from "@test/helpers/addFood";
import { CHICKEN, createDrafts } from "@test/helpers/foods";
import { listEntries } from "@test/helpers/logFood";
import { press, typeInto } from "@test/helpers/renderApp";

describe("a meal in one line", () => {
  const MEAL_LINE = "2 eggs and 50g oats";
  const MEAL_FOODS = ["Egg: 2 large", "Oats, whole grain: 50 g"];

  test("shows the total of its items", async () => {
    await openAddFood({ text: MEAL_LINE });

    expect(await screen.findByText("333 kcal · 19 g protein")).toBeOnTheScreen();
  });

  test("logs every item and returns to Today", async () => {
    const { store } = await openAddFood({ text: MEAL_LINE });

    await press("Log all 2");

    expect(await listLoggedFoods(store)).toEqual(MEAL_FOODS);
    expect(screen.queryByLabelText("Search foods")).not.toBeOnTheScreen();
  });

  test.each([
    [MEAL_LINE, "Log all 2"],
    [`${MEAL_LINE}, 1 zzyzx`, "Log 2 of 3"],
  ])("%s writes once on a double tap", async (text, label) => {
    const { store } = await openAddFood({ text });

    await pressTwice(label);

    expect(await listLoggedFoods(store)).toEqual(MEAL_FOODS);
  });

  test("does not log the result of the previous text", async () => {
    const { store } = await openAddFood({ text: MEAL_LINE });

    await pressWhileLoading("Log all 2", `${MEAL_LINE}, 1 cola`);

    expect(await listLoggedFoods(store)).toEqual([]);
  });

  test("logs an adjusted amount", async () => {
    const { store } = await openAddFood({ text: MEAL_LINE });
    await press(/^Egg, /);
    await typeInto("Quantity", "3");
    await press("Use this amount");

    await press("Log all 2");

    expect(await listLoggedFoods(store)).toContain("Egg: 3 large");
  });

  test("logs a swapped food", async () => {
    const { store } = await openAddFood({ text: MEAL_LINE });
    await press("Swap Oats, whole grain");
    await typeInto("Search for this item", "50g chicken");
    await press(/^Chicken breast, cooked, /);

    await press("Log all 2");

    expect(await listLoggedFoods(store)).toEqual(["Egg: 2 large", "Chicken breast, cooked: 50 g"]);
  });

  test("leaves out a removed item", async () => {
    const { store } = await openAddFood({ text: MEAL_LINE });
    await press("Remove Egg");

    await press("Log 1");

    expect(await listLoggedFoods(store)).toEqual(["Oats, whole grain: 50 g"]);
  });

  test("puts a removed item back", async () => {
    await openAddFood({ text: MEAL_LINE });
    await press("Remove Egg");

    await press("Put back Egg");

    expect(screen.getByRole("button", { name: "Log all 2" })).toBeEnabled();
  });

  test("keeps an edit while more items are typed", async () => {
    await openAddFood({ text: MEAL_LINE });
    await press("Remove Egg");

    await typeInto("Search foods", `${MEAL_LINE} and`);
    await typeInto("Search foods", `${MEAL_LINE} and 1 cola`);

    expect(screen.getByRole("button", { name: "Put back Egg" })).toBeOnTheScreen();
  });

  test("leaves an unmatched item in the search field after logging the rest", async () => {
    const { store } = await openAddFood({ text: "2 eggs, 1 zzyzx" });

    await press("Log 1 of 2");

    expect(await listLoggedFoods(store)).toEqual(["Egg: 2 large"]);
    expect(getSearchField()).toHaveDisplayValue("1 zzyzx");
  });

  test("finds a food for an unmatched item", async () => {
    await openAddFood({ text: "2 eggs, 1 zzyzx" });
    await press(/^“1 zzyzx”, No match/);
    await typeInto("Search for this item", "cola");

    await press(/^Cola, /);

    expect(screen.getByRole("button", { name: "Log all 2" })).toBeEnabled();
  });

  test("offers the saved meal of the same name", async () => {
    const seed = (store) =>
      createSavedMealRepo(store).saveMeal({
        id: "meal",
        name: "Eggs and oats",
        items: createDrafts([CHICKEN]),
        createdAt: "2027-01-01T08:00:00.000Z",
      });

    await openAddFood({ text: "eggs and oats", seed });

    expect(await screen.findByRole("button", { name: "Add Eggs and oats" })).toBeOnTheScreen();
  });
});

describe("quick add", () => {
  test("a typed row logs its macros and leaves the others unknown", async () => {
    const { store } = await openAddFood({ text: "450 cal 30g protein" });

    await press("Add Quick add");

    expect(await listEntries(store)).toMatchObject([
      { foodId: null, nutrients: { kcal: 450, protein: 30, carb: null, fat: null } },
    ]);
  });

  test("a typed row opens the form with its values", async () => {
    await openAddFood({ text: "450 kcal" });

    await press(/^Quick add, 450 kcal/);

    expect(screen.getByLabelText("Calories")).toHaveDisplayValue("450");
  });

  test("the form logs a name and macros", async () => {
    const { store } = await openAddFood();
    await press("Quick add");
    await typeInto("Calories", "620");
    await typeInto("Name", "Burrito");
    await typeInto("Fat", "21,5");

    await press("Add");

    expect(await listEntries(store)).toMatchObject([
      { name: "Burrito", nutrients: { kcal: 620, protein: null, carb: null, fat: 21.5 } },
    ]);
    expect(screen.getByText(/^1 added · 620 kcal/)).toBeOnTheScreen();
  });

  test("the form refuses blank calories with the allowed range", async () => {
    const { store } = await openAddFood();
    await press("Quick add");

    await press("Add");

    expect(screen.getByText("Enter a number from 0 to 10,000 kcal")).toBeOnTheScreen();
    expect(await listEntries(store)).toEqual([]);
  });
});

describe("the quick add sheet opens again", () => {
  async function typeCalories() {
    await openAddFood();
    await press("Quick add");
    await typeInto("Calories", "450");
  }

  test("with the typed text after it was dismissed", async () => {
    await typeCalories();

    await press("Dismiss");
    await press("Quick add");

    expect(screen.getByLabelText("Calories")).toHaveDisplayValue("450");
  });

  test("empty after its text was added", async () => {
    await typeCalories();

    await press("Add");
    await press("Quick add");

    expect(screen.getByLabelText("Calories")).toHaveDisplayValue("");
  });
});
