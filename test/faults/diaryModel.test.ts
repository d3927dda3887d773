import fc from "fast-check";
import { createBackupRepo } from "@/db/repositories/backupRepo";
import { createEntryRepo } from "@/db/repositories/entryRepo";
import { createProfileRepo } from "@/db/repositories/profileRepo";
import { GRAM } from "@/domain/amount";
import { parseBackup } from "@/domain/backup";
import { changeEntryAmount } from "@/domain/entry";
import { MEALS } from "@/domain/meals";
import { createFakeFiles } from "../fakes/createFakeFiles";
import { createTestStore } from "../helpers/createTestStore";
import { ONBOARDING_RESULT } from "../helpers/fillDiary";
import { CHICKEN, EGG, OATS } from "../helpers/foods";
import { listEntries, logFood } from "../helpers/logFood";

const DAYS = ["2027-01-06", "2027-01-07", "2027-01-08"];

// The model is a list of { id, food, grams, date, meal }. Each operation changes the app, and the
// model by its own arithmetic.
const OPERATIONS = {
  async log({ store }, model, { food, grams, date, meal }) {
    const { id } = await logFood(store, food, { grams, date, meal });
    model.items = [...model.items, { id, food, grams, date, meal }];
  },
  async edit({ entryRepo }, model, { entry, grams, date, meal }) {
    await entryRepo.saveEntries([
      { ...changeEntryAmount(entry, { quantity: grams, unit: GRAM }), date, meal },
    ]);
    model.items = model.items.map((item) =>
      item.id === entry.id ? { ...item, grams, date, meal } : item,
    );
  },
  async delete({ entryRepo }, model, { entry }) {
    await entryRepo.deleteEntries([entry]);
    model.deletion = { entry, item: model.items.find(({ id }) => id === entry.id) };
    model.items = model.items.filter(({ id }) => id !== entry.id);
  },
  async undo({ entryRepo }, model) {
    if (!model.deletion) return;
    await entryRepo.saveEntries([model.deletion.entry]);
    model.items = [...model.items, model.deletion.item];
    model.deletion = null;
  },
  async copyDay({ store, entryRepo }, model, { entry, date }) {
    const entries = await listEntries(store, entry.date);
    const copies = await entryRepo.copyEntries({ entries, date });
    const copiedItems = entries.map(({ id }, index) => ({
      ...model.items.find((item) => item.id === id),
      id: copies[index].id,
      date,
    }));
    model.items = [...model.items, ...copiedItems];
  },
  async export({ backupRepo }, model) {
    model.backup = { text: JSON.stringify(await backupRepo.createBackup()), items: model.items };
  },
  async restore({ backupRepo }, model) {
    if (!model.backup) return;
    await backupRepo.restoreBackup(parseBackup(model.backup.text));
    model.items = model.backup.items;
    model.deletion = null;
  },
};

const step = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS)),
  food: fc.constantFrom(OATS, EGG, CHICKEN),
  grams: fc.integer({ min: 1, max: 500 }),
  date: fc.constantFrom(...DAYS),
  meal: fc.constantFrom(...MEALS),
  entryIndex: fc.nat(),
});

const listAllEntries = async (store) =>
  (await Promise.all(DAYS.map((day) => listEntries(store, day)))).flat();
const describeItem = ({ id, food, grams, date, meal }) =>
  [id, date, meal, food.name, Math.round((food.referenceNutrients.kcal * grams) / 100)].join();
const describeEntry = ({ id, date, meal, name, nutrients }) =>
  [id, date, meal, name, nutrients.kcal].join();

test("any sequence of log, edit, delete, undo, copy and restore matches the model", async () => {
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 30, size: "max" }),
    async (steps) => {
      const store = await createTestStore();
      await createProfileRepo(store).completeOnboarding(ONBOARDING_RESULT);
      const app = {
        store,
        entryRepo: createEntryRepo(store),
        backupRepo: createBackupRepo(store, createFakeFiles()),
      };
      const model = { items: [], deletion: null, backup: null };
      await OPERATIONS.log(app, model, { food: OATS, grams: 50, date: DAYS[0], meal: "breakfast" });

      for (const { name, entryIndex, ...values } of steps) {
        const entries = await listAllEntries(store);
        const entry = entries[entryIndex % entries.length];
        const needsEntry = ["edit", "delete", "copyDay"].includes(name);
        if (entry || !needsEntry) await OPERATIONS[name](app, model, { ...values, entry });

        expect((await listAllEntries(store)).map(describeEntry).sort()).toEqual(
          model.items.map(describeItem).sort(),
        );
      }
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 60 });
});
