import pluralize from "pluralize";
import { normalizeText } from "./normalizeText";

/** Words that neither a query nor a name needs in order to match the other. */
// prettier-ignore
export const STOP_WORDS = new Set([
  "a", "an", "and", "in", "n", "of", "on", "or", "percent", "the", "w", "with",
]);

export function splitWords(text: string): string[] {
  const normalizedText = normalizeText(text);
  return normalizedText === "" ? [] : normalizedText.split(" ");
}

/** Keeps the stop words if there is no other word. */
export function removeStopWords(words: string[]): string[] {
  const contentWords = words.filter((word) => !STOP_WORDS.has(word));
  return contentWords.length > 0 ? contentWords : words;
}

/** `word`, its singular and its plural. The plain `s` forms cover names such as `reeses`. */
export function listInflections(word: string): string[] {
  if (!/^[a-z]{3,}$/.test(word)) return [word];
  const plainForm = /[^s]s$/.test(word) ? word.slice(0, -1) : `${word}s`;
  return [...new Set([word, pluralize.singular(word), pluralize.plural(word), plainForm])];
}
