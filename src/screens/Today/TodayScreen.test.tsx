import { act, fireEvent, screen } from "@testing-library/react-native";
import { EGG, OATS } from "@test/helpers/foods";
import { listEntries, logFood } from "@test/helpers/logFood";
import {
  flushUpdates,
  press,
  renderApp,
  restartApp,
  resumeAt,
  typeInto,
} from "@test/helpers/renderApp";
import { SwipeRow } from "@/components/layout/SwipeRow";
import { createGoalsRepo } from "@/db/repositories/goalsRepo";
import { createSavedMealRepo } from "@/db/repositories/savedMealRepo";
import { DEFAULT_GOALS } from "@/domain/goals";

const YESTERDAY = "2027-01-07";
const OATS_ROW = /^Oats, whole grain, 50 g, 190 kcal, 6.6 g protein/;

const renderWithOats = (options) =>
  renderApp({ seed: (store) => logFood(store, OATS, { grams: 50, ...options }) });
const listMeals = async (store, date) =>
  (await listEntries(store, date)).map((entry) => entry.meal);

describe("the summary", () => {
  test("an empty day says so", async () => {
    await renderApp();

    expect(await screen.findByText("Nothing logged yet")).toBeOnTheScreen();
  });

  test("the ring and bars speak the day's totals", async () => {
    await renderWithOats();

    const name =
      /^190 of 2,000 kcal, 1,810 left\. Protein 6.6 of 120 g\. Carbs 33.9 of 220 g\. Fat 3.3 of 65 g/;
    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  });

  test("above the goal the ring shows the excess", async () => {
    await renderWithOats({ grams: 600 });

    expect(await screen.findByText("+274")).toBeOnTheScreen();
  });

  test("a meal shows its subtotal", async () => {
    await renderWithOats();

    expect(
      await screen.findByLabelText("190 kcal, Protein 7 g, Carbs 34 g, Fat 3 g"),
    ).toBeOnTheScreen();
  });

  test("entries are still there after a restart", async () => {
    const { services } = await renderWithOats();

    await restartApp(services);

    expect(await screen.findByRole("button", { name: OATS_ROW })).toBeOnTheScreen();
  });
});

describe("the date", () => {
  test("the arrow shows the previous day's entries", async () => {
    await renderWithOats({ date: YESTERDAY });

    await press("Previous day");

    expect(await screen.findByRole("button", { name: OATS_ROW })).toBeOnTheScreen();
  });

  test("no control leads to a future day", async () => {
    await renderApp();

    expect(screen.queryByRole("button", { name: "Next day" })).toBeNull();
    expect(screen.getByRole("button", { name: /^Saturday, January 9/ })).toBeDisabled();
  });

  test("the calendar jumps to another month", async () => {
    await renderApp();

    await press("Today, open calendar");
    await press("Previous month");
    await press("Thursday, December 24");

    expect(screen.getByText("Dec 24, 2026")).toBeOnTheScreen();
  });

  test("a past day keeps the goal that it had", async () => {
    await renderApp({
      now: "2027-01-07T09:00",
      async seed(store) {
        store.clock.setNow("2027-01-08T09:00");
        await createGoalsRepo(store).saveGoals({ ...DEFAULT_GOALS, kcal: 1500 });
      },
    });

    await press("Previous day");

    expect(screen.getByRole("button", { name: /^0 of 2,000 kcal/ })).toBeOnTheScreen();
  });

  test("a resume on the next day shows that day", async () => {
    const { services } = await renderWithOats();

    await resumeAt(services, "2027-01-09T07:00");

    expect(
      screen.getByRole("button", { name: /^Saturday, January 9, 0 kcal, selected/ }),
    ).toBeOnTheScreen();
  });

  test("the day changes at midnight while the app is open", async () => {
    const { services } = await renderApp({ now: "2027-01-08T23:59:59.800" });

    services.clock.setNow("2027-01-09T00:00");

    expect(
      await screen.findByRole("button", { name: /^Saturday, January 9, 0 kcal, selected/ }),
    ).toBeOnTheScreen();
  });

  test("entries after a clock that moved back are kept", async () => {
    const { services } = await renderWithOats();

    await resumeAt(services, "2027-01-06T12:00");
    await resumeAt(services, "2027-01-08T12:00");

    expect(await screen.findByRole("button", { name: OATS_ROW })).toBeOnTheScreen();
  });
});

