import {
  DESCRIPTOR_SUBSTITUTES,
  FILLED_DISHES,
  FILLINGS_BY_CLASS,
  SPARSE_BRANDS,
  SYNONYMS,
} from "@data/synonyms";
import { listInflections, removeStopWords, STOP_WORDS } from "./words";

export interface QueryTerm {
  /** The words that match in full: the term itself, then its inflections. */
  forms: string[];
  /** The start of the words that match in part. Null for a word that the user did not type. */
  prefix: string | null;
}

/** One reading of a query. A food matches if it has every term. */
export interface QueryVariant {
  terms: QueryTerm[];
  /** Subtracted from the score of a match. */
  penalty: number;
  /** True if the variant omits or generalizes a typed descriptor. */
  isLoose: boolean;
  isCorrected: boolean;
}

/** The words of a query, as typed or after a correction that costs `penalty`. */
export interface Spelling {
  words: string[];
  penalty: number;
}

type PhraseTable = Map<string, string[]>;

const SYNONYM_TABLE: PhraseTable = new Map(Object.entries(SYNONYMS));
const DESCRIPTOR_TABLE: PhraseTable = new Map(Object.entries(DESCRIPTOR_SUBSTITUTES));
const FILLING_TABLE: PhraseTable = new Map(
  Object.entries(FILLINGS_BY_CLASS).flatMap(([name, fillings]) =>
    fillings.map((filling) => [filling, [name]]),
  ),
);
const BRAND_TABLE: PhraseTable = new Map(SPARSE_BRANDS.map((brand) => [brand, [""]]));
const PENALTIES = { synonym: 2, compound: 2, descriptor: 24, unfinishedStopWord: 36, brand: 70 };
const MAX_REWRITE_COUNT = 6;
/** A longer query is matched only as typed, because its variants would multiply the work. */
export const MAX_VARIED_WORD_COUNT = 7;

function findSubstitutes(phrase: string, table: PhraseTable): string[] {
  const keys = [phrase, phrase.replace(/s$/, ""), phrase.replace(/oes$/, "o")];
  return keys.map((key) => table.get(key)).find(Boolean) ?? [];
}

/** Every way to replace phrases of up to three words. The first result is `words` unchanged. */
function listRewrites(words: string[], table: PhraseTable): string[][] {
  if (words.length === 0) return [[]];
  const tails = listRewrites(words.slice(1), table);
  const rewrites = tails.map((tail) => [...words.slice(0, 1), ...tail]);
  for (const length of [3, 2, 1].filter((wordCount) => wordCount <= words.length)) {
    const phrase = words.slice(0, length).join(" ");
    for (const substitute of findSubstitutes(phrase, table)) {
      const head = substitute.split(" ").filter(Boolean);
      const remainders = length === 1 ? tails : [words.slice(length)];
      rewrites.push(...remainders.map((tail) => [...head, ...tail]));
    }
  }
  return rewrites.slice(0, MAX_REWRITE_COUNT);
}

/** `corn flakes` → `cornflakes`, and `7up` → `7 up`. */
function listCompounds(words: string[]): string[][] {
  const joined = words
    .slice(1)
    .map((word, index) => [
      ...words.slice(0, index),
      words[index] + word,
      ...words.slice(index + 2),
    ]);
  const split = words.flatMap((word) => word.match(/\d+|\D+/g) ?? []);
  return split.length > words.length ? [...joined, split] : joined;
}

/** `coffee wit` is on its way to `coffee with`. */
function listUnfinishedReadings(words: string[]): string[][] {
  const lastWord = words[words.length - 1] ?? "";
  const isUnfinished = [...STOP_WORDS].some((word) => word.startsWith(lastWord));
  return isUnfinished ? [words.slice(0, -1)] : [];
}

/** `ham swiss omelet` → `ham cheese omelet`, `meat swiss omelet` and `meat cheese omelet`. */
function listGeneralizedDishes(words: string[]): string[][] {
  if (!words.some((word) => FILLED_DISHES.includes(word))) return [];
  return listRewrites(words, FILLING_TABLE)
    .slice(1)
    .map((rewrite) => [...new Set(rewrite)]);
}

export function listQueryVariants(spelling: Spelling): QueryVariant[] {
  const words = removeStopWords(spelling.words);
  const createVariant = (variantWords: string[], penalty: number): QueryVariant => ({
    terms: variantWords.map((word) => ({
      forms: listInflections(word),
      prefix: words.includes(word) ? word : null,
    })),
    penalty: spelling.penalty + penalty,
    isCorrected: spelling.penalty > 0,
    isLoose: penalty >= PENALTIES.descriptor,
  });

  if (words.length > MAX_VARIED_WORD_COUNT) return [createVariant(words, 0)];

  const rewrites = listRewrites(words, SYNONYM_TABLE);
  const looseRewrites = [
    ...rewrites.slice(0, 2).flatMap((rewrite) => listRewrites(rewrite, DESCRIPTOR_TABLE).slice(1)),
    ...rewrites.slice(0, 2).flatMap(listGeneralizedDishes),
  ];
  const createLooseVariants = (wordLists: string[][], penalty: number) =>
    wordLists
      .filter((list) => words.length > 1 && list.length > 0)
      .map((list) => createVariant(list, penalty));
  return [
    ...rewrites.map((rewrite, index) => createVariant(rewrite, index > 0 ? PENALTIES.synonym : 0)),
    ...listCompounds(words).map((compound) => createVariant(compound, PENALTIES.compound)),
    ...createLooseVariants(looseRewrites, PENALTIES.descriptor),
    ...createLooseVariants(listUnfinishedReadings(words), PENALTIES.unfinishedStopWord),
    ...createLooseVariants(listRewrites(words, BRAND_TABLE).slice(1), PENALTIES.brand),
  ];
}
