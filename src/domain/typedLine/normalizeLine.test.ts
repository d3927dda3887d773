import { normalizeLine } from "./normalizeLine";

test.each([
  ["2 eggs\n1  toast.", "2 eggs; 1 toast"],
  ["breakfast: 2 eggs", "2 eggs"],
  ["for lunch I had rice", "I had rice"],
  ["an apple for a snack", "an apple"],
  ["1 T oil", "1 tbsp oil"],
  ["1t sugar", "1 tsp sugar"],
])("%j becomes %j", (text, expectedLine) => {
  expect(normalizeLine(text, ".")).toBe(expectedLine);
});

test.each(["breakfast burrito", "lunch: 600 kcal", "2 t bone steaks", "2 t"])(
  "%j is unchanged",
  (text) => {
    expect(normalizeLine(text, ".")).toBe(text);
  },
);
