import { listCorrectedSpellings } from "./spelling";

const VOCABULARY = new Map(
  Object.entries({
    avocado: 900,
    broccoli: 900,
    brocoli: 5,
    butter: 900,
    peanut: 900,
    cake: 9000,
    hake: 8,
  }),
);

const correct = (query) => listCorrectedSpellings(query.split(" "), VOCABULARY)[0]?.words.join(" ");

test.each([
  ["a missing letter", "penut", "peanut"],
  ["swapped letters", "buttre", "butter"],
  ["a wrong first letter", "vutter", "butter"],
  ["two wrong vowels", "avacodo", "avocado"],
  ["a missing space", "peanutbutter", "peanut butter"],
  ["a typo in each word", "penut buter", "peanut butter"],
  ["a typo in an unfinished word", "avaca", "avocado"],
  ["a misspelling that product labels have too", "brocoli", "broccoli"],
])("corrects %s", (_, query, expectedQuery) => {
  expect(correct(query)).toBe(expectedQuery);
});

test.each(["butter", "hake", "zzzqqq"])("does not correct %s", (query) => {
  expect(correct(query)).toBeUndefined();
});
