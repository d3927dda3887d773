import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { Button } from "@/components/buttons/Button";
import { QuickAddFields } from "@/components/food/QuickAddFields";
import { Sheet } from "@/components/layout/Sheet";
import {
  createQuickAddDraft,
  createQuickAddSchema,
  formatQuickAddFields,
  type QuickAddFormValues,
} from "@/domain/forms/quickAddForm";
import type { QuickAdd } from "@/domain/typedLine/lineInterpretation";
import { useLogEntries } from "@/queries/entries";
import { useServices } from "@/services/ServicesContext";
import type { LoggingTarget } from "../loggingTarget";

interface QuickAddSheetProps {
  target: LoggingTarget;
  initialValues?: QuickAdd;
  onClose: () => void;
}

/** Text that was typed but not added is still there when the sheet opens again. */
export function QuickAddSheet({ target, initialValues, onClose }: QuickAddSheetProps) {
  const { unsavedQuickAdds } = target;
  const initialFields = formatQuickAddFields(initialValues);
  const key = JSON.stringify(initialFields);
  const { run: logEntries } = useLogEntries({
    runsOnce: true,
    onSuccess(entries) {
      unsavedQuickAdds.delete(key);
      target.recordAddition(entries);
      onClose();
    },
  });
  return (
    <Sheet title="Quick add" onClose={onClose}>
      <QuickAddForm
        defaultValues={unsavedQuickAdds.get(key) ?? initialFields}
        onChange={(fields) => unsavedQuickAdds.set(key, fields)}
        onSubmit={(values) => logEntries({ ...target.slot, drafts: [createQuickAddDraft(values)] })}
      />
    </Sheet>
  );
}

interface QuickAddFormProps {
  defaultValues: QuickAddFormValues;
  onChange: (fields: QuickAddFormValues) => void;
  onSubmit: (values: QuickAdd) => void;
}

function QuickAddForm({ defaultValues, onChange, onSubmit }: QuickAddFormProps) {
  const { locale } = useServices();
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(createQuickAddSchema(locale.decimalSeparator)),
    defaultValues,
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type, values }) {
          if (type === "change") onChange({ ...values });
        },
      }),
    [subscribe, onChange],
  );
  return (
    <>
      <QuickAddFields control={control} autoFocus={defaultValues.kcal === ""} />
      <Button label="Add" onPress={() => void handleSubmit(onSubmit)()} />
    </>
  );
}
