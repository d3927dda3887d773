import { createNutrients } from "@/domain/nutrients";
import { createGenericFoods } from "./genericFoods";

const createRecord = ({ kcal = 100, portions = {}, ...fields }) => ({
  id: "usda-ndb-00001",
  fdcId: null,
  dataset: "sr",
  description: "Apples, raw",
  synonyms: [],
  groupCode: 900,
  nutrients: createNutrients({ kcal }),
  portions: Object.entries(portions).map(([text, grams]) => ({ text, grams })),
  ...fields,
});
const createFood = (fields) => createGenericFoods([createRecord(fields)], [])[0];
const listLabels = (fields) => createFood(fields).portions.map(({ label }) => label);

const MILK_STAPLE = {
  id: "usda-ndb-00001",
  fdcId: 7,
  name: "Milk",
  aliases: [],
  category: "milk",
  portions: [["1 cup", 250]],
};

test("the serving of a cake is a piece", () => {
  const portions = { '1 cake (9" dia)': 900, "1 piece (1/12 of cake)": 75 };
  const cake = { description: "Cake, white", groupCode: 1800, kcal: 350, portions };
  expect(listLabels(cake)).toEqual(["1 piece", "1 cake"]);
});

test("a food that USDA weighed only whole gets a usual serving first", () => {
  const turkey = createFood({ groupCode: 500, kcal: 190, portions: { "1 bird": 4000 } });
  expect(turkey.portions[0]).toEqual({ label: "1 serving", baseAmount: 100 });
});

test("the survey's typical amount selects the serving without becoming a label", () => {
  const portions = { "1 cup": 200, "Quantity not specified": 100, "Guideline amount per roll": 9 };
  expect(listLabels({ dataset: "survey", groupCode: 6400, portions })).toEqual(["½ cup", "1 cup"]);
});

test("portions that are only a measure, or repeat a label, are left out", () => {
  const portions = { '1 fruit (3" dia)': 150, '1 fruit (2" dia)': 70, "1 oz": 28, "0 cup": 9 };
  expect(listLabels({ portions })).toEqual(["1 fruit"]);
});

test("a drink with a cup weight is converted to 100 ml", () => {
  const juice = createFood({ description: "Apple juice", kcal: 50, portions: { "1 cup": 248.4 } });
  expect(juice).toMatchObject({
    baseUnit: "ml",
    referenceNutrients: { kcal: expect.closeTo(52.5) },
    portions: [{ label: "1 cup", baseAmount: 236.6 }],
  });
});

test("a drink powder stays in grams", () => {
  const powder = { description: "Lemonade, powder", groupCode: 1400, portions: { "1 cup": 218 } };
  expect(createFood(powder).baseUnit).toBe("g");
});

test("baby food is obscure", () => {
  expect(createFood({ description: "Babyfood, pears", groupCode: 300 }).tier).toBe("obscure");
});

test("a survey food with the name of an SR food is dropped", () => {
  const surveyRecord = createRecord({ id: "survey", dataset: "survey", description: "Apple, raw" });
  expect(createGenericFoods([createRecord({}), surveyRecord], [])).toHaveLength(1);
});

test.each([
  ["Chocolate milk", "Milk chocolate", 535],
  ["Potato, no peel, fat added", "Potato, with peel, no added fat", 100],
])("%s and %s are both listed", (description, otherDescription, kcal) => {
  const otherRecord = createRecord({ id: "other", description: otherDescription, kcal });
  const foods = createGenericFoods([createRecord({ description }), otherRecord], []);
  expect(foods.map((food) => food.isBarcodeOnly)).toEqual([false, false]);
});

test("a staple replaces the name and portions of its USDA row", () => {
  expect(createGenericFoods([createRecord({})], [MILK_STAPLE])).toMatchObject([
    { name: "Milk", fdcId: 7, tier: "staple", portions: [{ label: "1 cup", baseAmount: 250 }] },
  ]);
});

test("a staple with a density is converted to 100 ml", () => {
  expect(createGenericFoods([createRecord({})], [{ ...MILK_STAPLE, density: 1.25 }])).toMatchObject(
    [{ baseUnit: "ml", referenceNutrients: { kcal: 125 }, portions: [{ baseAmount: 200 }] }],
  );
});

test("a staple with an unknown id fails the build", () => {
  expect(() => createGenericFoods([], [MILK_STAPLE])).toThrow(/"Milk" .* usda-ndb-00001/);
});
