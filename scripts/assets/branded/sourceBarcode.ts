import {
  calculateCheckDigit,
  hasValidCheckDigit,
  normalizeBarcode,
} from "@/domain/barcodes/barcode";

export interface SourceBarcode {
  /** `case` and `inStore` codes do not identify a retail product, so a scan must not find them. */
  kind: "valid" | "repaired" | "case" | "inStore";
  /** The 13-digit readings, or the 14 digits of a case. */
  gtins: string[];
}

/** UPC-A number systems 2 and 4, and the EAN-13 prefixes 20–29. */
const IN_STORE_PREFIX = /^(02|04|2)/;
const SHORT_CODE_PADDING = "00000";

function listReadings(digits: string): string[] {
  const gtin = digits.padStart(14, "0").slice(-13);
  if (digits.length === 11) {
    // Nearly all lack the check digit. A few lack a leading zero, and 1 in 10 only appears to.
    const mayLackZero = !digits.startsWith("0") && hasValidCheckDigit(gtin);
    return [`0${digits}${calculateCheckDigit(digits)}`, ...(mayLackZero ? [gtin] : [])];
  }
  return normalizeBarcode(gtin.startsWith(SHORT_CODE_PADDING) ? gtin.slice(-8) : gtin);
}

/** Interprets USDA's `gtin_upc` column. Returns null if `code` has no valid reading. */
export function parseSourceBarcode(code: string): SourceBarcode | null {
  const digits = code.replace(/\D/g, "");
  if (digits.length < 8 || digits.length > 14 || Number(digits) === 0) return null;
  if (/^[1-9]\d{13}$/.test(digits)) return { kind: "case", gtins: [digits] };

  const readings = listReadings(digits);
  if (readings.length === 0) return null;
  const gtins = readings.filter((gtin) => !IN_STORE_PREFIX.test(gtin));
  if (gtins.length === 0) return { kind: "inStore", gtins: readings };
  return { kind: digits.length === 11 ? "repaired" : "valid", gtins };
}
