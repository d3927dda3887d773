import type { Control } from "react-hook-form";
import { StyleSheet } from "react-native";
import { UNKNOWN_VALUE } from "@/domain/format";
import { MACROS, NUTRIENT_LABELS } from "@/domain/nutrients";
import type { QuickAddFormValues } from "@/domain/forms/quickAddForm";
import type { QuickAdd } from "@/domain/typedLine/lineInterpretation";
import { SPACING } from "@/theme/tokens";
import { FormField } from "../forms/FormField";
import { Row } from "../layout/Row";
import { useFontScale } from "../typography/useFontScale";

/** At the default text size. A field that does not fit moves to the next line. */
const MIN_FIELD_WIDTHS = { main: 130, macro: 80 };

interface QuickAddFieldsProps {
  control: Control<QuickAddFormValues, unknown, QuickAdd>;
  autoFocus?: boolean;
}

export function QuickAddFields({ control, autoFocus }: QuickAddFieldsProps) {
  const fontScale = useFontScale();
  const getFieldStyle = (minWidth: number) => ({ flexGrow: 1, flexBasis: minWidth * fontScale });
  return (
    <>
      <Row wraps style={styles.fields}>
        <FormField
          control={control}
          name="kcal"
          label="Calories"
          unit="kcal"
          numeric="decimal"
          autoFocus={autoFocus}
          style={getFieldStyle(MIN_FIELD_WIDTHS.main)}
        />
        <FormField
          control={control}
          name="name"
          label="Name"
          placeholder="Optional"
          maxLength={100}
          style={getFieldStyle(MIN_FIELD_WIDTHS.main)}
        />
      </Row>
      <Row wraps style={styles.fields}>
        {MACROS.map((macro) => (
          <FormField
            key={macro}
            control={control}
            name={macro}
            label={NUTRIENT_LABELS[macro]}
            placeholder={UNKNOWN_VALUE}
            unit="g"
            numeric="decimal"
            style={getFieldStyle(MIN_FIELD_WIDTHS.macro)}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: "flex-start", rowGap: SPACING.md },
});
