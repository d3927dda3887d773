import type { Food } from "@/domain/food";
import { useSetFoodDeleted } from "@/queries/customFoods";
import { showUndoToast } from "../feedback/toasts";

/** Returns a function that deletes a custom food or a recipe and offers Undo. */
export function useFoodRemoval(onDeleted?: () => void) {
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
