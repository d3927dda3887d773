import { AppText } from "../typography/AppText";

export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <AppText variant="caption" color="destructive" role="alert" aria-live="polite">
      {message}
    </AppText>
  );
}
