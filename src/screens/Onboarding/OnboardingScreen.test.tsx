import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { createFlagRepo } from "@/db/repositories/flagRepo";
import { createGoalsRepo } from "@/db/repositories/goalsRepo";
import { createProfileRepo } from "@/db/repositories/profileRepo";
import { createWeightRepo } from "@/db/repositories/weightRepo";
import { enterBody } from "@test/helpers/bodyForm";
import { press, renderApp, typeInto } from "@test/helpers/renderApp";

async function openBodyStep(options = {}) {
  const app = await renderApp({ isFirstLaunch: true, ...options });
  await press("Continue");
  return app;
}

async function openGoalsStep() {
  const app = await openBodyStep();
  await enterBody();
  await press("Continue");
  return app;
}

test("Skip leaves the body unknown and logs no weight", async () => {
  const { store } = await openBodyStep();
  await typeInto("Age", "30");

  await press("Skip");

  expect(await createProfileRepo(store).findProfile()).toMatchObject({
    sex: null,
    age: null,
    heightCm: null,
    activity: null,
  });
  expect(await createWeightRepo(store).listWeights()).toEqual([]);
});

test("the entered weight becomes today's weight log", async () => {
  const { store } = await openGoalsStep();

  await press("Save and start");

  expect(await createWeightRepo(store).listWeights()).toMatchObject([
    { date: "2027-01-08", kg: 80 },
  ]);
});

test("an edited goal is saved in place of the suggestion", async () => {
  const { store } = await openGoalsStep();

  await typeInto("Protein", "150");
  await press("Save and start");

  expect(await createGoalsRepo(store).listGoalHistory()).toMatchObject([
    { kcal: 2259, protein: 150 },
  ]);
});

test("an empty body form shows what each field needs", async () => {
  await openBodyStep();

  await press("Continue");

  expect(screen.getAllByRole("alert").map((alert) => alert.props.children)).toEqual([
    "Choose one for the estimate",
    "Enter a whole number from 13 to 120",
    "Enter a number from 100 to 250 cm",
    "Enter a number from 20 to 400 kg",
    "Choose how active you are",
  ]);
});

test("going back and forward keeps the answers and the edited goals", async () => {
  await openGoalsStep();
  await typeInto("Calories", "2100");

  await press("Back");
  await press("Continue");

  expect(screen.getByLabelText("Calories")).toHaveDisplayValue("2100");
});

test("another goal type gives a new suggestion", async () => {
  await openGoalsStep();

  await press("Back");
  await press("Back");
  await press("Build muscle", "radio");
  await press("Continue");
  await press("Continue");

  expect(screen.getByLabelText("Calories")).toHaveDisplayValue("3059");
});

test("the Android back button returns to the previous step", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await openGoalsStep();
  const [, handleBackPress] = addListener.mock.lastCall;

  act(() => void handleBackPress());

  expect(screen.getByText("About you")).toBeOnTheScreen();
});

test("a US region starts with pounds, feet and inches", async () => {
  await openBodyStep({ locale: { usesUsUnits: true } });

  expect(screen.getByRole("radio", { name: "lb, ft" })).toBeChecked();
  expect(screen.getByLabelText("Height, feet")).toBeOnTheScreen();
});

test("a change of unit converts the typed height and weight", async () => {
  await openBodyStep();
  await enterBody();

  await press("lb, ft", "radio");

  expect(screen.getByLabelText("Weight")).toHaveDisplayValue("176.4");
  expect(screen.getByLabelText("Height, inches")).toHaveDisplayValue("11");
});

test("a change of unit is saved and leaves the typed values exact", async () => {
  const { store } = await openBodyStep();
  await enterBody();

  await press("lb, ft", "radio");
  await press("Continue");
  await press("Save and start");

  expect((await createFlagRepo(store).getFlags()).weightUnit).toBe("lb");
  expect((await createProfileRepo(store).findProfile()).heightCm).toBe(180);
  expect((await createWeightRepo(store).findLatestWeight()).kg).toBe(80);
});

test("a failed save shows an error and keeps the goals", async () => {
  const { services } = await openGoalsStep();
  jest.spyOn(services.databases.connection, "execute").mockRejectedValue(new Error("I/O error"));

  await press("Save and start");

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Calories")).toHaveDisplayValue("2259");
});

test("Restore from a backup opens the restore screen", async () => {
  await renderApp({ isFirstLaunch: true });

  await press("Restore from a backup");

  expect(screen.getByRole("heading", { name: /Restore/ })).toBeOnTheScreen();
});
