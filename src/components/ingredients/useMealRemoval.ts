import type { SavedMeal } from "@/domain/savedMeal";
import { useDeleteSavedMeal, useUpdateSavedMeal } from "@/queries/savedMeals";
import { showUndoToast } from "../feedback/toasts";

/** Returns a function that deletes a saved meal and offers Undo. */
export function useMealRemoval(onDeleted?: () => void): (meal: SavedMeal) => void {
  const restoration = useUpdateSavedMeal();
  const deletion = useDeleteSavedMeal({
    runsOnce: onDeleted !== undefined,
    onSuccess(_, meal) {
      onDeleted?.();
      showUndoToast(`Deleted ${meal.name}`, () => restoration.run(meal));
    },
  });
  return deletion.run;
}
