import { createTemplateRepo } from "@/db/repositories/templateRepo";
import { useServices } from "@/services/ServicesContext";
import { useStoreQuery } from "./useStoreQuery";

/** The bundled templates in display order. Some or all are missing if the catalog is unavailable. */
export function useTemplates() {
  const { mealTemplates } = useServices();
  return useStoreQuery({
    key: ["templates"],
    topics: ["foods"],
    read: (store) => createTemplateRepo(store).resolveTemplates(mealTemplates),
  });
}
