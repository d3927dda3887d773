import { z } from "zod";
import {
  amountSchema,
  calculateNutrients,
  isMeasure,
  listUnits,
  WEIGHTLESS_SERVING,
  type Amount,
  type FoodAmount,
} from "./amount";
import { dayKeySchema, timestampSchema } from "./dates";
import { baseUnitSchema, foodSchema, type Food, type Unit } from "./food";
import { mealSchema, type MealSlot } from "./meals";
import { nutrientsSchema, sumMainNutrients, type MainNutrients, type Nutrients } from "./nutrients";

/** Marks the entries from one logging of a template or a saved meal. */
const entryGroupSchema = z.object({
  id: z.string().min(1),
  /** The id of the template or saved meal. */
  templateId: z.string().min(1),
  name: z.string().min(1),
});
export type EntryGroup = z.infer<typeof entryGroupSchema>;

/** A logged food. It copies all that it shows, so later changes to the food do not affect it. */
export const entrySchema = z.object({
  id: z.string().min(1),
  date: dayKeySchema,
  meal: mealSchema,
  /** Null for a quick add or an imported row. */
  foodId: z.string().nullable(),
  name: z.string().min(1),
  brand: z.string().nullable(),
  baseUnit: baseUnitSchema.nullable(),
  /** As in `Food`. A new amount is calculated from these, so rounding error never accumulates. */
  referenceNutrients: nutrientsSchema,
  amount: amountSchema,
  /** The rounded nutrients in `amount`. Totals are sums of these. */
  nutrients: nutrientsSchema,
  group: entryGroupSchema.nullable(),
  /** The import that created the entry. */
  importId: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Entry = z.infer<typeof entrySchema>;

/** What to log, without the day and meal. An `Entry` is a valid draft of its own copy. */
export const entryDraftSchema = entrySchema
  .pick({
    foodId: true,
    name: true,
    brand: true,
    baseUnit: true,
    referenceNutrients: true,
    amount: true,
  })
  .extend({
    /** The food to keep for Recent. */
    food: foodSchema.optional(),
  });
export type EntryDraft = z.infer<typeof entryDraftSchema>;

export function createFoodDraft({ food, amount }: FoodAmount): EntryDraft {
  const { id: foodId, name, brand, baseUnit, referenceNutrients } = food;
  return { foodId, name, brand, baseUnit, referenceNutrients, amount, food };
}

/** A draft with no food and no weight: `nutrients` count as one serving. */
export function createQuickDraft(name: string, nutrients: Nutrients): EntryDraft {
  return {
    foodId: null,
    name,
    brand: null,
    baseUnit: null,
    referenceNutrients: nutrients,
    amount: { quantity: 1, unit: WEIGHTLESS_SERVING },
  };
}

type EntryContext = MealSlot &
  Pick<Entry, "id" | "createdAt"> &
  Partial<Pick<Entry, "group" | "importId">>;

export function createEntry(draft: EntryDraft, context: EntryContext): Entry {
  return {
    id: context.id,
    date: context.date,
    meal: context.meal,
    foodId: draft.foodId,
    name: draft.name,
    brand: draft.brand,
    baseUnit: draft.baseUnit,
    referenceNutrients: draft.referenceNutrients,
    amount: draft.amount,
    nutrients: calculateNutrients(draft.referenceNutrients, draft.amount),
    group: context.group ?? null,
    importId: context.importId ?? null,
    createdAt: context.createdAt,
  };
}

export function changeEntryAmount(entry: Entry, amount: Amount): Entry {
  return { ...entry, amount, nutrients: calculateNutrients(entry.referenceNutrients, amount) };
}

/**
 * The units that a draft or an entry can be changed to: its own, the measures of its base unit,
 * and the portions of `food` if that still has the same base unit.
 */
export function listUnitsOfDraft({ baseUnit, amount }: EntryDraft, food?: Food | null): Unit[] {
  const foodPortions = baseUnit !== null && food?.baseUnit === baseUnit ? food.portions : [];
  const ownPortions = isMeasure(amount.unit) ? [] : [amount.unit];
  const otherPortions = foodPortions.filter(({ label }) => label !== amount.unit.label);
  return listUnits({ baseUnit, portions: [...ownPortions, ...otherPortions] });
}

/** The sum of the entries that logging `drafts` would create. */
export function sumDrafts(drafts: readonly EntryDraft[]): MainNutrients {
  return sumMainNutrients(
    drafts.map(({ referenceNutrients, amount }) => calculateNutrients(referenceNutrients, amount)),
  );
}
