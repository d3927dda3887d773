import { useState } from "react";
import type { FoodAmount } from "@/domain/amount";
import { createFoodDraft, type EntryDraft } from "@/domain/entry";
import { TextButton } from "../buttons/TextButton";
import { MessageBar } from "../feedback/MessageBar";
import { AmountSheet } from "../food/AmountSheet";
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
  const [selected, setSelected] = useState<FoodAmount | null>(null);
  const addedDrafts = drafts.slice(initialCount);
  const newestDraft = addedDrafts.at(-1);

  function addFoods(choices: FoodAmount[]) {
    onChange([...drafts, ...choices.map(createFoodDraft)]);
    setSelected(null);
    setText("");
  }

  return (
    <>
      <FoodPicker
        title={title}
        placeholder="Search, or type “200 g rice”"
        text={text}
        onChangeText={setText}
        onSelect={setSelected}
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
      {selected && (
        <AmountSheet
          draft={createFoodDraft(selected)}
          submitLabel="Add"
          onSubmit={(amount) => addFoods([{ food: selected.food, amount }])}
          onClose={() => setSelected(null)}
        />
      )}
    </>
  );
}
