import { populateCatalog } from "../../scripts/assets/catalog/writeCatalog";
import { openNodeConnection } from "../../scripts/lib/nodeSqlite";
import { CHICKEN, COLA, EGG, OATS } from "./foods";

/** Completes a `Food`. Any `CatalogFood` field that it has, such as `tier` or `aliases`, is kept. */
export function createCatalogFood({ source, gtin, ...food }) {
  return {
    tier: food.brand ? "branded" : "staple",
    popularity: 0,
    aliases: [],
    gtins: gtin ? [gtin] : [],
    isBarcodeOnly: false,
    ...food,
  };
}

/** Returns an `openCatalog` that builds a real catalog of `foods` in memory. */
export function createTestCatalog(foods = [OATS, EGG, CHICKEN, COLA]) {
  return async function openCatalog() {
    const connection = openNodeConnection();
    await populateCatalog(connection, foods.map(createCatalogFood));
    return connection;
  };
}
