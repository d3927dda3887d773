import { screen } from "@testing-library/react-native";
import { OATS } from "@test/helpers/foods";
import { listEntries, logFood } from "@test/helpers/logFood";
import { press, renderApp, typeInto } from "@test/helpers/renderApp";

async function openEntry(prepare) {
  const app = await renderApp({
    async seed(store) {
      await logFood(store, OATS, { grams: 50 });
      await prepare?.(store);
    },
  });
  await press(/^Oats, whole grain, 50 g/);
  return app;
}

test("a new quantity scales the entry", async () => {
  const { store } = await openEntry();

  await typeInto("Quantity", "100");
  await press("Save");

  expect(await listEntries(store)).toMatchObject([{ nutrients: { kcal: 379, protein: 13.2 } }]);
});

test("an entry whose food is gone is still editable", async () => {
  const { store } = await openEntry((store) => store.database.execute("DELETE FROM foods"));

  await typeInto("Quantity", "25");
  await press("Save");

  expect(await listEntries(store)).toMatchObject([{ nutrients: { kcal: 95 } }]);
});

test("the entry moves to another meal and day", async () => {
  const { store } = await openEntry();

  await press("Dinner", "radio");
  await press("Date, Today");
  await typeInto("Date and time picker", "2027-01-05T00:00");
  await press("Save");

  expect(await listEntries(store, "2027-01-05")).toMatchObject([{ meal: "dinner" }]);
});

test("a future day is not accepted", async () => {
  await openEntry();

  await press("Date, Today");
  await typeInto("Date and time picker", "2027-01-09T00:00");

  expect(screen.getByRole("button", { name: "Date, Today" })).toBeOnTheScreen();
});

test("the preview does not count the entry twice", async () => {
  await openEntry();

  expect(screen.getByText("Leaves 1,810 kcal and 113 g protein today")).toBeOnTheScreen();
});

test("Undo restores a deleted entry after the screen has closed", async () => {
  const { store } = await openEntry();
  await press("Delete entry");
  expect(await listEntries(store)).toEqual([]);

  await press("Undo");

  expect(await listEntries(store)).toHaveLength(1);
});

test("going back with a change asks first", async () => {
  await openEntry();
  await typeInto("Quantity", "80");

  await press("Back");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("Discard leaves the screen and the entry unchanged", async () => {
  await openEntry();
  await typeInto("Quantity", "80");
  await press("Back");

  await press("Discard");

  expect(screen.getByRole("button", { name: /^Oats, whole grain, 50 g/ })).toBeOnTheScreen();
});
