import { useState } from "react";
import type { Amount, FoodAmount } from "@/domain/amount";
import { createFoodDraft, type EntryDraft } from "@/domain/entry";
import { TextButton } from "../buttons/TextButton";
import { MessageBar } from "../feedback/MessageBar";
import { AmountSheet } from "../food/AmountSheet";
import type { FoodSelection } from "./FoodChoiceList";
import { FoodPicker } from "./FoodPicker";

interface IngredientPickerProps {
  title: string;
  drafts: EntryDraft[];
  onChange: (drafts: EntryDraft[]) => void;
  onClose: () => void;
}

/** Appends foods to `drafts`, and stays open for the next one. */
export function IngredientPicker({ title, drafts, onChange, onClose }: IngredientPickerProps) {
  const [text, setText] = useState("");
  const [initialCount] = useState(drafts.length);
  const [selection, setSelection] = useState<FoodSelection | null>(null);
  const addedDrafts = drafts.slice(initialCount);
  const newestDraft = addedDrafts.at(-1);

  function addFoods(choices: FoodAmount[]) {
    onChange([...drafts, ...choices.map(createFoodDraft)]);
    setSelection(null);
    setText("");
  }

  function addSelection({ choice, group }: FoodSelection, amount: Amount) {
    addFoods(group.map((member) => (member === choice ? { ...member, amount } : member)));
  }

  return (
    <>
      <FoodPicker
        title={title}
        placeholder="Search, or type “200 g rice”"
        text={text}
        onChangeText={setText}
        onSelect={setSelection}
        onAdd={addFoods}
        onClose={onClose}
        headerAction={<TextButton label="Done" onPress={onClose} />}
        footer={
          newestDraft && (
            <MessageBar
              icon="check"
              message={`${addedDrafts.length} added · ${newestDraft.name}`}
              onUndo={() => onChange(drafts.slice(0, -1))}
            />
          )
        }
      />
      {selection && (
        <AmountSheet
          draft={createFoodDraft(selection.choice)}
          submitLabel={selection.group.length > 1 ? `Add all ${selection.group.length}` : "Add"}
          onSubmit={(amount) => addSelection(selection, amount)}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}
