import { StateMessage } from "@/components/feedback/StateMessage";
import { ScrollArea } from "@/components/layout/ScrollArea";
import { AppText } from "@/components/typography/AppText";
import { normalizeBarcode } from "@/domain/barcodes/barcode";
import { listSearchItems, type MealSources } from "@/domain/foodListItems";
import type { InterpretedLine } from "@/queries/search";
import type { LoggingTarget } from "../loggingTarget";
import { FinderCatalogNotice } from "./FinderCatalogNotice";
import { FoodList } from "./FoodList";
import { ManualEntryActions } from "./ManualEntryActions";

interface SearchResultsProps {
  line: Exclude<InterpretedLine, { kind: "meal" }>;
  mealSources: MealSources;
  target: LoggingTarget;
}

export function SearchResults({ line, mealSources, target }: SearchResultsProps) {
  if (line.kind === "quickAdd") {
    return (
      <FoodList
        items={[{ kind: "quickAdd", id: line.text, quickAdd: line }]}
        target={target}
        footer={
          <AppText variant="caption" color="secondaryText" align="center">
            Tap the row to add a name or macros.
          </AppText>
        }
      />
    );
  }

  const items = listSearchItems(line.text, line.matches, mealSources);
  const notice = line.isCatalogUnavailable ? <FinderCatalogNotice /> : undefined;
  const [gtin] = normalizeBarcode(line.text);
  const actions = (
    <ManualEntryActions
      target={target}
      prefill={gtin ? { gtin } : { name: line.query }}
      isProminent={items.length === 0}
    />
  );

  if (items.length === 0) {
    return (
      <ScrollArea>
        {notice}
        <StateMessage
          icon={gtin ? "barcode-off" : "magnify"}
          title="No matches — create a custom food"
          message={
            gtin
              ? "Enter its label once, and this barcode will find it."
              : "Or check the spelling and try fewer words."
          }
        >
          {actions}
        </StateMessage>
      </ScrollArea>
    );
  }
  return (
    <FoodList
      items={items}
      target={target}
      scrollKey={line.text}
      header={notice}
      footer={actions}
    />
  );
}
