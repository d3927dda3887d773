import { z } from "zod";
import { normalizeBarcode, type BarcodeSymbology } from "./barcode";

/** The 13-digit forms of a valid code, the most likely first. */
export type Barcode = [gtin: string, ...alternatives: string[]];

export function parseBarcode(text: string, symbology?: BarcodeSymbology): Barcode | null {
  const [gtin, ...alternatives] = normalizeBarcode(text, symbology);
  return gtin ? [gtin, ...alternatives] : null;
}

/** The Zod schema of a text field for the digits of a barcode. */
export const barcodeField = z.string().transform((text, context) => {
  const barcode = parseBarcode(text);
  if (barcode) return barcode;
  const hasValidLength = /^(\d{8}|\d{12,14})$/.test(text.replace(/[\s-]/g, ""));
  context.addIssue({
    code: "custom",
    message: hasValidLength
      ? "That isn’t a valid barcode. Check each digit."
      : "Enter all 8, 12 or 13 digits under the bars",
  });
  return z.NEVER;
});

export const barcodeFormSchema = z.object({ barcode: barcodeField });
