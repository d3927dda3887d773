export const NO_BREAK_SPACE = "\u00a0";

/** Puts a no-break space after each number, so that a line never wraps inside "2 large". */
export function joinNumbersToUnits(text: string): string {
  return text.replace(/([\d¼½¾⅓⅔]) (?!·)/g, `$1${NO_BREAK_SPACE}`);
}
