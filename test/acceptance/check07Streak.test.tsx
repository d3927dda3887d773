import { screen } from "@testing-library/react-native";
import { createTestCatalog } from "../helpers/createTestCatalog";
import { press, renderApp, resumeAt, typeInto } from "../helpers/renderApp";

async function logEggOn(services, date) {
  await resumeAt(services, `${date}T12:00`);
  await press("Add food");
  await typeInto(/^Search/, "egg");
  await press(/^Egg,/);
  await press(/^Log \d+ kcal$/);
}

test("check 7: three days make a streak of 3; after a skipped day it is 1 and the best is 3", async () => {
  const { services } = await renderApp({
    now: "2027-01-04T12:00",
    openCatalog: createTestCatalog(),
  });

  for (const date of ["2027-01-04", "2027-01-05", "2027-01-06"]) await logEggOn(services, date);
  expect(await screen.findByRole("button", { name: "Streak, 3 days" })).toBeOnTheScreen();

  await logEggOn(services, "2027-01-08");
  await press("Streak, 1 day");

  expect(await screen.findByLabelText("Current streak, 1 day")).toBeOnTheScreen();
  expect(screen.getByLabelText("Best streak, 3 days")).toBeOnTheScreen();
});
