import { CHICKEN, COLA, createTestFood, EGG, OATS } from "@test/helpers/foods";
import { getServingAmount } from "./amount";
import {
  countItemLoggings,
  getItemName,
  listFamiliarItems,
  listSearchItems,
} from "./foodListItems";

const createMatch = (food) => ({ food, amount: getServingAmount(food) });
const createMatches = (count) =>
  Array.from({ length: count }, (_, index) => createMatch(createTestFood({ id: `food-${index}` })));
const createMeals = (count) =>
  Array.from({ length: count }, (_, index) => ({ id: `meal-${index}`, name: `Egg dish ${index}` }));

test("a familiar food is listed only in its first section", () => {
  const [egg, oats, chicken] = [EGG, OATS, CHICKEN].map(createMatch);

  const items = listFamiliarItems(
    { usual: [egg], favorites: [egg, oats], recent: [oats, chicken, egg] },
    "dinner",
  );

  expect(items.map((item) => item.id)).toEqual([
    "Usual for dinner",
    EGG.id,
    "Favorites",
    OATS.id,
    "Recently logged",
    CHICKEN.id,
  ]);
});

test("a section with no food of its own has no heading", () => {
  const egg = createMatch(EGG);

  const items = listFamiliarItems({ usual: [], favorites: [egg], recent: [egg] }, "lunch");

  expect(items.map((item) => item.id)).toEqual(["Favorites", EGG.id]);
});

test("saved meals follow the first food, and at most three templates the fourth", () => {
  const sources = { savedMeals: createMeals(1), templates: createMeals(5) };

  const items = listSearchItems("egg", createMatches(5), sources);

  expect(items.map((item) => item.kind).join(" ")).toBe(
    "food savedMeal food food food template template template food",
  );
});

test("foods and meals together are capped at 50 results", () => {
  const sources = { savedMeals: createMeals(2), templates: createMeals(2) };

  expect(listSearchItems("egg", createMatches(50), sources)).toHaveLength(50);
});

test("the name of a product includes its brand", () => {
  expect(getItemName({ kind: "food", match: createMatch(COLA) })).toBe("Cola, Coca-Cola");
});

describe("countItemLoggings", () => {
  const group = { id: "group-1", templateId: "bowl" };
  const entries = [
    { id: "1", foodId: EGG.id, group },
    { id: "2", foodId: OATS.id, group },
    { id: "3", foodId: EGG.id, group: null },
    { id: "4", foodId: EGG.id, group: null },
  ];

  test("counts the entries of one logged meal once", () => {
    expect(countItemLoggings({ id: "bowl" }, entries)).toBe(1);
  });

  test("does not count a food that was logged as part of a meal", () => {
    expect(countItemLoggings({ id: EGG.id }, entries)).toBe(2);
  });
});
