import { Notice } from "@/components/feedback/Notice";

export function CatalogNotice() {
  return (
    <Notice
      tone="warning"
      icon="database-alert-outline"
      title="Food database unavailable"
      message="You can still log your own and recent foods."
    />
  );
}
