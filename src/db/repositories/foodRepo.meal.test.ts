import { formatAmount, MILLILITER } from "@/domain/amount";
import { createNutrients } from "@/domain/nutrients";
import { createNamedFood, createSearchFixture } from "@test/helpers/createSearchFixture";

const createPortions = (label, baseAmount) => [{ label, baseAmount }];
const createDrink = (name, category) =>
  createNamedFood(name, { category, baseUnit: "ml", portions: createPortions("1 cup", 237) });
const createMeat = (name, kcal, portions, tier) =>
  createNamedFood(name, { referenceNutrients: createNutrients({ kcal }), portions, tier });

const MILK = createDrink("Milk", "milk");
const FOODS = [
  MILK,
  createDrink("Chocolate milk", "milk"),
  createDrink("Coffee", "coffee"),
  createNamedFood("Coffee, with sugar, not reconstituted", { tier: "generic" }),
  createNamedFood("Sugar", { category: "condiment", portions: createPortions("1 tsp", 4) }),
  createNamedFood("Cereal", { category: "cereal" }),
  createNamedFood("Salad"),
  createNamedFood("Salad, no dressing"),
  createNamedFood("Ham"),
  createNamedFood("Cheese omelet"),
  createNamedFood("Omelet with cheese and meat"),
  createNamedFood("Chickpeas"),
  createNamedFood("Chickpeas, canned", { portions: createPortions("1 can", 253) }),
  createMeat("Chicken", 165, [], "staple"),
  createMeat("Chicken, roasted", 170, createPortions("1 slice", 60), "generic"),
  createMeat("Salmon", 206, [], "staple"),
  createMeat("Salmon, smoked", 117, createPortions("1 slice", 20), "generic"),
];

let fixture;
beforeEach(async () => (fixture = await createSearchFixture(FOODS)));

async function describeItems(text) {
  const line = await fixture.interpretLine(text);
  return (line.items ?? [line]).map(
    ({ matches: [{ amount, food }] }) => `${formatAmount(amount)} ${food.name}`,
  );
}

describe("milk with no amount", () => {
  test.each([
    ["coffee with milk", "30 ml Milk"],
    ["2 coffees with milk", "60 ml Milk"],
    ["coffee with sugar and milk", "30 ml Milk"],
    ["coffee and a glass of milk", "1 cup Milk"],
    ["coffee and chocolate milk", "1 cup Chocolate milk"],
    ["coffee and cereal with milk", "1 cup Milk"],
  ])("%j ends with %s", async (text, expectedItem) => {
    expect((await describeItems(text)).pop()).toBe(expectedItem);
  });

  test("keeps a smaller amount that the user last logged", async () => {
    await fixture.logFood(MILK, { quantity: 15, unit: MILLILITER });
    expect(await describeItems("coffee with milk")).toEqual(["1 cup Coffee", "15 ml Milk"]);
  });
});

describe("a unit that the best match lacks", () => {
  test("selects a food of that name with similar energy", async () => {
    expect(await describeItems("2 slices chicken")).toEqual(["2 slices Chicken, roasted"]);
  });

  test("does not select a food with different energy", async () => {
    expect(await describeItems("2 slices salmon")).toEqual(["100 g Salmon"]);
  });
});

test("a can selects the canned food", async () => {
  expect(await describeItems("a can of chickpeas")).toEqual(["1 can Chickpeas, canned"]);
});

test("a dish is found by the class of its filling", async () => {
  expect(await describeItems("ham and cheese omelet")).toEqual([
    "100 g Omelet with cheese and meat",
  ]);
});

test("an excluded ingredient is neither an item nor a search word", async () => {
  expect(await describeItems("coffee, no sugar")).toEqual(["1 cup Coffee"]);
});

test("an exclusion selects the food that is named with it", async () => {
  expect(await describeItems("salad without dressing")).toEqual(["100 g Salad, no dressing"]);
});

test("an amount before an exclusion applies", async () => {
  expect(await describeItems("coffee x2, no sugar")).toEqual(["2 cups Coffee"]);
});
