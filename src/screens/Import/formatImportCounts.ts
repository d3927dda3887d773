import { formatCount } from "@/domain/format";
import type { ImportBatch } from "@/domain/import/importBatch";

/** `1,204 entries and 1 weight`. A count of zero is left out. */
export function formatImportCounts({
  entryCount,
  weightCount,
}: Pick<ImportBatch, "entryCount" | "weightCount">): string {
  const entries = formatCount(entryCount, "entry", "entries");
  const weights = formatCount(weightCount, "weight");
  if (weightCount === 0) return entries;
  return entryCount === 0 ? weights : `${entries} and ${weights}`;
}
