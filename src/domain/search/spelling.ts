import { calculatePrefixDistances } from "./editDistance";
import type { Spelling } from "./queryVariants";
import { listInflections, STOP_WORDS } from "./words";

/** Catalog words and their weighted frequencies. */
export type Vocabulary = Map<string, number>;

const ALPHABET = [..."abcdefghijklmnopqrstuvwxyz"];
const PENALTY_PER_EDIT = 12;
/** Correcting to the start of a word is less likely than to a whole word. */
const UNFINISHED_WORD_COST = 0.6;
/** A word that labels use is corrected only to a far more frequent one, by one edit or two doubled letters. */
const KNOWN_WORD_MAX_DISTANCE = 1.2;
const MAX_CORRECTIONS_PER_WORD = 3;
const MAX_SPELLING_COUNT = 4;

export const isCorrectable = (word: string) => /^[a-z]{3,24}$/.test(word) && !STOP_WORDS.has(word);

/** Two edits in a long word; two slight ones, such as wrong vowels, in a shorter one. */
function getMaxDistance({ length }: string): number {
  if (length >= 7) return 2;
  if (length >= 4) return length >= 6 ? 1.8 : 1.4;
  return 0.8;
}

/** The shorter a known word is, the likelier that a similar word is a different one. */
function getMinFrequencyRatio({ length }: string): number {
  if (length >= 8) return 15;
  return length >= 5 ? 50 : 300;
}

function listSplits(word: string): [string, string][] {
  return [...word]
    .map((_, index): [string, string] => [word.slice(0, index), word.slice(index)])
    .filter((parts) => parts.every((part) => part.length >= 3));
}

/** The words to look up for `word`, besides the similar ones that share its first letter. */
export function listSpellingProbes(word: string): string[] {
  const rest = word.slice(1);
  const firstLetterEdits = ALPHABET.flatMap((letter) => [letter + rest, letter + word]);
  const swapped = word.charAt(1) + word.charAt(0) + word.slice(2);
  return [...listInflections(word), ...firstLetterEdits, rest, swapped, ...listSplits(word).flat()];
}

function measureDistance(typed: string, word: string, mayBeUnfinished: boolean): number {
  const distances = calculatePrefixDistances(typed, word);
  const wholeDistance = distances[word.length] ?? Infinity;
  if (!mayBeUnfinished || typed.length < 5) return wholeDistance;
  return Math.min(wholeDistance, Math.min(...distances) + UNFINISHED_WORD_COST);
}

/** The likely meanings of `typed`, best first. Empty if it needs or has no correction. */
function correctWord(typed: string, vocabulary: Vocabulary, isLastWord: boolean): Spelling[] {
  const getFrequency = (word: string) => vocabulary.get(word) ?? 0;
  const typedFrequency = Math.max(...listInflections(typed).map(getFrequency));
  const isKnown = typedFrequency > 0;
  const isShort = typed.length < 5;

  const edits = [...vocabulary.keys()]
    .filter((word) => word[0] === typed[0] || !(isKnown || isShort))
    .map((word) => ({ words: [word], distance: measureDistance(typed, word, isLastWord) }));
  const splits = listSplits(typed).map((words) => ({ words, distance: 1 }));
  const maxDistance = isKnown ? KNOWN_WORD_MAX_DISTANCE : getMaxDistance(typed);
  return [...edits, ...splits]
    .filter(({ distance }) => distance <= maxDistance)
    .map((edit) => ({ ...edit, frequency: Math.min(...edit.words.map(getFrequency)) }))
    .filter(({ frequency }) => frequency > typedFrequency * getMinFrequencyRatio(typed))
    .map((edit) => ({ ...edit, likelihood: Math.log10(edit.frequency) - 2 * edit.distance }))
    .sort((first, second) => second.likelihood - first.likelihood)
    .slice(0, MAX_CORRECTIONS_PER_WORD)
    .map(({ words, distance }) => ({ words, penalty: distance * PENALTY_PER_EDIT }));
}

/** The likely corrected forms of a query. Empty if no word has a correction. */
export function listCorrectedSpellings(words: string[], vocabulary: Vocabulary): Spelling[] {
  let spellings: Spelling[] = [{ words: [], penalty: 0 }];
  words.forEach((word, index) => {
    const isLastWord = index === words.length - 1;
    const corrections = isCorrectable(word) ? correctWord(word, vocabulary, isLastWord) : [];
    const isKeptToo = corrections.length === 0 || vocabulary.has(word);
    const options = isKeptToo ? [...corrections, { words: [word], penalty: 0 }] : corrections;
    spellings = options
      .flatMap((option) =>
        spellings.map((spelling) => ({
          words: [...spelling.words, ...option.words],
          penalty: spelling.penalty + option.penalty,
        })),
      )
      .slice(0, MAX_SPELLING_COUNT);
  });
  return spellings.filter((spelling) => spelling.penalty > 0);
}
