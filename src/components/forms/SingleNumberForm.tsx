import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "../buttons/Button";
import { FormField } from "./FormField";
import type { TextFieldProps } from "./TextField";

interface SingleNumberFormProps extends Pick<TextFieldProps, "label" | "unit" | "numeric"> {
  field: z.ZodType<number, string>;
  initialText?: string;
  submitLabel: string;
  onSubmit: (value: number) => void;
}

/** One validated number field above its button, for a sheet. */
export function SingleNumberForm({
  field,
  initialText = "",
  submitLabel,
  onSubmit,
  ...fieldProps
}: SingleNumberFormProps) {
  const { control, handleSubmit } = useForm({
    defaultValues: { value: initialText },
    resolver: zodResolver(z.object({ value: field })),
  });
  const submit = () => void handleSubmit(({ value }) => onSubmit(value))();
  return (
    <>
      <FormField {...fieldProps} control={control} name="value" onSubmitEditing={submit} />
      <Button label={submitLabel} onPress={submit} />
    </>
  );
}
