import { setUpTemporaryDirectory } from "@test/helpers/temporaryDirectory";
import { writeCsvArchive } from "@test/helpers/usdaArchives";
import { readSrLegacy, readSurvey } from "./readGenericArchives";

const getPath = setUpTemporaryDirectory();

const createPortion = (seq_num, columns) => ({
  fdc_id: 7,
  seq_num,
  amount: "",
  modifier: "",
  portion_description: "",
  gram_weight: 244,
  ...columns,
});

const writeArchive = (tables) =>
  writeCsvArchive(getPath("foods.zip"), {
    "food.csv": [{ fdc_id: 7, description: "Milk, whole", food_category_id: 1 }],
    "food_attribute.csv": [
      { fdc_id: 7, food_attribute_type_id: 999, value: "Not a synonym" },
      { fdc_id: 7, food_attribute_type_id: 1001, value: "leche" },
    ],
    ...tables,
  });

const writeSurveyArchive = (categoryColumn = "wweia_category_number") =>
  writeArchive({
    "survey_fndds_food.csv": [{ fdc_id: 7, food_code: 11111000, [categoryColumn]: 1002 }],
    "food_nutrient.csv": [{ fdc_id: 7, nutrient_id: 208, amount: 61 }],
    "food_portion.csv": [
      createPortion(10, { portion_description: "1 glass" }),
      createPortion(2, { portion_description: "1 cup" }),
    ],
  });

test("an SR Legacy food is read under its zero-padded NDB number", async () => {
  const archivePath = writeArchive({
    "sr_legacy_food.csv": [{ fdc_id: 7, NDB_number: 1077 }],
    "food_category.csv": [{ id: 1, code: "0100" }],
    "food_nutrient.csv": [{ fdc_id: 7, nutrient_id: 1008, amount: 61 }],
    "food_portion.csv": [createPortion(1, { amount: 0.5, modifier: "cup", gram_weight: 122 })],
  });
  expect(await readSrLegacy(archivePath)).toMatchObject([
    {
      id: "usda-ndb-01077",
      fdcId: 7,
      groupCode: 100,
      nutrients: { kcal: 61, fiber: null },
      portions: [{ text: "0.5 cup", grams: 122 }],
    },
  ]);
});

test.each(["wweia_category_number", "wweia_category_code"])(
  "a survey food is read from a release with %s",
  async (categoryColumn) => {
    expect(await readSurvey(writeSurveyArchive(categoryColumn))).toMatchObject([
      { id: "usda-fndds-11111000", groupCode: 1002, nutrients: { kcal: 61 }, synonyms: ["leche"] },
    ]);
  },
);

test("portions are ordered by their sequence number", async () => {
  const [{ portions }] = await readSurvey(writeSurveyArchive());
  expect(portions.map(({ text }) => text)).toEqual(["1 cup", "1 glass"]);
});
