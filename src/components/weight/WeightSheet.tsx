import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import {
  createWeightKgField,
  formatWeight,
  formatWeightInput,
  type WeightLog,
} from "@/domain/weight";
import { useToday } from "@/hooks/useToday";
import { useFlags } from "@/queries/flags";
import { useSaveWeight, useWeights } from "@/queries/weights";
import { useServices } from "@/services/ServicesContext";
import { TextButton } from "../buttons/TextButton";
import { DateSubmitRow } from "../forms/DateSubmitRow";
import { FormField } from "../forms/FormField";
import { Sheet } from "../layout/Sheet";
import { AppText } from "../typography/AppText";
import { useWeightRemoval } from "./useWeightRemoval";

interface WeightSheetProps {
  /** The weight to edit. Without it, the sheet logs a new one. */
  weight?: WeightLog;
  onClose: () => void;
}

export function WeightSheet(props: WeightSheetProps) {
  return (
    <Sheet title={props.weight ? "Edit weight" : "Log weight"} onClose={props.onClose}>
      <WeightForm {...props} />
    </Sheet>
  );
}

function WeightForm({ weight, onClose }: WeightSheetProps) {
  const { locale, haptics } = useServices();
  const { weightUnit } = useFlags();
  const today = useToday();
  const weights = useWeights().data ?? [];
  const [date, setDate] = useState(weight?.date ?? today);
  const initialText = formatWeightInput(weight?.kg ?? null, weightUnit);
  const { control, handleSubmit, getValues } = useForm({
    defaultValues: { kg: initialText },
    resolver: zodResolver(
      z.object({ kg: createWeightKgField(weightUnit, locale.decimalSeparator) }),
    ),
  });
  const removeWeight = useWeightRemoval(onClose);
  const saveWeight = useSaveWeight({
    runsOnce: true,
    onSuccess() {
      haptics.playTap();
      onClose();
    },
  });

  function saveValues({ kg }: { kg: number }) {
    // The text is rounded, so an untouched field keeps the stored value.
    const exactKg = weight && getValues("kg") === initialText ? weight.kg : kg;
    saveWeight.run({ weight: { date, kg: exactKg, importId: null }, previousDate: weight?.date });
  }

  const submitForm = () => void handleSubmit(saveValues)();
  const replacedWeight = weights.find((other) => other.date === date && date !== weight?.date);
  return (
    <>
      <FormField
        control={control}
        name="kg"
        label="Weight"
        unit={weightUnit}
        numeric="decimal"
        placeholder={formatWeightInput(weights.at(-1)?.kg ?? null, weightUnit)}
        autoFocus
        onSubmitEditing={submitForm}
      />
      {replacedWeight && (
        <AppText variant="caption" color="secondaryText">
          Replaces the {formatWeight(replacedWeight.kg, weightUnit)} logged for this day.
        </AppText>
      )}
      <DateSubmitRow
        date={date}
        onChangeDate={setDate}
        submitLabel="Save weight"
        onSubmit={submitForm}
      />
      {weight && (
        <TextButton
          label="Delete weight"
          color="destructive"
          ignoresDoubleTap
          onPress={() => removeWeight(weight)}
        />
      )}
    </>
  );
}
