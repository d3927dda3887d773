import { matchTemplates } from "./matchTemplates";

const TEMPLATES = ["Berry smoothie bowl", "Shrimp tacos", "Chicken, rice and beans"].map(
  (name) => ({ name }),
);

test.each([
  ["smoo", ["Berry smoothie bowl"]],
  ["BOWL berry", ["Berry smoothie bowl"]],
  ["berries", ["Berry smoothie bowl"]],
  ["tacó", ["Shrimp tacos"]],
  ["chicken with rice", ["Chicken, rice and beans"]],
  ["b", ["Berry smoothie bowl", "Chicken, rice and beans"]],
  ["ice", []],
  ["shrimp rice", []],
  [" % ", []],
])("%j matches %j", (query, expected) => {
  expect(matchTemplates(TEMPLATES, query).map(({ name }) => name)).toEqual(expected);
});
