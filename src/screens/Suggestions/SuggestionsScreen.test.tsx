import { fireEvent, screen } from "@testing-library/react-native";
import { createEntryRepo } from "@/db/repositories/entryRepo";
import { createTestCatalog } from "@test/helpers/createTestCatalog";
import { CHICKEN_PLATE, logIntake } from "@test/helpers/meals";
import { flushUpdates, press, renderApp } from "@test/helpers/renderApp";

const TODAY = "2027-01-08";

async function openSuggestions({ intake, ...options } = {}) {
  const { store } = await renderApp({
    openCatalog: createTestCatalog(),
    mealTemplates: [CHICKEN_PLATE],
    seed: (store) => intake && logIntake(store, TODAY, intake),
    ...options,
  });
  await press(/^What should I eat/);
  return () => createEntryRepo(store).listEntries(TODAY);
}

test("shows what is left of the goals, and a reason for a suggestion", async () => {
  await openSuggestions({ intake: { kcal: 1300, protein: 70, carb: 150, fat: 70 } });

  expect(screen.getByLabelText("700 kcal, Protein 50 g, Carbs 70 g, Fat 0 g")).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: /^Chicken plate,.*Completes your protein goal$/ }),
  ).toBeOnTheScreen();
});

test("Log adds one serving to the current meal and updates what is left", async () => {
  const listEntries = await openSuggestions();

  await press("Log Chicken breast, cooked");

  expect(await listEntries()).toMatchObject([{ meal: "lunch", nutrients: { kcal: 284 } }]);
  expect(await screen.findByLabelText(/^1,716 kcal, Protein 67 g/)).toBeOnTheScreen();
});

test("Log on a template creates a group", async () => {
  const listEntries = await openSuggestions();

  await press("Log Chicken plate");

  expect(await listEntries()).toMatchObject([{ group: { templateId: "chicken-plate" } }]);
});

test("Undo removes what was logged", async () => {
  const listEntries = await openSuggestions();
  await press("Log Chicken plate");

  await press("Undo");

  expect(await listEntries()).toEqual([]);
});

test("a double tap on Log writes once", async () => {
  const listEntries = await openSuggestions();
  const logButton = screen.getByRole("button", { name: "Log Chicken plate" });

  fireEvent.press(logButton);
  fireEvent.press(logButton);
  await flushUpdates();

  expect(await listEntries()).toHaveLength(1);
});

test("choosing another meal logs to that meal", async () => {
  const listEntries = await openSuggestions();

  await press("Lunch, change meal");
  await press("Dinner", "radio");
  await press("Log Chicken plate");

  expect(await listEntries()).toMatchObject([{ meal: "dinner" }]);
});

test.each([
  [/^Chicken plate,/, "Log 330 kcal"],
  [/^Chicken breast, cooked,/, "Log 284 kcal"],
])("pressing %s opens its detail", async (name, logLabel) => {
  await openSuggestions();

  await press(name);

  expect(screen.getByRole("button", { name: logLabel })).toBeOnTheScreen();
});

test.each([
  [{ kcal: 1950, protein: 120 }, "Goals reached today", /^Still hungry/],
  [{ kcal: 2150, protein: 120 }, "Goals reached today", /^\+150 kcal over/],
  [{ kcal: 1950, protein: 90 }, "Calories are nearly used up", /30 g of protein to go/],
  [{ kcal: 2150, protein: 90 }, "Calories are used up", /^\+150 kcal over.*30 g of protein/],
])("after %j it says %j", async (intake, title, message) => {
  await openSuggestions({ intake });

  expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test("with no catalog and no foods, it says so and offers to add one", async () => {
  await openSuggestions({ openCatalog: undefined });

  expect(screen.getByText("Food database unavailable")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add food" })).toBeOnTheScreen();
});

test("the meal menu reports the current meal as checked", async () => {
  await openSuggestions();

  await press("Lunch, change meal");

  expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Lunch");
});
