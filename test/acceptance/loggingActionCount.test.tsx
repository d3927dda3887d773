import { fireEvent, screen } from "@testing-library/react-native";
import { createEntryRepo } from "@/db/repositories/entryRepo";
import { createFoodRepo } from "@/db/repositories/foodRepo";
import { formatAmount } from "@/domain/amount";
import { createFoodDraft } from "@/domain/entry";
import { listEntries } from "@test/helpers/logFood";
import { flushUpdates, press, renderApp, typeInto } from "@test/helpers/renderApp";
import { loadStarterAssets } from "@test/helpers/starterAssets";

const YESTERDAY = "2027-01-07";
const CHEERIOS_BARCODE = "016000275287";

/** A tap is one action, a typed string is one, and a camera read is none. */
function createCountingUser() {
  const user = {
    actionCount: 0,

    async tapButton(name) {
      user.actionCount++;
      await press(name);
    },

    /** A field that does not focus by itself costs a tap too. */
    async typeText(label, text) {
      const field = await screen.findByLabelText(label);
      user.actionCount += field.props.autoFocus ? 1 : 2;
      await typeInto(label, text);
    },

    async showBarcode(data) {
      fireEvent(await screen.findByLabelText("Camera"), "read", { data, symbology: "upc_a" });
      await flushUpdates();
    },
  };
  return user;
}

async function listSavedEntries(store) {
  const entries = await listEntries(store);
  return entries.map(({ meal, name, amount, nutrients }) => [
    meal,
    name,
    formatAmount(amount),
    nutrients.kcal,
  ]);
}

async function logYesterday(store, text) {
  const { items } = await createFoodRepo(store).interpretLine(text);
  const drafts = items.map((item) => createFoodDraft(item.matches[0]));
  await createEntryRepo(store).logEntries({ date: YESTERDAY, meal: "lunch", drafts });
}

test("two new foods by search, each with an amount, take 3 actions", async () => {
  const { store } = await renderApp(loadStarterAssets());
  const user = createCountingUser();

  await user.tapButton("Add food");
  await user.typeText("Search foods", "150g chicken breast and 200g rice");
  await user.tapButton("Log all 2");

  expect(user.actionCount).toBe(3);
  expect(await listSavedEntries(store)).toEqual([
    ["lunch", "Chicken breast, cooked", "150 g", 248],
    ["lunch", "Rice, white, cooked", "200 g", 260],
  ]);
});

test("two previously logged foods at their usual amount take 3 actions", async () => {
  const { store } = await renderApp({
    ...loadStarterAssets(),
    seed: (store) => logYesterday(store, "50g oats, 2 eggs"),
  });
  const user = createCountingUser();

  await user.tapButton("Add food");
  await user.tapButton("Add Oats, dry");
  await user.tapButton("Add Egg");

  expect(user.actionCount).toBe(3);
  expect(await listSavedEntries(store)).toEqual([
    ["lunch", "Oats, dry", "50 g", 190],
    ["lunch", "Egg", "2 large", 143],
  ]);
});

test("a barcode with a changed amount takes 3 actions", async () => {
  const { store, services } = await renderApp(loadStarterAssets());
  services.camera.permission.state = "granted";
  const user = createCountingUser();

  await user.tapButton("Scan barcode");
  await user.showBarcode(CHEERIOS_BARCODE);
  await user.typeText("Quantity", "2");
  await user.tapButton("Log 144 kcal");

  expect(user.actionCount).toBe(3);
  expect(await listSavedEntries(store)).toEqual([["lunch", "Cheerios Cereal", "1½ cups", 144]]);
});

test("calories only take 3 actions", async () => {
  const { store } = await renderApp(loadStarterAssets());
  const user = createCountingUser();

  await user.tapButton("Add food");
  await user.typeText("Search foods", "450 kcal");
  await user.tapButton("Add Quick add");

  expect(user.actionCount).toBe(3);
  expect(await listSavedEntries(store)).toEqual([["lunch", "Quick add", "1 serving", 450]]);
});
