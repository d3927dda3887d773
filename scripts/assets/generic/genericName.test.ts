import { cleanGenericName } from "./genericName";

test.each([
  [
    "Chicken, broilers or fryers, breast, meat only, cooked, roasted",
    "Chicken breast, no skin, roasted",
  ],
  [
    'Beef, top sirloin, steak, separable lean and fat, trimmed to 1/8" fat, all grades, raw',
    "Beef, top sirloin, steak, raw",
  ],
  [
    'Beef, flank, separable lean only, trimmed to 0" fat, choice, raw',
    "Beef, flank, lean only, fully trimmed, choice, raw",
  ],
  ["Beef, ground, 90% lean meat / 10% fat, raw", "Ground beef, 90% lean, raw"],
  ["Carrots, cooked, boiled, drained, without salt", "Carrots, boiled"],
  ["Cheese, cheddar", "Cheddar cheese"],
  ["Cheese, low fat, cheddar", "Cheese, low fat, cheddar"],
  ["Fish, cod, Atlantic, cooked, dry heat", "Cod, Atlantic, cooked"],
  ["Fast foods, fish sandwich", "Fish sandwich, fast food"],
  ["Fish, fried", "Fish, fried"],
  ["Lentils, mature seeds, raw", "Lentils, dry"],
  ["Milk, NFS", "Milk"],
  ["Yogurt, NS as to type of milk, plain", "Yogurt, plain"],
  ["Chicken, NS as to part, baked, skin / coating not eaten", "Chicken, baked, no skin"],
])("%s becomes %s", (description, name) => {
  expect(cleanGenericName(description)).toEqual({ name, brand: null });
});

test.each([
  ["McDONALD'S, BIG MAC", "Big Mac", "McDonald's"],
  ["Cereals ready-to-eat, KELLOGG, KELLOGG'S RAISIN BRAN", "Raisin Bran cereal", "Kellogg's"],
])("%s becomes %s by %s", (description, name, brand) => {
  expect(cleanGenericName(description)).toEqual({ name, brand });
});
