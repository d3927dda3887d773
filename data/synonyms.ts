/**
 * A typed phrase, and the phrases that USDA or US labels use for it. Search tries the typed words
 * too. Phrases are in the form of `normalizeText`, and a typed phrase also matches its plural.
 */
// prettier-ignore
export const SYNONYMS: Record<string, string[]> = {
  // British, Australian and Indian English
  "aubergine": ["eggplant"], "brinjal": ["eggplant"], "courgette": ["zucchini"],
  "rocket": ["arugula"], "beetroot": ["beet"], "swede": ["rutabaga"], "capsicum": ["bell pepper"],
  "coriander": ["cilantro"], "spring onion": ["green onion", "scallion"], "mangetout": ["snow pea"],
  "sweetcorn": ["corn"], "broad bean": ["fava bean"], "butter bean": ["lima bean"],
  "haricot": ["navy"], "runner bean": ["green bean"], "pak choi": ["bok choy"],
  "kumara": ["sweet potato"], "spud": ["potato"], "jacket potato": ["baked potato"],
  "mash": ["mashed potato"], "gherkin": ["pickle"], "sultana": ["golden raisin"],
  "satsuma": ["tangerine"], "rockmelon": ["cantaloupe"], "prawn": ["shrimp"],
  "mince": ["ground"], "minced": ["ground"], "gammon": ["ham"], "banger": ["sausage"],
  "back bacon": ["canadian bacon"], "black pudding": ["blood sausage"], "fish finger": ["fish stick"],
  "crisp": ["chip"], "biscuit": ["cookie"], "sweets": ["candy"], "candy floss": ["cotton candy"],
  "ice lolly": ["popsicle", "ice pop"], "porridge": ["oatmeal"], "wholemeal": ["whole wheat"],
  "plain flour": ["all purpose flour"], "self raising": ["self rising"], "cornflour": ["cornstarch"],
  "caster sugar": ["granulated sugar"], "icing sugar": ["powdered sugar"], "treacle": ["molasses"],
  "double cream": ["heavy cream"], "single cream": ["light cream"], "soured cream": ["sour cream"],
  "semi skimmed": ["2"], "skimmed": ["skim", "nonfat"], "full fat": ["whole milk", "whole"],
  "natural yogurt": ["plain yogurt"], "tinned": ["canned"], "rapeseed": ["canola"],
  "linseed": ["flaxseed"], "groundnut": ["peanut"], "soya": ["soy"], "bap": ["roll"],
  "muesli bar": ["granola bar"], "sarnie": ["sandwich"], "toastie": ["grilled sandwich"], "fizzy drink": ["soda", "soft drink"],
  "fizzy water": ["sparkling water"], "lager": ["beer"], "chana": ["chickpea"],
  "chapati": ["roti"], "dhal": ["dal"], "daal": ["dal"], "dahl": ["dal"],

  // Spellings
  "yoghurt": ["yogurt"], "yogourt": ["yogurt"], "omelette": ["omelet"], "donut": ["doughnut"],
  "doughnut": ["donut"], "chilli": ["chili"], "chile": ["chili"], "lasagne": ["lasagna"],
  "pitta": ["pita"], "houmous": ["hummus"], "humous": ["hummus"], "whisky": ["whiskey"],
  "fibre": ["fiber"], "flavour": ["flavor"], "flavoured": ["flavored"], "savoury": ["savory"],
  "liquorice": ["licorice"], "filo": ["phyllo"], "kebab": ["kabob"], "catsup": ["ketchup"],
  "filet": ["fillet"], "fillet": ["filet"], "lite": ["light"], "bbq": ["barbecue"],
  "barbeque": ["barbecue"], "barbecue": ["bbq"], "expresso": ["espresso"],

  // Abbreviations
  "pb": ["peanut butter"], "pbj": ["peanut butter jelly sandwich"],
  "pb j": ["peanut butter jelly sandwich"], "oj": ["orange juice"], "evoo": ["olive oil"],
  "mayo": ["mayonnaise"], "guac": ["guacamole"], "choc": ["chocolate"], "veggie": ["vegetable"],
  "veg": ["vegetable"], "mac cheese": ["macaroni cheese"], "decaf": ["decaffeinated"],
  "parm": ["parmesan"], "sub": ["submarine"], "blt": ["bacon lettuce tomato sandwich"],
  "froyo": ["frozen yogurt"], "gf": ["gluten free"], "ww": ["whole wheat"], "dr": ["doctor"],
  "doctor": ["dr"], "mtn": ["mountain"], "mountain dew": ["mtn dew"], "mms": ["m ms"],
  "m m": ["m ms"], "mnm": ["m ms"], "1000 island": ["thousand island"], "seven up": ["7up", "7 up"],

  // Brands typed as one word
  "kitkat": ["kit kat"], "redbull": ["red bull"], "poptart": ["pop tart"], "cheezit": ["cheez it"],
  "cocacola": ["coca cola"], "drpepper": ["dr pepper"], "halotop": ["halo top"],
  "milkyway": ["milky way"], "bigmac": ["big mac"], "coffeemate": ["coffee mate"],

  // Other names
  "coke": ["coca cola", "cola"], "soda": ["soft drink"], "pop": ["soft drink"],
  "garbanzo": ["chickpea"], "garbanzo bean": ["chickpea"], "scallion": ["green onion"],
  "string bean": ["green bean"], "green bean": ["snap bean"], "bell pepper": ["sweet pepper"],
  "burger": ["hamburger"], "hot dog": ["frankfurter"], "jam": ["jelly"], "jelly": ["jam"],
  "vitamin d": ["whole"], "cookies cream": ["cookie creme"],
  "blackcurrant": ["black currant"], "tater tot": ["potato tot"],
  "portobello": ["portabella"], "pork rind": ["pork skin"], "gum": ["chewing gum"],
  "broccoli cheddar": ["broccoli cheese"], "broccolini": ["broccoli"], "ny": ["new york"],
  "krispie treat": ["cereal treat"], "crispy treat": ["cereal treat"],
  "shake": ["milkshake"], "calamari": ["squid"], "pepita": ["pumpkin seed"], "jello": ["gelatin"],
  "skim": ["nonfat"], "fat free": ["nonfat"], "no fat": ["nonfat"], "nonfat": ["fat free"], "0": ["nonfat"],
  "lowfat": ["low fat"], "one percent": ["1"], "two percent": ["2"], "zero percent": ["nonfat"],
  "without": ["no"], "sugar free": ["diet", "zero sugar"], "uncooked": ["raw", "dry"], "dried": ["dry"],
  "no sugar": ["zero sugar", "unsweetened", "sugar free"],
  "without sugar": ["zero sugar", "unsweetened", "sugar free"],
  "egg no yolk": ["egg white"], "egg without yolk": ["egg white"],
  "eggs no yolk": ["egg white"], "eggs without yolk": ["egg white"],
  "dry": ["dried", "raw"], "whole grain": ["whole wheat"], "roast": ["roasted"],
};

