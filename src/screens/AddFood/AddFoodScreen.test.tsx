import { screen } from "@testing-library/react-native";
import { createSavedMealRepo } from "@/db/repositories/savedMealRepo";
import { createUserFoodRepo } from "@/db/repositories/userFoodRepo";
import { logFoods, listLoggedFoods, listRowNames, openAddFood } from "@test/helpers/addFood";
import { createTestCatalog } from "@test/helpers/createTestCatalog";
import {
  CHICKEN,
  createDrafts,
  createUserFood,
  EGG,
  OATS,
  WEIGHTLESS_BAR,
} from "@test/helpers/foods";
import { listEntries } from "@test/helpers/logFood";
import { saveUserFood } from "@test/helpers/ownFoods";
import { flushUpdates, press, typeInto } from "@test/helpers/renderApp";

const EGG_BOWL = {
  id: "egg-bowl",
  name: "Egg bowl",
  mealTags: ["lunch"],
  items: [{ foodId: EGG.id, baseAmount: 100 }],
  photo: 1,
};

const saveMeal = (store) =>
  createSavedMealRepo(store).saveMeal({
    id: "gym-meal",
    name: "Gym meal",
    items: createDrafts([EGG, OATS]),
    createdAt: "2027-01-01T08:00:00.000Z",
  });

/** A catalog whose reads wait while it is paused. */
function createPausableCatalog() {
  let gate;
  return {
    /** Returns the function that lets the waiting reads finish. Later reads do not wait. */
    pauseNextRead() {
      let resumeRead;
      gate = new Promise((resolve) => (resumeRead = resolve));
      return resumeRead;
    },
    async openCatalog() {
      const connection = await createTestCatalog()();
      async function queryRows(...parameters) {
        const currentGate = gate;
        gate = undefined;
        await currentGate;
        return connection.queryRows(...parameters);
      }
      return { ...connection, queryRows };
    },
  };
}

describe("search", () => {
  test("a row shows the nutrients of the typed amount", async () => {
    await openAddFood({ text: "150g chicken br" });

    const name = "Chicken breast, cooked, 248 kcal · 47 g protein, 150 g";
    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  });

  test("a row opens Food Detail with the typed amount", async () => {
    await openAddFood({ text: "150g chicken" });

    await press(/^Chicken breast, cooked, /);

    expect(screen.getByLabelText("Quantity")).toHaveDisplayValue("150");
  });

  test.each([
    ["2 cups chicken", /No “cup” size for this food/],
    ["9000 g chicken", /9,?000 g is out of range/],
  ])("the row of %s says that it lacks the typed amount", async (text, expectedNote) => {
    await openAddFood({ text });

    expect(await screen.findByText(expectedNote)).toBeOnTheScreen();
  });

  test("a matching template is listed below the plain food", async () => {
    await openAddFood({ text: "egg", mealTemplates: [EGG_BOWL] });

    expect(listRowNames()).toEqual(["Egg", "Egg bowl"]);
  });

  test("the previous results stay while the next ones load", async () => {
    const { openCatalog, pauseNextRead } = createPausableCatalog();
    await openAddFood({ text: "egg", openCatalog });
    pauseNextRead();

    await typeInto("Search foods", "oats");

    expect(listRowNames()).toEqual(["Egg"]);
  });

  test("a slow earlier query does not replace a later one", async () => {
    const { openCatalog, pauseNextRead } = createPausableCatalog();
    await openAddFood({ openCatalog });
    const resumeRead = pauseNextRead();
    await typeInto("Search foods", "egg");
    await typeInto("Search foods", "oats");

    resumeRead();
    await flushUpdates();

    expect(listRowNames()).toEqual(["Oats, whole grain"]);
  });

  test.each([
    ["2 zzyzx", "Name", "zzyzx"],
    ["4006381333931", /^Barcode/, "4006381333931"],
  ])("no match for %s leads to a prefilled custom food", async (text, label, expectedValue) => {
    await openAddFood({ text });
    expect(screen.getByText("No matches — create a custom food")).toBeOnTheScreen();

    await press("Create custom food");

    expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedValue);
  });

  test("a recent food still logs when the catalog is unavailable", async () => {
    const seed = (store) => logFoods(store, [EGG]);
    const { store } = await openAddFood({ text: "egg", openCatalog: undefined, seed });
    expect(screen.getByText("Food database unavailable")).toBeOnTheScreen();

    await press("Add Egg");

    expect(await listLoggedFoods(store)).toEqual(["Egg: 1 large"]);
  });

  test("a search waits with a message until the catalog has opened", async () => {
    let finishOpening;
    const opening = new Promise((resolve) => (finishOpening = resolve));
    await openAddFood({ text: "egg", openCatalog: () => opening.then(createTestCatalog()) });
    expect(screen.getByText("Getting the food database ready")).toBeOnTheScreen();

    finishOpening();

    expect(await screen.findByRole("button", { name: "Add Egg" })).toBeOnTheScreen();
  });
});

describe("before typing", () => {
  test("an example of the first-use guide fills the search field", async () => {
    await openAddFood();

    await press(/A food with its amount/);

    expect(listRowNames()).toEqual(["Chicken breast, cooked"]);
  });

  test("Recent lists the usual foods, then favorites, then the rest", async () => {
    async function seed(store) {
      await logFoods(store, [OATS], "2027-01-06");
      await logFoods(store, [OATS, EGG]);
      await createUserFoodRepo(store).setFavorite(CHICKEN, true);
    }
    await openAddFood({ seed });

    expect(listRowNames()).toEqual(["Oats, whole grain", "Chicken breast, cooked", "Egg"]);
  });

  test("Saved lists saved meals and custom foods", async () => {
    const bar = createUserFood(WEIGHTLESS_BAR);
    async function seed(store) {
      await saveMeal(store);
      await saveUserFood(store, bar);
    }
    await openAddFood({ seed });

    await press("Saved", "radio");

    expect(listRowNames()).toEqual(["Gym meal", "Homemade bar"]);
  });

  test("the + of a saved meal logs its items as one group", async () => {
    const { store } = await openAddFood({ seed: saveMeal });
    await press("Saved", "radio");

    await press("Add Gym meal");

    const [egg, oats] = await listEntries(store);
    expect(egg.group).toMatchObject({ templateId: "gym-meal", name: "Gym meal" });
    expect(oats.group).toEqual(egg.group);
  });

  test("Templates shows the template cards", async () => {
    await openAddFood({ mealTemplates: [EGG_BOWL] });

    await press("Templates", "radio");

    expect(screen.getByRole("button", { name: /^Egg bowl, 143 kcal/ })).toBeOnTheScreen();
  });
});
