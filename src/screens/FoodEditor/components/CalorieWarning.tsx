import { useWatch } from "react-hook-form";
import { Notice } from "@/components/feedback/Notice";
import { findMismatchedMacroKcal } from "@/domain/forms/foodRules";
import { formatNumber } from "@/domain/format";
import { parseNumber } from "@/domain/numbers";
import type { NutrientKey } from "@/domain/nutrients";
import { useServices } from "@/services/ServicesContext";
import type { FoodFormControl } from "./FoodFormControl";

/** Warns while the typed calories disagree with the macros. It is short, to fit above a keyboard. */
export function CalorieWarning({ control }: { control: FoodFormControl }) {
  const { locale } = useServices();
  const texts = useWatch({ control, name: "nutrients" });

  const parseNutrient = (key: NutrientKey) => parseNumber(texts[key], locale.decimalSeparator);
  const macroKcal = findMismatchedMacroKcal({
    kcal: parseNutrient("kcal"),
    protein: parseNutrient("protein"),
    carb: parseNutrient("carb"),
    fat: parseNutrient("fat"),
  });
  if (macroKcal === null) return null;

  return (
    <Notice
      tone="warning"
      message={`The macros add up to about ${formatNumber(macroKcal)} kcal. Alcohol and fiber can explain a gap.`}
    />
  );
}
