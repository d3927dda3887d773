import type { QueryTerm, QueryVariant } from "./queryVariants";
import { removeStopWords, splitWords } from "./words";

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
  brandMatch: "whole" | "partial" | null;
}

const WEIGHTS = {
  coversLabel: 12,
  coversSubject: 8,
  coversHeadNoun: 8,
  sameWordOrder: 3,
  exactName: 3,
  partialWord: -18,
  termOutsideLabel: -8,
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

/** Ends the part of a name that says what the food is. */
const SUBJECT_END = /[,(]| (?:with|in|on|from) /i;

interface Label {
  text: string;
  words: string[];
  subjectLength: number;
}

function parseLabel(text: string): Label {
  const words = removeStopWords(splitWords(text));
  const subjectEnd = text.search(SUBJECT_END);
  const subject = subjectEnd > 0 ? removeStopWords(splitWords(text.slice(0, subjectEnd))) : words;
  return { text, words, subjectLength: subject.length };
}

const matchesWholeWord = (term: QueryTerm, word: string) => term.forms.includes(word);
const matchesWord = (term: QueryTerm, word: string) =>
  matchesWholeWord(term, word) || (term.prefix !== null && word.startsWith(term.prefix));

/** For each term, the index of the word of `words` that it matches, or -1. */
function alignTerms(terms: QueryTerm[], words: string[]): number[] {
  const indexes: number[] = [];
  for (const term of terms) {
    const findUnused = (matches: typeof matchesWord) =>
      words.findIndex((word, index) => matches(term, word) && !indexes.includes(index));
    const wholeWordIndex = findUnused(matchesWholeWord);
    indexes.push(wholeWordIndex >= 0 ? wholeWordIndex : findUnused(matchesWord));
  }
  return indexes;
}

function matchBrand(terms: QueryTerm[], keywords: string[] | null): NameMatch["brandMatch"] {
  const hasKeywords = (matches: typeof matchesWord) =>
    keywords?.every((keyword) => terms.some((term) => matches(term, keyword)));
  if (hasKeywords(matchesWholeWord)) return "whole";
  return hasKeywords(matchesWord) ? "partial" : null;
}

function scoreExtraWords(words: string[]): number {
  const total = words.reduce(
    (sum, word) => sum + (NEUTRAL_WORDS.has(word) ? WEIGHTS.extraNeutralWord : WEIGHTS.extraWord),
    0,
  );
  const isSpecialty = words.some((word) => SPECIALTY_WORDS.has(word));
  return (
    Math.max(total, WEIGHTS.minExtraWordTotal) + Number(isSpecialty) * WEIGHTS.extraSpecialtyWord
  );
}

interface FoodWords {
  brandWords: string[];
  allWords: string[];
}

/** Null unless each term that `label` lacks is another of the food's words. */
function matchLabel(variant: QueryVariant, label: Label, { brandWords, allWords }: FoodWords) {
  const { terms } = variant;
  const indexes = alignTerms(terms, label.words);
  const outsideTerms = terms.filter(
    (term, termIndex) =>
      indexes[termIndex] === -1 && !brandWords.some((word) => matchesWord(term, word)),
  );
  const isElsewhere = (term: QueryTerm) =>
    allWords.some((word) => matchesWord(term, word) && !label.words.includes(word));
  if (!outsideTerms.every(isElsewhere)) return null;
  const partialTerms = terms.filter((term, termIndex) => {
    const word = label.words[indexes[termIndex] ?? -1];
    return !(word ? [word, ...brandWords] : allWords).some((other) =>
      matchesWholeWord(term, other),
    );
  });
  const isMatched = (word: string, index: number) =>
    indexes.includes(index) || brandWords.includes(word);
  const isExpected = (word: string, index: number) =>
    isMatched(word, index) || NEUTRAL_WORDS.has(word);

  const coversSubject = label.words.slice(0, label.subjectLength).every(isExpected);
  const coversLabel = label.words.every(isExpected);
  const isInOrder = indexes.every((index, termIndex) => index === termIndex);
  const score =
    Number(coversLabel) * WEIGHTS.coversLabel +
    Number(coversSubject) * WEIGHTS.coversSubject +
    Number(coversSubject || indexes.includes(label.subjectLength - 1)) * WEIGHTS.coversHeadNoun +
    Number(isInOrder) * WEIGHTS.sameWordOrder +
    partialTerms.length * WEIGHTS.partialWord +
    outsideTerms.length * WEIGHTS.termOutsideLabel +
    scoreExtraWords(label.words.filter((word, index) => !isMatched(word, index))) -
    variant.penalty;
  const isWholeWords = partialTerms.length === 0;
  return { score, label: label.text, variant, isWholeWords, coversSubject, coversLabel };
}

/** The best match of any variant with the name or an alias of `food`. Null if none matches. */
export function matchName(food: SearchableFood, variants: QueryVariant[]): NameMatch | null {
  const labels = [food.name, ...food.aliases].map(parseLabel);
  const brandWords = food.brand ? splitWords(food.brand) : [];
  const allWords = [...labels.flatMap((label) => label.words), ...brandWords];

  let bestMatch: Omit<NameMatch, "brandMatch"> | null = null;
  for (const variant of variants) {
    if (alignTerms(variant.terms, allWords).includes(-1)) continue;
    for (const label of labels) {
      const match = matchLabel(variant, label, { brandWords, allWords });
      if (!match) continue;
      const isExactName = label === labels[0] && label.words.length === variant.terms.length;
      if (isExactName && match.isWholeWords && match.coversLabel) match.score += WEIGHTS.exactName;
      if (!bestMatch || match.score > bestMatch.score) bestMatch = match;
    }
  }
  if (!bestMatch) return null;
  return { ...bestMatch, brandMatch: matchBrand(bestMatch.variant.terms, food.brandKeywords) };
}
