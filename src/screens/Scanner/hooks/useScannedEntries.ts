import { useEffect, useState } from "react";
import type { Amount, FoodAmount } from "@/domain/amount";
import { changeEntryAmount, createFoodDraft, type Entry } from "@/domain/entry";
import type { Food } from "@/domain/food";
import type { MealSlot } from "@/domain/meals";
import { announceMessage } from "@/hooks/useAnnouncement";
import { useDeleteEntries, useLogEntries, useSaveEntries } from "@/queries/entries";

const HINT_DURATION_MS = 3000;

export type ScannedEntry = Entry & { food?: Food };

/** The entries that "Keep scanning" has logged, newest first. */
export function useScannedEntries(slot: MealSlot) {
  const [entries, setEntries] = useState<ScannedEntry[]>([]);
  // A new object for each repeated scan, which restarts the timeout and the announcement.
  const [hint, setHint] = useState<{ text: string } | null>(null);
  useEffect(() => {
    if (!hint) return;
    announceMessage(hint.text);
    const timeout = setTimeout(() => setHint(null), HINT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [hint]);

  const logEntries = useLogEntries({
    onSuccess: (logged, { drafts }) =>
      setEntries((current) => [
        ...logged.map((entry, index) => ({ ...entry, food: drafts[index]?.food })),
        ...current,
      ]),
  });
  const saveEntries = useSaveEntries({
    onSuccess: (_, saved) =>
      setEntries((current) =>
        current.map((entry) => ({ ...entry, ...saved.find(({ id }) => id === entry.id) })),
      ),
  });
  const deleteEntries = useDeleteEntries({
    onSuccess: (_, deleted) =>
      setEntries((current) =>
        current.filter((entry) => !deleted.some(({ id }) => id === entry.id)),
      ),
  });

  return {
    entries,

    /** For the viewfinder: a toast would cover the list that the text refers to. */
    hint: hint?.text,

    /** Logs a product once for each meal: a barcode that blurs and is read again is no second item. */
    addProduct(match: FoodAmount) {
      const isAdded = entries.some(
        ({ foodId, date, meal }) =>
          foodId === match.food.id && date === slot.date && meal === slot.meal,
      );
      setHint(isAdded ? { text: "Already added. Tap it to adjust." } : null);
      if (!isAdded) logEntries.run({ ...slot, drafts: [createFoodDraft(match)] });
    },

    changeAmount: (entry: Entry, amount: Amount) =>
      saveEntries.run([changeEntryAmount(entry, amount)]),

    removeEntry: (entry: Entry) => deleteEntries.run([entry]),

    /** The entries stay logged. */
    clearList: () => setEntries([]),
  };
}
