import type { StapleFood } from "./stapleFood";
import { DAIRY_AND_EGGS } from "./stapleFoods/dairyAndEggs";
import { DISHES } from "./stapleFoods/dishes";
import { DRINKS } from "./stapleFoods/drinks";
import { FRUIT_AND_VEGETABLES } from "./stapleFoods/fruitAndVegetables";
import { GRAINS_AND_BAKERY } from "./stapleFoods/grainsAndBakery";
import { LEGUMES_AND_NUTS } from "./stapleFoods/legumesAndNuts";
import { MEAT_AND_FISH } from "./stapleFoods/meatAndFish";
import { MOST_EATEN_FOODS } from "./stapleFoods/mostEatenFoods";
import { OILS_AND_CONDIMENTS } from "./stapleFoods/oilsAndCondiments";
import { SNACKS_AND_SWEETS } from "./stapleFoods/snacksAndSweets";

/** In search rank order: of two staples that match a query equally, the lower index wins. */
export const STAPLE_FOODS: StapleFood[] = [
  ...MOST_EATEN_FOODS,
  ...MEAT_AND_FISH,
  ...DAIRY_AND_EGGS,
  ...FRUIT_AND_VEGETABLES,
  ...GRAINS_AND_BAKERY,
  ...LEGUMES_AND_NUTS,
  ...DISHES,
  ...OILS_AND_CONDIMENTS,
  ...DRINKS,
  ...SNACKS_AND_SWEETS,
];
