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
