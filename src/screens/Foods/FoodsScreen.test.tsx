import { openFoodsTab } from "@test/helpers/navigation";
import { listOwnFoods, saveCustomFood } from "@test/helpers/ownFoods";
import { screen } from "@testing-library/react-native";
import { createDrafts, createTestFood, EGG, OATS, WEIGHTLESS_BAR } from "@test/helpers/foods";
import { press, typeInto } from "@test/helpers/renderApp";
import { createEntryRepo } from "@/db/repositories/entryRepo";
import { createRecipeRepo } from "@/db/repositories/recipeRepo";
import { createSavedMealRepo } from "@/db/repositories/savedMealRepo";
import { createUserFoodRepo } from "@/db/repositories/userFoodRepo";
import { getServingAmount } from "@/domain/amount";
import { createFoodDraft } from "@/domain/entry";

const drafts = createDrafts([OATS, EGG]);

async function seed(store) {
  await saveCustomFood(store, WEIGHTLESS_BAR);
  await saveCustomFood(store, createTestFood({ name: "Crème brûlée", brand: "Bonne Maman" }));
  await createUserFoodRepo(store).setFavorite(EGG, true);
  await createRecipeRepo(store).saveRecipe({
    name: "Oat pancakes",
    content: { ingredients: drafts, servingCount: 2, cookedGrams: null },
  });
  await createSavedMealRepo(store).saveMeal({
    id: "meal",
    name: "Usual breakfast",
    items: drafts,
    createdAt: "2027-01-01T08:00:00.000Z",
  });
}

const listRowLabels = () =>
  screen
    .queryAllByRole("button", { name: /, \d+ kcal ·/ })
    .map((row) => row.props.accessibilityLabel);

test.each([
  ["Foods", [/^Crème brûlée/, /^Homemade bar/]],
  ["Meals", [/^Usual breakfast, 224 kcal · 12 g protein, 2 foods/]],
  ["Recipes", [/^Oat pancakes, 112 kcal/]],
  ["Favorites", [/^Egg/]],
])("the %s segment lists only its own kind", async (segment, patterns) => {
  await openFoodsTab(segment, { seed });

  expect(listRowLabels()).toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));
});

test.each([
  ["Foods", "food"],
  ["Meals", "meal"],
  ["Recipes", "recipe"],
])("the empty %s segment leads to its editor", async (segment, noun) => {
  await openFoodsTab(segment);

  await press(`Create a ${noun}`);

  expect(screen.getByRole("heading", { name: `New ${noun}` })).toBeOnTheScreen();
});

test("search matches the name and the brand, ignoring case and accents", async () => {
  await openFoodsTab("Foods", { seed });

  await typeInto("Search my foods", "maman CREME");

  expect(listRowLabels()).toEqual([expect.stringMatching(/^Crème brûlée/)]);
});

test("a search with no match offers a new food of that name", async () => {
  await openFoodsTab("Foods", { seed });
  await typeInto("Search my foods", "Flapjack");

  await press("Create a food");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Flapjack");
});

test("a food opens Food Detail at the current meal", async () => {
  await openFoodsTab("Foods", { seed, now: "2027-01-08T19:00" });

  await press(/^Homemade bar/);

  expect(screen.getByRole("radio", { name: "Dinner" })).toBeChecked();
});

test("deleting a food keeps its entries", async () => {
  const { store } = await openFoodsTab("Foods", { seed });
  const draft = createFoodDraft({ food: WEIGHTLESS_BAR, amount: getServingAmount(WEIGHTLESS_BAR) });
  const entryRepo = createEntryRepo(store);
  const entries = await entryRepo.logEntries({
    date: "2027-01-07",
    meal: "snack",
    drafts: [draft],
  });

  await press("Options for Homemade bar");
  await press(/^Delete,/);

  expect((await listOwnFoods(store)).map((food) => food.id)).not.toContain(WEIGHTLESS_BAR.id);
  expect(await entryRepo.listEntries("2027-01-07")).toEqual(entries);
});

test.each([
  ["Meals", "Usual breakfast"],
  ["Recipes", "Oat pancakes"],
])("Undo restores a deleted row of %s", async (segment, name) => {
  await openFoodsTab(segment, { seed });
  await press(`Options for ${name}`);
  await press(/^Delete,/);
  expect(listRowLabels()).toEqual([]);

  await press("Undo");

  expect(listRowLabels()).toEqual([expect.stringContaining(name)]);
});

test("Undo restores a removed favorite", async () => {
  await openFoodsTab("Favorites", { seed });
  await press("Remove Egg from favorites");
  expect(listRowLabels()).toEqual([]);

  await press("Undo");

  expect(listRowLabels()).toHaveLength(1);
});
