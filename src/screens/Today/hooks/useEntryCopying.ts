import { showUndoToast } from "@/components/feedback/toasts";
import { describeEntries } from "@/components/food/useEntryRemoval";
import { formatRelativeDay } from "@/domain/dates";
import { formatSlot } from "@/domain/meals";
import { useToday } from "@/hooks/useToday";
import { useCopyEntries, useDeleteEntries } from "@/queries/entries";

/** Returns a function that copies entries and offers Undo. */
export function useEntryCopying(options: { runsOnce?: boolean; onCopied?: () => void } = {}) {
  const today = useToday();
  const deleteEntries = useDeleteEntries();
  return useCopyEntries({
    runsOnce: options.runsOnce,
    onSuccess(copies, { date, meal }) {
      const destination = meal ? formatSlot({ date, meal }, today) : formatRelativeDay(date, today);
      showUndoToast(`Copied ${describeEntries(copies)} to ${destination}`, () =>
        deleteEntries.run(copies),
      );
      options.onCopied?.();
    },
  }).run;
}
