import { createNumberField, createOptionalNumberField } from "./numberField";

const AGE_RULE = { range: { min: 13, max: 120 }, isInteger: true, unit: "years" };

test.each(["12", "121", "30.5", "abc", ""])("the error for %j names the allowed range", (text) => {
  const { error } = createNumberField(AGE_RULE, ".").safeParse(text);

  expect(error.issues[0].message).toBe("Enter a whole number from 13 to 120 years");
});

test.each(["13", "120"])("the limit %j is allowed", (text) => {
  expect(createNumberField(AGE_RULE, ".").parse(text)).toBe(Number(text));
});

test("a blank optional field is null", () => {
  expect(createOptionalNumberField(AGE_RULE, ".").parse("  ")).toBeNull();
});
