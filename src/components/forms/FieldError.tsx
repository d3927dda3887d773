import { useAnnouncement } from "@/hooks/useAnnouncement";
import { AppText } from "../typography/AppText";

export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText variant="caption" color="destructive" role="alert">
      {message}
    </AppText>
  );
}
