import { parsePortionLabel } from "@/domain/amount";
import { normalizeText } from "@/domain/search/normalizeText";
import { STAPLE_FOODS } from "./stapleFoods";

const findDuplicates = (values) => values.filter((value, index) => values.indexOf(value) < index);
const findNames = (predicate) => STAPLE_FOODS.filter(predicate).map(({ name }) => name);

test("ids are unique", () => {
  expect(findDuplicates(STAPLE_FOODS.map(({ id }) => id))).toEqual([]);
});

test("every id is an NDB number or a survey code", () => {
  expect(findNames(({ id }) => !/^usda-(ndb-\d{5}|fndds-\d{8})$/.test(id))).toEqual([]);
});

test("at least 85% have an NDB number, which the starter build needs", () => {
  const ndbCount = findNames(({ id }) => id.startsWith("usda-ndb-")).length;

  expect(ndbCount / STAPLE_FOODS.length).toBeGreaterThanOrEqual(0.85);
});

test("a name or alias identifies one food", () => {
  const terms = STAPLE_FOODS.flatMap(({ name, aliases }) => [name, ...aliases]);

  expect(findDuplicates(terms.map(normalizeText))).toEqual([]);
});

test("every food has a serving", () => {
  expect(findNames(({ portions }) => portions.length === 0)).toEqual([]);
});

test("portion labels start with a count", () => {
  const lacksCount = ([label]) => parsePortionLabel(label) === null;

  expect(findNames(({ portions }) => portions.some(lacksCount))).toEqual([]);
});

test("portion labels are unique within a food", () => {
  expect(findNames(({ portions }) => new Map(portions).size < portions.length)).toEqual([]);
});

test("portions of the same unit agree on its weight", () => {
  const hasConflict = ({ portions }) => {
    const units = portions.map(([label, grams]) => {
      const { count, noun } = parsePortionLabel(label);
      return { noun: noun.replace(/s$/, ""), grams: grams / count };
    });
    return units.some((first) =>
      units.some((second) => first.noun === second.noun && first.grams > second.grams * 1.03),
    );
  };

  expect(findNames(hasConflict)).toEqual([]);
});

test("densities are those of drinks", () => {
  expect(findNames(({ density = 1 }) => density < 0.7 || density > 1.1)).toEqual([]);
});

test.each([
  ["chicken", "Chicken breast, cooked"],
  ["rice", "Rice, white, cooked"],
  ["milk", "Milk, whole"],
  ["oats", "Oats, dry"],
  ["porridge", "Oatmeal, cooked with water"],
  ["chocolate", "Milk chocolate"],
  ["courgette", "Zucchini, raw"],
])("%s is an alias of %s", (alias, expectedName) => {
  expect(findNames(({ aliases }) => aliases.includes(alias))).toEqual([expectedName]);
});
