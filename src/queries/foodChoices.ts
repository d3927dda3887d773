import { createFoodRepo } from "@/db/repositories/foodRepo";
import { createUserFoodRepo } from "@/db/repositories/userFoodRepo";
import type { Store } from "@/db/store";
import type { FoodAmount } from "@/domain/amount";
import type { FoodMatch } from "@/domain/typedLine/lineInterpretation";
import { useStoreQuery } from "./useStoreQuery";

type FoodChoice = FoodAmount & Partial<FoodMatch>;

export interface FoodChoices {
  /** `list` is the best match for each item of a line that names several foods. */
  kind: "recent" | "search" | "list";
  choices: FoodChoice[];
  /** The typed items of a `list` that match no food. */
  unmatchedTexts?: string[];
  isCatalogUnavailable?: boolean;
}

async function readFoodChoices(store: Store, text: string): Promise<FoodChoices> {
  if (text === "") {
    return { kind: "recent", choices: await createUserFoodRepo(store).listRecentFoods() };
  }
  const line = await createFoodRepo(store).interpretLine(text);
  if (line.kind === "quickAdd") return { kind: "search", choices: [] };
  const { isCatalogUnavailable } = line;
  if (line.kind === "search")
    return { kind: "search", choices: line.matches, isCatalogUnavailable };
  return {
    kind: "list",
    choices: line.items.flatMap((item) => item.matches.slice(0, 1)),
    unmatchedTexts: line.items.filter((item) => item.matches.length === 0).map((item) => item.text),
    isCatalogUnavailable,
  };
}

/** The foods to choose from for the typed text, or the recent foods while it is blank. */
export function useFoodChoices(text: string) {
  return useStoreQuery({
    key: ["foodChoices", text.trim()],
    topics: ["foods", "entries"],
    keepsPreviousData: true,
    gcTime: 0,
    read: (store) => readFoodChoices(store, text.trim()),
  });
}
