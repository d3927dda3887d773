import { fireEvent, screen } from "@testing-library/react-native";
import { createFlagRepo } from "@/db/repositories/flagRepo";
import { createWaterRepo } from "@/db/repositories/waterRepo";
import { flushUpdates, press, renderApp, resumeAt, typeInto } from "@test/helpers/renderApp";

const TODAY = "2027-01-08";

const listLogs = (store, date = TODAY) => createWaterRepo(store).listWaterLogs(date);
const openSheet = () => press("Custom amount and water log");

test("two quick taps add two logs", async () => {
  await renderApp();
  const button = screen.getByRole("button", { name: "Add 250 ml of water" });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();

  expect(screen.getByLabelText("Water, 500 of 2,000 ml")).toBeOnTheScreen();
});

test("a water button plays a haptic", async () => {
  const { services } = await renderApp();

  await press("Add 500 ml of water");

  expect(services.haptics.playTap).toHaveBeenCalledTimes(1);
});

test("a water tap reads no entries", async () => {
  const { services } = await renderApp();
  const queryRows = jest.spyOn(services.databases.connection, "queryRows");

  await press("Add 250 ml of water");

  expect(queryRows.mock.calls.map(([sql]) => sql)).toEqual([expect.stringContaining("water_logs")]);
});

test("water is logged to the day that is shown", async () => {
  const { store } = await renderApp();

  await press("Previous day");
  await press("Add 250 ml of water");

  expect(await listLogs(store, "2027-01-07")).toMatchObject([{ ml: 250 }]);
  expect(await listLogs(store)).toEqual([]);
});

test("a custom amount may exceed the goal", async () => {
  await renderApp();
  await openSheet();

  await typeInto("Custom amount", "2,100");
  await press("Add water");

  expect(screen.getByLabelText("Water, 2,100 of 2,000 ml, goal reached")).toBeOnTheScreen();
});

test("an invalid custom amount names the range and logs nothing", async () => {
  const { store } = await renderApp();
  await openSheet();

  await typeInto("Custom amount", "0");
  await press("Add water");

  expect(screen.getByText("Enter a whole number from 1 to 6,000 ml")).toBeOnTheScreen();
  expect(await listLogs(store)).toEqual([]);
});

test("a tap removes only that log", async () => {
  const { store } = await renderApp();
  await press("Add 250 ml of water");
  await press("Add 500 ml of water");
  await openSheet();

  await press("Remove 250 ml · 12:41");

  expect(await listLogs(store)).toMatchObject([{ ml: 500 }]);
});

test("Undo brings a removed log back unchanged", async () => {
  const { store } = await renderApp();
  await press("Add 250 ml of water");
  const logs = await listLogs(store);
  await openSheet();
  await press(/^Remove 250 ml/);

  await press("Undo");

  expect(await listLogs(store)).toEqual(logs);
});

test("fl oz buttons store ml", async () => {
  const { store } = await renderApp({
    seed: (seedStore) => createFlagRepo(seedStore).saveFlags({ volumeUnit: "flOz" }),
  });

  await press("Add 8 fl oz of water");

  expect(screen.getByLabelText("Water, 8 of 68 fl oz")).toBeOnTheScreen();
  expect(await listLogs(store)).toMatchObject([{ ml: 237 }]);
});

test("a new goal leaves earlier days unchanged", async () => {
  const { services } = await renderApp();
  await resumeAt(services, "2027-01-09T08:00");
  await openSheet();
  await press(/^Daily goal/);

  await typeInto("Each day", "3000");
  await press("Save goal");

  expect(screen.getByLabelText("Water, 0 of 3,000 ml")).toBeOnTheScreen();
  await press("Previous day");
  expect(screen.getByLabelText("Water, 0 of 2,000 ml")).toBeOnTheScreen();
});
