import { createFoodRepo } from "@/db/repositories/foodRepo";
import type { LineInterpretation } from "@/domain/typedLine/lineInterpretation";
import { useStoreQuery } from "./useStoreQuery";

export type InterpretedLine = LineInterpretation & { text: string };

/**
 * The interpretation of `text`, or null for blank text. While a new text loads, the data is the
 * previous text's and `isPlaceholderData` is true.
 */
export function useInterpretedLine(typedText: string) {
  const text = typedText.trim();
  return useStoreQuery({
    key: ["interpretedLine", text],
    // Entries change the ranking too, but logging must not reorder the visible rows.
    // With no cache, the next search reads them.
    topics: ["foods"],
    gcTime: 0,
    keepsPreviousData: true,
    read: async (store): Promise<InterpretedLine | null> =>
      text === "" ? null : { ...(await createFoodRepo(store).interpretLine(text)), text },
  });
}

/** Whether the catalog is still being copied and opened, as it is after an install or update. */
export function useIsCatalogOpening(): boolean {
  return useStoreQuery({
    key: ["isCatalogAvailable"],
    topics: [],
    gcTime: Infinity,
    read: async (store) => (await store.catalog) !== null,
  }).isPending;
}
