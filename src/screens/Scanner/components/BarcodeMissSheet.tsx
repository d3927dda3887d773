import { Button } from "@/components/buttons/Button";
import { TextButton } from "@/components/buttons/TextButton";
import { CATALOG_UNAVAILABLE_TITLE } from "@/components/food/CatalogNotice";
import { ListRow } from "@/components/layout/ListRow";
import { Sheet } from "@/components/layout/Sheet";
import type { BarcodeMiss } from "@/queries/barcodes";

const MISS_TEXTS = {
  notFound: {
    title: "Product not found",
    message: "Add it once from its label, and it scans every time after that.",
  },
  unavailable: {
    title: CATALOG_UNAVAILABLE_TITLE,
    message: "Only your own and recent foods were checked. Restarting Gramleaf may help.",
  },
};

interface BarcodeMissSheetProps {
  miss: BarcodeMiss;
  onCreate: () => void;
  onSearch: () => void;
  onAttach: () => void;
  onClose: () => void;
}

export function BarcodeMissSheet({
  miss,
  onCreate,
  onSearch,
  onAttach,
  onClose,
}: BarcodeMissSheetProps) {
  const { title, message } = MISS_TEXTS[miss.kind];
  return (
    <Sheet title={title} onClose={onClose}>
      <ListRow icon="barcode" tone="warning" title={miss.gtin} subtitle={message} />
      <Button label="Create custom food" icon="plus" onPress={onCreate} />
      <Button label="Search instead" icon="magnify" variant="primary" onPress={onSearch} />
      <TextButton label="Add barcode to an existing food" onPress={onAttach} />
    </Sheet>
  );
}
