import { fireEvent, screen } from "@testing-library/react-native";
import { createTestFood } from "@test/helpers/foods";
import { logFood } from "@test/helpers/logFood";
import { press, renderApp, resumeAt, typeInto } from "@test/helpers/renderApp";
import { createDayTotals, createSequence, createWeights } from "@test/helpers/series";
import { createGoalsRepo } from "@/db/repositories/goalsRepo";
import { createWeightRepo } from "@/db/repositories/weightRepo";

async function openProgress({ weights = [], dayTotals = [], ...options } = {}) {
  const app = await renderApp({
    ...options,
    async seed(store) {
      for (const weight of weights) await createWeightRepo(store).saveWeight(weight);
      for (const { date, kcal } of dayTotals)
        await logFood(store, createTestFood(), { date, grams: kcal });
    },
  });
  await press("Progress", "tab");
  return app;
}

async function logWeight(text) {
  await press("Log weight");
  await typeInto("Weight", text);
  await press("Save weight");
}

const listWeights = (store) => createWeightRepo(store).listWeights();

describe("weights", () => {
  test("the empty state asks for the first one", async () => {
    await openProgress();

    expect(screen.getByText("Log your first weight")).toBeOnTheScreen();
  });

  test("saving again replaces the day's weight", async () => {
    const { store } = await openProgress({ weights: createWeights([80]) });

    await logWeight("79,4");

    expect(await listWeights(store)).toMatchObject([{ date: "2027-01-08", kg: 79.4 }]);
  });

  test("a weight in pounds is stored in kg", async () => {
    const { store } = await openProgress({ locale: { usesUsUnits: true } });

    await logWeight("180");

    expect((await listWeights(store))[0].kg).toBeCloseTo(81.6466, 4);
  });

  test.each([
    ["19.9", "Enter a number from 20 to 400 kg"],
    ["79.45", "Use at most one decimal, such as 79.4"],
  ])("%s is refused with %j", async (text, message) => {
    await openProgress();

    await logWeight(text);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test("editing the date moves the weight at full precision", async () => {
    const { store } = await openProgress({ weights: createWeights([81.6466]) });
    await press(/^All weights/);
    await press(/^81.6 kg/);

    await press("Date, Today");
    await typeInto("Date and time picker", "2027-01-05T00:00");
    await press("Save weight");

    expect(await listWeights(store)).toMatchObject([{ date: "2027-01-05", kg: 81.6466 }]);
  });

  test("Undo restores a deleted weight", async () => {
    const { store } = await openProgress({ weights: createWeights([80]) });
    await press(/^All weights/);
    await press(/^80.0 kg/);
    await press("Delete weight");
    expect(await listWeights(store)).toEqual([]);

    await press("Undo");

    expect(await listWeights(store)).toHaveLength(1);
  });
});

describe("the chart", () => {
  test.each([
    ["4 weeks", 4],
    ["12 weeks", 12],
    ["All time", 20],
  ])("%s holds %d weekly weights", async (range, count) => {
    await openProgress({ weights: createWeights(createSequence(20, 80), { step: 7 }) });

    await press(range, "radio");

    expect(screen.getByLabelText(new RegExp(`^Weight chart, ${count} weights`))).toBeOnTheScreen();
  });

  test("a touch reads the nearest weight", async () => {
    await openProgress({ weights: createWeights([82.3, 80], { step: 4 }) });
    const [plot] = screen.getByLabelText(/^Weight chart/).children;
    fireEvent(plot, "layout", { nativeEvent: { layout: { width: 300 } } });

    fireEvent(plot, "responderGrant", { nativeEvent: { locationX: 20 } });

    expect(screen.getByText("Trend 82.3 kg")).toBeOnTheScreen();
  });
});

test("a target shows what remains and the projected date", async () => {
  await openProgress({ weights: createWeights(createSequence(3, 81, -0.5), { step: 7 }) });

  await press(/^Set a target weight/);
  await typeInto("Target weight", "76");
  await press("Save target");

  expect(screen.getByText("4.4 kg to go · around Mar 10, 2027")).toBeOnTheScreen();
});

describe("the weekly check-in", () => {
  const openWithResults = () =>
    openProgress({
      weights: createWeights(createSequence(28, 81, -0.05)),
      dayTotals: createDayTotals(createSequence(28, 2000)),
    });
  const getKcalGoal = async (store) => (await createGoalsRepo(store).listGoalHistory()).at(-1).kcal;

  test("changes the goals when accepted", async () => {
    const { store } = await openWithResults();

    await press("Use new goals");

    expect(await getKcalGoal(store)).toBe(2150);
  });

  test("changes nothing when dismissed", async () => {
    const { store } = await openWithResults();

    await press("Not now");

    expect(await getKcalGoal(store)).toBe(2000);
  });

  test.each([
    ["2027-01-14T12:00", 0],
    ["2027-01-15T12:00", 1],
  ])("after an answer on January 8, %s shows %d proposals", async (time, count) => {
    const { services } = await openWithResults();
    await press("Use new goals");

    await resumeAt(services, time);

    expect(screen.queryAllByText("Weekly check-in")).toHaveLength(count);
  });

  test("has an explanation of its estimate", async () => {
    await openWithResults();

    await press(/^You burn about/);

    expect(screen.getByText("Average of 28 days")).toBeOnTheScreen();
  });
});
