import { openSetting } from "../helpers/navigation";
import { screen } from "@testing-library/react-native";
import { OATS } from "../helpers/foods";
import { listEntries, logFood } from "../helpers/logFood";
import { press, renderApp, typeInto } from "../helpers/renderApp";

test("the typed confirmation returns to onboarding and no entries remain", async () => {
  const { store } = await renderApp({ seed: (store) => logFood(store, OATS) });
  await openSetting("Your data");
  await press("Delete all data");

  await typeInto("Type DELETE to confirm", "DELETE");
  await press("Delete everything");

  expect(await screen.findByRole("button", { name: "Skip" })).toBeOnTheScreen();
  expect(await listEntries(store)).toEqual([]);
});
