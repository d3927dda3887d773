import { GTIN_ID_PREFIX } from "@/db/catalog/catalogSchema";
import type { CatalogFood } from "../catalog/catalogFood";
import { groupByKey, type Group } from "../groups";
import { getBrandKey, getNameKey, hasSameWordOrder } from "../text/nameKey";

const POPULAR_BRAND_BONUS = 400;
const BRAND_SIZE_WEIGHT = 20;
const PACKAGE_COUNT_WEIGHT = 80;
const NAME_LENGTH_WEIGHT = 2;

function getLabelKey({ baseUnit, portions, referenceNutrients }: CatalogFood): string {
  return [baseUnit, portions[0]?.baseAmount, ...Object.values(referenceNutrients)].join();
}

/** One food for `packages`, which have equal values. Its id comes from the lowest barcode. */
function mergeBarcodes(packages: Group<CatalogFood>): CatalogFood {
  const [firstPackage] = packages;
  const allGtins = packages.flatMap((food) => food.gtins).sort();
  // A popular product keeps the id that it has in the starter catalog.
  const gtins =
    firstPackage.tier === "popular" ? [...new Set([...firstPackage.gtins, ...allGtins])] : allGtins;
  return { ...firstPackage, gtins, id: gtins[0] ? GTIN_ID_PREFIX + gtins[0] : firstPackage.id };
}

/** Search lists the popular package, else the label that most barcodes share, else the newest. */
function compareLabels(first: CatalogFood, second: CatalogFood): number {
  return (
    Number(second.tier === "popular") - Number(first.tier === "popular") ||
    Number(second.tier === "branded") - Number(first.tier === "branded") ||
    second.gtins.length - first.gtins.length ||
    (second.fdcId ?? 0) - (first.fdcId ?? 0)
  );
}

/** USDA has no sales figures. Large brands, many package sizes and short names stand in for them. */
function createPopularityEstimator(foods: CatalogFood[]) {
  const foodsByBrand = groupByKey(foods, ({ brand }) => brand);
  const popularBrandKeys = new Set(
    foods.filter(({ tier }) => tier === "popular").map(({ brand }) => getBrandKey(brand)),
  );
  return ({ brand, name, gtins }: CatalogFood, packageCount: number) => {
    if (!brand || gtins.length === 0) return 0;
    const score =
      (popularBrandKeys.has(getBrandKey(brand)) ? POPULAR_BRAND_BONUS : 0) +
      BRAND_SIZE_WEIGHT * Math.log2(foodsByBrand.get(brand)?.length ?? 1) +
      PACKAGE_COUNT_WEIGHT * Math.log2(packageCount) +
      NAME_LENGTH_WEIGHT * Math.max(0, 100 - name.length);
    return Math.round(score);
  };
}

/** For two foods with one name key, which `Milk Chocolate` and `Chocolate Milk` also have. */
function isSameProduct(first: CatalogFood, second: CatalogFood): boolean {
  return first.category === second.category || hasSameWordOrder(first.name, second.name);
}

/** Marks each of `labels` that follows another label of the same product as barcode-only. */
function markDuplicates(labels: CatalogFood[]): CatalogFood[] {
  return labels.map((food, index) => ({
    ...food,
    isBarcodeOnly: labels.slice(0, index).some((other) => isSameProduct(food, other)),
  }));
}

/**
 * Leaves one search row for each name and brand. Packages with equal values become one food; the
 * others stay as barcode-only foods, so that every barcode returns its own values.
 */
export function mergePackages(foods: CatalogFood[]): CatalogFood[] {
  const estimatePopularity = createPopularityEstimator(foods);
  return [...groupByKey(foods, getNameKey).values()].flatMap((packages) => {
    const labels = [...groupByKey(packages, getLabelKey).values()].map(mergeBarcodes);
    return markDuplicates(labels.sort(compareLabels))
      .filter((food) => !food.isBarcodeOnly || food.gtins.length > 0)
      .map((food) =>
        food.tier === "popular"
          ? food
          : { ...food, popularity: estimatePopularity(food, packages.length) },
      );
  });
}
