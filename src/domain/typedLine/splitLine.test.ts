import { splitLine } from "./splitLine";

test.each([
  ["2 eggs, 1 toast and 250 ml milk", ["2 eggs", "1 toast", "250 ml milk"]],
  ["oats + milk; banana, and tea", ["oats", "milk", "banana", "tea"]],
  ["1,5 cups milk,2 eggs", ["1,5 cups milk", "2 eggs"]],
  ["one and a half bananas and tea", ["one and a half bananas", "tea"]],
  ["coffee with half and half", ["coffee", "half and half"]],
  ["4 oz. cod. One potato", ["4 oz. cod", "One potato"]],
  ["2 eggs 1 toast", ["2 eggs", "1 toast"]],
  ["chicken 150g rice 200g", ["chicken 150g", "rice 200g"]],
  ["rice, 200 g", ["rice, 200 g"]],
  ["450 kcal, 30 g protein", ["450 kcal, 30 g protein"]],
  ["300 kcal and 200 kcal", ["300 kcal", "200 kcal"]],
  ["1 or 2 eggs", ["1 or 2 eggs"]],
  ["coffee, no sugar, toast", ["coffee, no sugar", "toast"]],
  ["chicken 200g, raw, rice", ["chicken 200g, raw", "rice"]],
  ["2 steaks 200g cooked", ["2 steaks 200g cooked"]],
  ["3 eggs, 50g each", ["3 eggs, 50g each"]],
  ["toast and no sugar jam", ["toast", "no sugar jam"]],
  ["burger, no cheese or mayo", ["burger, no cheese or mayo"]],
  ["for breakfast, 2 eggs", ["2 eggs"]],
  ["breakfast: 2 eggs, lunch: rice", ["2 eggs", "rice"]],
  ["lunch: 600 kcal and dinner 800 kcal", ["lunch: 600 kcal", "dinner 800 kcal"]],
  ["2 eggs and", ["2 eggs"]],
])("%s", (line, expectedTexts) => {
  expect(splitLine(line, ".").map(({ text }) => text)).toEqual(expectedTexts);
});
