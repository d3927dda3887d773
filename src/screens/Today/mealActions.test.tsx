import { renderWithOats, YESTERDAY } from "@test/helpers/today";
import { fireEvent, screen } from "@testing-library/react-native";
import { EGG, OATS } from "@test/helpers/foods";
import { listEntries, logFood } from "@test/helpers/logFood";
import { flushUpdates, press, renderApp, typeInto } from "@test/helpers/renderApp";
import { createSavedMealRepo } from "@/db/repositories/savedMealRepo";

const listMeals = async (store, date) =>
  (await listEntries(store, date)).map((entry) => entry.meal);

describe("Same as yesterday", () => {
  const REPEAT_ROW = "Same as yesterday for Breakfast: Oats, whole grain, 190 kcal";

  test("copies the meal that it names", async () => {
    const { store } = await renderWithOats({ date: YESTERDAY });

    await press(REPEAT_ROW);

    expect(await listEntries(store)).toMatchObject([{ name: OATS.name, meal: "breakfast" }]);
  });

  test("copies once on a double tap", async () => {
    const { store } = await renderWithOats({ date: YESTERDAY });
    const row = await screen.findByRole("button", { name: REPEAT_ROW });

    fireEvent.press(row);
    fireEvent.press(row);
    await flushUpdates();

    expect(await listEntries(store)).toHaveLength(1);
  });
});

describe("the meal menu", () => {
  async function chooseAction(action) {
    const app = await renderApp({
      async seed(store) {
        await logFood(store, OATS);
        await logFood(store, EGG, { meal: "lunch" });
      },
    });
    await press("Breakfast options");
    await press(action);
    return app;
  }

  test("copies the meal to another meal", async () => {
    const { store } = await chooseAction("Copy to…");

    await press("Dinner", "radio");
    await press("Copy");

    expect(await listMeals(store)).toEqual(["breakfast", "lunch", "dinner"]);
  });

  test("moves the meal to another day", async () => {
    const { store } = await chooseAction("Move to…");

    await press("Date, Today");
    await typeInto("Date and time picker", `${YESTERDAY}T00:00`);
    await press("Move");

    expect([await listMeals(store), await listMeals(store, YESTERDAY)]).toEqual([
      ["lunch"],
      ["breakfast"],
    ]);
  });

  test("undoes a move", async () => {
    const { store } = await chooseAction("Move to…");
    await press("Snack", "radio");
    await press("Move");

    await press("Undo");

    expect(await listMeals(store)).toEqual(["breakfast", "lunch"]);
  });

  test("saves the meal under a name", async () => {
    const { store } = await chooseAction("Save as a meal");

    await typeInto("Name", "Usual breakfast");
    await press("Save meal");

    expect(await createSavedMealRepo(store).listMeals()).toMatchObject([
      { name: "Usual breakfast", items: [{ name: OATS.name }] },
    ]);
  });

  test("copies the whole day", async () => {
    const { store } = await chooseAction("Copy the whole day to…");

    await press("Copy day");

    expect(await listMeals(store, YESTERDAY)).toEqual(["breakfast", "lunch"]);
  });

  test("clears only that meal", async () => {
    const { store } = await chooseAction("Clear Breakfast");

    expect(await listMeals(store)).toEqual(["lunch"]);
  });
});
