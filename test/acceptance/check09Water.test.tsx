import { openSetting } from "@test/helpers/navigation";
import { screen } from "@testing-library/react-native";
import { listPendingTimes } from "@test/helpers/reminders";
import { press, renderApp, typeInto } from "@test/helpers/renderApp";

test("reaching a goal of 1000 ml cancels the rest of today's reminders", async () => {
  const { services } = await renderApp({ now: "2027-01-08T12:41" });
  await openSetting("Water goal");
  await typeInto("Each day", "1000");
  await press("Save goal");
  await press(/^Reminders/);
  await press("Water reminders", "switch");
  await press("Back");
  await press("Today", "tab");

  await press("Add 500 ml of water");
  expect(listPendingTimes(services, "2027-01-08")).toHaveLength(5);
  await press("Add 500 ml of water");

  expect(screen.getByLabelText("Water, 1,000 of 1,000 ml, goal reached")).toBeOnTheScreen();
  expect(listPendingTimes(services, "2027-01-08")).toEqual([]);
  expect(listPendingTimes(services, "2027-01-09")).toHaveLength(7);
});
