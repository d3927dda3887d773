import { COLA, EGG, OATS, WEIGHTLESS_BAR } from "@test/helpers/foods";
import {
  calculateNutrients,
  formatAmount,
  getDefaultAmount,
  getServingAmount,
  GRAM,
  listUnits,
} from "./amount";

describe("calculateNutrients", () => {
  test("rounds half up to whole kcal and 0.1 g", () => {
    expect(calculateNutrients(OATS.referenceNutrients, { quantity: 50, unit: GRAM })).toMatchObject(
      { kcal: 190, protein: 6.6, carb: 33.9, fat: 3.3 },
    );
  });

  test("multiplies the quantity by the portion's weight", () => {
    expect(
      calculateNutrients(EGG.referenceNutrients, { quantity: 2, unit: EGG.portions[0] }).kcal,
    ).toBe(143);
  });

  test("multiplies a serving that has no weight by the quantity", () => {
    const amount = { quantity: 1.5, unit: WEIGHTLESS_BAR.portions[0] };

    expect(calculateNutrients(WEIGHTLESS_BAR.referenceNutrients, amount).kcal).toBe(315);
  });

  test("keeps an unknown nutrient unknown", () => {
    expect(
      calculateNutrients(OATS.referenceNutrients, { quantity: 50, unit: GRAM }).fiber,
    ).toBeNull();
  });
});

test.each([
  ["a solid", OATS, ["g", "½ cup", "oz"]],
  ["a liquid", COLA, ["ml", "1 can", "fl oz"]],
  ["a food with no weight", WEIGHTLESS_BAR, ["1 bar"]],
])("the units of %s never mix mass and volume", (_kind, food, expected) => {
  expect(listUnits(food).map((unit) => unit.label)).toEqual(expected);
});

describe("the default amount", () => {
  test("is the amount last logged", () => {
    expect(getDefaultAmount(OATS, { quantity: 55, unit: GRAM })).toEqual({
      quantity: 55,
      unit: GRAM,
    });
  });

  test("is one serving if the food has lost the unit last logged", () => {
    expect(getDefaultAmount(WEIGHTLESS_BAR, { quantity: 55, unit: GRAM })).toEqual(
      getServingAmount(WEIGHTLESS_BAR),
    );
  });

  test("is 100 g for a food with no portions", () => {
    expect(getDefaultAmount({ ...OATS, portions: [] }, null)).toEqual({
      quantity: 100,
      unit: GRAM,
    });
  });
});

test.each([
  [50, "g", "50 g"],
  [1, "1 large", "1 large"],
  [2, "1 large", "2 large"],
  [3, "½ cup", "1½ cups"],
  [2, "1 large slice", "2 large slices"],
  [2 / 3, "3 cookies", "2 cookies"],
  [1 / 3, "3 cookies", "1 cookie"],
  [2, "1 cup, chopped", "2 cups, chopped"],
  [2, "1 tbsp", "2 tbsp"],
  [2, "1 1/2 cups", "3 cups"],
  [2, "1/2 cup", "1 cup"],
  [2, "2 × 1 slice", "2 × 2 × 1 slice"],
  [2, "handful", "2 × handful"],
  [2, "1 chicken breast", "2 chicken breasts"],
  [2, "1 slice of bread", "2 slices of bread"],
  [2, "1 cup sliced", "2 cups sliced"],
])("%d of %j reads as %j", (quantity, label, expected) => {
  expect(formatAmount({ quantity, unit: { label, baseAmount: 1 } })).toBe(expected);
});
