import { formatAmount, MILLILITER } from "@/domain/amount";
import { createNutrients } from "@/domain/nutrients";
import { createNamedFood, createSearchFixture } from "@test/helpers/createSearchFixture";

const createPortions = (label, baseAmount) => [{ label, baseAmount }];
const createDrink = (name, category) =>
  createNamedFood(name, { category, baseUnit: "ml", portions: createPortions("1 cup", 237) });
const createMeat = (name, kcal, portions, tier) =>
  createNamedFood(name, { referenceNutrients: createNutrients({ kcal }), portions, tier });

const MILK = createDrink("Milk", "milk");
const EGG = createNamedFood("Egg", { portions: createPortions("1 large", 50) });
const FOODS = [
  EGG,
  createNamedFood("Bacon"),
  createNamedFood("Cheese"),
  createNamedFood("Bacon, egg and cheese biscuit", { aliases: ["bacon egg and cheese"] }),
  createNamedFood("Fizz Cola", { tier: "popular", brand: "Fizz" }),
  createNamedFood("Fizz Zero Sugar Cherry Cola", { tier: "branded", brand: "Fizz" }),
  createNamedFood("Crunchy Bar", { tier: "branded", brand: "Acme" }),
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

  test.each([15, 60])("keeps the %d ml that the user last logged", async (quantity) => {
    await fixture.logFood(MILK, { quantity, unit: MILLILITER });
    expect(await describeItems("coffee with milk")).toEqual([
      "1 cup Coffee",
      `${quantity} ml Milk`,
    ]);
  });

  test("is a whole cup before cereal", async () => {
    expect(await describeItems("coffee, milk and cereal")).toContain("1 cup Milk");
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

test("a can of a custom food is not replaced by the canned staple", async () => {
  await fixture.saveCustomFood("Chickpeas", { portions: createPortions("1 can", 240) });
  expect(await describeItems("a can of chickpeas")).toEqual(["1 can Chickpeas"]);
});

test("whole egg keeps the last amount of egg", async () => {
  await fixture.logFood(EGG, { quantity: 3, unit: EGG.portions[0] });
  expect(await describeItems("whole egg")).toEqual(["3 large Egg"]);
});

test.each([
  ["bacon, egg and cheese", 1],
  ["bacon, eggs and cheese", 3],
])("%j has %d items", async (text, itemCount) => {
  expect(await describeItems(text)).toHaveLength(itemCount);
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

test("a product after an exclusion is an item", async () => {
  expect(await describeItems("coffee no sugar, acme bar")).toEqual([
    "1 cup Coffee",
    "100 g Crunchy Bar",
  ]);
});

test("an exclusion selects the brand's product without the ingredient", async () => {
  expect(await describeItems("fizz no sugar")).toEqual(["100 g Fizz Zero Sugar Cherry Cola"]);
});
