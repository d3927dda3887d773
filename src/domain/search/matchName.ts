import { parseLabel, type Label } from "./labels";
import type { QueryTerm, QueryVariant } from "./queryVariants";

export interface SearchableFood {
  name: string;
  brand: string | null;
  aliases: string[];
  /** The words that name the brand in a query. Null if the brand has only ordinary words. */
  brandKeywords: string[] | null;
}

/** How well a query matches the best of a food's name and aliases, which is its `label`. */
export interface NameMatch {
  score: number;
  label: string;
  variant: QueryVariant;
  /** No term matched only the start of a word. */
  isWholeWords: boolean;
  /** The query has the words before the label's first comma: `milk` for "Milk, whole". */
  coversSubject: boolean;
  /** The query has all the words of the label that tell it from other foods. */
  coversLabel: boolean;
  /** How the query names the brand: `oreo` is exact, `oreos` inflected and `ore` partial. */
  brandMatch: "exact" | "inflected" | "partial" | null;
}

const WEIGHTS = {
  coversLabel: 12,
  coversSubject: 8,
  coversHeadNoun: 8,
  /** `fudge` for "Candy, fudge". */
  coversQualifier: 12,
  samePhrase: 6,
  sameStart: 2,
  exactName: 3,
  partialWord: -18,
  termOutsideLabel: -16,
  missesSubject: -12,
  /** `casein` for "Cream substitute, with sodium caseinate". */
  partialWordOutsideSubject: -10,
  partOfAlias: -10,
  extraWord: -2,
  extraNeutralWord: -0.5,
  minExtraWordTotal: -12,
  extraSpecialtyWord: -8,
};

/** Words that people leave out when they mean the ordinary form of a food. */
// prettier-ignore
const NEUTRAL_WORDS = new Set([
  "raw", "cooked", "fresh", "plain", "regular", "original", "classic", "prepared", "whole",
]);

/** Words that mark a special form of a food, which people name when they mean it. */
// prettier-ignore
const SPECIALTY_WORDS = new Set([
  "diet", "zero", "free", "light", "reduced", "meatless", "imitation", "flavored", "mix", "powder",
]);

type WordTest = (term: QueryTerm, word: string) => boolean;

const matchesExactly: WordTest = (term, word) => term.forms[0] === word;
const matchesWholeWord: WordTest = (term, word) => term.forms.includes(word);
const matchesWord: WordTest = (term, word) =>
  matchesWholeWord(term, word) || (term.prefix !== null && word.startsWith(term.prefix));

/** The index of the first word that passes `test` and is not in `usedIndexes`, or -1. */
function findWord(words: string[], term: QueryTerm, test: WordTest, usedIndexes: number[] = []) {
  return words.findIndex((word, index) => test(term, word) && !usedIndexes.includes(index));
}

/** For each term, the index of the word that it matches, or -1. No word is matched twice. */
function alignTerms(terms: QueryTerm[], words: string[]): number[] {
  const indexes: number[] = [];
  for (const term of terms) {
    const wholeWordIndex = findWord(words, term, matchesWholeWord, indexes);
    indexes.push(
      wholeWordIndex >= 0 ? wholeWordIndex : findWord(words, term, matchesWord, indexes),
    );
  }
  return indexes;
}

function hasKeywords(terms: QueryTerm[], keywords: string[], test: WordTest): boolean {
  return keywords.every((keyword) => terms.some((term) => test(term, keyword)));
}

function matchBrand(terms: QueryTerm[], keywords: string[] | null): NameMatch["brandMatch"] {
  if (!keywords || !hasKeywords(terms, keywords, matchesWord)) return null;
  if (hasKeywords(terms, keywords, matchesExactly)) return "exact";
  return hasKeywords(terms, keywords, matchesWholeWord) ? "inflected" : "partial";
}

function scoreExtraWords(words: string[]): number {
  const total = words.reduce(
    (sum, word) => sum + (NEUTRAL_WORDS.has(word) ? WEIGHTS.extraNeutralWord : WEIGHTS.extraWord),
    0,
  );
  const isSpecialty = words.some((word) => SPECIALTY_WORDS.has(word));
  return (
    Math.max(total, WEIGHTS.minExtraWordTotal) + (isSpecialty ? WEIGHTS.extraSpecialtyWord : 0)
  );
}

