import { fireEvent, screen } from "@testing-library/react-native";
import { createEntryRepo } from "@/db/repositories/entryRepo";
import { createSavedMealRepo } from "@/db/repositories/savedMealRepo";
import { createTestCatalog } from "@test/helpers/createTestCatalog";
import { createDrafts, EGG, WEIGHTLESS_BAR } from "@test/helpers/foods";
import { CHICKEN_PLATE, OATS_AND_EGGS } from "@test/helpers/meals";
import { flushUpdates, press, renderApp, typeInto } from "@test/helpers/renderApp";

const SAVED_MEAL = {
  id: "saved-snack",
  name: "Desk snack",
  items: createDrafts([EGG, WEIGHTLESS_BAR]),
  createdAt: "2027-01-01T00:00:00.000Z",
};

async function openSegment(segment, options) {
  const { store, services } = await renderApp({
    openCatalog: createTestCatalog(),
    mealTemplates: [OATS_AND_EGGS, CHICKEN_PLATE],
    seed: (store) => createSavedMealRepo(store).saveMeal(SAVED_MEAL),
    ...options,
  });
  await press("Add to Lunch");
  await press(segment, "radio");
  return {
    services,
    listEntries: (date = "2027-01-08") => createEntryRepo(store).listEntries(date),
  };
}

async function openTemplate() {
  const app = await openSegment("Templates");
  await press(/^Oats and eggs,/);
  return app;
}

async function pressRepeatedly(name, count) {
  for (let index = 0; index < count; index++) await press(name);
}

describe("the template grid", () => {
  const listCardLabels = () =>
    screen.getAllByRole("button", { name: /kcal · / }).map((card) => card.props.accessibilityLabel);

  test("shows each template's totals, with those for the meal first", async () => {
    await openSegment("Templates");

    expect(listCardLabels()).toEqual([
      "Chicken plate, 330 kcal · 62 g protein",
      "Oats and eggs, 333 kcal · 19 g protein",
    ]);
  });

  test.each([
    ["Breakfast", "Oats and eggs"],
    ["High protein", "Chicken plate"],
    ["Vegetarian", "Oats and eggs"],
  ])("the filter %s leaves %s", async (filter, expected) => {
    await openSegment("Templates");

    await press(filter, "radio");

    expect(listCardLabels()).toEqual([expect.stringContaining(expected)]);
  });

  test("says when the catalog is unavailable", async () => {
    await openSegment("Templates", { openCatalog: undefined });

    expect(screen.getByText(/^Templates need it/)).toBeOnTheScreen();
  });
});

describe("a template", () => {
  test.each([
    ["Smaller portion", 2, "0.5×", "Log 167 kcal"],
    ["Larger portion", 8, "3×", "Log 998 kcal"],
  ])("%s stops after %i steps, at %s", async (name, stepCount, factorText, logLabel) => {
    await openTemplate();

    await pressRepeatedly(name, stepCount);

    expect(screen.getByRole("button", { name })).toBeDisabled();
    expect(screen.getByText(factorText)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: logLabel })).toBeOnTheScreen();
  });

  test("a component that is left out is neither counted nor logged", async () => {
    const { listEntries } = await openTemplate();

    await press(/^Egg, 100 g/, "checkbox");
    await press("Log 190 kcal");

    expect(await listEntries()).toMatchObject([{ name: "Oats, whole grain" }]);
  });

  test("cannot be logged with every component left out", async () => {
    await openTemplate();

    await press(/^Egg,/, "checkbox");
    await press(/^Oats,/, "checkbox");

    expect(screen.getByRole("button", { name: "Log" })).toBeDisabled();
  });

  test("logs to the chosen meal and day, and shows that day", async () => {
    const { listEntries } = await openTemplate();

    await press("Dinner", "radio");
    await press("Date, Today");
    await typeInto("Date and time picker", "2027-01-07T12:00");
    await press("Log 333 kcal");

    expect(await listEntries("2027-01-07")).toMatchObject([{ meal: "dinner" }, { meal: "dinner" }]);
    expect(screen.getByRole("button", { name: /^Yesterday/ })).toBeOnTheScreen();
  });

  test("a double tap on Log writes once", async () => {
    const { listEntries } = await openTemplate();
    const logButton = screen.getByRole("button", { name: "Log 333 kcal" });

    fireEvent.press(logButton);
    fireEvent.press(logButton);
    await flushUpdates();

    expect(await listEntries()).toHaveLength(2);
  });

  test("a failed write shows an error and keeps the portion", async () => {
    const { services } = await openTemplate();
    await press("Smaller portion");
    await services.databases.connection.executeScript("PRAGMA query_only = ON");

    await press(/^Log \d+ kcal$/);

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByText("0.75×")).toBeOnTheScreen();
  });
});

describe("a saved meal", () => {
  test("logs its scaled items as one group, without the catalog", async () => {
    const { listEntries } = await openSegment("Saved", { openCatalog: undefined });
    await press(/^Desk snack,/);

    await pressRepeatedly("Larger portion", 4);
    await press("Log 563 kcal");

    const [egg, bar] = await listEntries();
    expect([egg.amount.quantity, bar.amount.quantity]).toEqual([2, 2]);
    expect(egg.group).toEqual({ id: bar.group.id, templateId: "saved-snack", name: "Desk snack" });
  });

  test("Edit opens the editor with the meal", async () => {
    await openSegment("Saved");
    await press(/^Desk snack,/);

    await press("Edit");

    expect(screen.getByDisplayValue("Desk snack")).toBeOnTheScreen();
  });
});
