import fc from "fast-check";
import { COLA, createTestFood, EGG, WEIGHTLESS_BAR } from "@test/helpers/foods";
import { createCustomFoodFormSchema, createCustomFoodFormValues } from "./customFoodForm";
import { createNutrients } from "../nutrients";

/** Submits the form of `original`, or of a new 40 g food, after typing `changes`. */
function submitForm({ serving, nutrients, ...changes }, original) {
  const values = createCustomFoodFormValues(original);
  const required = original ? {} : { name: "Bar", serving: { size: "40" }, kcal: { kcal: "160" } };
  return createCustomFoodFormSchema(".", original).safeParse({
    ...values,
    name: required.name ?? values.name,
    ...changes,
    serving: { ...values.serving, ...required.serving, ...serving },
    nutrients: { ...values.nutrients, ...required.kcal, ...nutrients },
  });
}

const listErrorPaths = ({ error }) => error?.issues.map(({ path }) => path.join(".")) ?? [];

describe("a new food", () => {
  test("values per serving are stored per 100 g", () => {
    const { data } = submitForm({ nutrients: { protein: "10", sodium: "1,5" } });

    expect(data.referenceNutrients).toMatchObject({ kcal: 400, protein: 25, sodium: 3.75 });
  });

  test("a blank nutrient is unknown", () => {
    expect(submitForm({}).data.referenceNutrients).toEqual(createNutrients({ kcal: 400 }));
  });

  test("a serving with no weight keeps its values per serving", () => {
    const { data } = submitForm({ serving: { baseUnit: "none", size: "?" }, servingName: "bar" });

    expect(data).toMatchObject({
      baseUnit: null,
      portions: [{ label: "1 bar", baseAmount: null }],
      referenceNutrients: { kcal: 160 },
    });
  });

  test.each([
    ["", "1 serving"],
    ["slice", "1 slice"],
    ["3 cookies", "3 cookies"],
    ["½ cup", "½ cup"],
  ])("the serving name %j becomes %j", (servingName, label) => {
    expect(submitForm({ servingName }).data.portions).toEqual([{ label, baseAmount: 40 }]);
  });

  test("an unnamed serving of 100 g is no portion", () => {
    expect(submitForm({ serving: { size: "100" } }).data.portions).toEqual([]);
  });

  test("the barcode is stored in its 13-digit form", () => {
    expect(submitForm({ barcode: "04963406" }).data.gtin).toBe("0049000006346");
  });
});

describe("validation", () => {
  test.each([
    ["a blank name", { name: "  " }, "name"],
    ["a name of 201 characters", { name: "x".repeat(201) }, "name"],
    ["a wrong check digit", { barcode: "049000006347" }, "barcode"],
    ["a serving of 0 g", { serving: { size: "0" } }, "serving.size"],
    ["blank calories", { nutrients: { kcal: "" } }, "nutrients.kcal"],
    ["a negative macro", { nutrients: { fat: "-1" } }, "nutrients.fat"],
    ["a macro above 100 g per 100 g", { nutrients: { protein: "40.1" } }, "nutrients.protein"],
    ["macros above 105 g per 100 g", { nutrients: { carb: "22", fat: "20.1" } }, "serving.size"],
  ])("%s is refused", (_, changes, path) => {
    expect(listErrorPaths(submitForm(changes))).toEqual([path]);
  });

  test.each([
    ["a macro of 100 g per 100 g", { serving: { size: "13.6" }, nutrients: { fat: "13.6" } }],
    ["macros of 105 g per 100 g", { nutrients: { carb: "22", fat: "20" } }],
    ["130 g per 100 ml", { serving: { baseUnit: "ml" }, nutrients: { carb: "52" } }],
    ["calories that do not match", { nutrients: { protein: "0", carb: "0", fat: "0" } }],
  ])("%s is accepted", (_, changes) => {
    expect(listErrorPaths(submitForm(changes))).toEqual([]);
  });
});

describe("an edit", () => {
  const LARGE_AND_JUMBO_EGG = {
    ...EGG,
    portions: [...EGG.portions, { label: "1 jumbo", baseAmount: 63 }],
  };

  test.each([COLA, WEIGHTLESS_BAR, LARGE_AND_JUMBO_EGG, createTestFood()])(
    "an untouched form gives back $name",
    (food) => {
      expect(food).toMatchObject(submitForm({}, food).data);
    },
  );

  test("untouched values keep their full precision", () => {
    const grams = fc.double({ min: 0, max: 33, noNaN: true });
    const size = fc.double({ min: 0.2, max: 1000, noNaN: true });
    fc.assert(
      fc.property(size, grams, grams, (baseAmount, protein, fat) => {
        const portions = [{ label: "1 piece", baseAmount }];
        const referenceNutrients = createNutrients({ kcal: protein * 4 + fat * 9, protein, fat });
        const food = createTestFood({ portions, referenceNutrients });

        const { data } = submitForm({ name: "Renamed" }, food);

        expect(data).toMatchObject({ portions, referenceNutrients });
      }),
      { seed: 1 },
    );
  });

  test("changing one nutrient leaves the others unrounded", () => {
    const { data } = submitForm({ nutrients: { protein: "7" } }, EGG);

    expect(data.referenceNutrients).toEqual({ ...EGG.referenceNutrients, protein: 14 });
  });

  test("changing the serving size keeps the values per serving", () => {
    const { data } = submitForm({ serving: { size: "100" } }, EGG);

    expect(data.referenceNutrients.protein).toBeCloseTo(6.28, 10);
  });

  test("changing from g to ml drops the other portions", () => {
    const { data } = submitForm({ serving: { baseUnit: "ml" } }, LARGE_AND_JUMBO_EGG);

    expect(data.portions).toEqual(EGG.portions);
  });
});
