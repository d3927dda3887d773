import type { FoodCategory } from "@/domain/foodCategories";
import { roundHalfUp } from "@/domain/numbers";
import { scaleNutrients, type Nutrients } from "@/domain/nutrients";
import type { StapleFood } from "@data/stapleFood";
import type { CatalogFood, CatalogTier } from "../catalog/catalogFood";
import { appendToGroup, groupByKey } from "../groups";
import { getNameKey, hasSameWordOrder } from "../text/nameKey";
import type { GenericRecord } from "../usda/genericRecord";
import { getGenericCategory } from "./genericCategory";
import { cleanGenericName, removeSurveyCodes } from "./genericName";
import { findDensity, listPortions, parsePortions } from "./genericPortions";
import { estimateServing } from "./servingEstimate";

type CompleteRecord = GenericRecord & { nutrients: Nutrients };

const SR_NATIVE_FOODS_GROUP = 3500;
const OBSCURE_DESCRIPTION =
  /\b(imported|industrial|USDA Commodity|school|separable fat|(external|seam|subcutaneous|intermuscular) fat|carcass|composite of|mechanically|choice|select|prime(?! rib)|added solution|unenriched|as ingredient|for use (on|with)|lungs?|spleen|pancreas|brains?|thymus|giblets|capons|stewing|skin only)\b|(boiled|drained|cooked), with salt|, skin$/i;

/** SR writes trademarks in capitals. */
const TRADEMARK = /\b(?!USDA)[A-Z]{4}|\bV8\b/;

const DRINK_CATEGORIES: FoodCategory[] = ["alcohol", "coffee", "drink", "milk", "supplement"];
const SOLID_DESCRIPTION =
  /yogurt|sour (cream|dressing)|(?<!with |and )whipped|topping|condensed|\b(bar|dry|dried|powder(ed)?|mix|(?<!from )concentrate)\b/i;
const PREPARED_DESCRIPTION = /(?<!not )\b(prepared with|reconstituted|diluted|made with)\b/;
/** Per 100 g. Above it, only liquor is a drink: the rest are powders that USDA does not call so. */
const MAX_DRINK_KCAL = 250;
/** Foods whose energy differs by a larger factor are different, whatever their words. */
const MAX_DUPLICATE_KCAL_RATIO = 1.2;

function isDrink({ description, nutrients }: CompleteRecord, category: FoodCategory): boolean {
  if (!DRINK_CATEGORIES.includes(category)) return false;
  if (category !== "alcohol" && nutrients.kcal > MAX_DRINK_KCAL) return false;
  return PREPARED_DESCRIPTION.test(description) || !SOLID_DESCRIPTION.test(description);
}

/** The fields that depend on the base unit, which is ml if there is a `density` in g per ml. */
function convertToBaseUnit(
  nutrients: Nutrients,
  portions: StapleFood["portions"],
  density: number | null,
): Pick<CatalogFood, "baseUnit" | "referenceNutrients" | "portions"> {
  return {
    baseUnit: density ? "ml" : "g",
    referenceNutrients: scaleNutrients(nutrients, density ?? 1),
    portions: portions.map(([label, grams]) => ({
      label,
      baseAmount: Math.max(0.1, roundHalfUp(grams / (density ?? 1), 1)),
    })),
  };
}

function getTier(record: GenericRecord, category: FoodCategory, brand: string | null): CatalogTier {
  const isNativeFood = record.dataset === "sr" && record.groupCode === SR_NATIVE_FOODS_GROUP;
  if (category === "babyFood" || isNativeFood) return "obscure";
  if (brand || TRADEMARK.test(record.description)) return "branded";
  return OBSCURE_DESCRIPTION.test(record.description) ? "obscure" : "generic";
}

/** Common foods have short names, and USDA weighed more portions of them. */
function estimatePopularity(record: GenericRecord, name: string): number {
  const qualifierCount = name.split(",").length - 1;
  const surveyBonus = record.dataset === "survey" ? 10 : 0;
  const portionBonus = 2 * Math.min(record.portions.length, 6);
  return Math.max(0, 150 + surveyBonus + portionBonus - name.length - 5 * qualifierCount);
}

function listAliases({ synonyms, description }: GenericRecord): string[] {
  const [, removedClass = ""] = /^(Fish|Nuts|Seeds|Cereals),/.exec(description) ?? [];
  return [removedClass, ...synonyms.map((synonym) => removeSurveyCodes(`, ${synonym}`))].filter(
    (alias) => alias !== "" && !/commodity|URMIS|\d{3}|^(any|all) /i.test(alias),
  );
}

function createGenericFood(record: CompleteRecord): CatalogFood {
  const { name, brand } = cleanGenericName(record.description);
  const category = getGenericCategory(record);
  const portions = parsePortions(record.portions);
  const labeledPortions = listPortions(portions, estimateServing(record, category, portions));
  const density = isDrink(record, category) ? findDensity(portions) : null;
  return {
    id: record.id,
    fdcId: record.fdcId,
    name,
    brand,
    category,
    ...convertToBaseUnit(record.nutrients, labeledPortions, density),
    tier: getTier(record, category, brand),
    popularity: estimatePopularity(record, name),
    aliases: listAliases(record),
    gtins: [],
    isBarcodeOnly: false,
  };
}

function createStapleFood(staple: StapleFood, record: CompleteRecord): CatalogFood {
  const { portions, density = null, ...fields } = staple;
  return {
    ...createGenericFood(record),
    ...fields,
    ...convertToBaseUnit(record.nutrients, portions, density),
    brand: null,
    tier: "staple",
  };
}

/** For two foods with one name key, which `Milk chocolate` and `Chocolate milk` also have. */
function isSameFood(first: CatalogFood, second: CatalogFood): boolean {
  const energies = [first, second].map((food) => food.referenceNutrients.kcal);
  return (
    hasSameWordOrder(first.name, second.name) ||
    Math.max(...energies) <= MAX_DUPLICATE_KCAL_RATIO * Math.min(...energies)
  );
}

function hasEnergy(record: GenericRecord): record is CompleteRecord {
  return record.nutrients.kcal !== null;
}

/**
 * Cleans `records` and applies `staples`, which are ordered most eaten first. Of foods with one
 * name, search lists the staple, else the first in `records`.
 */
export function createGenericFoods(records: GenericRecord[], staples: StapleFood[]): CatalogFood[] {
  const recordsById = new Map(records.filter(hasEnergy).map((record) => [record.id, record]));
  const foods = staples.map((staple, index) => {
    const record = recordsById.get(staple.id);
    if (!record) throw new Error(`The staple "${staple.name}" has the unknown id ${staple.id}.`);
    return { ...createStapleFood(staple, record), popularity: staples.length - index };
  });

  const stapleIds = new Set(staples.map(({ id }) => id));
  const foodsByNameKey = groupByKey(foods, getNameKey);
  for (const record of recordsById.values()) {
    if (stapleIds.has(record.id)) continue;
    const food = createGenericFood(record);
    const similarFoods = foodsByNameKey.get(getNameKey(food)) ?? [];
    const isDuplicate = similarFoods.some((similarFood) => isSameFood(food, similarFood));
    appendToGroup(foodsByNameKey, getNameKey(food), food);
    if (isDuplicate && record.dataset === "survey") continue;
    // An SR duplicate keeps its id, which a template or an entry may hold.
    foods.push({ ...food, isBarcodeOnly: isDuplicate });
  }
  return foods;
}
