import { fireEvent, screen } from "@testing-library/react-native";
import { createUserFood, OATS, WEIGHTLESS_BAR } from "@test/helpers/foods";
import { listEntries } from "@test/helpers/logFood";
import { saveUserFood } from "@test/helpers/ownFoods";
import { flushUpdates, press, renderApp, typeInto } from "@test/helpers/renderApp";
import { createUserFoodRepo } from "@/db/repositories/userFoodRepo";

/** Opens `food` from the favorites in Add Food. The catalog is unavailable throughout. */
async function openFood(food = OATS, { showsYesterday = false } = {}) {
  const favorite = createUserFood(food, { isFavorite: true });
  const app = await renderApp({ seed: (store) => saveUserFood(store, favorite) });
  if (showsYesterday) await press("Previous day");
  await press("Add food");
  await press(new RegExp(`^${food.name}`));
  return app;
}

test("the totals follow the quantity", async () => {
  await openFood();

  await press("g", "radio");
  await typeInto("Quantity", "50");

  expect(
    screen.getByLabelText("190 kcal, Protein 6.6 g, Carbs 33.9 g, Fat 3.3 g"),
  ).toBeOnTheScreen();
});

test("a typed quantity is kept when the unit is chosen after it", async () => {
  await openFood();

  await typeInto("Quantity", "50");
  await press("g", "radio");

  expect(screen.getByRole("button", { name: "Log 190 kcal" })).toBeOnTheScreen();
});

test("a weight typed in grams does not become that many portions", async () => {
  await openFood();
  await press("g", "radio");
  await typeInto("Quantity", "200");

  await press("½ cup · 40 g", "radio");

  expect(screen.getByLabelText("Quantity")).toHaveDisplayValue("1");
});

test.each(["0", "5001", "abc", ""])(
  "the quantity %j names the range and cannot be logged",
  async (text) => {
    await openFood();

    await typeInto("Quantity", text);

    expect(screen.getByText("Enter a number from 0.1 to 5,000")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Log" })).toBeDisabled();
  },
);

test("a food with no weight has no 100 g column", async () => {
  await openFood(WEIGHTLESS_BAR);

  expect(screen.queryByText("100 g")).toBeNull();
  expect(screen.getByRole("button", { name: "Log 210 kcal" })).toBeOnTheScreen();
});

test("without a preset, the meal follows the time of day", async () => {
  await openFood();

  expect(screen.getByRole("radio", { name: "Lunch" })).toBeChecked();
});

test("logging while a past day is shown logs to that day", async () => {
  const { store } = await openFood(OATS, { showsYesterday: true });

  await press(/^Log \d/);

  expect(await listEntries(store, "2027-01-07")).toHaveLength(1);
});

test("a double tap on Log writes once", async () => {
  const { store } = await openFood();
  const button = screen.getByRole("button", { name: /^Log \d/ });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();

  expect(await listEntries(store)).toHaveLength(1);
});

describe("on a full disk", () => {
  async function failToLog() {
    const app = await openFood();
    await typeInto("Quantity", "2");
    jest
      .spyOn(app.services.databases.connection, "execute")
      .mockRejectedValueOnce(new Error("database or disk is full"));
    await press(/^Log \d/);
    return app;
  }

  test("the error is shown and the input is kept", async () => {
    await failToLog();

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Quantity")).toHaveDisplayValue("2");
  });

  test("Log works again once there is space", async () => {
    const { store } = await failToLog();

    await press(/^Log \d/);

    expect(await listEntries(store)).toHaveLength(1);
  });
});

test("the star removes a favorite", async () => {
  const { store } = await openFood();

  await press("Remove from favorites");

  expect(await createUserFoodRepo(store).listFavoriteFoods()).toEqual([]);
});
