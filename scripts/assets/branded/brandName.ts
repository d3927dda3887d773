import { countValues } from "../groups";
import { cleanLabelText } from "../text/labelText";
import { convertToTitleCase } from "../text/letterCase";
import { getBrandKey } from "../text/nameKey";
import { cleanPunctuation, rewriteText, type Rewrite } from "../text/rewriteText";

/** Brands that title case spells wrongly. */
const BRAND_SPELLINGS =
  `A&W, BelGioioso, belVita, BodyArmor, CVS, DeLallo, DiGiorno, Harris Teeter, H-E-B, HT Traders,
  IGA, JTM, KIND, Kit Kat, LaCroix, PB2, Malt-O-Meal, MorningStar Farms, RXBAR, SE Grocers, ShopRite, SkinnyPop,
  SunChips, 7UP, TGI Fridays, Walmart, WinCo Foods`.split(/,\s+/);

/** Company names that USDA lists where the package shows a brand. */
const BRANDS_BY_COMPANY = {
  Kellogg: "Kellogg's",
  "Campbell Soup": "Campbell's",
  "Schnuck Markets": "Schnucks",
  "Wegmans Food Markets": "Wegmans",
  "Tops Markets": "Tops",
  "Publix Super Markets": "Publix",
  "Quaker Oats": "Quaker",
  "Nabisco Biscuit": "Nabisco",
  "Kraft Heinz Foods": "Kraft Heinz",
  "Stater Bros. Markets": "Stater Bros.",
  Hershey: "Hershey's",
};

const CANONICAL_BRANDS = new Map([
  ...BRAND_SPELLINGS.map((brand) => [getBrandKey(brand), brand] as const),
  ...Object.entries(BRANDS_BY_COMPANY).map(([name, brand]) => [getBrandKey(name), brand] as const),
]);

const MISSING_BRAND =
  /^(no brand|not a branded|n\/?a$|none$|null$|unbranded|unknown|generic$|gs1\b)/i;
const CORPORATE_SUFFIX =
  /([ ,]+(& |and )?(inc|incorporated|l\.?l\.?c|l\.?l?\.?p|l\.?c|ltda?|limited|co|company|companies|corp|corporation|plc|gmbh|pty|pvt|s\.?a( de c\.?v)?|s\.?p\.?a|s\.?r\.?l|b\.?v|u\.?s\.?a?|sales|stores|holdings?|enterprises|industries|international|north america|brands|group)\.?)+$/i;
const COMPANY_REWRITES: Rewrite[] = [
  [/,? (d\/?b\/?a|a div(ision)?\.? of)\b.*|,? ?\(.*\)/i, ""],
  [/,? (inc|llc|ltd)\b.+/i, ""],
  [/^the (?=.* (co|company|corporation|inc)\.?$)/i, ""],
  [CORPORATE_SUFFIX, ""],
];

/** `THE KROGER CO.` → `Kroger`. Returns null for a placeholder such as `N/A`. */
export function cleanBrand(text: string): string | null {
  if (MISSING_BRAND.test(text)) return null;
  const brand = cleanPunctuation(rewriteText(cleanLabelText(text), COMPANY_REWRITES));
  const key = getBrandKey(brand);
  return key === "" ? null : (CANONICAL_BRANDS.get(key) ?? convertToTitleCase(brand));
}

/** Returns a `cleanBrand` that gives all spellings of a brand the one most common in `texts`. */
export function createBrandCleaner(texts: string[]): (text: string) => string | null {
  const counts = countValues(texts);
  const spellingsByKey = new Map<string, string>();
  const brandsByText = new Map<string, string | null>();
  for (const [text] of [...counts].sort((first, second) => second[1] - first[1])) {
    const brand = cleanBrand(text);
    const key = getBrandKey(brand);
    if (brand && !spellingsByKey.has(key)) spellingsByKey.set(key, brand);
    brandsByText.set(text, spellingsByKey.get(key) ?? null);
  }
  return (text) => brandsByText.get(text) ?? null;
}
