import fs from "node:fs";
import path from "node:path";
import { Zip, ZipDeflate } from "fflate";
import { calculateCheckDigit } from "@/domain/barcodes/barcode";

const CHUNK_LENGTH = 1e6;

const formatRow = (fields) =>
  `${fields.map((field) => `"${String(field).replaceAll('"', '""')}"`).join(",")}\r\n`;

/** Writes a zip file like USDA's. `tables` maps file names to iterables of row objects. */
export function writeCsvArchive(archivePath, tables) {
  fs.mkdirSync(path.dirname(archivePath), { recursive: true });
  fs.writeFileSync(archivePath, "");
  const zip = new Zip((_error, bytes) => fs.appendFileSync(archivePath, bytes));
  for (const [fileName, rows] of Object.entries(tables)) {
    const entry = new ZipDeflate(`release/${fileName}`, { level: 1 });
    zip.add(entry);
    let text = null;
    for (const row of rows) {
      text = (text ?? formatRow(Object.keys(row))) + formatRow(Object.values(row));
      if (text.length < CHUNK_LENGTH) continue;
      entry.push(Buffer.from(text));
      text = "";
    }
    entry.push(Buffer.from(text ?? ""), true);
  }
  zip.end();
  return archivePath;
}

const createUpc = (number) => {
  const digits = String(number).padStart(11, "0");
  return digits + calculateCheckDigit(digits);
};

export const BAR_NUTRIENTS = { 1008: 400, 1003: 20, 1005: 45, 1004: 15 };

const DEFAULT_COLUMNS = {
  brand_owner: "ACME FOODS, INC.",
  brand_name: "ACME",
  gtin_upc: "012345678905",
  ingredients: 'DATES, "RAW" ALMONDS,\nEGG WHITES.',
  serving_size: 50,
  serving_size_unit: "GRM",
  household_serving_fulltext: "1 BAR",
  branded_food_category: "Snack, Energy & Granola Bars",
  modified_date: "2024-01-01",
  market_country: "United States",
  discontinued_date: "",
};

/** Record `index` gets `fdc_id` `index + 1`, and the fields that `getRecord(index)` overrides. */
export function writeBrandedArchive(archivePath, recordCount, getRecord) {
  function* listRows(createRows) {
    for (let index = 0; index < recordCount; index++) {
      const {
        description = "ALMOND BAR",
        nutrients = BAR_NUTRIENTS,
        ...columns
      } = getRecord(index);
      yield* createRows({ fdc_id: index + 1, description, nutrients, columns });
    }
  }
  return writeCsvArchive(archivePath, {
    "branded_food.csv": listRows(({ fdc_id, columns }) => [
      { ...DEFAULT_COLUMNS, ...columns, fdc_id },
    ]),
    "food.csv": listRows(({ fdc_id, description }) => [{ fdc_id, description }]),
    "food_nutrient.csv": listRows(({ fdc_id, nutrients }) =>
      Object.entries(nutrients).map(([nutrient_id, amount], index) => ({
        id: fdc_id * 20 + index,
        fdc_id,
        nutrient_id,
        amount,
        derivation_id: 70,
        footnote: "",
      })),
    ),
  });
}

const OTHER_NUTRIENT_IDS = [1079, 2000, 1258, 1093, 1087, 1089, 1092, 1253, 1257];

/**
 * A record in the shape of USDA's original: several label revisions a barcode, long multi-line
 * ingredient lists and 13 nutrients. The original has about 2 million.
 */
export function createRevisionRecord(index, barcodeCount) {
  const productNumber = index % barcodeCount;
  const createWord = (seed) => (Math.imul(seed + 1, 2654435761) >>> 0).toString(36).toUpperCase();
  const ingredients = Array.from({ length: 36 }, (_, offset) => createWord(index + offset * 7919));
  return {
    description: `CRÈME ${createWord(productNumber)} SNACK BAR WITH ROASTED ALMONDS, ROASTED ALMONDS`,
    brand_name: `BRAND ${createWord(productNumber % 40000)}`,
    gtin_upc: createUpc(1e9 + productNumber),
    ingredients: `INGREDIENTS: "${ingredients.join(" OIL, ")}",\nCONTAINS NUTS.`,
    nutrients: {
      ...BAR_NUTRIENTS,
      ...Object.fromEntries(OTHER_NUTRIENT_IDS.map((id) => [id, ((index * id) % 997) / 100])),
      1008: 300 + Math.floor(index / barcodeCount),
    },
  };
}
