import { removeStopWords, splitWords } from "./words";

/** A name, alias or brand, split for matching. */
export interface Label {
  text: string;
  /** Without stop words. */
  words: string[];
  /** The number of leading words that say what the food is: 1 for "Milk, whole". */
  subjectLength: number;
  /** The words without their plural endings, and without `raw` and `fresh`. */
  stems: string[];
}

const SUBJECT_END = /[,(]| (?:with|in|on|from) /i;

/** Successive keystrokes match mostly the same foods, and normalizing is most of the cost. */
const cache = new Map<string, Label>();
const MAX_CACHE_SIZE = 5000;

function listStems(words: string[]): string[] {
  return words
    .filter((word) => word !== "raw" && word !== "fresh")
    .map((word) => word.replace(/(?:ies|es|s|e|y)$/, ""));
}

export function parseLabel(text: string): Label {
  const cachedLabel = cache.get(text);
  if (cachedLabel) return cachedLabel;

  const words = removeStopWords(splitWords(text));
  const subjectEnd = text.search(SUBJECT_END);
  const subject = subjectEnd > 0 ? removeStopWords(splitWords(text.slice(0, subjectEnd))) : words;
  const label = { text, words, subjectLength: subject.length, stems: listStems(words) };
  if (cache.size >= MAX_CACHE_SIZE) cache.clear();
  cache.set(text, label);
  return label;
}
