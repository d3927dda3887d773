import type { z } from "zod";
import type { SqlRow, SqlValue } from "@/services/sql";
import type { Table } from "../table";

function toColumnName(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** A table with one snake_case column for each field of `schema`. `jsonFields` are JSON text. */
export function defineTable<Schema extends z.ZodObject>(
  name: string,
  schema: Schema,
  jsonFields: readonly (keyof z.infer<Schema>)[] = [],
): Table<z.infer<Schema>> {
  const columns = Object.keys(schema.shape).map((field) => ({
    field,
    column: toColumnName(field),
    isJson: jsonFields.includes(field),
  }));
  return {
    name,
    createRow(record) {
      const row: SqlRow = {};
      for (const { field, column, isJson } of columns) {
        row[column] = isJson ? JSON.stringify(record[field]) : (record[field] as SqlValue);
      }
      return row;
    },
    parseRow(row) {
      const record: Record<string, unknown> = {};
      for (const { field, column, isJson } of columns) {
        record[field] = isJson ? JSON.parse(String(row[column])) : row[column];
      }
      return schema.parse(record);
    },
  };
}
