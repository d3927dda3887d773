import { parseItem } from "./parseItem";

function parseTestItem(text, decimalSeparator = ".") {
  const [{ name, amount }] = parseItem(text, decimalSeparator);
  return [name, amount?.quantity, amount?.unit?.name ?? amount?.size ?? undefined];
}

test.each([
  ["150g chicken breast", "chicken breast", 150, "g"],
  ["chicken 150 g", "chicken", 150, "g"],
  ["oats (50g)", "oats", 50, "g"],
  ["2 eggs", "eggs", 2, undefined],
  ["eggs x3", "eggs", 3, undefined],
  ["1/2 cup rice", "rice", 0.5, "cup"],
  ["1 1/2 cups rice", "rice", 1.5, "cup"],
  ["1½ cups rice", "rice", 1.5, "cup"],
  ["1,5 cups milk", "milk", 1.5, "cup"],
  ["a large banana", "banana", 1, "large"],
  ["glass of milk", "milk", 1, "glass"],
  ["2 x 100 g yogurt", "yogurt", 200, "g"],
  ["a 12 oz can of cola", "cola", 12, "oz"],
  ["1 cup 2% milk", "2% milk", 1, "cup"],
  ["I had 2 eggs", "eggs", 2, undefined],
  ["1-1/2 cups rice", "rice", 1.5, "cup"],
  ["2-3 tbsp oil", "oil", 2.5, "tbsp"],
  ["rice 100g (dry)", "rice dry", 100, "g"],
  ["chicken 150g, no skin", "chicken no skin", 150, "g"],
  ["1 cheese pizza", "cheese pizza", 1, undefined],
  ["2 steaks 6 oz each", "steaks", 12, "oz"],
])("%s has the name %s and the amount %s %s", (text, ...expected) => {
  expect(parseTestItem(text)).toEqual(expected);
});

test.each([
  ["half an avocado", 0.5],
  ["three quarters of a cup of oats", 0.75],
  ["two and a half bananas", 2.5],
  ["a cup and a half of rice", 1.5],
  ["twenty-five almonds", 25],
  ["a hundred and fifty grams of rice", 150],
  ["half a dozen eggs", 6],
  ["a couple of eggs", 2],
])("the dictated %s is %s", (text, expectedQuantity) => {
  expect(parseTestItem(text)[1]).toBe(expectedQuantity);
});

test.each([
  "2% milk",
  "7up",
  "85/15 beef",
  "beef 80-20",
  "2-12 oz beers",
  "7-11 hot dog",
  "4 cheese pizza",
  "rice 150g each",
  "12 grain bread",
  "half and half",
  "pound cake",
  "fiber one",
  "big mac",
  "1/0 cup rice",
])("%s has no amount", (text) => {
  expect(parseTestItem(text)).toEqual([text, undefined, undefined]);
});

test.each([
  [".", 1500],
  [",", 1.5],
])("with the decimal separator %s, 1,500 is %s", (decimalSeparator, expectedQuantity) => {
  expect(parseTestItem("1,500 ml water", decimalSeparator)[1]).toBe(expectedQuantity);
});

test("an unfinished unit after the name is completed", () => {
  expect(parseTestItem("rice 1 cu")).toEqual(["rice", 1, "cup"]);
});

test("a single letter after a count starts the name", () => {
  expect(parseTestItem("2 c")).toEqual(["c", 2, undefined]);
});
