import fc from "fast-check";
import { COLA, OATS } from "@test/helpers/foods";
import { GRAM } from "./amount";
import {
  changeEntryAmount,
  createEntry,
  createFoodDraft,
  createQuickDraft,
  listUnitsOfDraft,
  sumDrafts,
} from "./entry";
import { createNutrients } from "./nutrients";

const CONTEXT = {
  id: "1",
  date: "2027-01-08",
  meal: "lunch",
  createdAt: "2027-01-08T12:00:00.000Z",
};
const OATS_ENTRY = createEntry(
  createFoodDraft({ food: OATS, amount: { quantity: 50, unit: GRAM } }),
  CONTEXT,
);

test("changing the quantity accumulates no rounding error", () => {
  fc.assert(
    fc.property(fc.array(fc.double({ min: 0.1, max: 5000, noNaN: true })), (quantities) => {
      const edited = [...quantities, 50].reduce(
        (entry, quantity) => changeEntryAmount(entry, { quantity, unit: GRAM }),
        OATS_ENTRY,
      );
      expect(edited).toEqual(OATS_ENTRY);
    }),
    { seed: 1 },
  );
});

test("a quick add has no weight", () => {
  const entry = createEntry(createQuickDraft("Lunch out", createNutrients({ kcal: 450 })), CONTEXT);

  expect([entry.baseUnit, entry.amount.unit.baseAmount]).toEqual([null, null]);
});

test("an entry is not offered the portions of a food whose base unit has changed", () => {
  expect(listUnitsOfDraft(OATS_ENTRY, COLA).map((unit) => unit.label)).toEqual(["g", "oz"]);
});

test("a sum of drafts is unknown only for a macro that every draft lacks", () => {
  const drafts = [{ kcal: 100, fat: 2 }, { kcal: 50 }].map((values) =>
    createQuickDraft("Snack", createNutrients(values)),
  );

  expect(sumDrafts(drafts)).toEqual({ kcal: 150, protein: null, carb: null, fat: 2 });
});
