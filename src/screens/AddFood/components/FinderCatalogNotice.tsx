import { CatalogNotice } from "@/components/food/CatalogNotice";

export function FinderCatalogNotice() {
  return (
    <CatalogNotice
      icon="database-alert-outline"
      message="You can still log your own and recent foods."
    />
  );
}
