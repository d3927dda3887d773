import fc from "fast-check";
import { convertBodyFormInput, createBodyFormInput, createBodyFormSchema } from "./bodyForm";
import { formatWeight } from "../weight";

const BODY = { sex: "m", age: 30, heightCm: 180, weightKg: 80, activity: "moderate" };

const anyBody = fc.record({
  sex: fc.constant("f"),
  age: fc.integer({ min: 13, max: 120 }),
  heightCm: fc.double({ min: 100, max: 250, noNaN: true }),
  weightKg: fc.double({ min: 20, max: 400, noNaN: true }),
  activity: fc.constant("light"),
});

function parseBody(unit, { height, weight, ...changes }) {
  const input = createBodyFormInput(BODY, unit);
  return createBodyFormSchema(unit, ".").safeParse({
    ...input,
    ...changes,
    height: { ...input.height, ...height },
    weight: { ...input.weight, ...weight },
  });
}

test.each(["kg", "lb"])("an untouched form in %s gives back the exact body", (unit) => {
  fc.assert(
    fc.property(anyBody, (body) => {
      expect(createBodyFormSchema(unit, ",").parse(createBodyFormInput(body, unit))).toEqual(body);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("a change of unit and back gives the original input", () => {
  fc.assert(
    fc.property(anyBody, (body) => {
      const input = createBodyFormInput(body, "kg");
      const inPounds = convertBodyFormInput(input, { from: "kg", to: "lb" }, ".");
      expect(convertBodyFormInput(inPounds, { from: "lb", to: "kg" }, ".")).toEqual(input);
    }),
    { seed: 2, numRuns: 500 },
  );
});

test("a change of unit keeps invalid text", () => {
  const input = { ...createBodyFormInput(BODY, "kg"), weight: { exactKg: 80, text: "8o" } };

  expect(convertBodyFormInput(input, { from: "kg", to: "lb" }, ".").weight.text).toBe("8o");
});

test("a weight typed in pounds reads back unchanged", () => {
  const { data } = parseBody("lb", { weight: { text: "180" } });

  expect(formatWeight(data.weightKg, "lb")).toBe("180.0 lb");
});

test.each([
  ["5", "9", 175.26],
  ["6", "", 182.88],
  ["5", "10 1/2", 179.07],
])("%s ft %s in is %d cm", (feet, inches, expectedCm) => {
  expect(parseBody("lb", { height: { feet, inches } }).data.heightCm).toBeCloseTo(expectedCm);
});

test.each([
  ["kg", { age: "12" }, "Enter a whole number from 13 to 120"],
  ["kg", { age: "30.5" }, "Enter a whole number from 13 to 120"],
  ["kg", { height: { cm: "1.80" } }, "Enter a number from 100 to 250 cm"],
  ["kg", { weight: { text: "401" } }, "Enter a number from 20 to 400 kg"],
  ["lb", { weight: { text: "44" } }, "Enter a number from 44.1 to 881.8 lb"],
  ["lb", { height: { feet: "5.9" } }, "Enter a whole number from 3 to 8 ft"],
  ["lb", { height: { inches: "12" } }, "Enter a number from 0 to 11.9 in"],
  ["lb", { height: { feet: "8", inches: "3" } }, "Enter a height from 3 ft 4 in to 8 ft 2 in"],
])("in %s, %j is refused with its range", (unit, changes, expectedMessage) => {
  expect(parseBody(unit, changes).error.issues).toMatchObject([{ message: expectedMessage }]);
});
