import { screen } from "@testing-library/react-native";
import { press, renderApp, resumeAt, typeInto } from "../helpers/renderApp";

test("the second week shows an average of 79.0 and a change of −0.7", async () => {
  const { services } = await renderApp({ now: "2027-01-04T08:00" });
  await press("Progress", "tab");

  for (const [day, weight] of [
    ["2027-01-04", "80.0"],
    ["2027-01-07", "79.4"],
    ["2027-01-12", "79.0"],
  ]) {
    await resumeAt(services, `${day}T08:00`);
    await press("Log weight");
    await typeInto("Weight", weight);
    await press("Save weight");
  }

  expect(
    await screen.findByLabelText(/^This week: average 79.0 kg, change −0.7,/),
  ).toBeOnTheScreen();
});
