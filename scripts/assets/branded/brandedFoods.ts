import { GTIN_ID_PREFIX } from "@/db/catalog/catalogSchema";
import type { CatalogFood } from "../catalog/catalogFood";
import { readBranded } from "../usda/readBranded";
import { createBrandCleaner } from "./brandName";
import { mergePackages } from "./mergePackages";
import { applyPopularFoods } from "./popularFoods";
import { getProductCategory } from "./productCategory";
import { cleanProductName } from "./productName";
import { getProductServing, hasUsableServing, removeMisspelledServings } from "./productServing";
import { selectProducts, type CountReason, type Product } from "./selectProducts";

function createProductFood({ record, nutrients, barcode }: Product, brand: string | null) {
  const hasName = /\p{L}{2}/u.test(record.description);
  const name = cleanProductName((!hasName && record.category) || record.description, brand);
  const category = getProductCategory(record.category, name);
  const gtins = barcode.kind === "case" || barcode.kind === "inStore" ? [] : barcode.gtins;
  const isObscure = category === "babyFood" || !record.isSoldInUs;
  return {
    id: GTIN_ID_PREFIX + barcode.gtins[0],
    fdcId: record.fdcId,
    name,
    brand,
    category,
    ...getProductServing(record),
    referenceNutrients: nutrients,
    tier: isObscure && gtins.length > 0 ? "obscure" : "branded",
    popularity: 0,
    aliases: [],
    gtins,
    isBarcodeOnly: false,
  } satisfies CatalogFood;
}

async function readProductFoods(archivePath: string, countReason: CountReason) {
  const products = selectProducts(await readBranded(archivePath), countReason);
  const cleanBrand = createBrandCleaner(
    products.flatMap(({ record }) => [record.brandName, record.brandOwner]),
  );
  return products.map((product) => {
    const { record } = product;
    if (!hasUsableServing(record)) countReason("Repaired: serving set to 100 g or ml");
    return createProductFood(
      product,
      cleanBrand(record.brandName) ?? cleanBrand(record.brandOwner),
    );
  });
}

/**
 * Reads, repairs and merges the branded archive. `counts` has the number of records for each kind
 * of repair and exclusion, and `problems` the popular foods that disagree with the archive.
 */
export async function readBrandedFoods(archivePath: string, popularFoods: CatalogFood[]) {
  const counts = new Map<string, number>();
  const countReason = (reason: string) => void counts.set(reason, (counts.get(reason) ?? 0) + 1);
  const products = removeMisspelledServings(await readProductFoods(archivePath, countReason));
  const { foods, problems } = applyPopularFoods(products, popularFoods);
  return { foods: mergePackages(foods), counts, problems };
}
