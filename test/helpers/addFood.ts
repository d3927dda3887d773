import { fireEvent, screen } from "@testing-library/react-native";
import { createEntryRepo } from "@/db/repositories/entryRepo";
import { formatAmount } from "@/domain/amount";
import { createTestCatalog } from "./createTestCatalog";
import { createDrafts } from "./foods";
import { listEntries } from "./logFood";
import { flushUpdates, press, renderApp, typeInto } from "./renderApp";

/** Opens Add Food on the test catalog, and types `text` if it is given. */
export async function openAddFood({ text, ...options } = {}) {
  const app = await renderApp({ openCatalog: createTestCatalog(), ...options });
  await press("Add food");
  if (text) await typeInto("Search foods", text);
  return app;
}

export const logFoods = (store, foods, date = "2027-01-07") =>
  createEntryRepo(store).logEntries({ date, meal: "lunch", drafts: createDrafts(foods) });

/** FlashList keeps its cells in mount order, and gives each one its `index` in the list. */
const getRowIndex = (element) => element.props.index ?? getRowIndex(element.parent);

/** The names of the rows that have a "+", from top to bottom. */
export function listRowNames() {
  return screen
    .queryAllByRole("button", { name: /^Add / })
    .sort((first, second) => getRowIndex(first) - getRowIndex(second))
    .map((button) => button.props.accessibilityLabel.replace("Add ", ""));
}

export const getSearchField = () => screen.getByLabelText("Search foods");

/** The entries of today as `Egg: 2 large`. */
export async function listLoggedFoods(store) {
  return (await listEntries(store)).map(({ name, amount }) => `${name}: ${formatAmount(amount)}`);
}

/** Presses twice with the timer stopped, so that a slow machine still makes a double tap. */
export async function pressTwice(name) {
  const button = await screen.findByRole("button", { name });
  const { now } = performance;
  const time = performance.now();
  performance.now = () => time;
  fireEvent.press(button);
  fireEvent.press(button);
  performance.now = now;
  await flushUpdates();
}

/** Presses a button of the visible results before those of `text` have loaded. */
export async function pressWhileLoading(name, text) {
  await screen.findByRole("button", { name });
  fireEvent.changeText(getSearchField(), text);
  fireEvent.press(screen.getByRole("button", { name }));
  await flushUpdates();
}
