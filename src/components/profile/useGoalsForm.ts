import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import type { Goals } from "@/domain/goals";
import { createGoalsFormInput, createGoalsFormSchema } from "@/domain/forms/goalsForm";
import { MAIN_NUTRIENTS, type MacroTotals } from "@/domain/nutrients";
import { useFlags } from "@/queries/flags";
import { useServices } from "@/services/ServicesContext";

export type GoalsForm = ReturnType<typeof useGoalsForm>;

/** The state of `GoalFields`. */
export function useGoalsForm(initialGoals: Goals) {
  const { decimalSeparator } = useServices().locale;
  const { volumeUnit } = useFlags();
  const form = useForm({
    defaultValues: createGoalsFormInput(initialGoals, volumeUnit),
    resolver: zodResolver(
      createGoalsFormSchema({ volumeUnit, currentWaterMl: initialGoals.waterMl, decimalSeparator }),
    ),
  });

  /** Leaves the water goal as it is. */
  function fillSuggestion(suggestion: MacroTotals) {
    for (const name of MAIN_NUTRIENTS) {
      form.setValue(name, String(suggestion[name]), { shouldDirty: true, shouldValidate: true });
    }
  }

  return { form, fillSuggestion };
}
