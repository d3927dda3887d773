import { screen } from "@testing-library/react-native";
import { createTestCatalog } from "@test/helpers/createTestCatalog";
import { logDays } from "@test/helpers/meals";
import { press, renderApp, restartApp, resumeAt } from "@test/helpers/renderApp";

const renderDiary = (dates) =>
  renderApp({ openCatalog: createTestCatalog(), seed: (store) => logDays(store, dates) });

test("the badge of an empty diary reads 0 days", async () => {
  await renderDiary([]);

  expect(await screen.findByText("0 days")).toBeOnTheScreen();
});

test("the badge returns to 0 once a whole day has passed empty", async () => {
  const { services } = await renderDiary(["2027-01-07"]);
  await screen.findByRole("button", { name: "Streak, 1 day" });

  await resumeAt(services, "2027-01-09T00:01");

  expect(screen.getByRole("button", { name: "Streak, 0 days" })).toBeOnTheScreen();
});

test("while today is empty, the screen asks for a food to keep the streak", async () => {
  await renderDiary(["2027-01-06", "2027-01-07"]);

  await press("Streak, 2 days");

  expect(screen.getByText("Log a food today to keep it going.")).toBeOnTheScreen();
});

test("the screen shows the next milestone", async () => {
  await renderDiary(["2027-01-07", "2027-01-08"]);

  await press("Streak, 2 days");

  expect(screen.getByLabelText("Next milestone: 3 days, 1 to go")).toBeOnTheScreen();
});

test("pressing a day of the calendar shows it on Today", async () => {
  await renderDiary(["2027-01-05"]);
  await press("Streak, 0 days");

  await press("Tuesday, January 5, Logged");

  expect(screen.getByRole("button", { name: "Tue, Jan 5, open calendar" })).toBeOnTheScreen();
});

describe("a milestone", () => {
  test("is celebrated on return to Today, not on the screen that logged", async () => {
    await renderDiary(["2027-01-06", "2027-01-07"]);
    await press(/^What should I eat/);
    await press("Log Chicken breast, cooked");
    expect(screen.queryByText("3 days in a row")).not.toBeOnTheScreen();

    await press("Back");

    expect(await screen.findByText("3 days in a row")).toBeOnTheScreen();
  });

  test("leaves with Today, so that it covers no other header", async () => {
    await renderDiary(["2027-01-06", "2027-01-07", "2027-01-08"]);
    await screen.findByText("3 days in a row");

    await press("Add food");

    expect(screen.queryByText("3 days in a row")).not.toBeOnTheScreen();
  });

  test("is not celebrated again after a restart", async () => {
    const { services } = await renderDiary(["2027-01-06", "2027-01-07", "2027-01-08"]);
    await screen.findByText("3 days in a row");

    await restartApp(services);
    await screen.findByRole("button", { name: "Streak, 3 days" });

    expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });
});
