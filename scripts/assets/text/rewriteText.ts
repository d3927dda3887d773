export type Rewrite = [pattern: RegExp, replacement: string];

/** Applies each rewrite in order. */
export function rewriteText(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce((result, rewrite) => result.replace(...rewrite), text);
}

const PUNCTUATION_REWRITES: Rewrite[] = [
  [/\(\s*\)/g, ""],
  [/\s+/g, " "],
  [/(?!(?<=\d),\d{3}\b) ?,[ ,]*/g, ", "],
  [/, \(/g, " ("],
  [/\( /g, "("],
  [/,? \)/g, ")"],
  [/^[ ,;:/*-]+|[ ,;:/*&-]+$/g, ""],
];

/** Repairs the spaces, commas and empty parentheses that removing a phrase leaves. */
export function cleanPunctuation(text: string): string {
  return rewriteText(text, PUNCTUATION_REWRITES);
}

/** The value of the first rule whose pattern matches `text`. */
export function findRuleValue<Value>(text: string, rules: [RegExp, Value][]): Value | undefined {
  return rules.find(([pattern]) => pattern.test(text))?.[1];
}
