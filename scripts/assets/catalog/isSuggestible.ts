import type { FoodCategory } from "@/domain/foodCategories";
import type { CatalogFood } from "./catalogFood";

/** A smaller serving is a garnish, and a larger one is a restaurant meal. */
const SERVING_KCAL = { min: 8, max: 550 };
const MAX_NAME_LENGTH = 40;
const MIN_PRODUCT_PROTEIN_GRAMS = 10;

const EXCLUDED_CATEGORIES: FoodCategory[] = [
  "alcohol",
  "babyFood",
  "candy",
  "condiment",
  "cookie",
  "dessert",
  "oil",
];

const UNPREPARED = /\b(raw|dry|uncooked|dough|flour|powder|isolate)\b/i;
const EATEN_RAW = /^(carrot|broccoli|cauliflower|snap peas), raw$/i;

/** Staples that go into or onto another food, or that few people have at hand. */
const EXCLUDED_STAPLES = [
  /^Egg( white| yolk)?$/,
  /^(Buttermilk|Cream cheese|Parmesan|Ricotta|Anchovies|Pepperoni|Chicken broth)\b/,
  /^(Lemon|Lime|Arugula|Lettuce|Jalapeño|Green onion|Onion|Seaweed|Daikon|Bell pepper, green)\b/,
  /^(Burger bun|Tortilla,|Pumpkin, canned|Tomatoes, canned|Coconut, dried)/,
  /^(Chia seeds|Flaxseed|Sesame seeds|Hemp seeds|Pine nuts|Tahini)$/,
  /^(Duck|Lobster|Iced tea|Sauerkraut)\b/,
];

/** The score favors large, fatty servings, so these would head the list on most days. */
const FAST_FOOD =
  /^(Fried chicken|Chicken (nuggets|tenders)|Pork ribs|Hot dog)\b|(cheeseburger|(sandwich|Cod|Calamari), fried)$/i;

/** The drinks that count as food. Soft drinks do not. */
const NOURISHING_DRINK = /\b(juice|smoothie)$/;

/**
 * The everyday dishes among the other generic foods. Most generic names are obscure, vague or
 * awkward ("Goat", "Sandwich", "White, grilled"), so only these forms are accepted.
 */
const EVERYDAY_DISHES = [
  /^(Cod|Salmon|Trout|Tilapia|Haddock|Mackerel|Catfish|Shrimp), (grilled|steamed)$/,
  /^(Beef|Fish|Lentil|Vegetable) curry( with rice)?$/,
  /^Egg (burrito|sandwich on (bagel|English muffin))(, with (ham|bacon))?$/,
  /^(Ham|Roast beef|Club|Tuna salad|Chicken salad|Turkey and ham) sandwich on wheat$/,
  /^(Ham|Turkey) sandwich wrap$/,
  /^Chili(, vegetarian| with (meat|chicken) and beans)$/,
  /^Ramen bowl with (beef|chicken|fish)$/,
  /^(Black|Kidney|Pinto) beans and (brown|white) rice$/,
  /^(Barley|Pumpkin|Tortilla|French onion|Hot and sour|Minestrone|Split pea) soup$/,
  /^(Beef and broccoli|Pepper steak|Shrimp cocktail|Black bean salad|Veggie burger, on bun)$/,
];

const PRODUCT_CATEGORIES: FoodCategory[] = ["milk", "cheese", "supplement"];

function isOrdinary({ tier, category, name }: CatalogFood, servingProtein: number): boolean {
  if (tier === "staple") {
    if (category === "drink") return NOURISHING_DRINK.test(name);
    return ![...EXCLUDED_STAPLES, FAST_FOOD].some((pattern) => pattern.test(name));
  }
  if (tier === "generic") return EVERYDAY_DISHES.some((pattern) => pattern.test(name));
  // Well-known yogurts, shakes and bars are the protein that needs no cooking.
  return (
    tier === "popular" &&
    PRODUCT_CATEGORIES.includes(category) &&
    servingProtein >= MIN_PRODUCT_PROTEIN_GRAMS
  );
}

/** Whether suggestions may propose `food`: it is ordinary, ready to eat and has a real serving. */
export function isSuggestible(food: CatalogFood): boolean {
  const { name, category, portions, referenceNutrients } = food;
  const servingFactor = (portions[0]?.baseAmount ?? 0) / 100;
  const servingKcal = referenceNutrients.kcal * servingFactor;
  return (
    !food.isBarcodeOnly &&
    !EXCLUDED_CATEGORIES.includes(category) &&
    name.length <= MAX_NAME_LENGTH &&
    servingKcal >= SERVING_KCAL.min &&
    servingKcal <= SERVING_KCAL.max &&
    isOrdinary(food, (referenceNutrients.protein ?? 0) * servingFactor) &&
    (!UNPREPARED.test(name) || EATEN_RAW.test(name))
  );
}
