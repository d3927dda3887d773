import { Notice } from "@/components/feedback/Notice";
import { DraftRow } from "@/components/ingredients/DraftRow";
import { ListCard } from "@/components/layout/ListCard";
import { formatSlot, type MealSlot } from "@/domain/meals";
import { useToday } from "@/hooks/useToday";
import type { ScannedEntry } from "../hooks/useScannedEntries";

interface ScannedListProps {
  entries: ScannedEntry[];
  slot: MealSlot;
  onAdjust: (entry: ScannedEntry) => void;
  onRemove: (entry: ScannedEntry) => void;
}

export function ScannedList({ entries, slot, onAdjust, onRemove }: ScannedListProps) {
  const today = useToday();
  if (entries.length === 0) {
    return (
      <Notice
        tone="primary"
        icon="basket-plus-outline"
        title="Scan one after another"
        message="Each product is logged at your usual amount. Tap it afterward to change that."
      />
    );
  }
  return (
    <ListCard>
      {entries.map((entry, index) => {
        const isInSlot = entry.date === slot.date && entry.meal === slot.meal;
        return (
          <DraftRow
            key={index}
            draft={entry}
            note={isInSlot ? undefined : formatSlot(entry, today)}
            onPress={() => onAdjust(entry)}
            onRemove={() => onRemove(entry)}
          />
        );
      })}
    </ListCard>
  );
}
