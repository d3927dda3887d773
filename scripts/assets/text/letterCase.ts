import { memoize } from "../memoize";

const MINOR_WORDS = new Set(
  "a an and at by con de del di en for from in la n of on or the to w with y".split(" "),
);
const FIXED_SPELLINGS = new Map(
  `A2 AA ARA BBQ BLT CBD DHA EVOO GMO II III IPA IQF IU KFC M&M M&M's M&Ms MCT MSG NY NYC PB PB&J RTD
   TLC UHT US USA USDA V8 XL XXL XXX`
    .split(/\s+/)
    .map((word) => [word.toLowerCase(), word]),
);
const WORD = /[\p{L}\d]+(?:['&][\p{L}\d]+)*/gu;
const CAMEL_CASE_WORD = /^\p{Lu}\p{Ll}+\p{Lu}\p{Ll}/u;
/** As in `McCormick`, `O'Brien` and `A&W`. */
const INNER_CAPITAL = /(?<=^Mc|^[DLO]')\p{L}(?=\p{L}{2})|(?<=&)\p{L}/gu;

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

const capitalizeWord = memoize((word) => {
  const lowercaseWord = word.toLowerCase();
  const fixedSpelling = FIXED_SPELLINGS.get(lowercaseWord);
  if (fixedSpelling) return fixedSpelling;
  if (CAMEL_CASE_WORD.test(word)) return word;
  return capitalizeText(lowercaseWord).replace(INNER_CAPITAL, (letter) => letter.toUpperCase());
});

/** A minor word is capitalized at either end of a phrase, as an initial, and in `Vitamin A`. */
function isStressedWord(text: string, start: number, end: number): boolean {
  const isInitial = end === start + 1 && text[end] === ".";
  const isPhraseStart = /(^|[!:] |(vitamins?|grade) )$/i.test(text.slice(0, start));
  return isInitial || isPhraseStart || end === text.length;
}

function convertWord(word: string, offset: number, text: string): string {
  const lowercaseWord = word.toLowerCase();
  const isMinor =
    MINOR_WORDS.has(lowercaseWord) && !isStressedWord(text, offset, offset + word.length);
  return isMinor ? lowercaseWord : capitalizeWord(word);
}

/** `MAC 'N CHEESE WITH BBQ PORK` → `Mac 'n Cheese with BBQ Pork`. */
export function convertToTitleCase(text: string): string {
  return text.replace(WORD, convertWord);
}

/** Converts only the words in capitals: `Fruity CHEERIOS, plain` → `Fruity Cheerios, plain`. */
export function convertCapitalizedWords(text: string): string {
  return text.replace(WORD, (word, offset: number) =>
    /\p{Lu}'?\p{Lu}/u.test(word) ? convertWord(word, offset, text) : word,
  );
}
