import type { FoodCategory } from "@/domain/foodCategories";
import { chooseCategory, type CategoryChoices } from "../text/nameCategory";
import type { GenericRecord } from "../usda/genericRecord";

const PREPARED_FOODS: CategoryChoices = [
  "dish",
  "burger",
  "pizza",
  "pasta",
  "soup",
  "poultry",
  "fish",
  "bread",
  "iceCream",
  "dessert",
  "cookie",
  "vegetable",
];

/** Each entry holds from its group code up to the next entry's. */
type GroupRanges = [firstCode: number, choices: CategoryChoices][];

const SR_GROUPS: GroupRanges = [
  [100, ["milk", "cheese", "egg", "oil", "iceCream", "supplement"]],
  [200, ["condiment"]],
  [300, ["babyFood"]],
  [400, ["oil", "condiment"]],
  [500, ["poultry"]],
  [600, ["soup", "condiment"]],
  [700, ["sausage"]],
  [800, ["cereal"]],
  [900, ["fruit", "drink"]],
  [1000, ["meat", "sausage"]],
  [1100, ["vegetable", "drink", "condiment"]],
  [1200, ["nut"]],
  [1300, ["meat"]],
  [1400, ["drink", "coffee", "supplement", "milk"]],
  [1500, ["fish"]],
  [1600, ["legume", "nut", "milk", "condiment"]],
  [1700, ["meat"]],
  [1800, ["bread", "cookie", "dessert", "snack", "condiment"]],
  [1900, ["dessert", "candy", "iceCream", "condiment"]],
  [2000, ["grain", "rice", "pasta"]],
  [2100, PREPARED_FOODS],
  [2500, ["snack", "supplement"]],
  [3500, ["other"]],
  [3600, PREPARED_FOODS],
];

const SURVEY_GROUPS: GroupRanges = [
  [1000, ["milk"]],
  [1600, ["cheese"]],
  [1800, ["milk"]],
  [2000, ["meat"]],
  [2200, ["poultry"]],
  [2400, ["fish"]],
  [2500, ["egg"]],
  [2600, ["sausage"]],
  [2802, ["legume"]],
  [2804, ["nut"]],
  [2806, ["legume"]],
  [3000, ["dish"]],
  [3202, ["rice"]],
  [3204, ["pasta"]],
  [3208, ["dish"]],
  [3600, ["pizza"]],
  [3700, ["burger"]],
  [3800, ["soup"]],
  [4002, ["rice"]],
  [4004, ["grain", "pasta"]],
  [4200, ["bread"]],
  [4600, ["cereal"]],
  [5000, ["snack"]],
  [5404, ["supplement"]],
  [5502, ["dessert"]],
  [5504, ["cookie"]],
  [5506, ["dessert"]],
  [5700, ["candy"]],
  [5802, ["iceCream"]],
  [5804, ["dessert", "iceCream"]],
  [6000, ["fruit"]],
  [6400, ["vegetable"]],
  [7000, ["drink"]],
  [7208, ["supplement"]],
  [7220, ["drink"]],
  [7300, ["coffee"]],
  [7500, ["alcohol"]],
  [7700, ["drink"]],
  [8000, ["oil"]],
  [8006, ["milk", "cheese"]],
  [8010, ["condiment", "oil"]],
  [8400, ["condiment"]],
  [9000, ["babyFood"]],
  [9800, ["supplement"]],
  [9999, ["other"]],
];

export function getGenericCategory({
  dataset,
  groupCode,
  description,
}: GenericRecord): FoodCategory {
  if (/^Alcoholic beverage/i.test(description)) return "alcohol";
  if (/^Fruit\b|(juice|water) pack/.test(description) && groupCode === 900) return "fruit";
  const ranges = dataset === "sr" ? SR_GROUPS : SURVEY_GROUPS;
  const [, choices] = ranges.findLast(([firstCode]) => firstCode <= groupCode) ?? [];
  return chooseCategory(description.replace(/^Beverages, /, ""), choices ?? ["other"]);
}
