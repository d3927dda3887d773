import pluralize from "pluralize";
import { FLUID_OUNCE, OUNCE } from "../amount";

export type TypedUnit =
  /** `size` is in g for a mass and in ml for a volume. */
  | { kind: "mass" | "volume"; name: string; size: number }
  /** A portion is used only if the food has it, or one of its `substitutes`. */
  | { kind: "portion"; name: string; substitutes: string[] };

const US_CUP_ML = FLUID_OUNCE.baseAmount * 8;

type MeasureRow = [name: string, size: number, ...aliases: string[]];

const MASSES: MeasureRow[] = [
  ["g", 1, "gram", "gramme", "gr", "gm", "grm"],
  ["kg", 1000, "kilo", "kilogram"],
  ["oz", OUNCE.baseAmount, "ounce"],
  ["lb", OUNCE.baseAmount * 16, "pound"],
];
const VOLUMES: MeasureRow[] = [
  ["ml", 1, "milliliter", "millilitre", "mil"],
  ["cl", 10],
  ["dl", 100],
  ["l", 1000, "liter", "litre"],
  ["fl oz", FLUID_OUNCE.baseAmount, "floz", "fl. oz", "fluid ounce", "fluid oz"],
  ["cup", US_CUP_ML, "c"],
  ["tbsp", US_CUP_ML / 16, "tablespoon", "table spoon", "tbs", "tbl", "spoon", "spoonful"],
  ["tsp", US_CUP_ML / 48, "teaspoon", "tea spoon"],
  ["pint", US_CUP_ML * 2],
  ["quart", US_CUP_ML * 4],
  ["gallon", US_CUP_ML * 16],
];

const PACKAGES = ["package", "packet", "pack", "bag", "pouch", "envelope"];
const CONTAINERS = ["container", "tub", "pot", "carton"];

// prettier-ignore
const PORTIONS: Record<string, string[]> = {
  slice: ["piece", "strip"], piece: ["slice", "square"], pc: ["piece", "slice"],
  strip: ["slice"], rasher: ["slice", "strip"], square: ["piece"], wedge: ["slice"],
  glass: ["cup"], mug: ["cup"], can: [], tin: ["can"], bottle: [], shot: ["jigger"],
  container: CONTAINERS, tub: CONTAINERS, pot: CONTAINERS, carton: CONTAINERS,
  package: PACKAGES, packet: PACKAGES, pack: PACKAGES, bag: PACKAGES, pouch: PACKAGES,
  sachet: PACKAGES, fillet: ["filet"], filet: ["fillet"], stalk: ["stick", "spear"],
  stick: ["stalk"], spear: ["stalk"], serving: [], portion: [], helping: [], order: [],
  scoop: [], bowl: [], plate: [], handful: [], clove: [], bar: [], patty: [], link: [], leaf: [],
  pat: [], knob: ["pat"], pinch: [], dash: [], splash: [], drizzle: [], dollop: [], ear: [],
  head: [], cube: [], sprig: [], bunch: [], box: [], jar: [], block: [], loaf: [], floret: [],
};

function listMeasures(kind: "mass" | "volume", rows: MeasureRow[]): [string, TypedUnit][] {
  return rows.flatMap(([name, size, ...aliases]) =>
    [name, ...aliases].map((alias): [string, TypedUnit] => [alias, { kind, name, size }]),
  );
}

const SINGULAR_UNITS = [
  ...listMeasures("mass", MASSES),
  ...listMeasures("volume", VOLUMES),
  ...Object.entries(PORTIONS).map(([name, substitutes]): [string, TypedUnit] => [
    name,
    { kind: "portion", name, substitutes },
  ]),
];

/** Each lowercase spelling of a unit, singular and plural. */
export const UNITS = new Map([
  ...SINGULAR_UNITS,
  ...SINGULAR_UNITS.map(([alias, unit]): [string, TypedUnit] => [pluralize.plural(alias), unit]),
]);

/** Each spelling of a size, and the word that portion labels use for it. */
// prettier-ignore
export const SIZES = new Map(Object.entries({
  "extra large": "extra large", "extra-large": "extra large", xl: "extra large", jumbo: "jumbo",
  large: "large", lg: "large", big: "large", medium: "medium", med: "medium", small: "small",
  sm: "small", little: "small", thick: "thick", thin: "thin", tall: "small", grande: "medium",
  venti: "large",
}));

function createAlternation(spellings: Iterable<string>): string {
  const longestFirst = [...spellings].sort((first, second) => second.length - first.length);
  return `(?:${longestFirst.join("|").replace(/\./g, "\\.")})(?![a-zÀ-ÿ\\d'’&-])`;
}

/** Regular expression sources, with no capture group. */
export const UNIT_PATTERN = createAlternation(UNITS.keys());
export const SIZE_PATTERN = createAlternation(SIZES.keys());