/**
 * Words that describe a food but may be absent from its name, and what stands in for each.
 * A food that matches only through this table ranks below one that has the typed word.
 */
// prettier-ignore
export const DESCRIPTOR_SUBSTITUTES: Record<string, string[]> = {
  "fresh": [""], "organic": [""], "homemade": [""], "plain": [""], "regular": [""], "ripe": [""],
  "natural": [""], "leftover": [""], "warm": [""], "cold": [""], "hot": [""], "whole": [""],
  "sliced": [""], "chopped": [""], "diced": [""], "shredded": [""], "grated": [""], "cubed": [""],
  "crumbled": [""], "melted": [""], "peeled": [""], "toasted": [""], "frozen": [""], "baby": [""],
  "boneless": [""], "skinless": [""], "lean": [""], "side": [""], "free range": [""],
  "grass fed": [""], "mixed": [""], "unsalted": [""], "salted": [""], "my": [""],
  "fillet": [""], "filet": [""], "red": [""], "green": [""], "yellow": [""],
  "honeycrisp": [""], "pink lady": [""], "yukon gold": [""], "heirloom": [""], "hass": [""],
  "6 inch": [""], "12 inch": [""], "footlong": [""], "cherry tomato": ["tomato"],
  "grilled": ["cooked"], "steamed": ["cooked"], "boiled": ["cooked"], "baked": ["cooked"],
  "roasted": ["cooked"], "roast": ["cooked"], "broiled": ["cooked"], "poached": ["cooked"],
  "sauteed": ["cooked"], "seared": ["cooked"], "pan seared": ["cooked"], "air fried": ["cooked"],
  "air fryer": ["cooked"], "caramelized": ["cooked"], "blackened": ["cooked"],
  "cooked": ["baked", "boiled", "roasted"], "raw": ["dry"],
};

/** Stores and restaurants that USDA has few foods of. A generic food is the last resort for them. */
// prettier-ignore
export const SPARSE_BRANDS = [
  "aldi", "chick fil", "chickfila", "costco", "dunkin", "five guy", "kirkland", "panera",
  "starbucks", "trader joe",
];

/** Dishes that people name after their fillings. */
// prettier-ignore
export const FILLED_DISHES = [
  "sandwich", "sub", "wrap", "burrito", "taco", "quesadilla", "omelet", "omelette", "pizza", "smoothie",
];

/** The class that USDA's name of a filled dish has in place of a filling. */
// prettier-ignore
export const FILLINGS_BY_CLASS: Record<string, string[]> = {
  meat: ["ham", "bacon", "sausage", "chorizo", "pepperoni", "steak"],
  cheese: ["cheddar", "swiss", "feta", "provolone", "mozzarella", "american"],
  fruit: ["apple", "banana", "strawberry", "blueberry", "berry", "mango", "pineapple"],
  vegetable: ["spinach", "mushroom", "onion", "pepper", "broccoli", "kale"],
};
