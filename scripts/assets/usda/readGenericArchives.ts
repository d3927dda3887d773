import { formatNdbId, SURVEY_ID_PREFIX, type GenericRecord } from "./genericRecord";
import { readCsv, readRowsByFdcId } from "./readCsv";
import { readNutrients } from "./readNutrients";

/** The `food_attribute_type_id` of common names (SR Legacy) and additional descriptions (survey). */
const SYNONYM_TYPE_IDS = ["1000", "1001"];

/** Reads the files that both archives have, and returns a function that looks a food up. */
async function readCommonTables(archivePath: string) {
  const foods = await readRowsByFdcId(archivePath, {
    fileName: "food.csv",
    columns: { description: "description", categoryId: "food_category_id" },
  });
  const attributes = await readRowsByFdcId(archivePath, {
    fileName: "food_attribute.csv",
    columns: { typeId: "food_attribute_type_id", value: "value" },
  });
  const portions = await readRowsByFdcId(archivePath, {
    fileName: "food_portion.csv",
    columns: {
      sequence: "seq_num",
      amount: "amount",
      modifier: "modifier",
      description: "portion_description",
      grams: "gram_weight",
    },
  });
  const getNutrients = await readNutrients(archivePath, [...foods.keys()].map(Number));

  return (fdcId: string) => {
    const [food] = foods.get(fdcId) ?? [];
    if (!food) throw new Error(`food.csv has no row with fdc_id ${fdcId}.`);
    return {
      categoryId: food.categoryId,
      portionRows: (portions.get(fdcId) ?? []).sort(
        (first, second) => Number(first.sequence) - Number(second.sequence),
      ),
      fdcId: Number(fdcId),
      description: food.description,
      nutrients: getNutrients(Number(fdcId)),
      synonyms: (attributes.get(fdcId) ?? [])
        .filter(({ typeId }) => SYNONYM_TYPE_IDS.includes(typeId))
        .map(({ value }) => value),
    };
  };
}

export async function readSrLegacy(archivePath: string): Promise<GenericRecord[]> {
  const getFood = await readCommonTables(archivePath);
  const groupCodes = new Map<string, number>();
  const categoryTable = { fileName: "food_category.csv", columns: { id: "id", code: "code" } };
  await readCsv(archivePath, categoryTable, ({ id, code }) => groupCodes.set(id, Number(code)));

  const records: GenericRecord[] = [];
  const columns = { fdcId: "fdc_id", ndbNumber: "NDB_number" };
  await readCsv(archivePath, { fileName: "sr_legacy_food.csv", columns }, (row) => {
    const { categoryId, portionRows, ...food } = getFood(row.fdcId);
    records.push({
      ...food,
      id: formatNdbId(row.ndbNumber),
      dataset: "sr",
      groupCode: groupCodes.get(categoryId) ?? 0,
      portions: portionRows.map(({ amount, modifier, grams }) => ({
        text: `${amount} ${modifier}`,
        grams: Number(grams),
      })),
    });
  });
  return records;
}

export async function readSurvey(archivePath: string): Promise<GenericRecord[]> {
  const getFood = await readCommonTables(archivePath);
  const records: GenericRecord[] = [];
  const columns = { fdcId: "fdc_id", code: "food_code", group: /^wweia_category_(number|code)$/ };
  await readCsv(archivePath, { fileName: "survey_fndds_food.csv", columns }, (row) => {
    const { categoryId, portionRows, ...food } = getFood(row.fdcId);
    records.push({
      ...food,
      id: `${SURVEY_ID_PREFIX}${row.code}`,
      dataset: "survey",
      groupCode: Number(row.group),
      portions: portionRows.map(({ description, grams }) => ({
        text: description,
        grams: Number(grams),
      })),
    });
  });
  return records;
}
