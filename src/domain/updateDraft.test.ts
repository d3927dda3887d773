import { createDrafts, OATS, WEIGHTLESS_BAR } from "@test/helpers/foods";
import { GRAM } from "./amount";
import { createFoodDraft } from "./entry";
import { updateDraft } from "./updateDraft";

test.each([
  ["a portion takes its corrected weight", OATS, { label: "½ cup", baseAmount: 45 }],
  [
    "a renamed serving with no weight keeps its count",
    WEIGHTLESS_BAR,
    { label: "1 square", baseAmount: null },
  ],
])("%s", (_, food, unit) => {
  const [draft] = createDrafts([food]);

  expect(updateDraft(draft, { ...food, portions: [unit] }).amount).toEqual({ quantity: 1, unit });
});

test("a removed portion keeps its weight", () => {
  const [draft] = createDrafts([OATS]);

  const updated = updateDraft(draft, { ...OATS, name: "My oats", portions: [] });

  expect(updated).toMatchObject({ name: "My oats", amount: draft.amount });
});

test("grams of a food that has lost its weight stay as they were", () => {
  const draft = createFoodDraft({ food: OATS, amount: { quantity: 50, unit: GRAM } });

  expect(updateDraft(draft, WEIGHTLESS_BAR)).toBe(draft);
});

test("servings of a recipe that is now weighed stay as they were", () => {
  const [draft] = createDrafts([WEIGHTLESS_BAR]);

  expect(updateDraft(draft, { ...WEIGHTLESS_BAR, baseUnit: "g", portions: [] })).toBe(draft);
});
