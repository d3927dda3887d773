import { capitalizeText, convertCapitalizedWords } from "../text/letterCase";
import { cleanPunctuation, rewriteText, type Rewrite } from "../text/rewriteText";

/** Manufacturers and restaurants, which SR descriptions name in capitals. */
const BRANDS = `Abbott Nutrition, Applebee's, Archway, Austin, Breyers, Burger King, Campbell's,
  Carrabba's Italian Grill, Chick-fil-A, Chobani, Cracker Barrel, Dannon, Denny's, DiGiorno,
  Domino's, Gardenburger, General Mills, Gerber, Glutino, Hormel, Jimmy Dean, Kashi, Keebler,
  Kellogg's, KFC, Kraft, Lean Pockets, Little Caesars, Loma Linda, Malt-O-Meal, McDonald's,
  Mead Johnson, MorningStar Farms, Mother's, Murray, Nabisco, Nestle, Ocean Spray, Olive Garden,
  On the Border, Oscar Mayer, Pace, Papa John's, Pepperidge Farm, Pillsbury, Pizza Hut, Popeyes,
  Post, Prego, Quaker, Ralston, Silk, Subway, Sunshine, Swanson, T.G.I. Friday's, Taco Bell, Udi's,
  Van's, Vitasoy USA, Wendy's, Worthington`.split(/,\s+/);

const BRAND_PATTERNS = BRANDS.map((brand) => {
  const source = brand.replaceAll(".", "\\.").replace(/'s$/, "(?:'?s)?");
  return { brand, pattern: new RegExp(`(?<=^|, )${source}(?=,| |$)`, "gi") };
});

const SURVEY_CODES: Rewrite[] = [
  [/, NS as to [^,]*/g, ""],
  [/ NS as to [^,]*/g, ""],
  [/(, other)?,? (or )?\(?NFS\)?/g, ""],
  [/skin \/ coating/, "skin"],
  [/(?<!lean|lean meat) \/ /g, " or "],
  [/,? (and\/or|from) (other sources|precooked)/, ""],
];

const MISSPELLINGS: Rewrite[] = [
  [/Bluberries/, "Blueberries"],
  [/carrorts/, "carrots"],
  [/Chesnut/, "chestnut"],
  [/grandules/, "gandules"],
  [/Pannetone/, "Panettone"],
  [/reconsitituted/, "reconstituted"],
  [/Turrnip/, "Turnip"],
];

