import { useEffect, useState } from "react";
import { RunningTotalBar } from "@/components/food/RunningTotalBar";
import type { Entry } from "@/domain/entry";

/** The bar can appear over the pressed "+", where the second tap of a double tap would hit Undo. */
const UNDO_DELAY_MS = 400;

interface RunningTotalProps {
  entries: Entry[];
  onUndo: () => void;
}

export function RunningTotal({ entries, onUndo }: RunningTotalProps) {
  const [canUndo, setCanUndo] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setCanUndo(true), UNDO_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return <RunningTotalBar entries={entries} onUndo={canUndo ? onUndo : undefined} />;
}
