import { screen } from "@testing-library/react-native";
import { OATS } from "@test/helpers/foods";
import { listEntries, logFood } from "@test/helpers/logFood";
import { press, renderApp, typeInto } from "@test/helpers/renderApp";
import { createEntryRepo } from "@/db/repositories/entryRepo";
import { createQuickDraft } from "@/domain/entry";
import { createNutrients } from "@/domain/nutrients";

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

describe("a quick add", () => {
  async function openQuickAdd() {
    const drafts = [createQuickDraft("Burrito", createNutrients({ kcal: 450, sodium: 900 }))];
    const app = await renderApp({
      seed: (store) =>
        createEntryRepo(store).logEntries({ date: "2027-01-08", meal: "lunch", drafts }),
    });
    await press(/^Burrito/);
    return app;
  }

  test("takes corrected values and keeps the others", async () => {
    const { store } = await openQuickAdd();

    await typeInto("Calories", "500");
    await typeInto("Protein", "30");
    await press("Save");

    expect(await listEntries(store)).toMatchObject([
      { name: "Burrito", nutrients: { kcal: 500, protein: 30, carb: null, sodium: 900 } },
    ]);
  });

  test("cannot be saved without calories", async () => {
    await openQuickAdd();

    await typeInto("Calories", "");

    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });
});
