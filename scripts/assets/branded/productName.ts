import { cleanLabelText } from "../text/labelText";
import { convertToTitleCase } from "../text/letterCase";
import { getBrandKey, listKeyWords } from "../text/nameKey";
import { cleanPunctuation, rewriteText, type Rewrite } from "../text/rewriteText";

const QUANTITY = String.raw`(?:\d+ ?[-/x] ?)*\d*\.?\d+[ -]?(?:fl(?:uid)?\.? ?)?`;
const PACKAGE_UNIT = String.raw`(?:oz|onz|ounces?|z|fo|lbs?|pounds?(?! cake)|ct|count|pk|packs?|ml|liters?|gal|gallons?|kg)\b\.?`;
const CONTAINER = String.raw`(?: (?:plastic|paper|glass|aluminum|resealable|bag|box|bottle|can|canister|carton|jar|tub|tray|pouch|packet|package|pack|case|wrapper|each)(?:e?s)?\b)*`;

const NAME_REWRITES: Rewrite[] = [
  [new RegExp(String.raw`(?<![\w.])${QUANTITY}${PACKAGE_UNIT}${CONTAINER}`, "gi"), ""],
  [/ (\d+\/)?[\d.]+#|(?<=[a-z]) \d{2,4} ?g\s*$/gi, ""],
  [/,? \(?(pack|case|box) of \d+\)?/gi, ""],
  [/\(\s*[\d\s/x-]*\)/g, ""],
  [
    /(?<=\w,?) (resealable bag|(plastic |glass |aluminum )?(bottle|can)s?)(?=,|\s*$)(?<!in a \w+)/gi,
    "",
  ],
  [/^enriched macaroni product, ([^,]+)/i, "$1 pasta"],
  [/,? enriched macaroni product/i, " pasta"],
  [/\bpasta pasta\b/i, "pasta"],
  [/(?<=\d) g\b/gi, "g"],
  [/ \| /g, " / "],
  [/\bw\/o\b ?/gi, "without "],
  [/\bw\/ ?/gi, "with "],
  [/\bchoc\b\.?/gi, "chocolate"],
  [/\s+[-/]\s*(?=[-/,]|$)/g, ""],
  [/\s+\.(?=\s|$)|(?<=\w{4})\.\s*$/g, ""],
];

const COMPANY_ENDING = /^(company|co|inc|llc|brands?|foods?)\.?, /i;

/** Removes each comma-separated phrase that only repeats earlier words, as USDA appends the flavor. */
function removeRepeatedPhrases(phrases: string[]): string[] {
  if (phrases.length === 1) return phrases;
  const seenWords = new Set<string>();
  return phrases.filter((phrase) => {
    const words = listKeyWords(phrase);
    const addsWord = words.some((word) => !seenWords.has(word));
    words.forEach((word) => seenWords.add(word));
    return addsWord;
  });
}

/** The brand is shown beside the name. It stays where the name would be just `Cereal` without it. */
function removeBrandPrefix(name: string, brand: string | null): string {
  const brandKey = getBrandKey(brand);
  if (!brand || !getBrandKey(name.slice(0, 2 * brand.length)).startsWith(brandKey)) return name;
  const words = name.split(" ");
  const index = words.findIndex(
    (_, lastIndex) => getBrandKey(words.slice(0, lastIndex + 1).join(" ")) === brandKey,
  );
  const ending = words.slice(index + 1).join(" ");
  const remainder = cleanPunctuation(ending.replace(COMPANY_ENDING, ""));
  const isOwnPhrase = words[index]?.endsWith(",") || COMPANY_ENDING.test(ending);
  const canStandAlone = /^[^ ,]+ /.test(remainder) && !/^(&|and|with|of|in) /i.test(remainder);
  return remainder !== "" && (isOwnPhrase || canStandAlone) ? remainder : name;
}

/** `ACME, BLUEBERRY PROTEIN BAR, BLUEBERRY` → `Blueberry Protein Bar`, where `brand` is `Acme`. */
export function cleanProductName(description: string, brand: string | null): string {
  const labelText = cleanLabelText(description);
  const text = cleanPunctuation(rewriteText(labelText, NAME_REWRITES));
  const phrases = removeRepeatedPhrases(removeBrandPrefix(text, brand).split(/[,;] /));
  return convertToTitleCase(phrases.join(", ") || labelText || description);
}
