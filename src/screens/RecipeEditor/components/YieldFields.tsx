import { useController, useWatch, type Control } from "react-hook-form";
import { formatNutritionLine } from "@/components/food/NutritionLine";
import { FormField } from "@/components/forms/FormField";
import { SegmentedControl } from "@/components/forms/SegmentedControl";
import { TotalsCard } from "@/components/ingredients/TotalsCard";
import { Card } from "@/components/layout/Card";
import type { EntryDraft } from "@/domain/entry";
import {
  createRecipeYieldSchema,
  type RecipeFormResult,
  type RecipeFormValues,
} from "@/domain/forms/ingredientForms";
import { calculateRecipeNutrition, sumIngredients } from "@/domain/recipe";
import { useServices } from "@/services/ServicesContext";

const YIELD_OPTIONS = [
  { value: "servings", label: "Servings" },
  { value: "weight", label: "Cooked weight" },
] as const;

interface YieldFieldsProps {
  control: Control<RecipeFormValues, unknown, RecipeFormResult>;
  ingredients: EntryDraft[];
}

/** The serving count or the cooked weight, and the nutrition that follows from it. */
export function YieldFields({ control, ingredients }: YieldFieldsProps) {
  const { locale } = useServices();
  const {
    field: { value: kind, onChange: setKind },
  } = useController({ control, name: "recipeYield.kind" });
  const yieldTexts = useWatch({ control, name: "recipeYield" });
  const recipeYield = createRecipeYieldSchema(locale.decimalSeparator).safeParse(yieldTexts).data;
  const totals = sumIngredients(ingredients);

  return (
    <>
      <Card>
        <SegmentedControl
          label="Measure by"
          options={YIELD_OPTIONS}
          value={kind}
          onChange={setKind}
        />
        {kind === "servings" && (
          <FormField
            control={control}
            name="recipeYield.servingCount"
            label="Number of servings"
            placeholder="e.g. 4"
            numeric="decimal"
          />
        )}
        {kind === "weight" && (
          <FormField
            control={control}
            name="recipeYield.cookedGrams"
            label="Weight without the pot"
            numeric="decimal"
            unit="g"
          />
        )}
      </Card>
      {recipeYield ? (
        <TotalsCard
          title={kind === "servings" ? "Per serving" : "Per 100 g"}
          values={calculateRecipeNutrition({ ...recipeYield, ingredients }).referenceNutrients}
          note={`Whole recipe: ${formatNutritionLine(totals)}`}
        />
      ) : (
        <TotalsCard title="Whole recipe" values={totals} />
      )}
    </>
  );
}
