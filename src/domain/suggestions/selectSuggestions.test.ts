import { createTestFood } from "@test/helpers/foods";
import { createTestTemplate } from "@test/helpers/meals";
import { createNutrients } from "../nutrients";
import { describeFit } from "./describeFit";
import { calculateFitScore } from "./fitScore";
import { calculateNeeds } from "./needs";
import { selectFoods, selectTemplates } from "./selectSuggestions";

const toTotals = ([kcal, protein = 0, carb = 0, fat = 0]) => ({ kcal, protein, carb, fat });
const GOALS = toTotals([2000, 100, 200, 50]);

const createNeeds = (intake, meal = "lunch", goals = GOALS) =>
  calculateNeeds(goals, toTotals(intake), meal);

/** With no portion, the serving is 100 g, so it has exactly `nutrients`. */
const createFood = (name, nutrients, fields = {}) =>
  createTestFood({
    id: name,
    name,
    referenceNutrients: createNutrients(toTotals(nutrients)),
    ...fields,
  });

const createTemplate = (name, nutrients, mealTags) =>
  createTestTemplate({ name, mealTags, totals: toTotals(nutrients) });

const listFoodNames = (foods, needs) => selectFoods(foods, needs).map(({ food }) => food.name);
const listTemplateNames = (templates, needs) =>
  selectTemplates(templates, needs).map(({ template }) => template.name);

test.each([
  [[1899, 100], "open"],
  [[1900, 100], "goalsReached"],
  [[2600, 120], "goalsReached"],
  [[1900, 99.9], "proteinShort"],
  [[2600, 40], "proteinShort"],
])("the status after an intake of %j is %s", (intake, expected) => {
  expect(createNeeds(intake).status).toBe(expected);
});

describe("the fit score", () => {
  test("sums each macro's distance from what remains, as a share of its goal", () => {
    const score = calculateFitScore(toTotals([400, 30, 60, 5]), createNeeds([1000, 60, 160, 40]));

    expect(score).toBeCloseTo(10 / 100 + 20 / 200 + 5 / 50);
  });

  test("clamps each remaining amount at 0", () => {
    const score = calculateFitScore(toTotals([50, 0, 0, 5]), createNeeds([2500, 150, 300, 90]));

    expect(score).toBeCloseTo(5 / 50);
  });

  test.each([
    [300, 0],
    [301, 2],
  ])("penalizes %i kcal by %i when 200 remain", (kcal, expected) => {
    expect(calculateFitScore(toTotals([kcal]), createNeeds([1800, 100, 200, 50]))).toBe(expected);
  });

  test("leaves out a macro whose goal is 0", () => {
    const needs = createNeeds([0, 100, 0, 50], "lunch", { ...GOALS, carb: 0 });

    expect(calculateFitScore(toTotals([100, 0, 25, 0]), needs)).toBe(0);
  });
});

