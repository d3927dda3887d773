const PRINTABLE_ASCII = /^[ -~]*$/;

/** Lowercase words with no accents or apostrophes, separated by single spaces. */
export function normalizeText(text: string): string {
  // Nearly all text is ASCII, which needs neither decomposition nor Unicode character classes.
  if (PRINTABLE_ASCII.test(text)) {
    return text
      .toLowerCase()
      .replace(/['`]/g, "")
      .replace(/[^a-z\d]+/g, " ")
      .trim();
  }
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘`]/g, "")
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();
}
