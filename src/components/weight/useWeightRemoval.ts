import { formatWeight } from "@/domain/weight";
import { useFlags } from "@/queries/flags";
import { useDeleteWeight, useSaveWeight } from "@/queries/weights";
import { showUndoToast } from "../feedback/toasts";

/** Returns a function that deletes a weight and offers Undo. */
export function useWeightRemoval(onRemoved?: () => void) {
  const { weightUnit } = useFlags();
  const restoreWeight = useSaveWeight();
  return useDeleteWeight({
    onSuccess(_result, weight) {
      showUndoToast(`Deleted ${formatWeight(weight.kg, weightUnit)}`, () =>
        restoreWeight.run({ weight }),
      );
      onRemoved?.();
    },
  }).run;
}
