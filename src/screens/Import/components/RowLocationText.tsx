import { AppText } from "@/components/typography/AppText";
import type { RowLocation } from "@/domain/import/skippedRow";

export function RowLocationText({ location }: { location: RowLocation }) {
  return (
    <AppText variant="caption" color="secondaryText" numberOfLines={1}>
      Line {location.line} of {location.fileName}
    </AppText>
  );
}
