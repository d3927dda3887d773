import { useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";
import { Button } from "../buttons/Button";
import { AppText } from "../typography/AppText";

interface SubmitButtonProps<Input extends FieldValues, Output> {
  label: string;
  form: UseFormReturn<Input, unknown, Output>;
  onSubmit: (values: Output) => void;
}

/** The footer of a long form. It says when a field is invalid, which may be scrolled out of view. */
export function SubmitButton<Input extends FieldValues, Output>({
  label,
  form,
  onSubmit,
}: SubmitButtonProps<Input, Output>) {
  const { errors } = useFormState({ control: form.control });
  return (
    <>
      {Object.keys(errors).length > 0 && (
        <AppText variant="caption" color="destructive" align="center">
          Check the marked fields
        </AppText>
      )}
      <Button label={label} onPress={() => void form.handleSubmit(onSubmit)()} />
    </>
  );
}