const BOILERPLATE: Rewrite[] = [
  ...MISSPELLINGS,
  [/ ?\((includes?|may contain|may have been|formerly) [^)]*\)/gi, ""],
  [/MARS SNACKFOOD US,|USDA Commodity,?|THE COCA-COLA COMPANY,/gi, ""],
  [/, broilers? or fryers?/i, ""],
  [/, (all grades|all classes|mixed species|all (commercial )?varieties|all areas)\b/gi, ""],
  [/, (year round average|variety meats and by-products|retail parts|composite(?=,))/g, ""],
  [/^Oranges, raw, with peel/, "Oranges, raw, unpeeled"],
  [/^Yardlong beans, mature seeds/, "Yardlong bean seeds"],
  [/mature seeds, raw/, "dry"],
  [/USDA (?=choice|select)/, ""],
  [/, (imported|domestic|fluid|mature seeds|commercially prepared|commercial)(?=,|$)/g, ""],
  [/^(Pork|Lamb, Australian|Lamb, New Zealand), (fresh|frozen)(?=,)/, "$1"],
  [/composite of trimmed (retail )?cuts( \([^)]*\))?/, "mixed cuts"],
  [/,? separable lean and fat/, ""],
  [/separable lean only/, "lean only"],
  [/separable fat/, "fat only"],
  [/,? trimmed to 1\/8" ?(fat)?/, ""],
  [/trimmed to 0" ?(fat)?/, "fully trimmed"],
  [/trimmed to 1\/4" ?(fat)?/, "lightly trimmed"],
  [/(\d+%) lean( meat)? ?\/ ?\d+% fat/, "$1 lean"],
  [/(\d+%) lean, \d+% fat/, "$1 lean"],
  [/(skin|peel) not eaten/, "no $1"],
  [/(skin|peel|fat) eaten/, "with $1"],
  [/(fat not|lean only) eaten/, "lean only"],
  [/,? including carrots, broccoli,? and\/or dark-green leafy/, " (with carrots or greens)"],
  [/,? excluding carrots, broc+or?li,? and(\/or)? dark-green leafy/, " (no carrots or greens)"],
  [/(garden salad[^,]*), .*other vegetables/, "$1"],
  [/and\/or/g, "or"],
  [/, single brand/, ""],
  [/;/g, ","],
  [/meat and skin/, "with skin"],
  [/meat only/, "no skin"],
  [/cooked, (dry|moist) heat/, "cooked with $1 heat"],
  [/cooked with dry heat/, "cooked"],
  [/cooked, (?=(pan-|fast |slow |stir-)?(\w+(?<!drain|unenrich|enrich|mash)ed)\b)/, ""],
  [/boiled,? drained/, "boiled"],
  [/(?<=(boiled|cooked|baked|microwaved|mashed)),? without salt/, ""],
  [/solids and liquids?/, "with liquid"],
  [/drained solids/, "drained"],
  [/prepared[ -]from[ -]recipe|home-prepared|home recipe(?=,|$)/, "homemade"],
  [/equal volume (of )?/, ""],
  [/diluted with 3 volumes? (of )?water/, "diluted"],
  [/,? without added (ascorbic acid|vitamin A and vitamin D)/, ""],
  [/ascorbic acid/, "vitamin C"],
  [/vitamin A and (vitamin )?D/, "vitamins A and D"],
  [/, salad or cooking/, ""],
  [/ready-to-(serve|drink|heat|feed)/g, "ready to $1"],
];

const CLASS_PREFIXES: Rewrite[] = [
  [/^(Beverages?|Alcoholic beverages?|Snacks?|Spices|Nuts|Seeds|Game meat|Melons), /i, ""],
  [
    /^(Fish|Mollusks|Crustaceans|Leavening agents|Desserts|Cereals), (?!(\w+ed|raw|white|stick)\b)/,
    "",
  ],
  [/^Frozen novelties, (ice cream type, )?(?=.*(ice cream|ice type|juice|pop))/i, ""],
  [/^Frozen novelties/, "Frozen treat"],
  [/^Cereals ready-to-eat, (?=.*cereal)/i, ""],
  [/^Cereals ready-to-eat, ([^,]+)/, "$1 cereal"],
  [/^Distilled, all/, "Liquor"],
  [/^Distilled, /, ""],
  [/^Carbonated( beverage)?,/i, "Soda,"],
  [/^Candies, (?=[A-Z]{2}|M&M|.*\bcand(y|ies))/, ""],
  [/^Candies/, "Candy"],
  [/^Babyfood/, "Baby food"],
  [/^(Ice cream|Pudding|Syrup|Topping|Frozen yogurt|Gelatin dessert)s,/, "$1,"],
  [/^Fast foods?, (.*)/i, "$1, fast food"],
  [/^Restaurant, (Chinese|Italian|Mexican|Latino|family style), (.*)/, "$2, $1 restaurant"],
  [/^(Beef|Pork|Lamb|Turkey|Chicken|Veal), ground\b(?=,|$)/, "Ground $1"],
  [/^(Chicken|Turkey), (breast|thigh|wing|drumstick|leg|liver)\b/, "$1 $2"],
];

const INVERTED_NAME =
  /^(Cheese|Oil|Soup|Sauce|Gravy|Bread|Pie|Cake|Cookies?|Crackers|Muffins?|Beans|Mushrooms|Vinegar|Syrup|Pudding|Salad dressing), ([\w' -]+)(?=,|$)/;
/** Phrases that describe a food's state, and so cannot precede its name. */
const QUALIFIER =
  /\b(with|without|from|for|or|made|prepared|raw|cooked|canned|frozen|dry|dried|fresh|mix|type|style|other|regular|plain|process|industrial|fat|free|reduced|low|stick|crumbs|paneer)\b/i;

/** `Cheese, cheddar` → `cheddar cheese`. */
function uninvertName(name: string): string {
  return name.replace(INVERTED_NAME, (match, head: string, variety: string) => {
    if (QUALIFIER.test(variety)) return match;
    const noun = head.toLowerCase().replace("salad ", "");
    return variety.toLowerCase().includes(noun.replace(/s$/, "")) ? variety : `${variety} ${noun}`;
  });
}

function extractBrand(description: string): { text: string; brand: string | null } {
  const found = BRAND_PATTERNS.find(({ pattern }) =>
    /^[A-Z]/.test(description.match(pattern)?.[0] ?? ""),
  );
  if (!found) return { text: description, brand: null };
  return { text: cleanPunctuation(description.replace(found.pattern, "")), brand: found.brand };
}

/** Removes the survey's codes for "not specified" from a name, synonym or portion. */
export function removeSurveyCodes(text: string): string {
  return cleanPunctuation(rewriteText(text, SURVEY_CODES));
}

/** Turns the description of an SR or survey food into the name and brand that users see. */
export function cleanGenericName(description: string): { name: string; brand: string | null } {
  const { text, brand } = extractBrand(removeSurveyCodes(description));
  const shortText = cleanPunctuation(rewriteText(text, BOILERPLATE));
  const name = uninvertName(rewriteText(shortText, CLASS_PREFIXES)).replace(
    /^Ground \w+/,
    (phrase) => phrase.toLowerCase(),
  );
  return { name: capitalizeText(convertCapitalizedWords(name)) || description, brand };
}
