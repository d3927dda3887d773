import { readCsv } from "./readCsv";
import { readNutrients } from "./readNutrients";

/** One label revision of a product, before cleaning. */
export interface BrandedRecord {
  fdcId: number;
  code: string;
  description: string;
  brandName: string;
  brandOwner: string;
  category: string;
  servingSize: number;
  servingUnit: string;
  servingText: string;
  hasModifiedDate: boolean;
  /** False for a discontinued product, and for one that is sold in another country. */
  isSoldInUs: boolean;
}

const PRODUCT_TABLE = {
  fileName: "branded_food.csv",
  columns: {
    fdcId: "fdc_id",
    code: "gtin_upc",
    brandName: "brand_name",
    brandOwner: "brand_owner",
    category: "branded_food_category",
    servingSize: "serving_size",
    servingUnit: "serving_size_unit",
    servingText: "household_serving_fulltext",
    modifiedDate: "modified_date",
    discontinuedDate: "discontinued_date",
    country: "market_country",
  },
};
const US_COUNTRY_NAMES = ["", "United States", "US"];

/**
 * Returns a function that stores one copy of each distinct string. V8 represents a parsed field as
 * a slice of its chunk, so keeping the field itself would keep the whole file in memory.
 */
function createStringPool(): (text: string) => string {
  const pool = new Map<string, string>();
  return (text) => {
    const pooledText = pool.get(text);
    if (pooledText !== undefined) return pooledText;
    const copy = Buffer.from(text.trim()).toString();
    pool.set(copy, copy);
    return copy;
  };
}

async function readRecords(archivePath: string): Promise<BrandedRecord[]> {
  const internText = createStringPool();
  const records = new Map<number, BrandedRecord>();
  await readCsv(archivePath, PRODUCT_TABLE, (row) => {
    records.set(Number(row.fdcId), {
      fdcId: Number(row.fdcId),
      code: internText(row.code),
      description: "",
      brandName: internText(row.brandName),
      brandOwner: internText(row.brandOwner),
      category: internText(row.category),
      servingSize: Number(row.servingSize),
      servingUnit: internText(row.servingUnit),
      servingText: internText(row.servingText),
      hasModifiedDate: row.modifiedDate !== "",
      isSoldInUs: row.discontinuedDate === "" && US_COUNTRY_NAMES.includes(row.country),
    });
  });

  const columns = { fdcId: "fdc_id", description: "description" };
  await readCsv(archivePath, { fileName: "food.csv", columns }, (row) => {
    const record = records.get(Number(row.fdcId));
    if (record) record.description = internText(row.description);
  });
  return [...records.values()];
}

/** Streams USDA's branded archive. Of its large files, only the used columns stay in memory. */
export async function readBranded(archivePath: string) {
  const records = await readRecords(archivePath);
  const getNutrients = await readNutrients(
    archivePath,
    records.map(({ fdcId }) => fdcId),
  );
  return { records, getNutrients };
}

export type BrandedSource = Awaited<ReturnType<typeof readBranded>>;
