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

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function convertWord(word: string, isPhraseStart: boolean): string {
  const lowercaseWord = word.toLowerCase();
  const fixedSpelling = FIXED_SPELLINGS.get(lowercaseWord);
  if (fixedSpelling) return fixedSpelling;
  if (MINOR_WORDS.has(lowercaseWord) && !isPhraseStart) return lowercaseWord;
  if (/^\p{Lu}\p{Ll}+\p{Lu}\p{Ll}/u.test(word)) return word;
  return lowercaseWord.replace(
    /^(mc(?=\p{L}{3})|[dlo]'(?=\p{L}{3}))?(.)|&./gu,
    (match, prefix?: string, letter?: string) =>
      prefix && letter ? capitalizeText(prefix) + letter.toUpperCase() : match.toUpperCase(),
  );
}

/** `MAC 'N CHEESE WITH BBQ PORK` → `Mac 'n Cheese with BBQ Pork`. */
export function convertToTitleCase(text: string): string {
  return text.replace(WORD, (word, offset: number) => {
    const precedingText = text.slice(0, offset);
    const isInitial = word.length === 1 && text[offset + 1] === ".";
    return convertWord(word, isInitial || /(^|[!:] |(vitamins?|grade) )$/i.test(precedingText));
  });
}

/** Converts only the words in capitals: `Fruity CHEERIOS, plain` → `Fruity Cheerios, plain`. */
export function convertCapitalizedWords(text: string): string {
  return text.replace(WORD, (word, offset: number) =>
    /\p{Lu}{2}|\p{Lu}'\p{Lu}/u.test(word) ? convertWord(word, offset === 0) : word,
  );
}
