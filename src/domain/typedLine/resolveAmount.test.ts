import { CHICKEN, COLA, createTestFood, EGG, OATS, WEIGHTLESS_BAR } from "@test/helpers/foods";
import { formatAmount, getServingAmount } from "../amount";
import { parseItem } from "./parseItem";
import { resolveAmount } from "./resolveAmount";

const createFood = (portions, fields) =>
  createTestFood({
    portions: Object.entries(portions).map(([label, baseAmount]) => ({ label, baseAmount })),
    ...fields,
  });
const COOKIES = createFood({ "3 cookies": 34 });
const ALMONDS = createFood({ "23 almonds": 27.6 });
const BANANA = createFood({ "1 cup": 150, "1 medium": 118, "1 extra large": 152, "1 large": 136 });
const BACON = createFood({ "2 slices": 23, "1 slice": 11.5 });
const RAISINS = createFood({ "1 small box": 43 }, { name: "Raisins" });
const PIZZA = createFood({ "1 slice": 107, "1 whole pizza": 853 });
const PINEAPPLE = createFood({ "1 cup": 165, "1 slice": 84 }, { category: "fruit" });
const MELON = createFood({ "1 wedge": 69, "1 melon": 552 }, { category: "fruit" });
const TOMATO = createFood({ "1 medium": 123, "1 cherry tomato": 17 });
const SUSHI = createFood({ "1 piece": 30, "1 roll": 180 });
const FRIES = createFood({ "1 medium serving": 117, "1 fry": 5 });
const SUGAR = createFood({ "1 tsp": 4.2, "1 cube": 2.3 });
const CHOCOLATE = createFood({ "1 bar": 101 });
const ESPRESSO = createFood({ "1 shot": 30, "1 double shot": 59 }, { baseUnit: "ml" });
const WHISKEY = createFood({ "1 shot": 44 }, { baseUnit: "ml", category: "alcohol" });
const EDAMAME = createFood({ "1 cup": 155 });
const WHOLE_MILK = createFood({ "1 cup": 236.7 }, { id: "usda-ndb-01077", baseUnit: "ml" });

function resolveText(text, food) {
  return resolveAmount({ food, amount: getServingAmount(food) }, parseItem(text, ".")[0]);
}

test.each([
  ["2 eggs", "2 large", EGG],
  ["2 oreos", "2 cookies", COOKIES],
  ["1 almond", "1.2 g", ALMONDS],
  ["30 almonds", "30 almonds", ALMONDS],
  ["100 almonds", "100 g", ALMONDS],
  ["50 bananas", "50 g", BANANA],
  ["50 bacon", "50 g", BACON],
  ["8 pizza", "8 slices", PIZZA],
  ["2 pizzas", "2 whole pizzas", PIZZA],
  ["half a pizza", "½ whole pizza", PIZZA],
  ["whole pizza", "1 whole pizza", PIZZA],
  ["2 melon", "2 wedges", MELON],
  ["2 melons", "2 melons", MELON],
  ["2 tomatoes", "2 medium", TOMATO],
  ["2 cherry tomatoes", "2 cherry tomatoes", TOMATO],
  ["2 sushi rolls", "2 rolls", SUSHI],
  ["8 sushi rolls", "8 pieces", SUSHI],
  ["1 fries", "1 medium serving", FRIES],
  ["2 sugars", "2 tsp", SUGAR],
  ["double espresso", "1 double shot", ESPRESSO],
  ["2 edamame", "2 cups", EDAMAME],
  ["5 boxes of raisins", "5 small boxes", RAISINS],
  ["a banana", "1 medium", BANANA],
  ["a large banana", "1 large", BANANA],
  ["3 rashers of bacon", "3 slices", BACON],
  ["chicken 150", "150 g", CHICKEN],
  ["0.2 kg chicken", "200 g", CHICKEN],
  ["1 lb chicken", "16 oz", CHICKEN],
  ["1 cup oats", "1 cup", OATS],
  ["2 tbsp oats", "10 g", OATS],
  ["2 servings of oats", "1 cup", OATS],
  ["12 oz cola", "12 fl oz", COLA],
  ["1 cup cola", "236.59 ml", COLA],
  ["a glass of milk", "1 cup", WHOLE_MILK],
  ["103.1 g milk", "100 ml", WHOLE_MILK],
  ["2 homemade bars", "2 bars", WEIGHTLESS_BAR],
])("%s logs %s", (text, expectedAmount, food) => {
  const { amount, missingUnit } = resolveText(text, food);
  expect([formatAmount(amount), missingUnit]).toEqual([expectedAmount, null]);
});

test.each([
  ["1 cup chicken", "cup", CHICKEN],
  ["100 ml chicken", "ml", CHICKEN],
  ["100 g cola", "g", COLA],
  ["a handful of almonds", "handful", ALMONDS],
  ["3 raisins", "piece", RAISINS],
  ["half a pineapple", "whole", PINEAPPLE],
  ["a square of chocolate", "square", CHOCOLATE],
  ["a piece of chocolate", "piece", CHOCOLATE],
  ["a glass of whiskey", "glass", WHISKEY],
  ["5 oats", "piece", OATS],
  ["20 raisins", "piece", RAISINS],
  ["10 edamame", "piece", EDAMAME],
  ["50 g homemade bar", "g", WEIGHTLESS_BAR],
])("%s keeps the default amount and reports the missing %s", (text, missingUnit, food) => {
  expect(resolveText(text, food)).toMatchObject({ amount: getServingAmount(food), missingUnit });
});

test.each([
  ["2 small eggs", "small", "2 large", EGG],
  ["2 large slices of pizza", "large", "2 slices", PIZZA],
])("%s keeps its count and reports the missing %s", (text, size, expectedAmount, food) => {
  const { amount, missingUnit } = resolveText(text, food);
  expect([formatAmount(amount), missingUnit]).toEqual([expectedAmount, size]);
});

test.each([
  ["9000 g oats", "9,000 g"],
  ["6 kg oats", "6 kg"],
  ["0 g oats", "0 g"],
  ["0.01 cup oats", "0.01 cup"],
])("%s keeps the default amount and reports %s as out of range", (text, outOfRangeAmount) => {
  expect(resolveText(text, OATS)).toMatchObject({
    amount: getServingAmount(OATS),
    outOfRangeAmount,
  });
});
