import { useController } from "react-hook-form";
import { FormField } from "@/components/forms/FormField";
import { SegmentedControl } from "@/components/forms/SegmentedControl";
import { Card } from "@/components/layout/Card";
import { AppText } from "@/components/typography/AppText";
import { FieldGrid } from "./FieldGrid";
import type { FoodFormControl } from "./FoodFormControl";

const BASE_UNIT_OPTIONS = [
  { value: "g", label: "Grams" },
  { value: "ml", label: "Milliliters" },
  { value: "none", label: "No weight" },
] as const;

export function ServingFields({ control }: { control: FoodFormControl }) {
  const {
    field: { value: baseUnit, onChange },
  } = useController({ control, name: "serving.baseUnit" });
  return (
    <Card>
      <AppText variant="section" role="heading">
        Serving
      </AppText>
      <SegmentedControl
        label="Serving unit"
        options={BASE_UNIT_OPTIONS}
        value={baseUnit}
        onChange={onChange}
      />
      <FieldGrid>
        {baseUnit !== "none" && (
          <FormField
            control={control}
            name="serving.size"
            label="Serving size"
            numeric="decimal"
            unit={baseUnit}
          />
        )}
        <FormField
          control={control}
          name="servingName"
          label="Serving name"
          placeholder={baseUnit === "ml" ? "e.g. 1 can" : "e.g. 1 bar"}
          autoCapitalize="none"
        />
      </FieldGrid>
    </Card>
  );
}
