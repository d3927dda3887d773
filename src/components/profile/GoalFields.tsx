import { useFormState, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { formatNumber } from "@/domain/format";
import { createMacroGoalsSchema } from "@/domain/forms/goalsForm";
import { KCAL_PER_GRAM, MACROS, NUTRIENT_LABELS } from "@/domain/nutrients";
import { VOLUME_UNITS } from "@/domain/water";
import { useFlags } from "@/queries/flags";
import { useServices } from "@/services/ServicesContext";
import { MacroDot } from "../food/MacroDot";
import { CompactNumberField } from "../forms/CompactNumberField";
import { FieldRow } from "../forms/FieldRow";
import { ListCard } from "../layout/ListCard";
import { IconTile } from "../media/IconTile";
import { MacroSplit } from "./MacroSplit";
import type { GoalsForm } from "./useGoalsForm";

const TILE_SIZE = 36;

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
              <View style={styles.dot}>
                <MacroDot macro={macro} />
              </View>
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

const styles = StyleSheet.create({ dot: { width: TILE_SIZE, alignItems: "center" } });
