import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useForm, useFormState } from "react-hook-form";
import { Notice } from "@/components/feedback/Notice";
import { showToast } from "@/components/feedback/toasts";
import { FormField } from "@/components/forms/FormField";
import { useFoodRemoval } from "@/components/ingredients/useFoodRemoval";
import { EditorScreen } from "@/components/ingredients/EditorScreen";
import { Card } from "@/components/layout/Card";
import { getServingAmount } from "@/domain/amount";
import {
  createCustomFoodFormSchema,
  createCustomFoodFormValues,
} from "@/domain/forms/customFoodForm";
import type { Food } from "@/domain/food";
import { useCloseEditorAndDetail } from "@/hooks/useCloseEditorAndDetail";
import { useCloseForm } from "@/hooks/useCloseForm";
import { useFormRevalidation } from "@/hooks/useFormRevalidation";
import type { RootRoutes } from "@/navigation/routes";
import { useSaveCustomFood } from "@/queries/customFoods";
import { useServices } from "@/services/ServicesContext";
import { BarcodeField } from "./BarcodeField";
import { CalorieWarning } from "./CalorieWarning";
import { NutrientFields } from "./NutrientFields";
import { ServingFields } from "./ServingFields";

export interface FoodFormProps {
  params: RootRoutes["FoodEditor"];
  /** The current version of `params.food`, or the copy that has replaced it. */
  food?: Food;
}

export function FoodForm({ params, food }: FoodFormProps) {
  const { name, gtin, slot } = params;
  const { locale } = useServices();
  const navigation = useNavigation();
  const closeForm = useCloseForm();
  const closeEditorAndDetail = useCloseEditorAndDetail();
  const deleteFood = useFoodRemoval(closeEditorAndDetail);
  const saveFood = useSaveCustomFood({ runsOnce: true, onSuccess: leaveEditor });

  const values = createCustomFoodFormValues(food);
  const { control, handleSubmit, setValue, subscribe, trigger } = useForm({
    resolver: zodResolver(createCustomFoodFormSchema(locale.decimalSeparator, food)),
    defaultValues: { ...values, name: name ?? values.name, barcode: gtin ?? values.barcode },
  });
  useFormRevalidation({ subscribe, trigger });
  const { isDirty } = useFormState({ control });
  const isCopy = food?.source === "usda";

  function leaveEditor(savedFood: Food) {
    const routeBelow = navigation.getState()?.routes.at(-2);
    const isDetailBelow = routeBelow?.name === "FoodDetail" && params.food?.id === savedFood.id;
    if (slot && !isDetailBelow) {
      closeEditorAndDetail({ food: savedFood, amount: getServingAmount(savedFood), slot });
    } else {
      closeForm();
      if (!isDetailBelow) showToast(`Saved ${savedFood.name}`);
    }
  }

  return (
    <EditorScreen
      title={isCopy ? "Edit a copy" : food ? "Edit food" : "New food"}
      noun="food"
      hasChanges={isDirty}
      warning={<CalorieWarning control={control} />}
      onSave={() => void handleSubmit((fields) => saveFood.run({ fields, original: food }))()}
      onDelete={food && !isCopy ? () => deleteFood(food) : undefined}
    >
      {isCopy && (
        <Notice
          tone="primary"
          message="Your copy replaces this food in search and scans. Past days don’t change."
        />
      )}
      <Card>
        <FormField control={control} name="name" label="Name" autoFocus={!food && !name} />
        <FormField
          control={control}
          name="brand"
          label="Brand"
          placeholder="Optional"
          autoCapitalize="words"
        />
        <BarcodeField
          control={control}
          food={food}
          onScan={(code) => setValue("barcode", code, { shouldDirty: true, shouldValidate: true })}
        />
      </Card>
      <ServingFields control={control} />
      <NutrientFields control={control} />
    </EditorScreen>
  );
}
