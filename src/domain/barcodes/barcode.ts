export type BarcodeSymbology = "ean13" | "ean8" | "upc_a" | "upc_e";

const GTIN_LENGTH = 13;

/** The GS1 check digit for `digits`, which exclude it. */
export function calculateCheckDigit(digits: string): number {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return (10 - (sum % 10)) % 10;
}

export function hasValidCheckDigit(code: string): boolean {
  return calculateCheckDigit(code.slice(0, -1)) === Number(code.slice(-1));
}

/** Expands an 8-digit UPC-E to UPC-A. Returns null unless its number system is 0 or 1. */
function expandUpcE(code: string): string | null {
  if (!/^[01]/.test(code)) return null;
  const mode = code.charAt(6);
  const checkDigit = code.charAt(7);
  if (mode <= "2") return `${code.slice(0, 3)}${mode}0000${code.slice(3, 6)}${checkDigit}`;
  if (mode === "3") return `${code.slice(0, 4)}00000${code.slice(4, 6)}${checkDigit}`;
  if (mode === "4") return `${code.slice(0, 5)}00000${code.slice(5, 6)}${checkDigit}`;
  return `${code.slice(0, 6)}0000${mode}${checkDigit}`;
}

function listReadings(digits: string, symbology?: BarcodeSymbology): (string | null)[] {
  if (digits.length === 12 || digits.length === 13) return [digits];
  if (digits.length === 14 && digits.startsWith("0")) return [digits.slice(1)];
  if (digits.length !== 8) return [];
  if (symbology === "upc_e") return [expandUpcE(digits)];
  if (symbology === "ean8") return [digits];
  return [expandUpcE(digits), digits];
}

/**
 * The valid 13-digit forms of a scanned or typed code: none if it is invalid, and two only for
 * 8 digits with no `symbology` that are valid both as UPC-E (first) and as EAN-8.
 * The digit count decides the rest, because iOS reports UPC-A as `ean13` with 12 digits.
 */
export function normalizeBarcode(text: string, symbology?: BarcodeSymbology): string[] {
  const digits = text.replace(/[\s-]/g, "");
  if (!/^\d+$/.test(digits)) return [];
  const gtins = listReadings(digits, symbology)
    .filter((code) => code !== null)
    .filter(hasValidCheckDigit)
    .map((code) => code.padStart(GTIN_LENGTH, "0"));
  return [...new Set(gtins)];
}
