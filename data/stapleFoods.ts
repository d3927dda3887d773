import type { StapleFood } from "./stapleFood";
import { MOST_EATEN_FOODS } from "./stapleFoods/mostEatenFoods";

/** In search rank order: of two staples that match a query equally, the lower index wins. */
export const STAPLE_FOODS: StapleFood[] = [...MOST_EATEN_FOODS];
