import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { Button } from "@/components/buttons/Button";
import { QuickAddFields } from "@/components/food/QuickAddFields";
import { Sheet } from "@/components/layout/Sheet";
import { UNKNOWN_VALUE } from "@/domain/format";
import {
  createQuickAddDraft,
  createQuickAddSchema,
  formatQuickAddFields,
} from "@/domain/quickAddForm";
import type { QuickAdd } from "@/domain/typedLine/lineInterpretation";
import { useLogEntries } from "@/queries/entries";
import { useServices } from "@/services/ServicesContext";
import type { LoggingTarget } from "../loggingTarget";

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
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createQuickAddSchema(locale.decimalSeparator)),
    defaultValues: formatQuickAddFields(initialValues),
  });
  return (
    <>
      <QuickAddFields control={control} autoFocus={!initialValues} />
      <Button label="Add" onPress={() => void handleSubmit(onSubmit)()} />
    </>
  );
}
