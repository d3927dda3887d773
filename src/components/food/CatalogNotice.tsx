import { Notice } from "../feedback/Notice";
import type { IconName } from "../media/Icon";

export const CATALOG_UNAVAILABLE_TITLE = "Food database unavailable";

interface CatalogNoticeProps {
  icon?: IconName;
  /** What still works on this screen. */
  message: string;
}

export function CatalogNotice(props: CatalogNoticeProps) {
  return <Notice {...props} tone="warning" title={CATALOG_UNAVAILABLE_TITLE} />;
}
