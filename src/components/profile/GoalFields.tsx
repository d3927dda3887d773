import { useFormState, useWatch } from "react-hook-form";
import { formatNumber } from "@/domain/format";
import { createMacroGoalsSchema } from "@/domain/forms/goalsForm";
import { KCAL_PER_GRAM, MACROS, NUTRIENT_LABELS } from "@/domain/nutrients";
import { VOLUME_UNITS } from "@/domain/water";
import { useFlags } from "@/queries/flags";
import { useServices } from "@/services/ServicesContext";
import { CompactNumberField } from "../forms/CompactNumberField";
import { FieldRow } from "../forms/FieldRow";
import { ListCard } from "../layout/ListCard";
import { IconTile } from "../media/IconTile";
import { MacroSplit } from "./MacroSplit";
import type { GoalsForm } from "./useGoalsForm";

const TILE_SIZE = 36;
const MACRO_ICONS = { protein: "food-drumstick", carb: "barley", fat: "peanut" } as const;

export function GoalFields({ form: { control } }: Pick<GoalsForm, "form">) {
  const { decimalSeparator } = useServices().locale;
  const { volumeUnit } = useFlags();
  const { errors } = useFormState({ control });
  const macros = createMacroGoalsSchema(decimalSeparator).safeParse(useWatch({ control })).data;

  return (
    <>
      <ListCard>
        <FieldRow
          title="Calories"
          subtitle="Each day"
          leading={<IconTile icon="fire" size={TILE_SIZE} />}
          error={errors.kcal?.message}
        >
          <CompactNumberField control={control} name="kcal" label="Calories" unit="kcal" />
        </FieldRow>
        {MACROS.map((macro) => (
          <FieldRow
            key={macro}
            title={NUTRIENT_LABELS[macro]}
            subtitle={`${formatNumber(macros ? macros[macro] * KCAL_PER_GRAM[macro] : null)} kcal`}
            leading={
              <IconTile icon={MACRO_ICONS[macro]} tone="muted" color={macro} size={TILE_SIZE} />
            }
            error={errors[macro]?.message}
          >
            <CompactNumberField
              control={control}
              name={macro}
              label={NUTRIENT_LABELS[macro]}
              unit="g"
            />
          </FieldRow>
        ))}
        <MacroSplit macros={macros ?? null} />
      </ListCard>
      <ListCard>
        <FieldRow
          title="Water"
          subtitle="Each day"
          leading={<IconTile icon="water" tone="water" size={TILE_SIZE} />}
          error={errors.water?.message}
        >
          <CompactNumberField
            control={control}
            name="water"
            label="Water"
            unit={VOLUME_UNITS[volumeUnit].label}
          />
        </FieldRow>
      </ListCard>
    </>
  );
}
