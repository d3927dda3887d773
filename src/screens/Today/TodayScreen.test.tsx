import { renderWithOats, YESTERDAY } from "@test/helpers/today";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { listEntries } from "@test/helpers/logFood";
import { flushUpdates, press, renderApp, restartApp, resumeAt } from "@test/helpers/renderApp";
import { SwipeRow } from "@/components/layout/SwipeRow";
import { createGoalsRepo } from "@/db/repositories/goalsRepo";
import { DEFAULT_GOALS } from "@/domain/goals";

const OATS_ROW = /^Oats, whole grain, 50 g, 190 kcal, 6.6 g protein/;

describe("the summary", () => {
  test("an empty day says so", async () => {
    await renderApp();

    expect(await screen.findByText("Nothing logged yet")).toBeOnTheScreen();
  });

  test("it does not wait for the catalog to open", async () => {
    await renderApp({ openCatalog: () => new Promise(() => {}) });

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
