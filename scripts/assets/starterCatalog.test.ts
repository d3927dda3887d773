import { createCatalogRepo } from "@/db/repositories/catalogRepo";
import { loadStarterAssets } from "@test/helpers/starterAssets";

const openStarterCatalog = async () => createCatalogRepo(await loadStarterAssets().openCatalog());

test("the starter catalog has USDA's values for an SR28 food", async () => {
  const catalog = await openStarterCatalog();
  expect(await catalog.selectFoodsById(["usda-ndb-09040"])).toMatchObject([
    { name: "Banana", referenceNutrients: { kcal: 89, protein: 1.09 } },
  ]);
});
