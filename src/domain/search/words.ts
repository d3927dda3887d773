import { normalizeText } from "./normalizeText";

/** Words that neither a query nor a name needs in order to match the other. */
export const STOP_WORDS = new Set(["a", "an", "and", "in", "n", "of", "on", "or", "the", "with"]);

export function splitWords(text: string): string[] {
  const normalizedText = normalizeText(text);
  return normalizedText === "" ? [] : normalizedText.split(" ");
}

/** Keeps the stop words if there is no other word. */
export function removeStopWords(words: string[]): string[] {
  const contentWords = words.filter((word) => !STOP_WORDS.has(word));
  return contentWords.length > 0 ? contentWords : words;
}
