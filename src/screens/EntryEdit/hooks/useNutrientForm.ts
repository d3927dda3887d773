import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormState, useWatch } from "react-hook-form";
import type { Entry } from "@/domain/entry";
import {
  applyQuickAdd,
  createQuickAddSchema,
  formatQuickAddFields,
} from "@/domain/forms/quickAddForm";
import { useServices } from "@/services/ServicesContext";

/** The quick add fields of `entry`. `correctedEntry` is `entry` itself until they hold a valid change. */
export function useNutrientForm(entry: Entry) {
  const { locale } = useServices();
  const schema = createQuickAddSchema(locale.decimalSeparator);
  const { control } = useForm({
    mode: "onChange",
    resolver: zodResolver(schema),
    defaultValues: formatQuickAddFields({ name: entry.name, nutrients: entry.referenceNutrients }),
  });
  const { isDirty } = useFormState({ control });
  const quickAdd = schema.safeParse(useWatch({ control })).data;

  return {
    control,
    isDirty,
    isInvalid: isDirty && !quickAdd,
    correctedEntry: isDirty && quickAdd ? applyQuickAdd(entry, quickAdd) : entry,
  };
}