interface FoodWords {
  name: Label;
  brandWords: string[];
  /** The words of the name, the aliases and the brand. */
  allWords: string[];
}

/** Counts the terms that match only the start of a word, and those that only another label has. */
function countWeakTerms(terms: QueryTerm[], indexes: number[], label: Label, food: FoodWords) {
  const counts = { partial: 0, outside: 0 };
  for (const [termIndex, term] of terms.entries()) {
    const labelWord = label.words[indexes[termIndex] ?? -1];
    let words = labelWord ? [labelWord, ...food.brandWords] : food.brandWords;
    if (findWord(words, term, matchesWord) < 0) {
      words = food.allWords.filter((word) => !label.words.includes(word));
      if (findWord(words, term, matchesWord) < 0) return null;
      counts.outside++;
    }
    if (findWord(words, term, matchesWholeWord) < 0) counts.partial++;
  }
  return counts;
}

function matchLabel(variant: QueryVariant, label: Label, food: FoodWords): NameMatch | null {
  const indexes = alignTerms(variant.terms, label.words);
  const weakTerms = countWeakTerms(variant.terms, indexes, label, food);
  if (!weakTerms) return null;

  const extraWords = label.words.filter(
    (word, index) => !indexes.includes(index) && !food.brandWords.includes(word),
  );
  const firstGap = label.words.findIndex(
    (word) => extraWords.includes(word) && !NEUTRAL_WORDS.has(word),
  );
  const coversLabel = firstGap < 0;
  const coversSubject = coversLabel || firstGap >= label.subjectLength;
  const isWholeWords = weakTerms.partial === 0;
  const coversQualifier = firstGap === 0 && label.subjectLength === 1 && extraWords.length === 1;
  const missesSubject =
    !coversSubject && !coversQualifier && indexes.every((index) => index >= label.subjectLength);
  const isPhrase = indexes.every((index, offset) => index >= 0 && index - offset === indexes[0]);
  const score =
    Number(coversLabel && isWholeWords) * WEIGHTS.coversLabel +
    Number(coversSubject) * WEIGHTS.coversSubject +
    Number(coversSubject || indexes.includes(label.subjectLength - 1)) * WEIGHTS.coversHeadNoun +
    Number(coversQualifier) * WEIGHTS.coversQualifier +
    Number(missesSubject) * WEIGHTS.missesSubject +
    Number(missesSubject && !isWholeWords) * WEIGHTS.partialWordOutsideSubject +
    Number(isPhrase && indexes.length > 1) * WEIGHTS.samePhrase +
    Number(indexes[0] === 0) * WEIGHTS.sameStart +
    Number(label === food.name && isWholeWords && extraWords.length === 0) * WEIGHTS.exactName +
    Number(label !== food.name && !coversLabel) * WEIGHTS.partOfAlias +
    weakTerms.partial * WEIGHTS.partialWord +
    weakTerms.outside * WEIGHTS.termOutsideLabel +
    scoreExtraWords(extraWords) -
    variant.penalty;
  const { text } = label;
  return {
    score,
    label: text,
    variant,
    isWholeWords,
    coversSubject,
    coversLabel,
    brandMatch: null,
  };
}

/** The best match of any variant with the name or an alias of `food`. Null if none matches. */
export function matchName(food: SearchableFood, variants: QueryVariant[]): NameMatch | null {
  const name = parseLabel(food.name);
  const labels = [name, ...food.aliases.map(parseLabel)];
  const brandWords = food.brand ? parseLabel(food.brand).words : [];
  const allWords = brandWords.concat(...labels.map((label) => label.words));
  const foodWords = { name, brandWords, allWords };

  let bestMatch: NameMatch | null = null;
  for (const variant of variants) {
    if (alignTerms(variant.terms, allWords).includes(-1)) continue;
    for (const label of labels) {
      const match = matchLabel(variant, label, foodWords);
      if (match && (!bestMatch || match.score > bestMatch.score)) bestMatch = match;
    }
  }
  if (bestMatch) bestMatch.brandMatch = matchBrand(bestMatch.variant.terms, food.brandKeywords);
  return bestMatch;
}
