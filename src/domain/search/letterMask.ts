const FIRST_LETTER_CODE = "a".charCodeAt(0);

/** One bit for each of the letters a–z in `word`. One edit sets and clears at most one bit. */
export function createLetterMask(word: string): number {
  return [...word.replace(/[^a-z]/g, "")].reduce(
    (mask, letter) => mask | (1 << (letter.charCodeAt(0) - FIRST_LETTER_CODE)),
    0,
  );
}
