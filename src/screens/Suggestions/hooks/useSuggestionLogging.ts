import { showUndoToast } from "@/components/feedback/toasts";
import { describeEntries } from "@/components/food/useEntryRemoval";
import { MEAL_LABELS } from "@/domain/meals";
import { useDeleteEntries, useLogEntries } from "@/queries/entries";

/** Returns a function that logs at once and offers Undo. */
export function useSuggestionLogging() {
  const deleteEntries = useDeleteEntries();
  return useLogEntries({
    onSuccess(entries, { template, meal }) {
      const name = template?.name ?? describeEntries(entries);
      showUndoToast(`Added ${name} to ${MEAL_LABELS[meal]}`, () => deleteEntries.run(entries));
    },
  }).run;
}