describe("foods", () => {
  test("a serving has at most 40% of the calorie goal", () => {
    const foods = [createFood("Pie", [801, 30, 90, 30]), createFood("Stew", [800, 30, 90, 30])];

    expect(listFoodNames(foods, createNeeds([0]))).toEqual(["Stew"]);
  });

  test("a calorie goal of 0 sets no limit", () => {
    const needs = createNeeds([500], "lunch", { ...GOALS, kcal: 0 });

    expect(listFoodNames([createFood("Stew", [800, 30])], needs)).toEqual(["Stew"]);
  });

  test.each([
    [85, ["Tuna", "Rice"]],
    [86, ["Rice", "Tuna"]],
  ])("after %i of 100 g protein the order is %j", (protein, expected) => {
    const foods = [createFood("Rice", [400, 8, 90]), createFood("Tuna", [70, 15])];

    expect(listFoodNames(foods, createNeeds([1400, protein, 100, 50]))).toEqual(expected);
  });

  test("a protein source that does not fit the calories comes last", () => {
    const foods = [createFood("Steak", [500, 50]), createFood("Apple", [90, 0, 22])];

    expect(listFoodNames(foods, createNeeds([1800, 50, 190, 50]))).toEqual(["Apple", "Steak"]);
  });

  test("at most five are suggested", () => {
    const foods = ["Ham", "Cod", "Tofu", "Rice", "Corn", "Kale"].map((name) =>
      createFood(name, [90]),
    );

    expect(listFoodNames(foods, createNeeds([0]))).toHaveLength(5);
  });

  test("no two share a word that names a food", () => {
    const foods = [
      createFood("Chicken breast, cooked", [280, 50]),
      createFood("Burrito, chicken", [280, 40]),
      createFood("Salmon, cooked", [280, 30]),
    ];

    expect(listFoodNames(foods, createNeeds([0]))).toEqual([
      "Chicken breast, cooked",
      "Salmon, cooked",
    ]);
  });

  test("another category is preferred to a fifth fish", () => {
    const fish = ["Cod", "Tuna", "Trout", "Salmon", "Haddock"].map((name) =>
      createFood(name, [200, 40], { category: "fish" }),
    );
    const lentils = createFood("Lentils", [200, 18], { category: "legume" });

    expect(listFoodNames([...fish, lentils], createNeeds([0]))).toContain("Lentils");
  });

  test.each([
    ["breakfast", "Greek yogurt"],
    ["snack", "Greek yogurt"],
    ["dinner", "Steak"],
  ])("the first food for %s is %s", (meal, expected) => {
    const foods = [
      createFood("Steak", [450, 50, 0, 25], { category: "meat" }),
      createFood("Greek yogurt", [100, 17, 6], { category: "milk" }),
    ];

    expect(listFoodNames(foods, createNeeds([0], meal))[0]).toBe(expected);
  });

  test("a recently logged sauce comes after real foods", () => {
    const foods = [
      createFood("Soy sauce", [8, 1, 1], { category: "condiment" }),
      createFood("Peach", [60, 1, 14], { category: "fruit" }),
    ];

    expect(listFoodNames(foods, createNeeds([2100, 100, 250, 60]))).toEqual(["Peach", "Soy sauce"]);
  });

  test("once the goals are reached, a serving has at most 100 kcal", () => {
    const foods = [createFood("Pear", [101]), createFood("Apple", [100])];

    expect(listFoodNames(foods, createNeeds([1950, 100]))).toEqual(["Apple"]);
  });

  test("with calories used up and protein short, the leanest protein comes first", () => {
    const foods = [
      createFood("Cheese", [90, 8, 0, 6]),
      createFood("Celery", [10, 1]),
      createFood("Ham", [60, 10, 0, 2]),
    ];

    expect(listFoodNames(foods, createNeeds([2200, 90, 250, 70]))).toEqual(["Ham", "Cheese"]);
  });
});

describe("templates", () => {
  test.each([
    [64, "Tagged"],
    [66, "Untagged"],
  ])("the meal tag is worth 0.25: against %i g protein, %s is first", (protein, expected) => {
    const templates = [
      createTemplate("Tagged", [500, 40], ["lunch"]),
      createTemplate("Untagged", [500, protein], ["dinner"]),
    ];

    expect(listTemplateNames(templates, createNeeds([0]))[0]).toBe(expected);
  });

  test("at breakfast, a dinner follows the breakfasts however well it scores", () => {
    const templates = [
      createTemplate("Steak with mash", [780, 60, 60, 30], ["dinner"]),
      createTemplate("Eggs", [300, 20, 2, 20], ["breakfast"]),
    ];

    expect(listTemplateNames(templates, createNeeds([0], "breakfast"))).toEqual([
      "Eggs",
      "Steak with mash",
    ]);
  });
});

test.each([
  [[300, 40], [1000, 60], "Completes your protein goal"],
  [[300, 35], [1000, 60], "Leaves 5 g protein to go"],
  [[300, 39.8], [1000, 60], "Leaves 0.2 g protein to go"],
  [[300, 20], [1000, 60], "50% of the protein you need"],
  [[300, 1], [1000, 60], "Leaves 700 kcal"],
  [[300, 20], [1700, 100], "Meets your calorie goal"],
  [[350, 20], [1700, 100], "Ends 50 kcal over your goal"],
  [[600, 40], [1700, 60], "Ends 300 kcal over your goal"],
  [[100, 20], [2100, 60], "80% of its calories are protein"],
  [[30, 1], [2100, 100], "Adds only 30 kcal"],
])("the reason for %j after %j is %j", (serving, intake, expected) => {
  expect(describeFit(toTotals(serving), createNeeds(intake))).toBe(expected);
});
