import type { FoodCategory } from "@/domain/foodCategories";

/** The words that name each category's foods. Of two matches that end together, the longer wins. */
const CATEGORY_NOUNS: Partial<Record<FoodCategory, string>> = {
  alcohol: "beer|ale|lager|wine|vodka|rum|whiske?y|liqueur|margarita|hard (cider|seltzer)",
  bread:
    "bread|bagel|bun|roll|muffin|biscuit|croissant|tortilla|pita|waffle|pancake|toast|flatbread|crust|dough|baguette|naan",
  burger: "(ham|cheese)?burger|sandwich|sub|wrap|slider|panini|big mac|whopper|mcmuffin",
  candy: "candy|candies|chocolate|gummy|gummies|gum|marshmallow|fudge|licorice|jelly bean",
  cereal: "cereal|granola|oatmeal|oat|muesli|grits",
  cheese: "cheese|cheddar|mozzarella|parmesan",
  coffee: "coffee|tea|latte|espresso|cappuccino|cold brew",
  condiment:
    "sauce|gravy|dressing|mayonnaise|dip|salsa|syrup|sugar|sweetener|honey|jam|jelly|preserves|marmalade|molasses|seasoning|vinegar|ketchup|catsup|mustard|relish|pickle|baking (soda|powder)|yeast",
  cookie: "cookie|wafer|brownie|biscotti|shortbread",
  dessert:
    "cake|cheesecake|cupcake|pie|pudding|doughnut|donut|pastry|pastries|danish|gelatin|frosting|mousse|custard|cobbler",
  dish: "burrito|taco|enchilada|quesadilla|nachos|tamale|dumpling|(egg|spring) roll|pot pie|bowl|dinner|entree|(mac|macaroni) (and|&) cheese|(chicken|tuna|egg|pasta|potato) salad",
  drink:
    "juice|drink|beverage|soda|cola|water|lemonade|nectar|smoothie|punch|kombucha|cider|root beer|ginger (ale|beer)",
  egg: "egg|omelet|eggs white",
  fish: "fish|salmon|tuna|shrimp|crab|cod|tilapia|lobster|scallop|clam|oyster|sardine",
  fruit:
    "fruit|apple|applesauce|banana|\\w*berries|peach|pear|mango|pineapple|raisin|date|apricot|cherries",
  grain: "flour|quinoa|barley|cornmeal|couscous",
  iceCream:
    "ice cream( (bar|sandwich|cone|cake))?|gelato|sorbet|sherbet|frozen yogurts?|sundae|frozen novelties",
  legume: "bean|lentil|chickpea|tofu|tempeh|hummus",
  meat: "beef|pork|steak|lamb|veal|rib|meatball|brisket",
  milk: "\\w*milk|yogh?urt|kefir|cream|creamer|shake|eggnog",
  nut: "nut|almond|peanut|cashew|pecan|walnut|pistachio|seed|(peanut|almond|nut) butter|trail mix",
  oil: "oil|butter|margarine|lard|shortening|ghee",
  pasta: "pasta|noodle|spaghetti|macaroni|lasagna|ravioli|tortellini|penne",
  pizza: "pizza( roll)?|calzone",
  poultry: "chicken|turkey|duck|wing",
  rice: "rice|risotto",
  sausage: "sausage|bacon|ham|salami|pepperoni|frank|frankfurter|hot dog|bologna|bratwurst",
  snack: "chip|cracker|pretzel|popcorn|jerky|puff|crisp|(granola|cereal|snack) bar|rice cake",
  soup: "soup|broth|chowder|bisque|stew|ramen|bouillon",
  supplement:
    "protein (bar|shake|powder|drink)|whey|supplement|(energy|nutrition) bar|meal replacement",
  vegetable:
    "vegetable|salad|potato|tomato|broccoli|carrot|spinach|corn|pea|onion|pepper|lettuce|mushroom|fries|coleslaw|green bean",
};

const CATEGORY_PATTERNS = Object.entries(CATEGORY_NOUNS).map(([category, nouns]) => ({
  category: category as FoodCategory,
  pattern: new RegExp(`\\b(?:${nouns})(?:e?s)?\\b`, "gi"),
}));

function findLastNounCategory(phrase: string, candidates?: FoodCategory[]) {
  const matches = CATEGORY_PATTERNS.filter(
    ({ category }) => candidates?.includes(category) ?? true,
  ).flatMap(({ category, pattern }) =>
    [...phrase.matchAll(pattern)].map(({ index, 0: noun }) => ({
      category,
      start: index,
      end: index + noun.length,
    })),
  );
  matches.sort((first, second) => second.end - first.end || first.start - second.start);
  return matches[0]?.category;
}

/**
 * The category among `candidates` (all, if omitted) that the main noun of `name` belongs to: the
 * last known noun of the first phrase that has one. `Chicken soup with rice` is a soup.
 */
function findNameCategory(name: string, candidates?: FoodCategory[]): FoodCategory | undefined {
  for (const phrase of name.split(/,| (?:with|in|on) /i)) {
    const category = findLastNounCategory(phrase, candidates);
    if (category) return category;
  }
  return undefined;
}

/** The default of a source's food group, then the categories that a name may select instead. */
export type CategoryChoices = [FoodCategory, ...FoodCategory[]];

/** With `other` as the only choice, the name may select any category. */
export function chooseCategory(name: string, choices: CategoryChoices): FoodCategory {
  const [defaultCategory] = choices;
  if (defaultCategory === "other") return findNameCategory(name) ?? defaultCategory;
  return choices.length === 1
    ? defaultCategory
    : (findNameCategory(name, choices) ?? defaultCategory);
}
