import { normalizeLine, removeMealName } from "./normalizeLine";

test.each([
  ["2 eggs\n1  toast.", "2 eggs; 1 toast"],
  ["1 T oil", "1 tbsp oil"],
  ["1t sugar", "1 tsp sugar"],
])("%j becomes %j", (text, expectedLine) => {
  expect(normalizeLine(text)).toBe(expectedLine);
});

test.each(["2 t bone steaks", "2 t"])("%j has no spoon", (text) => {
  expect(normalizeLine(text)).toBe(text);
});

test.each([
  ["breakfast: 2 eggs", "2 eggs"],
  ["for lunch I had rice", "I had rice"],
  ["an apple for a snack", "an apple"],
  ["breakfast burrito", "breakfast burrito"],
  ["lunch 600", "lunch 600"],
])("%j without its meal name is %j", (text, expectedText) => {
  expect(removeMealName(text)).toBe(expectedText);
});
