import { createNutrients } from "../nutrients";
import { parseQuickAdd } from "./parseQuickAdd";

test.each([
  ["450 kcal", null, { kcal: 450 }],
  ["1,200 Calories", null, { kcal: 1200 }],
  ["450 cal 30g protein", null, { kcal: 450, protein: 30 }],
  ["450kcal 30p 40c 10f", null, { kcal: 450, protein: 30, carb: 40, fat: 10 }],
  ["450 cal protein 30 fat 10", null, { kcal: 450, protein: 30, fat: 10 }],
  ["450 kcal with 30 g of protein and 20 g fat", null, { kcal: 450, protein: 30, fat: 20 }],
  ["30g protein 40g carbs 10g fat", null, { kcal: 370, protein: 30, carb: 40, fat: 10 }],
  ["Work lunch, 700 kcal", "Work lunch", { kcal: 700 }],
  ["whey protein 160 kcal", "whey protein", { kcal: 160 }],
])("%s is a quick add", (text, name, values) => {
  expect(parseQuickAdd(text, ".")).toEqual({ name, nutrients: createNutrients(values) });
});

test.each([
  "30g protein powder",
  "100 calorie pack",
  "2 calzones",
  "99999 kcal",
  "-450 kcal",
  "100 kcal 200 kcal",
])("%s is not a quick add", (text) => {
  expect(parseQuickAdd(text, ".")).toBeNull();
});

test.each([
  ["2 burgers 500 cal 25g protein each", "2 burgers", { kcal: 1000, protein: 50 }],
  ["3 slices of pizza at 280 kcal each", "3 slices of pizza", { kcal: 840 }],
  ["2 burgers 500 cal", "2 burgers", { kcal: 500 }],
  ["12 oz beers 150 cal each", "12 oz beers", { kcal: 150 }],
])("the count in %s applies only to values for each item", (text, name, nutrients) => {
  expect(parseQuickAdd(text, ".")).toMatchObject({ name, nutrients });
});

test("values for each item whose total is out of range are no quick add", () => {
  expect(parseQuickAdd("30 burgers 500 cal each", ".")).toBeNull();
});
