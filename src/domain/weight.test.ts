import { convertToKg, formatWeight, getWeightRange } from "./weight";

test("a weight typed in pounds reads back unchanged", () => {
  expect(formatWeight(convertToKg(180, "lb"), "lb")).toBe("180.0 lb");
});

test("the range in pounds lies inside 20 to 400 kg", () => {
  expect(getWeightRange("lb")).toEqual({ min: 44.1, max: 881.8 });
});
