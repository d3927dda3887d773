import { z } from "zod";
import { changeEntryAmount, createQuickDraft, type Entry, type EntryDraft } from "../entry";
import { formatInputNumber } from "../format";
import { createNumberField, createOptionalNumberField } from "./numberField";
import type { DecimalSeparator } from "../numbers";
import { createNutrients } from "../nutrients";
import type { QuickAdd } from "../typedLine/lineInterpretation";
import { QUICK_ADD_KCAL_RANGE, QUICK_ADD_MACRO_RANGE } from "../typedLine/parseQuickAdd";

const DEFAULT_NAME = "Quick add";

export function createQuickAddDraft({ name, nutrients }: QuickAdd): EntryDraft {
  return createQuickDraft(name ?? DEFAULT_NAME, nutrients);
}

/** A blank macro is unknown, not 0. */
export function createQuickAddSchema(decimalSeparator: DecimalSeparator) {
  const macroField = createOptionalNumberField({ range: QUICK_ADD_MACRO_RANGE }, decimalSeparator);
  return z
    .object({
      name: z.string().trim(),
      kcal: createNumberField({ range: QUICK_ADD_KCAL_RANGE, unit: "kcal" }, decimalSeparator),
      protein: macroField,
      carb: macroField,
      fat: macroField,
    })
    .transform(({ name, ...values }): QuickAdd => ({
      name: name || null,
      nutrients: createNutrients(values),
    }));
}

export function formatQuickAddFields(quickAdd?: QuickAdd) {
  const { kcal = null, protein = null, carb = null, fat = null } = quickAdd?.nutrients ?? {};
  return {
    name: quickAdd?.name ?? "",
    kcal: formatInputNumber(kcal),
    protein: formatInputNumber(protein),
    carb: formatInputNumber(carb),
    fat: formatInputNumber(fat),
  };
}

export type QuickAddFormValues = ReturnType<typeof formatQuickAddFields>;

/** A quick add, or an imported row with no weight: no food holds its values, so the entry does. */
export function hasEditableNutrients({ foodId, baseUnit }: Entry): boolean {
  return foodId === null && baseUnit === null;
}

/** Replaces the name, and the energy and macros of one serving. The other nutrients stay. */
export function applyQuickAdd(entry: Entry, quickAdd: QuickAdd): Entry {
  const { name, referenceNutrients } = createQuickAddDraft(quickAdd);
  const { kcal, protein, carb, fat } = referenceNutrients;
  const editedNutrients = { ...entry.referenceNutrients, kcal, protein, carb, fat };
  return changeEntryAmount({ ...entry, name, referenceNutrients: editedNutrients }, entry.amount);
}
