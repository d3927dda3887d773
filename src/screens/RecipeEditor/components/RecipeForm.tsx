import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useController, useForm, useFormState } from "react-hook-form";
import { FormField } from "@/components/forms/FormField";
import { useFoodRemoval } from "@/components/ingredients/useFoodRemoval";
import { EditorScreen } from "@/components/ingredients/EditorScreen";
import { IngredientList } from "@/components/ingredients/IngredientList";
import { IngredientPicker } from "@/components/ingredients/IngredientPicker";
import { SectionTitle } from "@/components/typography/SectionTitle";
import { createRecipeFormSchema, createRecipeFormValues } from "@/domain/forms/ingredientForms";
import type { RecipeWithFood } from "@/domain/recipe";
import { useCloseEditorAndDetail } from "@/hooks/useCloseEditorAndDetail";
import { useCloseForm } from "@/hooks/useCloseForm";
import { useFormRevalidation } from "@/hooks/useFormRevalidation";
import { useSaveRecipe } from "@/queries/recipes";
import { useServices } from "@/services/ServicesContext";
import { YieldFields } from "./YieldFields";

export function RecipeForm({ recipe }: { recipe?: RecipeWithFood }) {
  const { locale } = useServices();
  const saveRecipe = useSaveRecipe({ runsOnce: true, onSuccess: useCloseForm() });
  const deleteFood = useFoodRemoval(useCloseEditorAndDetail());
  const [isPicking, setIsPicking] = useState(false);

  const { control, handleSubmit, subscribe, trigger } = useForm({
    resolver: zodResolver(createRecipeFormSchema(locale.decimalSeparator)),
    defaultValues: createRecipeFormValues(recipe),
  });
  useFormRevalidation({ subscribe, trigger });
  const { isDirty } = useFormState({ control });
  const {
    field: { value: ingredients, onChange: setIngredients },
    fieldState: { error },
  } = useController({ control, name: "ingredients" });

  const submitForm = handleSubmit((values) =>
    saveRecipe.run({ ...values, foodId: recipe?.foodId }),
  );

  if (isPicking) {
    return (
      <IngredientPicker
        title="Add ingredients"
        drafts={ingredients}
        onChange={setIngredients}
        onClose={() => setIsPicking(false)}
      />
    );
  }

  return (
    <EditorScreen
      title={recipe ? "Edit recipe" : "New recipe"}
      noun="recipe"
      hasChanges={isDirty}
      onSave={() => void submitForm()}
      onDelete={recipe && (() => deleteFood(recipe.food))}
    >
      <FormField control={control} name="name" label="Name" placeholder="e.g. Turkey chili" />
      <SectionTitle>Ingredients</SectionTitle>
      <IngredientList
        drafts={ingredients}
        addLabel="Add ingredients"
        error={error?.message}
        onChange={setIngredients}
        onAdd={() => setIsPicking(true)}
      />
      <SectionTitle>How much it makes</SectionTitle>
      <YieldFields control={control} ingredients={ingredients} />
    </EditorScreen>
  );
}
