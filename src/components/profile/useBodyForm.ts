import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import {
  convertBodyFormInput,
  createBodyFormInput,
  createBodyFormSchema,
  type BodyFormInput,
  type PartialBody,
} from "@/domain/forms/bodyForm";
import type { BodyMeasurements } from "@/domain/profile";
import type { WeightUnit } from "@/domain/weight";
import { useFlags, useSaveFlags } from "@/queries/flags";
import { useServices } from "@/services/ServicesContext";

export type BodyForm = ReturnType<typeof useBodyForm>;

/** The state of `BodyFields`. A change of unit converts the texts and is saved at once. */
export function useBodyForm(initialBody: PartialBody) {
  const { decimalSeparator } = useServices().locale;
  const saveFlags = useSaveFlags();
  // The flag updates later than the texts, and the two must change in one render.
  const [unit, setUnit] = useState(useFlags().weightUnit);
  const form = useForm<BodyFormInput, unknown, BodyMeasurements>({
    defaultValues: createBodyFormInput(initialBody, unit),
    resolver: zodResolver(createBodyFormSchema(unit, decimalSeparator)),
  });

  function changeUnit(newUnit: WeightUnit) {
    const units = { from: unit, to: newUnit };
    const input = convertBodyFormInput(form.getValues(), units, decimalSeparator);
    form.reset(createBodyFormInput(initialBody, newUnit));
    form.reset(input, { keepDefaultValues: true });
    setUnit(newUnit);
    saveFlags.run({ weightUnit: newUnit });
  }

  return { form, unit, changeUnit };
}
