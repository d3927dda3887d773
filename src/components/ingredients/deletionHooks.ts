import type { Food } from "@/domain/food";
import type { SavedMeal } from "@/domain/savedMeal";
import { useSetFoodDeleted } from "@/queries/customFoods";
import { useDeleteSavedMeal, useUpdateSavedMeal } from "@/queries/savedMeals";
import { showUndoToast } from "../feedback/toasts";

/** Returns a function that deletes a custom food or a recipe and offers Undo. */
export function useDeleteFoodWithUndo(onDeleted?: () => void) {
  const restoration = useSetFoodDeleted();
  const deletion = useSetFoodDeleted({
    runsOnce: onDeleted !== undefined,
    onSuccess(_, { food }) {
      onDeleted?.();
      showUndoToast(`Deleted ${food.name}`, () => restoration.run({ food, isDeleted: false }));
    },
  });
  return (food: Food) => deletion.run({ food, isDeleted: true });
}

/** Returns a function that deletes a saved meal and offers Undo. */
export function useDeleteMealWithUndo(onDeleted?: () => void): (meal: SavedMeal) => void {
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
