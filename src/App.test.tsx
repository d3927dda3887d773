import { screen } from "@testing-library/react-native";
import { createFakeServices } from "@test/fakes/createFakeServices";
import { OATS } from "@test/helpers/foods";
import { logFood } from "@test/helpers/logFood";
import { launchApp, press, renderApp } from "@test/helpers/renderApp";

test("a profile row counts as onboarding done when the flag is missing", async () => {
  const { services } = await renderApp();

  expect(services.keyValueStore.items.has("isOnboardingDone")).toBe(false);
  expect(screen.getByRole("tab", { name: "Today" })).toBeSelected();
});

test("the splash screen is hidden once the diary is ready", async () => {
  const { services } = await renderApp();

  expect(services.hideSplashScreen).toHaveBeenCalled();
});

test("the chosen theme is passed on to the system's dialogs", async () => {
  const { services } = await renderApp();

  await press("Settings", "tab");
  await press("Dark", "radio");

  expect(services.setNativeTheme).toHaveBeenLastCalledWith("dark");
});

test("the diary opens while the catalog is still opening", async () => {
  await renderApp({ openCatalog: () => new Promise(() => undefined) });

  expect(screen.getByRole("tab", { name: "Today" })).toBeOnTheScreen();
});

test("a database from a newer version is refused with the reason", async () => {
  const services = createFakeServices();
  await services.databases.connection.executeScript("PRAGMA user_version = 999");

  await launchApp(services);

  expect(screen.getByText(/saved by a newer version of Gramleaf/)).toBeOnTheScreen();
});

test("the recovery screen shares a database that cannot be opened", async () => {
  const services = createFakeServices();
  services.databases.openUserDatabase = () => Promise.reject(new Error("file is not a database"));
  await launchApp(services);

  await press("Share diary file");

  expect(services.databases.shareUserDatabase).toHaveBeenCalledTimes(1);
});

test("a damaged page is named on the screen that reads it", async () => {
  const { services } = await renderApp();
  jest
    .spyOn(services.databases.connection, "queryRows")
    .mockRejectedValue(new Error("database disk image is malformed"));

  await press("Progress", "tab");

  expect(screen.getByText(/^Your diary file is damaged/)).toBeOnTheScreen();
});

test("Try again opens the diary after a temporary failure", async () => {
  const services = createFakeServices();
  jest.spyOn(services.databases, "openUserDatabase").mockRejectedValueOnce(new Error("locked"));
  await launchApp(services);

  await press("Try again");

  expect(screen.queryByText("Your diary can’t be opened")).not.toBeOnTheScreen();
});

describe("after a rendering error", () => {
  async function crashApp() {
    const { services } = await renderApp({ seed: (store) => logFood(store, OATS) });
    jest.spyOn(console, "error").mockImplementation(() => undefined);
    services.DateTimePicker = () => {
      throw new Error("injected rendering error");
    };
    await press(/^Oats, whole grain/);
    await press("Date, Today");
  }

  afterEach(() => console.error.mockRestore());

  test("a recovery screen is shown", async () => {
    await crashApp();

    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  });

  test("Try again returns to Today with its entries", async () => {
    await crashApp();

    await press("Try again");

    expect(await screen.findByRole("button", { name: /^Oats, whole grain/ })).toBeOnTheScreen();
  });
});
