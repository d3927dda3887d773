/** A doubled or undoubled letter is the most common misspelling. */
const REPEAT_COST = 0.6;
const VOWEL_COST = 0.8;
const SWAP_COST = 0.8;

function getSubstitutionCost(first: string, second: string): number {
  if (first === second) return 0;
  return "aeiouy".includes(first) && "aeiouy".includes(second) ? VOWEL_COST : 1;
}

const getInsertionCost = (word: string, length: number) =>
  word[length - 1] === word[length - 2] ? REPEAT_COST : 1;

/**
 * The weighted edit distance from `typed` to each prefix of `word`, indexed by the prefix's length.
 * Inserting, deleting, replacing or swapping letters costs at most 1.
 */
export function calculatePrefixDistances(typed: string, word: string): number[] {
  const rows = [Array.from({ length: word.length + 1 }, (_, length) => length)];
  const getCell = (row: number, column: number) => rows[row]?.[column] ?? Infinity;
  for (let row = 1; row <= typed.length; row++) {
    const cells = [row];
    rows.push(cells);
    for (let column = 1; column <= word.length; column++) {
      const [typedLetter, letter] = [typed.charAt(row - 1), word.charAt(column - 1)];
      const isSwap = typedLetter === word[column - 2] && letter === typed[row - 2];
      cells.push(
        Math.min(
          getCell(row - 1, column) + getInsertionCost(typed, row),
          getCell(row, column - 1) + getInsertionCost(word, column),
          getCell(row - 1, column - 1) + getSubstitutionCost(typedLetter, letter),
          isSwap ? getCell(row - 2, column - 2) + SWAP_COST : Infinity,
        ),
      );
    }
  }
  return rows[typed.length] ?? [];
}
