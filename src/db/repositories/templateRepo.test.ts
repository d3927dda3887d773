import { createNutrients, sumMacros } from "@/domain/nutrients";
import { createTestCatalog } from "@test/helpers/createTestCatalog";
import { createTestStore } from "@test/helpers/createTestStore";
import { COLA, EGG } from "@test/helpers/foods";
import { CHICKEN_PLATE, createTestTemplate, OATS_AND_EGGS } from "@test/helpers/meals";
import { saveUserFood } from "@test/helpers/ownFoods";
import { loadStarterAssets } from "@test/helpers/starterAssets";
import { createEntryRepo } from "./entryRepo";
import { createTemplateRepo } from "./templateRepo";

const SLOT = { date: "2027-01-08", meal: "lunch" };
const EDITED_EGG = {
  ...EGG,
  id: "my-egg",
  source: "custom",
  referenceNutrients: createNutrients({ kcal: 200, protein: 10, carb: 0, fat: 18 }),
  replacesFoodId: EGG.id,
  isFavorite: false,
  deletedAt: null,
};

const openStore = () => createTestStore({ openCatalog: createTestCatalog() });
const resolveTemplates = (store, templates) =>
  createTemplateRepo(store).resolveTemplates(templates);

test("the totals of each starter template equal the sum of the entries that it logs", async () => {
  const { openCatalog, mealTemplates } = loadStarterAssets();
  const store = await createTestStore({ openCatalog });

  const templates = await resolveTemplates(store, mealTemplates);

  expect(templates).toHaveLength(16);
  for (const { drafts, totals } of templates) {
    const entries = await createEntryRepo(store).logEntries({ ...SLOT, drafts });
    expect(sumMacros(entries.map((entry) => entry.nutrients))).toEqual(totals);
  }
});

test("a liquid component is measured in ml", async () => {
  const template = createTestTemplate({ items: [{ foodId: COLA.id, baseAmount: 200 }] });

  const [{ drafts }] = await resolveTemplates(await openStore(), [template]);

  expect(drafts[0].amount).toEqual({ quantity: 200, unit: { label: "ml", baseAmount: 1 } });
});

test("an edited copy replaces its component", async () => {
  const store = await openStore();
  await saveUserFood(store, EDITED_EGG);

  const [{ totals }] = await resolveTemplates(store, [OATS_AND_EGGS]);

  expect(totals.kcal).toBe(190 + 200);
});

test.each([
  ["has no weight", { baseUnit: null, portions: [] }],
  ["is deleted", { deletedAt: "2027-01-01T00:00:00.000Z" }],
])("an edited copy that %s is not used", async (_description, changes) => {
  const store = await openStore();
  await saveUserFood(store, { ...EDITED_EGG, ...changes });

  const [{ totals }] = await resolveTemplates(store, [OATS_AND_EGGS]);

  expect(totals.kcal).toBe(333);
});

test("without the catalog, only a template whose foods were logged resolves", async () => {
  const store = await openStore();
  const [{ drafts }] = await resolveTemplates(store, [CHICKEN_PLATE]);
  await createEntryRepo(store).logEntries({ ...SLOT, drafts });

  const templates = await resolveTemplates({ ...store, catalog: Promise.resolve(null) }, [
    OATS_AND_EGGS,
    CHICKEN_PLATE,
  ]);

  expect(templates.map(({ name }) => name)).toEqual(["Chicken plate"]);
});
