import { useEffect } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

/**
 * After a submit, validates every field on each change. React Hook Form validates only the changed
 * field, which leaves the error of a rule that spans several fields on screen after its fix.
 */
export function useFormRevalidation<Input extends FieldValues, Output>({
  subscribe,
  trigger,
}: Pick<UseFormReturn<Input, unknown, Output>, "subscribe" | "trigger">) {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ isSubmitted, type }) {
          if (isSubmitted && type === "change") void trigger();
        },
      }),
    [subscribe, trigger],
  );
}
