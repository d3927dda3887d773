import { MEALS } from "@/domain/meals";
import { STAPLE_FOODS } from "./stapleFoods";
import { TEMPLATES } from "./templates";

const ANIMAL_CATEGORIES = ["meat", "poultry", "sausage", "fish"];
const STAPLES_BY_NAME = new Map(STAPLE_FOODS.map((staple) => [staple.name, staple]));
const STARTER_TEMPLATES = TEMPLATES.filter(({ photoSource }) => photoSource === "howToCook");

const findIds = (predicate) => TEMPLATES.filter(predicate).map(({ id }) => id);
const listStaples = ({ components }) => components.map(([name]) => STAPLES_BY_NAME.get(name));

test("there are 47 distinct templates", () => {
  expect(new Set(TEMPLATES.map(({ id }) => id)).size).toBe(47);
});

test("names fit a half-width card", () => {
  expect(findIds(({ name }) => name.length > 24)).toEqual([]);
});

test("components are staples with an NDB number, which the starter build needs", () => {
  const lacksNdbNumber = (staple) => !staple?.id.startsWith("usda-ndb-");

  expect(findIds((template) => listStaples(template).some(lacksNdbNumber))).toEqual([]);
});

test("no template lists a food twice", () => {
  expect(findIds(({ components }) => new Map(components).size < components.length)).toEqual([]);
});

test("vegetarian templates have no meat or fish", () => {
  const hasAnimalFood = (template) =>
    listStaples(template).some(({ category }) => ANIMAL_CATEGORIES.includes(category));

  expect(findIds((template) => template.isVegetarian && hasAnimalFood(template))).toEqual([]);
});

test.each(MEALS)("the starter build has a vegetarian %s", (meal) => {
  const vegetarianTemplates = STARTER_TEMPLATES.filter(({ isVegetarian }) => isVegetarian);

  expect(vegetarianTemplates.flatMap(({ mealTags }) => mealTags)).toContain(meal);
});
