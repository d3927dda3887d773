import { createTestStore } from "@test/helpers/createTestStore";
import { loadStarterAssets } from "@test/helpers/starterAssets";
import { createCatalogFood } from "@test/helpers/createTestCatalog";
import { createTestFood } from "@test/helpers/foods";
import { isSuggestible } from "./isSuggestible";

/** The test food has 100 kcal and 10 g of protein in 100 g. */
function createFood(name, category, tier = "staple", servingGrams = 100) {
  const portions = servingGrams ? [{ label: "1 serving", baseAmount: servingGrams }] : [];
  return createCatalogFood(createTestFood({ name, category, tier, portions }));
}

test.each([
  ["Chicken breast, cooked", "poultry"],
  ["Carrot, raw", "vegetable"],
  ["Egg, boiled", "egg"],
  ["Orange juice", "drink"],
  ["Salmon, grilled", "fish", "generic"],
  ["Vanilla Protein Shake", "supplement", "popular"],
])("%s is suggestible", (...fields) => {
  expect(isSuggestible(createFood(...fields))).toBe(true);
});

test.each([
  ["Chicken breast, raw", "poultry"],
  ["Oats, dry", "grain"],
  ["Egg", "egg"],
  ["Whey protein powder", "supplement"],
  ["Olive oil", "oil"],
  ["Beer", "alcohol"],
  ["Gummy candy", "candy"],
  ["Cola", "drink"],
  ["Lemon", "fruit"],
  ["Double cheeseburger", "burger"],
  ["Beef liver, braised", "meat", "generic"],
  ["Seal, bearded, meat", "meat", "obscure"],
  ["Vanilla Protein Shake", "supplement", "branded"],
  ["Lasagna, a whole tray", "dish", "staple", 1500],
  ["Radish", "vegetable", "staple", 4],
  ["Stew with no serving", "dish", "staple", 0],
])("%s is not suggestible", (...fields) => {
  expect(isSuggestible(createFood(...fields))).toBe(false);
});

test("the starter catalog flags hundreds of foods, none unprepared or organ meat", async () => {
  const catalog = await (await createTestStore(loadStarterAssets())).catalog;

  const foods = await catalog.selectFoods("WHERE is_suggestible = 1");

  const names = foods.filter(({ category }) => category !== "vegetable").map(({ name }) => name);
  expect(names.length).toBeGreaterThan(250);
  expect(names.filter((name) => /\b(raw|dry|dough|liver|heart|tongue)\b/i.test(name))).toEqual([]);
});
