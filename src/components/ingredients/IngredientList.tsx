import { useState } from "react";
import type { Amount } from "@/domain/amount";
import type { EntryDraft } from "@/domain/entry";
import { MACROS, NUTRIENT_LABELS } from "@/domain/nutrients";
import { AmountSheet } from "../food/AmountSheet";
import { FieldError } from "../forms/FieldError";
import { ListCard } from "../layout/ListCard";
import { ListRow } from "../layout/ListRow";
import { DraftRow } from "./DraftRow";

interface IngredientListProps {
  drafts: EntryDraft[];
  addLabel: string;
  error?: string;
  onChange: (drafts: EntryDraft[]) => void;
  onAdd: () => void;
}

function describeUnknownMacros({ referenceNutrients }: EntryDraft): string | undefined {
  const unknownMacros = MACROS.filter((macro) => referenceNutrients[macro] === null);
  if (unknownMacros.length === 0) return undefined;
  return `Unknown: ${unknownMacros.map((macro) => NUTRIENT_LABELS[macro].toLowerCase()).join(", ")}`;
}

/** The foods of a recipe or a saved meal. Pressing one changes its amount. */
export function IngredientList({ drafts, addLabel, error, onChange, onAdd }: IngredientListProps) {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const editedDraft = editedIndex === null ? undefined : drafts[editedIndex];

  function changeAmount(amount: Amount) {
    onChange(drafts.map((draft, index) => (index === editedIndex ? { ...draft, amount } : draft)));
    setEditedIndex(null);
  }

  return (
    <>
      <ListCard>
        {drafts.map((draft, index) => (
          <DraftRow
            key={index}
            draft={draft}
            note={describeUnknownMacros(draft)}
            onPress={() => setEditedIndex(index)}
            onRemove={() => onChange(drafts.filter((_, otherIndex) => otherIndex !== index))}
          />
        ))}
        <ListRow icon="plus" title={addLabel} onPress={onAdd} />
      </ListCard>
      <FieldError message={error} />
      {editedDraft && (
        <AmountSheet
          draft={editedDraft}
          submitLabel="Update"
          onSubmit={changeAmount}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
