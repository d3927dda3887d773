import { removeStopWords, splitWords } from "./words";

/** A name, alias or brand, split for matching. */
export interface Label {
  text: string;
  /** Without stop words. */
  words: string[];
  /** The number of leading words that say what the food is: 1 for "Milk, whole". */
  subjectLength: number;
}

const SUBJECT_END = /[,(]| (?:with|in|on|from) /i;

/** Successive keystrokes match mostly the same foods, and normalizing is most of the cost. */
const cache = new Map<string, Label>();
const MAX_CACHE_SIZE = 5000;

export function parseLabel(text: string): Label {
  const cachedLabel = cache.get(text);
  if (cachedLabel) return cachedLabel;

  const words = removeStopWords(splitWords(text));
  const subjectEnd = text.search(SUBJECT_END);
  const subject = subjectEnd > 0 ? removeStopWords(splitWords(text.slice(0, subjectEnd))) : words;
  const label = { text, words, subjectLength: subject.length };
  if (cache.size >= MAX_CACHE_SIZE) cache.clear();
  cache.set(text, label);
  return label;
}
