import { GTIN_ID_PREFIX } from "@/db/catalog/catalogSchema";
import { normalizeBarcode } from "@/domain/barcodes/barcode";
import { MACROS } from "@/domain/nutrients";
import type { PopularProduct } from "@data/popularProduct";
import type { CatalogFood } from "../catalog/catalogFood";
import { getNameKey } from "../text/nameKey";

/** Converts the table, which is ordered best known first. */
export function createPopularFoods(products: PopularProduct[]): CatalogFood[] {
  return products.map(([upc, fdcId, brand, name, category, serving, nutrients], index) => {
    const [gtin] = normalizeBarcode(upc);
    if (!gtin) throw new Error(`The popular product "${name}" has the invalid UPC ${upc}.`);
    const [label, baseAmount, baseUnit] = serving;
    const [kcal, protein, carb, fat, fiber, sugars, saturatedFat, sodium] = nutrients;
    return {
      id: GTIN_ID_PREFIX + gtin,
      fdcId,
      name,
      brand,
      category,
      baseUnit,
      portions: [{ label, baseAmount }],
      referenceNutrients: { kcal, protein, carb, fat, fiber, sugars, saturatedFat, sodium },
      tier: "popular",
      popularity: products.length - index,
      aliases: [],
      gtins: [gtin],
      isBarcodeOnly: false,
    };
  });
}

function hasSameLabelValues(first: CatalogFood, second: CatalogFood): boolean {
  return (
    first.baseUnit === second.baseUnit &&
    first.portions[0]?.baseAmount === second.portions[0]?.baseAmount &&
    ["kcal" as const, ...MACROS].every(
      (key) => first.referenceNutrients[key] === second.referenceNutrients[key],
    )
  );
}

/** The table's name and rank, with the archive's values where the table is out of date. */
function combineFoods(popularFood: CatalogFood, product: CatalogFood): CatalogFood {
  const { baseUnit, portions, referenceNutrients, fdcId } = product;
  return {
    ...popularFood,
    ...(hasSameLabelValues(popularFood, product) ? {} : { baseUnit, portions }),
    referenceNutrients,
    fdcId,
    gtins: [...new Set([...popularFood.gtins, ...product.gtins])],
  };
}

/**
 * Replaces the archive's `products` with the popular foods that have their barcodes, and gives the
 * other packages of those products the same name. `problems` lists where the two sources disagree.
 */
export function applyPopularFoods(products: CatalogFood[], popularFoods: CatalogFood[]) {
  const popularGtins = new Set(popularFoods.flatMap(({ gtins }) => gtins));
  const isPopular = ({ gtins }: CatalogFood) => gtins.some((gtin) => popularGtins.has(gtin));
  const matchedProducts = products.filter(isPopular);

  const problems: string[] = [];
  const popularFoodsByNameKey = new Map<string, CatalogFood>();
  const combinedFoods = popularFoods.map((food) => {
    const product = matchedProducts.find(({ gtins }) => gtins.includes(food.gtins[0] ?? ""));
    if (!product || !hasSameLabelValues(food, product)) {
      const problem = product ? "differs from the archive" : "is not in the archive";
      problems.push(`${food.brand} ${food.name} (${food.gtins[0]}) ${problem}.`);
    }
    if (product) popularFoodsByNameKey.set(getFormulationKey(product), food);
    return product ? combineFoods(food, product) : food;
  });

  const matchedBrands = new Set(matchedProducts.map(({ brand }) => brand));
  const otherFoods = products
    .filter((product) => !isPopular(product))
    .map((product) => {
      if (!matchedBrands.has(product.brand)) return product;
      const { name, brand } = popularFoodsByNameKey.get(getFormulationKey(product)) ?? product;
      return { ...product, name, brand };
    });
  return { foods: [...combinedFoods, ...otherFoods], problems };
}

/** USDA gives some different products one name, such as `Soda`, so their energy must match too. */
function getFormulationKey(product: CatalogFood): string {
  return `${getNameKey(product)}|${Math.round(product.referenceNutrients.kcal / 10)}`;
}
