import { getMealAtTime } from "./meals";

test.each([
  ["00:00", "breakfast"],
  ["10:29", "breakfast"],
  ["10:30", "lunch"],
  ["14:59", "lunch"],
  ["15:00", "snack"],
  ["16:59", "snack"],
  ["17:00", "dinner"],
  ["20:59", "dinner"],
  ["21:00", "snack"],
])("the meal at %s is %s", (time, expected) => {
  expect(getMealAtTime(new Date(`2027-01-08T${time}`))).toBe(expected);
});
