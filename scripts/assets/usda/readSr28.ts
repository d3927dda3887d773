import fs from "node:fs";
import path from "node:path";
import Papa from "papaparse";
import type { NutrientKey } from "@/domain/nutrients";
import { formatNdbId, type GenericRecord } from "./genericRecord";
import { createSourceNutrients } from "./readNutrients";

const NUTRIENT_COLUMNS: Record<NutrientKey, number> = {
  kcal: 3,
  protein: 4,
  fat: 5,
  carb: 7,
  fiber: 8,
  sugars: 9,
  sodium: 15,
  saturatedFat: 44,
};
/** The weight of each portion. Its label is in the next column. */
const PORTION_COLUMNS = [48, 50];

function readRows(filePath: string, columnCount: number): string[][] {
  const options = { delimiter: "^", quoteChar: "~", skipEmptyLines: true };
  const text = fs.readFileSync(filePath, "latin1");
  const rows = Papa.parse<string[]>(text, options).data;
  if (rows.length === 0 || rows.some((row) => row.length !== columnCount)) {
    throw new Error(`Cannot read ${filePath}: expected rows of ${columnCount} fields.`);
  }
  return rows;
}

/** Reads USDA's SR28 release from `directory`. */
export function readSr28(directory: string): GenericRecord[] {
  const valuesPath = path.join(directory, "ABBREV.txt");
  const valuesByNdbNumber = new Map(readRows(valuesPath, 53).map((row) => [row[0], row]));

  return readRows(path.join(directory, "FOOD_DES.txt"), 14).map((row) => {
    const [ndbNumber = "", groupCode, description = "", , commonNames = ""] = row;
    const values = valuesByNdbNumber.get(ndbNumber);
    if (!values) throw new Error(`Cannot read ${valuesPath}: NDB number ${ndbNumber} is missing.`);
    return {
      id: formatNdbId(ndbNumber),
      fdcId: null,
      dataset: "sr",
      description,
      synonyms: [commonNames],
      groupCode: Number(groupCode),
      nutrients: createSourceNutrients((key) => parseFloat(values[NUTRIENT_COLUMNS[key]] ?? "")),
      portions: PORTION_COLUMNS.map((column) => ({
        text: values[column + 1] ?? "",
        grams: Number(values[column]),
      })),
    };
  });
}
