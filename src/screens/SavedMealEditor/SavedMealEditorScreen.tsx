import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useController, useForm, useFormState } from "react-hook-form";
import { FormField } from "@/components/forms/FormField";
import { useMealRemoval } from "@/components/ingredients/useMealRemoval";
import { EditorScreen } from "@/components/ingredients/EditorScreen";
import { IngredientList } from "@/components/ingredients/IngredientList";
import { IngredientPicker } from "@/components/ingredients/IngredientPicker";
import { TotalsCard } from "@/components/ingredients/TotalsCard";
import { SectionTitle } from "@/components/typography/SectionTitle";
import { sumDrafts } from "@/domain/entry";
import { savedMealFormSchema } from "@/domain/forms/ingredientForms";
import { useCloseEditorAndDetail } from "@/hooks/useCloseEditorAndDetail";
import { useCloseForm } from "@/hooks/useCloseForm";
import type { RootScreenProps } from "@/navigation/routes";
import { useCreateSavedMeal, useUpdateSavedMeal } from "@/queries/savedMeals";

export function SavedMealEditorScreen({ route }: RootScreenProps<"SavedMealEditor">) {
  const { meal } = route.params;
  const writeOptions = { runsOnce: true, onSuccess: useCloseForm() };
  const createMeal = useCreateSavedMeal(writeOptions);
  const updateMeal = useUpdateSavedMeal(writeOptions);
  const deleteMeal = useMealRemoval(useCloseEditorAndDetail());
  const [isPicking, setIsPicking] = useState(false);

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(savedMealFormSchema),
    defaultValues: { name: meal?.name ?? "", items: meal?.items ?? [] },
  });
  const { isDirty } = useFormState({ control });
  const {
    field: { value: items, onChange: setItems },
    fieldState: { error },
  } = useController({ control, name: "items" });

  const saveMeal = handleSubmit((values) =>
    meal ? updateMeal.run({ ...meal, ...values }) : createMeal.run(values),
  );

  if (isPicking) {
    return (
      <IngredientPicker
        title="Add foods"
        drafts={items}
        onChange={setItems}
        onClose={() => setIsPicking(false)}
      />
    );
  }

  return (
    <EditorScreen
      title={meal ? "Edit meal" : "New meal"}
      noun="meal"
      hasChanges={isDirty}
      onSave={() => void saveMeal()}
      onDelete={meal && (() => deleteMeal(meal))}
    >
      <FormField control={control} name="name" label="Name" placeholder="e.g. Weekday breakfast" />
      <SectionTitle>Foods</SectionTitle>
      <IngredientList
        drafts={items}
        addLabel="Add foods"
        error={error?.message}
        onChange={setItems}
        onAdd={() => setIsPicking(true)}
      />
      <TotalsCard
        title="Whole meal"
        values={sumDrafts(items)}
        note={
          meal ? "Days you already logged don’t change." : "Each food is logged on its own line."
        }
      />
    </EditorScreen>
  );
}
