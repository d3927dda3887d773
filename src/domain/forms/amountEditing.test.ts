import { GRAM, OUNCE } from "../amount";
import { convertQuantity, stepQuantity } from "./amountEditing";

const CUP = { label: "1 cup", baseAmount: 81 };

test.each([
  [50, GRAM, 1, 60],
  [53, GRAM, -1, 50],
  [10, GRAM, -1, 10],
  [5000, GRAM, 1, 5000],
  [1, CUP, 1, 1.5],
  [1, CUP, -1, 0.5],
])("stepping %d of %j by %d gives %d", (quantity, unit, direction, expected) => {
  expect(stepQuantity({ quantity, unit }, direction)).toBe(expected);
});

test("changing to a measure keeps the weight", () => {
  expect(convertQuantity({ quantity: 2, unit: CUP }, OUNCE)).toBe(5.7);
});

test("changing to a portion gives one of it", () => {
  expect(convertQuantity({ quantity: 50, unit: GRAM }, CUP)).toBe(1);
});
