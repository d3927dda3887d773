import { createTestCatalog } from "@test/helpers/createTestCatalog";
import { createTestStore } from "@test/helpers/createTestStore";
import { COLA } from "@test/helpers/foods";
import { createCustomFoodRepo } from "./customFoodRepo";
import { createFoodRepo } from "./foodRepo";
import { createUserFoodRepo } from "./userFoodRepo";

const { name, brand, gtin, baseUnit, portions, referenceNutrients } = COLA;
const fields = { name, brand, gtin, baseUnit, portions, referenceNutrients };

let customFoodRepo, foodRepo, userFoodRepo, store;

beforeEach(async () => {
  store = await createTestStore({ openCatalog: createTestCatalog() });
  customFoodRepo = createCustomFoodRepo(store);
  foodRepo = createFoodRepo(store);
  userFoodRepo = createUserFoodRepo(store);
});

test("a copy keeps the category and the favorite state", async () => {
  await userFoodRepo.setFavorite(COLA, true);

  const copy = await customFoodRepo.saveFood({ fields, original: COLA });

  expect(await userFoodRepo.listFavoriteFoods()).toMatchObject([
    { food: { id: copy.id, category: "drink" } },
  ]);
});

test("a copy replaces the original in search", async () => {
  const copy = await customFoodRepo.saveFood({ fields, original: COLA });

  expect((await foodRepo.interpretLine("cola")).matches).toMatchObject([{ food: { id: copy.id } }]);
});

test("a copy with another barcode still answers the original's", async () => {
  const copy = await customFoodRepo.saveFood({
    fields: { ...fields, gtin: "4006381333931" },
    original: COLA,
  });

  expect((await foodRepo.findFoodByBarcode([COLA.gtin])).food.id).toBe(copy.id);
});

test("an edited copy still replaces the original", async () => {
  const copy = await customFoodRepo.saveFood({ fields, original: COLA });

  await customFoodRepo.saveFood({ fields: { ...fields, name: "Soda" }, original: copy });

  expect(await userFoodRepo.listOwnFoods()).toMatchObject([
    { food: { id: copy.id, name: "Soda", replacesFoodId: COLA.id } },
  ]);
});

test("editing a USDA food again edits its copy", async () => {
  const copy = await customFoodRepo.saveFood({ fields, original: COLA });

  expect(await customFoodRepo.findFoodToEdit(COLA)).toEqual(copy);
});

test("deleting a copy brings back the original", async () => {
  const copy = await customFoodRepo.saveFood({ fields, original: COLA });

  await userFoodRepo.setDeleted(copy.id, true);

  expect((await foodRepo.findFoodByBarcode([COLA.gtin])).food.id).toBe(COLA.id);
});

test("saving takes the barcode from another custom food", async () => {
  const first = await customFoodRepo.saveFood({ fields });

  await customFoodRepo.saveFood({ fields });

  expect((await userFoodRepo.findFood(first.id)).gtin).toBeNull();
});

test("a failed save leaves the barcode with the other food", async () => {
  const first = await customFoodRepo.saveFood({ fields });
  await store.database.executeScript(
    "CREATE TRIGGER fail BEFORE INSERT ON foods BEGIN SELECT RAISE(ABORT, 'failed'); END",
  );

  await expect(customFoodRepo.saveFood({ fields })).rejects.toThrow();

  expect((await userFoodRepo.findFood(first.id)).gtin).toBe(COLA.gtin);
});
