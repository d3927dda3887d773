import type { Nutrients } from "@/domain/nutrients";
import type { BrandedRecord, BrandedSource } from "../usda/readBranded";
import type { SourceNutrients } from "../usda/readNutrients";
import { parseSourceBarcode, type SourceBarcode } from "./sourceBarcode";

/** The newest usable record of a barcode. */
export interface Product {
  record: BrandedRecord;
  nutrients: Nutrients;
  barcode: SourceBarcode;
}

/** Adds one record to the count that the build prints for `reason`. */
export type CountReason = (reason: string) => void;

/** Pure fat. */
const MAX_KCAL = 902;
/** Label rounding explains sums of 100 to 105 g. */
const MAX_MACRO_GRAMS = 105;
const MAX_MACRO_GRAMS_WITHOUT_ENERGY = 5;
/** Pure salt has 39,300 mg. */
const MAX_SODIUM_MG = 40_000;

const BARCODE_REASONS: Partial<Record<SourceBarcode["kind"], string>> = {
  repaired: "Repaired: check digit appended",
  case: "Search only: case code",
  inStore: "Search only: in-store code",
};

function findExclusion(record: BrandedRecord, nutrients: SourceNutrients): string | null {
  const { kcal, protein, carb, fat } = nutrients;
  if (!record.hasModifiedDate) return "per-serving values (no modified date)";
  if (record.description === "") return "no name";
  if (kcal === null || protein === null || carb === null || fat === null) {
    return "energy or a macro missing";
  }
  const macroGrams = protein + carb + fat;
  if (kcal > MAX_KCAL) return `over ${MAX_KCAL} kcal`;
  if (macroGrams > MAX_MACRO_GRAMS) return `macros over ${MAX_MACRO_GRAMS} g`;
  if (kcal === 0 && macroGrams > MAX_MACRO_GRAMS_WITHOUT_ENERGY) return "0 kcal with macros";
  return null;
}

/** A detail that cannot fit in 100 g becomes unknown. */
function repairNutrients(source: SourceNutrients, countReason: CountReason): Nutrients {
  const nutrients = { ...source, kcal: source.kcal ?? 0 };
  for (const key of ["sodium", "fiber", "sugars", "saturatedFat"] as const) {
    if ((nutrients[key] ?? 0) > (key === "sodium" ? MAX_SODIUM_MG : MAX_MACRO_GRAMS)) {
      nutrients[key] = null;
      countReason(`Repaired: impossible ${key} made unknown`);
    }
  }
  return nutrients;
}

/** Newest first: USDA assigns a higher `fdc_id` to each label revision. Repaired codes come last. */
function sortRecords(records: BrandedRecord[]): BrandedRecord[] {
  const newestFirst = [...records].sort((first, second) => second.fdcId - first.fdcId);
  const isRepaired = ({ code }: BrandedRecord) => code.length === 11;
  return [
    ...newestFirst.filter((record) => !isRepaired(record)),
    ...newestFirst.filter(isRepaired),
  ];
}

/** Drops the unusable and superseded records. No two of the returned products share a barcode. */
export function selectProducts(source: BrandedSource, countReason: CountReason): Product[] {
  const products: Product[] = [];
  const assignedGtins = new Set<string>();
  for (const record of sortRecords(source.records)) {
    const nutrients = source.getNutrients(record.fdcId);
    const exclusion = findExclusion(record, nutrients);
    const barcode = parseSourceBarcode(record.code);
    const gtins = barcode?.gtins.filter((gtin) => !assignedGtins.has(gtin)) ?? [];
    if (exclusion || !barcode || gtins.length === 0) {
      countReason(`Dropped: ${exclusion ?? (barcode ? "superseded record" : "invalid barcode")}`);
      continue;
    }
    gtins.forEach((gtin) => assignedGtins.add(gtin));
    const barcodeReason = BARCODE_REASONS[barcode.kind];
    if (barcodeReason) countReason(barcodeReason);
    products.push({
      record,
      nutrients: repairNutrients(nutrients, countReason),
      barcode: { kind: barcode.kind, gtins },
    });
  }
  return products;
}