describe("deleting", () => {
  async function swipeToDelete() {
    await screen.findByRole("button", { name: OATS_ROW });
    act(() => screen.UNSAFE_getByType(SwipeRow).props.onDelete());
    await flushUpdates();
  }

  test("a swipe deletes the entry", async () => {
    const { store } = await renderWithOats();

    await swipeToDelete();

    expect(await listEntries(store)).toEqual([]);
  });

  test("Undo restores the entry", async () => {
    await renderWithOats();
    await swipeToDelete();

    await press("Undo");

    expect(await screen.findByRole("button", { name: OATS_ROW })).toBeOnTheScreen();
  });

  test("a screen reader deletes without the gesture", async () => {
    const { store } = await renderWithOats();

    fireEvent(await screen.findByRole("button", { name: OATS_ROW }), "accessibilityAction", {
      nativeEvent: { actionName: "delete" },
    });
    await flushUpdates();

    expect(await listEntries(store)).toEqual([]);
  });
});

describe("Same as yesterday", () => {
  const REPEAT_ROW = "Same as yesterday for Breakfast: Oats, whole grain, 190 kcal";

  test("copies the meal that it names", async () => {
    const { store } = await renderWithOats({ date: YESTERDAY });

    await press(REPEAT_ROW);

    expect(await listEntries(store)).toMatchObject([{ name: OATS.name, meal: "breakfast" }]);
  });

  test("copies once on a double tap", async () => {
    const { store } = await renderWithOats({ date: YESTERDAY });
    const row = await screen.findByRole("button", { name: REPEAT_ROW });

    fireEvent.press(row);
    fireEvent.press(row);
    await flushUpdates();

    expect(await listEntries(store)).toHaveLength(1);
  });
});

describe("the meal menu", () => {
  async function chooseAction(action) {
    const app = await renderApp({
      async seed(store) {
        await logFood(store, OATS);
        await logFood(store, EGG, { meal: "lunch" });
      },
    });
    await press("Breakfast options");
    await press(action);
    return app;
  }

  test("copies the meal to another meal", async () => {
    const { store } = await chooseAction("Copy to…");

    await press("Dinner", "radio");
    await press("Copy");

    expect(await listMeals(store)).toEqual(["breakfast", "lunch", "dinner"]);
  });

  test("moves the meal to another day", async () => {
    const { store } = await chooseAction("Move to…");

    await press("Date, Today");
    await typeInto("Date and time picker", `${YESTERDAY}T00:00`);
    await press("Move");

    expect([await listMeals(store), await listMeals(store, YESTERDAY)]).toEqual([
      ["lunch"],
      ["breakfast"],
    ]);
  });

  test("undoes a move", async () => {
    const { store } = await chooseAction("Move to…");
    await press("Snack", "radio");
    await press("Move");

    await press("Undo");

    expect(await listMeals(store)).toEqual(["breakfast", "lunch"]);
  });

  test("saves the meal under a name", async () => {
    const { store } = await chooseAction("Save as a meal");

    await typeInto("Name", "Usual breakfast");
    await press("Save meal");

    expect(await createSavedMealRepo(store).listMeals()).toMatchObject([
      { name: "Usual breakfast", items: [{ name: OATS.name }] },
    ]);
  });

  test("copies the whole day", async () => {
    const { store } = await chooseAction("Copy the whole day to…");

    await press("Copy day");

    expect(await listMeals(store, YESTERDAY)).toEqual(["breakfast", "lunch"]);
  });

  test("clears only that meal", async () => {
    const { store } = await chooseAction("Clear Breakfast");

    expect(await listMeals(store)).toEqual(["lunch"]);
  });
});
