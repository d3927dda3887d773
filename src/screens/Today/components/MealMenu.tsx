import { useState } from "react";
import { showUndoToast } from "@/components/feedback/toasts";
import { SlotSheet } from "@/components/food/SlotSheet";
import { describeEntries, useEntryRemoval } from "@/components/food/useEntryRemoval";
import { MenuSheet } from "@/components/layout/MenuSheet";
import type { Entry } from "@/domain/entry";
import { formatSlot, type MealSlot } from "@/domain/meals";
import { useToday } from "@/hooks/useToday";
import { useSaveEntries } from "@/queries/entries";
import { useEntryCopying } from "../hooks/useEntryCopying";
import { CopyDaySheet } from "./CopyDaySheet";
import { SaveMealSheet } from "./SaveMealSheet";

/** A whole meal, or one group of entries in it. */
export interface MealSelection {
  title: string;
  slot: MealSlot;
  entries: Entry[];
}

interface MealMenuProps {
  selection: MealSelection;
  dayEntries: Entry[];
  onClose: () => void;
}

/** The menu of a meal, followed by the sheet of the chosen action. */
export function MealMenu({
  selection: { title, slot, entries },
  dayEntries,
  onClose,
}: MealMenuProps) {
  const today = useToday();
  const [step, setStep] = useState<"menu" | "copy" | "move" | "save" | "copyDay">("menu");
  const copyEntries = useEntryCopying({ runsOnce: true, onCopied: onClose });
  const removeEntries = useEntryRemoval({ runsOnce: true, onRemoved: onClose });
  const restoreEntries = useSaveEntries();
  const moveEntries = useSaveEntries({
    runsOnce: true,
    onSuccess(_result, [movedEntry]) {
      const destination = formatSlot(movedEntry ?? slot, today);
      showUndoToast(`Moved ${describeEntries(entries)} to ${destination}`, () =>
        restoreEntries.run(entries),
      );
      onClose();
    },
  });

  switch (step) {
    case "menu":
      return (
        <MenuSheet
          title={title}
          onClose={onClose}
          staysOpen
          items={[
            { title: "Copy to…", icon: "content-copy", onSelect: () => setStep("copy") },
            { title: "Move to…", icon: "arrow-right", onSelect: () => setStep("move") },
            { title: "Save as a meal", icon: "bookmark-outline", onSelect: () => setStep("save") },
            {
              title: "Copy the whole day to…",
              icon: "calendar-multiple",
              onSelect: () => setStep("copyDay"),
            },
            {
              title: `Clear ${title}`,
              icon: "trash-can-outline",
              isDestructive: true,
              onSelect: () => removeEntries(entries),
            },
          ]}
        />
      );
    case "copy":
      return (
        <SlotSheet
          key={step}
          title={`Copy ${title} to`}
          initialSlot={{ ...slot, date: today }}
          sourceSlot={slot}
          submitLabel="Copy"
          onSubmit={(destination) => copyEntries({ entries, ...destination })}
          onClose={onClose}
        />
      );
    case "move":
      return (
        <SlotSheet
          key={step}
          title={`Move ${title} to`}
          initialSlot={slot}
          sourceSlot={slot}
          submitLabel="Move"
          onSubmit={(destination) =>
            moveEntries.run(entries.map((entry) => ({ ...entry, ...destination })))
          }
          onClose={onClose}
        />
      );
    case "save":
      return <SaveMealSheet entries={entries} onClose={onClose} />;
    case "copyDay":
      return (
        <CopyDaySheet
          sourceDate={slot.date}
          entries={dayEntries}
          onSubmit={(date) => copyEntries({ entries: dayEntries, date })}
          onClose={onClose}
        />
      );
  }
}
