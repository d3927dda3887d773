import { cleanBrand, createBrandCleaner } from "./brandName";
import { getProductCategory } from "./productCategory";
import { cleanProductName } from "./productName";
import { cleanServingLabel, removeMisspelledServings } from "./productServing";

test.each([
  ["BLUEBERRY PROTEIN BAR, BLUEBERRY", "Blueberry Protein Bar"],
  ["BISCOTTI, SALTED CARAMEL", "Biscotti, Salted Caramel"],
  ["ACME, ROASTED ALMONDS", "Roasted Almonds"],
  ["ACME CEREAL", "Acme Cereal"],
  ["MAC &AMP; CHEESE WITH BBQ PORK®", "Mac & Cheese with BBQ Pork"],
  ["Instant Oatmeal 15.1 Ounce 10 Count Paper Packets", "Instant Oatmeal"],
  ["20 G PROTEIN SHAKE", "20g Protein Shake"],
  ["ENRICHED MACARONI PRODUCT, PENNE", "Penne Pasta"],
  ["VITAMIN A & D MILK", "Vitamin A & D Milk"],
  ["O'BRIEN POTATOES W/ ONIONS", "O'Brien Potatoes with Onions"],
  ["12 OZ", "12 Oz"],
])("the name %s becomes %s", (description, expectedName) => {
  expect(cleanProductName(description, "Acme")).toBe(expectedName);
});

test.each([
  ["THE KROGER CO.", "Kroger"],
  ["McCormick & Company, Inc.", "McCormick"],
  ["Johnsonville Sausage, L.L.C.", "Johnsonville Sausage"],
  ["Wal-Mart Stores, Inc.", "Walmart"],
  ["Kellogg Company US", "Kellogg's"],
  ["Rxbar", "RXBAR"],
  ["The Fresh Market", "The Fresh Market"],
  ["N/A", null],
  ["", null],
])("the brand %p becomes %p", (text, expectedBrand) => {
  expect(cleanBrand(text)).toBe(expectedBrand);
});

test("a brand takes its most common spelling", () => {
  expect(createBrandCleaner(["WELCHS", "WELCH'S", "WELCH'S"])("WELCHS")).toBe("Welch's");
});

test.each([
  ["1 ONZ", 28, "1 oz"],
  ["12 OZA", 355, "12 fl oz"],
  ["8 ONZ", 50, "1 serving"],
  ["40 GRM", 40, "1 serving"],
  ["", 40, "1 serving"],
  ["0.25 CUP | ABOUT", 30, "¼ cup"],
  ["1 1/4 Cups (30g)", 30, "1¼ cups"],
  ["1/2 cup / 125 g", 125, "½ cup"],
  ["2 Tbsp. (35 grams)", 35, "2 tbsp"],
  ["15.5 cups", 30, "1 serving"],
  ["0.5 COOKIES", 30, "½ cookie"],
  ["3 PCS", 43, "3 pieces"],
  ["1 oz (28g/about 17 chips)", 28, "17 chips"],
  ["0.2 PIZZA, PER CONTAINER", 130, "⅕ pizza"],
  ["1/12 package", 43, "1 serving (1/12 package)"],
  ["Per Package (113g)", 113, "1 package"],
  ['0.625 "" SLICE', 50, "1 serving"],
])("the serving %p of %d becomes %p", (text, size, expectedLabel) => {
  expect(cleanServingLabel(text, size)).toBe(expectedLabel);
});

test.each([
  ["4 cookles", "1 serving"],
  ["2 churros", "2 churros"],
])("among many labels, the rare label %p of a churro becomes %p", (label, expectedLabel) => {
  const createFood = (text) => ({ name: "Churro", portions: [{ label: text, baseAmount: 30 }] });
  const foods = [createFood(label), ...Array(25_000).fill(createFood("1 cup"))];
  expect(removeMisspelledServings(foods)[0].portions[0].label).toBe(expectedLabel);
});

test.each([
  ["Popcorn, Peanuts, Seeds & Related Snacks", "Roasted Almonds", "nut"],
  ["Popcorn, Peanuts, Seeds & Related Snacks", "Almond Caramel Popcorn", "snack"],
  ["Snack, Energy & Granola Bars", "Blueberry Protein Bar", "supplement"],
  ["Ketchup, Mustard, BBQ & Cheese Sauce", "Cheddar Cheese Sauce", "condiment"],
  ["Frozen Appetizers & Hors D'oeuvres", "Pepperoni Pizza Rolls", "pizza"],
  ["", "Chicken Soup with Rice", "soup"],
  ["", "Mystery", "other"],
])("in %p, %s is %s", (sourceCategory, name, expectedCategory) => {
  expect(getProductCategory(sourceCategory, name)).toBe(expectedCategory);
});
