import { useState } from "react";
import type { Entry } from "@/domain/entry";
import { useDeleteEntries } from "@/queries/entries";

/** The entries logged since the screen opened. One addition is the entries of one tap. */
export function useAdditions() {
  const [additions, setAdditions] = useState<Entry[][]>([]);
  const { run: deleteEntries } = useDeleteEntries({
    onSuccess: (_, deletedEntries) =>
      setAdditions((current) => current.filter((addition) => addition !== deletedEntries)),
  });

  return {
    entries: additions.flat(),

    recordAddition: (entries: Entry[]) => setAdditions((current) => [...current, entries]),

    /** Empties the running total. The entries stay logged. */
    clearAdditions: () => setAdditions([]),

    undoLastAddition() {
      const lastAddition = additions.at(-1);
      if (lastAddition) deleteEntries(lastAddition);
    },
  };
}
