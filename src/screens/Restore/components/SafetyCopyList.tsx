import { ListCard } from "@/components/layout/ListCard";
import { ListRow } from "@/components/layout/ListRow";
import { SectionTitle } from "@/components/typography/SectionTitle";
import type { SafetyCopy } from "@/domain/backup";
import { useSafetyCopies } from "@/queries/backup";
import { formatDateTime } from "@/domain/timeOfDay";
import { useServices } from "@/services/ServicesContext";

export function SafetyCopyList({ onSelect }: { onSelect: (copy: SafetyCopy) => void }) {
  const { locale } = useServices();
  const copies = useSafetyCopies().data ?? [];
  if (copies.length === 0) return null;
  return (
    <>
      <SectionTitle>Go back to a safety copy</SectionTitle>
      <ListCard>
        {copies.map((copy) => (
          <ListRow
            key={copy.name}
            icon="history"
            title="Your data before a restore"
            subtitle={formatDateTime(copy.createdAt, locale.uses24HourClock)}
            onPress={() => onSelect(copy)}
          />
        ))}
      </ListCard>
    </>
  );
}
