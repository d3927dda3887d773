import { useState } from "react";
import { useWatch } from "react-hook-form";
import { TextButton } from "@/components/buttons/TextButton";
import { FormField } from "@/components/forms/FormField";
import { Card } from "@/components/layout/Card";
import { AppText } from "@/components/typography/AppText";
import { UNKNOWN_VALUE } from "@/domain/format";
import {
  DETAIL_NUTRIENTS,
  MAIN_NUTRIENTS,
  NUTRIENT_LABELS,
  type NutrientKey,
} from "@/domain/nutrients";
import { FieldGrid } from "./FieldGrid";
import type { FoodFormControl } from "./FoodFormControl";

const UNITS: Partial<Record<NutrientKey, string>> = { kcal: "kcal", sodium: "mg" };

export function NutrientFields({ control }: { control: FoodFormControl }) {
  const texts = useWatch({ control, name: "nutrients" });
  const [showsDetails, setShowsDetails] = useState(
    DETAIL_NUTRIENTS.some((key) => texts[key] !== ""),
  );

  const renderField = (key: NutrientKey) => (
    <FormField
      key={key}
      control={control}
      name={`nutrients.${key}`}
      label={NUTRIENT_LABELS[key]}
      numeric="decimal"
      unit={UNITS[key] ?? "g"}
      placeholder={key === "kcal" ? undefined : UNKNOWN_VALUE}
    />
  );

  return (
    <Card>
      <AppText variant="section" role="heading">
        Nutrition per serving
      </AppText>
      <FieldGrid>{MAIN_NUTRIENTS.map(renderField)}</FieldGrid>
      {showsDetails ? (
        <FieldGrid>{DETAIL_NUTRIENTS.map(renderField)}</FieldGrid>
      ) : (
        <TextButton label="Add fiber, sugars and more" onPress={() => setShowsDetails(true)} />
      )}
    </Card>
  );
}
