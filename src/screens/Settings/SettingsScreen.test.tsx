import { screen } from "@testing-library/react-native";
import { createFlagRepo } from "@/db/repositories/flagRepo";
import { createGoalsRepo } from "@/db/repositories/goalsRepo";
import { createProfileRepo } from "@/db/repositories/profileRepo";
import { createWeightRepo } from "@/db/repositories/weightRepo";
import { DEFAULT_GOALS } from "@/domain/goals";
import { THEMES } from "@/theme/tokens";
import { enterBody } from "@test/helpers/bodyForm";
import { press, renderApp, resumeAt, typeInto } from "@test/helpers/renderApp";

const PROFILE = {
  goalType: "lose",
  sex: "m",
  age: 30,
  heightCm: 180,
  activity: "moderate",
  targetWeightKg: 75,
};
const EARLIER_WEIGHT = { date: "2027-01-04", kg: 80.04, importId: null };
const COMPLETE_BODY = {
  profile: PROFILE,
  seed: (store) => createWeightRepo(store).saveWeight(EARLIER_WEIGHT),
};

async function openSettings(options = {}) {
  const app = await renderApp(options);
  await press("Settings", "tab");
  return app;
}

describe("display", () => {
  test("the dark theme applies at once", async () => {
    await openSettings();

    await press("Dark", "radio");

    expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({
      color: THEMES.dark.colors.text,
    });
  });

  test("pounds show the height in feet and inches", async () => {
    await openSettings(COMPLETE_BODY);

    await press("lb, ft", "radio");

    expect(screen.getByText("Lose weight · 30 years · 5 ft 11 in")).toBeOnTheScreen();
  });

  test("fl oz converts the water goal", async () => {
    await openSettings();

    await press("fl oz", "radio");

    expect(screen.getByRole("button", { name: "Water goal, 68 fl oz" })).toBeOnTheScreen();
  });
});

describe("goals", () => {
  test("the macros' energy follows the typing", async () => {
    await openSettings();
    await press("Daily goals");

    await typeInto("Fat", "100");

    expect(screen.getByText("Your macros add up to 2,260 kcal")).toBeOnTheScreen();
  });

  test("saved goals apply from today", async () => {
    const { services, store } = await openSettings();
    await resumeAt(services, "2027-01-10T09:00");
    await press("Daily goals");

    await typeInto("Calories", "1800");
    await press("Save goals");

    expect(await createGoalsRepo(store).listGoalHistory()).toEqual([
      { ...DEFAULT_GOALS, effectiveDate: "2027-01-08" },
      { ...DEFAULT_GOALS, effectiveDate: "2027-01-10", kcal: 1800 },
    ]);
  });

  test("an untouched water goal in fl oz keeps its ml", async () => {
    const { store } = await openSettings();
    await press("fl oz", "radio");
    await press("Daily goals");

    await press("Save goals");

    expect(await createGoalsRepo(store).listGoalHistory()).toMatchObject([{ waterMl: 2000 }]);
  });

  test("Recalculate uses the profile and the latest weight", async () => {
    await openSettings(COMPLETE_BODY);
    await press("Daily goals");

    await press(/^Recalculate/);

    expect(screen.getByLabelText("Calories")).toHaveDisplayValue("2260");
  });

  test("Recalculate asks for a missing profile and then continues", async () => {
    await openSettings();
    await press("Daily goals");

    await press(/^Recalculate/);
    await enterBody();
    await press("Save profile");

    expect(screen.getByLabelText("Calories")).toHaveDisplayValue("2759");
  });

  test("going back from unsaved recalculated goals asks first", async () => {
    await openSettings(COMPLETE_BODY);
    await press("Daily goals");
    await press(/^Recalculate/);

    await press("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("profile", () => {
  async function openProfile() {
    const app = await openSettings(COMPLETE_BODY);
    await press(/^Profile/);
    return app;
  }

  test("a save in other units changes only the edited field", async () => {
    const { store } = await openProfile();

    await press("lb, ft", "radio");
    await typeInto("Age", "31");
    await press("Save profile");

    expect(await createProfileRepo(store).findProfile()).toMatchObject({ ...PROFILE, age: 31 });
    expect(await createWeightRepo(store).listWeights()).toEqual([EARLIER_WEIGHT]);
  });

  test("a new weight is logged for today", async () => {
    const { store } = await openProfile();

    await typeInto("Weight", "79,4");
    await press("Save profile");

    expect(await createWeightRepo(store).listWeights()).toMatchObject([
      EARLIER_WEIGHT,
      { date: "2027-01-08", kg: 79.4 },
    ]);
  });

  test("a change of unit alone is saved without a question", async () => {
    const { store } = await openProfile();

    await press("lb, ft", "radio");
    await press("Back");

    expect(screen.queryByText("Discard your changes?")).not.toBeOnTheScreen();
    expect((await createFlagRepo(store).getFlags()).weightUnit).toBe("lb");
  });

  test("an edit is still guarded after a change of unit", async () => {
    await openProfile();
    await typeInto("Age", "31");

    await press("lb, ft", "radio");
    await press("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

test("About shows the version and credits each shipped photograph", async () => {
  const credit = { author: "Ada Cook", license: "Unlicense", sourceUrl: "example.org/soup" };
  await openSettings({
    mealTemplates: [{ id: "soup", name: "Soup", mealTags: [], items: [], photo: 1, credit }],
  });

  await press(/^About Gramleaf/);

  expect(screen.getByText("Version 1.2.3")).toBeOnTheScreen();
  expect(screen.getByText("Ada Cook · Unlicense")).toBeOnTheScreen();
});
