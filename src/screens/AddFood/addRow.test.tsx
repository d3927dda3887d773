import { screen } from "@testing-library/react-native";
import {
  getSearchField,
  listLoggedFoods,
  listRowNames,
  logFoods,
  openAddFood,
  pressTwice,
  pressWhileLoading,
} from "@test/helpers/addFood";
import { EGG, OATS } from "@test/helpers/foods";
import { listEntries } from "@test/helpers/logFood";
import { press, typeInto } from "@test/helpers/renderApp";

describe("the + of a row", () => {
  test("logs the typed amount and selects the text for the next search", async () => {
    const { store } = await openAddFood({ text: "2 eggs" });

    await press("Add Egg");

    expect(await listLoggedFoods(store)).toEqual(["Egg: 2 large"]);
    expect(getSearchField()).toHaveProp("selection", { start: 0, end: 6 });
  });

  test("adds to the running total", async () => {
    await openAddFood({ text: "2 eggs" });
    await press("Add Egg");
    await typeInto("Search foods", "50g oats");

    await press("Add Oats, whole grain");

    expect(screen.getByText("2 added · 333 kcal · 19 g protein")).toBeOnTheScreen();
  });

  test("is reverted by Undo, which leaves earlier additions", async () => {
    const { store } = await openAddFood({ seed: (store) => logFoods(store, [EGG, OATS]) });
    await press("Add Egg");
    await press("Add Oats, whole grain");

    await press("Undo");

    expect(await listLoggedFoods(store)).toEqual(["Egg: 1 large"]);
    expect(screen.getByText(/^1 added/)).toBeOnTheScreen();
  });

  test("writes once on a double tap", async () => {
    const { store } = await openAddFood({ text: "egg" });

    await pressTwice("Add Egg");

    expect(await listLoggedFoods(store)).toEqual(["Egg: 1 large"]);
  });

  test("does not log the result of the previous text", async () => {
    const { store } = await openAddFood({ text: "15g chicken" });

    await pressWhileLoading("Add Chicken breast, cooked", "150g chicken");

    expect(await listLoggedFoods(store)).toEqual([]);
  });

  test("does not reorder the search results", async () => {
    await openAddFood({ text: "c" });
    const rowNames = listRowNames();

    await press(`Add ${rowNames[1]}`);

    expect(listRowNames()).toEqual(rowNames);
  });

  test("does not reorder Recent", async () => {
    await openAddFood({ seed: (store) => logFoods(store, [EGG, OATS]) });

    await press("Add Egg");

    expect(listRowNames()).toEqual(["Oats, whole grain", "Egg"]);
  });

  test("logs to the meal and day chosen in the title", async () => {
    const { store } = await openAddFood({ text: "egg" });
    await press(/change meal or day/);
    await press("Dinner", "radio");
    await press("Date, Today");
    await typeInto("Date and time picker", "2027-01-07T00:00");
    await press("Choose");

    await press("Add Egg");

    expect(await listEntries(store, "2027-01-07")).toMatchObject([{ name: "Egg", meal: "dinner" }]);
  });

  test("shows the error and no running total when the write fails", async () => {
    const { services } = await openAddFood({ text: "egg" });
    await services.databases.connection.executeScript("PRAGMA query_only = ON");

    await press("Add Egg");

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.queryByText(/added/)).not.toBeOnTheScreen();
  });

  test("is shown on Today after Done", async () => {
    await openAddFood({ text: "egg" });
    await press("Add Egg");

    await press("Done");

    expect(screen.getByRole("button", { name: /^Egg, 1 large/ })).toBeOnTheScreen();
  });
});
