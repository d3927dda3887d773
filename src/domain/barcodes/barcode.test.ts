import { normalizeBarcode } from "./barcode";

test.each([
  ["UPC-A", "016000275287", "upc_a", "0016000275287"],
  ["UPC-A as iOS reports it", "016000275287", "ean13", "0016000275287"],
  ["EAN-13", "4006381333931", "ean13", "4006381333931"],
  ["UPC-E", "04963406", "upc_e", "0049000006346"],
  ["UPC-E", "07838604", "upc_e", "0078000003864"],
  ["EAN-8", "96385074", "ean8", "0000096385074"],
  ["typed digits with spaces", "0 16000 27528 7", undefined, "0016000275287"],
])("%s %s normalizes to 13 digits", (_kind, text, symbology, expected) => {
  expect(normalizeBarcode(text, symbology)).toEqual([expected]);
});

test("8 typed digits are tried as UPC-E and as EAN-8", () => {
  expect(normalizeBarcode("01234565")).toEqual(["0012345000065", "0000001234565"]);
});

test.each(["016000275288", "12345", "", "01600027528x"])("%j is not a barcode", (text) => {
  expect(normalizeBarcode(text)).toEqual([]);
});
