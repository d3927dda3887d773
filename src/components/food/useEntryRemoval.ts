import type { Entry } from "@/domain/entry";
import { formatCount } from "@/domain/format";
import { useDeleteEntries, useSaveEntries } from "@/queries/entries";
import { showUndoToast } from "../feedback/toasts";

/** `Banana`, or `3 foods`. */
export function describeEntries(entries: readonly Entry[]): string {
  const [first] = entries;
  return first && entries.length === 1 ? first.name : formatCount(entries.length, "food");
}

/** Returns a function that deletes entries and offers Undo. */
export function useEntryRemoval(options: { runsOnce?: boolean; onRemoved?: () => void } = {}) {
  const restoreEntries = useSaveEntries();
  return useDeleteEntries({
    runsOnce: options.runsOnce,
    onSuccess(_result, entries) {
      showUndoToast(`Deleted ${describeEntries(entries)}`, () => restoreEntries.run(entries));
      options.onRemoved?.();
    },
  }).run;
}
