import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Button } from "@/components/buttons/Button";
import { FormField } from "@/components/forms/FormField";
import { Row } from "@/components/layout/Row";
import { Sheet } from "@/components/layout/Sheet";
import { UNKNOWN_VALUE } from "@/domain/format";
import { MACROS, NUTRIENT_LABELS } from "@/domain/nutrients";
import {
  createQuickAddDraft,
  createQuickAddSchema,
  formatQuickAddFields,
} from "@/domain/quickAddForm";
import type { QuickAdd } from "@/domain/typedLine/lineInterpretation";
import { useLogEntries } from "@/queries/entries";
import { useServices } from "@/services/ServicesContext";
import { SPACING } from "@/theme/tokens";
import type { LoggingTarget } from "../loggingTarget";

/** At the default text size. A field that does not fit moves to the next line. */
const MIN_FIELD_WIDTHS = { main: 130, macro: 80 };

interface QuickAddSheetProps {
  target: LoggingTarget;
  initialValues?: QuickAdd;
  onClose: () => void;
}

export function QuickAddSheet({ target, initialValues, onClose }: QuickAddSheetProps) {
  const { run: logEntries } = useLogEntries({
    runsOnce: true,
    onSuccess(entries) {
      target.recordAddition(entries);
      onClose();
    },
  });
  return (
    <Sheet title="Quick add" onClose={onClose}>
      <QuickAddForm
        initialValues={initialValues}
        onSubmit={(values) => logEntries({ ...target.slot, drafts: [createQuickAddDraft(values)] })}
      />
    </Sheet>
  );
}

interface QuickAddFormProps {
  initialValues?: QuickAdd;
  onSubmit: (values: QuickAdd) => void;
}

function QuickAddForm({ initialValues, onSubmit }: QuickAddFormProps) {
  const { locale } = useServices();
  const { fontScale } = useWindowDimensions();
  const getFieldStyle = (minWidth: number) => ({ flexGrow: 1, flexBasis: minWidth * fontScale });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createQuickAddSchema(locale.decimalSeparator)),
    defaultValues: formatQuickAddFields(initialValues),
  });
  return (
    <>
      <Row wraps style={styles.fields}>
        <FormField
          control={control}
          name="kcal"
          label="Calories"
          unit="kcal"
          numeric="decimal"
          autoFocus={!initialValues}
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
      <Button label="Add" onPress={() => void handleSubmit(onSubmit)()} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: "flex-start", rowGap: SPACING.md },
});
