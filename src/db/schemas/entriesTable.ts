import { z } from "zod";
import { entrySchema, type Entry } from "@/domain/entry";
import type { Table } from "../table";
import { deserializeNutrients, serializeNutrients } from "./nutrientsJson";

// Compiled, because an export validates tens of thousands of rows.
const compiledEntrySchema = z.compile(entrySchema);

export const entriesTable: Table<Entry> = {
  name: "entries",
  createRow: (entry) => ({
    id: entry.id,
    date: entry.date,
    meal: entry.meal,
    food_id: entry.foodId,
    name: entry.name,
    brand: entry.brand,
    base_unit: entry.baseUnit,
    reference_nutrients: serializeNutrients(entry.referenceNutrients),
    quantity: entry.amount.quantity,
    unit_label: entry.amount.unit.label,
    unit_base_amount: entry.amount.unit.baseAmount,
    kcal: entry.nutrients.kcal,
    protein: entry.nutrients.protein,
    carb: entry.nutrients.carb,
    fat: entry.nutrients.fat,
    fiber: entry.nutrients.fiber,
    sugars: entry.nutrients.sugars,
    saturated_fat: entry.nutrients.saturatedFat,
    sodium: entry.nutrients.sodium,
    group_id: entry.group?.id ?? null,
    template_id: entry.group?.templateId ?? null,
    group_name: entry.group?.name ?? null,
    import_id: entry.importId,
    created_at: entry.createdAt,
  }),
  parseRow: (row) =>
    compiledEntrySchema.parse({
      id: row.id,
      date: row.date,
      meal: row.meal,
      foodId: row.food_id,
      name: row.name,
      brand: row.brand,
      baseUnit: row.base_unit,
      referenceNutrients: deserializeNutrients(row.reference_nutrients),
      amount: {
        quantity: row.quantity,
        unit: { label: row.unit_label, baseAmount: row.unit_base_amount },
      },
      nutrients: {
        kcal: row.kcal,
        protein: row.protein,
        carb: row.carb,
        fat: row.fat,
        fiber: row.fiber,
        sugars: row.sugars,
        saturatedFat: row.saturated_fat,
        sodium: row.sodium,
      },
      group:
        row.group_id === null
          ? null
          : { id: row.group_id, templateId: row.template_id, name: row.group_name },
      importId: row.import_id,
      createdAt: row.created_at,
    }),
};
