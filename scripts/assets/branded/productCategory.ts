import type { FoodCategory } from "@/domain/foodCategories";
import { memoize } from "../memoize";
import { chooseCategory, type CategoryChoices } from "../text/nameCategory";
import { findRuleValue } from "../text/rewriteText";

/** Patterns for USDA's `branded_food_category`. The first match applies. */
const CATEGORY_RULES: [RegExp, CategoryChoices][] = [
  [/baby|infant/i, ["babyFood"]],
  [/non alcoholic/i, ["drink", "coffee", "milk", "supplement"]],
  [/alcohol/i, ["drink", "alcohol"]],
  [/supplement|weight control|health care/i, ["supplement"]],
  [/protein/i, ["drink", "supplement"]],
  [/bars|processed cereal/i, ["snack", "supplement", "cereal"]],
  [/popcorn/i, ["nut", "snack", "candy", "fruit"]],
  [/wholesome/i, ["fruit", "snack", "nut", "vegetable", "candy"]],
  [/frozen desserts/i, ["iceCream", "dessert"]],
  [/sushi/i, ["dish"]],
  [/dessert sauces|gelatin|pudding/i, ["dessert", "iceCream", "condiment"]],
  [/sauce|dip|dressing|pickle|season|spice|condiment|gravy|syrup|honey|jam|sugar/i, ["condiment"]],
  [/baking (dec|add)|sweet spreads/i, ["condiment", "candy"]],
  [/ice.cream/i, ["iceCream"]],
  [/candy|chocolate|confection|gum/i, ["candy"]],
  [/cake(?<!pancake)|sweet bakery|pastr/i, ["dessert", "cookie", "bread"]],
  [/cookies/i, ["cookie", "snack"]],
  [/chips|snack|cracker/i, ["snack", "cookie", "nut"]],
  [/sandwich|burittos/i, ["burger", "dish"]],
  [/soup|stew/i, ["soup"]],
  [/^pizza$/i, ["pizza"]],
  [/pasta|noodle/i, ["pasta"]],
  [/rice/i, ["rice"]],
  [
    /dinner|entree|meal(s|$)(?<!corn meal)|appetizer|sides|deli|cooked/i,
    [
      "dish",
      "pizza",
      "pasta",
      "rice",
      "soup",
      "burger",
      "poultry",
      "meat",
      "fish",
      "vegetable",
      "bread",
    ],
  ],
  [/bread|bakery|dough|pancake|stuffing/i, ["bread", "dessert", "cookie"]],
  [/cereal/i, ["cereal"]],
  [/grain|flour/i, ["grain", "nut"]],
  [/cheese/i, ["cheese"]],
  [/milk|yogh?urt|cream/i, ["milk"]],
  [/coffee|\btea\b/i, ["coffee"]],
  [/drink|soda|water|nectar/i, ["drink", "coffee", "supplement", "milk"]],
  [/\bnuts?\b/i, ["nut"]],
  [/oils|butter/i, ["oil"]],
  [/egg/i, ["egg"]],
  [/fish|seafood|tuna/i, ["fish"]],
  [/vegetarian|beans|lentil/i, ["legume"]],
  [/sausage|salami|bacon/i, ["sausage"]],
  [/chicken/i, ["poultry"]],
  [/meat|patties/i, ["meat", "poultry", "sausage", "legume"]],
  [/fruit.*vegetable/i, ["vegetable", "fruit"]],
  [/fruit/i, ["fruit", "drink"]],
  [/vegetable|tomato|potato/i, ["vegetable", "legume"]],
];

const findChoices = memoize((sourceCategory) => findRuleValue(sourceCategory, CATEGORY_RULES));

export function getProductCategory(sourceCategory: string, name: string): FoodCategory {
  if (/\bprotein (bar|shake|powder)/i.test(name)) return "supplement";
  return chooseCategory(name, findChoices(sourceCategory) ?? ["other"]);
}
