import { StyleSheet, View } from "react-native";
import type { FoodAmount } from "@/domain/amount";
import { describeIgnoredAmount } from "@/domain/foodListItems";
import { formatCount } from "@/domain/format";
import type { FoodChoices } from "@/queries/foodChoices";
import { SPACING } from "@/theme/tokens";
import { Button } from "../buttons/Button";
import { IconButton } from "../buttons/IconButton";
import { Notice } from "../feedback/Notice";
import { StateMessage } from "../feedback/StateMessage";
import { CatalogNotice } from "../food/CatalogNotice";
import { FoodRow } from "../food/FoodRow";
import { Divider } from "../layout/Divider";
import { VirtualList } from "../layout/VirtualList";
import { SectionTitle } from "../typography/SectionTitle";

export interface FoodSelection {
  choice: FoodAmount;
  /** `choice` alone, or with the other foods of the typed list that it belongs to. */
  group: FoodAmount[];
}

interface FoodChoiceListProps extends FoodChoices {
  onSelect: (selection: FoodSelection) => void;
  onAdd?: (choices: FoodAmount[]) => void;
}

export function FoodChoiceList({
  kind,
  choices,
  unmatchedTexts = [],
  isCatalogUnavailable,
  onSelect,
  onAdd,
}: FoodChoiceListProps) {
  const hasChoices = choices.length > 0;
  return (
    <VirtualList
      data={choices}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Divider}
      renderItem={({ item }) => (
        <FoodRow
          food={item.food}
          amount={item.amount}
          note={describeIgnoredAmount(item)}
          isNoteWarning
          onPress={() => onSelect({ choice: item, group: kind === "list" ? choices : [item] })}
          action={
            onAdd &&
            kind !== "list" && (
              <IconButton
                icon="plus"
                tone="primary"
                label={`Add ${item.food.name}`}
                ignoresDoubleTap
                onPress={() => onAdd([item])}
              />
            )
          }
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {kind === "recent" && hasChoices && <SectionTitle>Recent</SectionTitle>}
          {isCatalogUnavailable && (
            <CatalogNotice message="Only your own and recent foods are shown." />
          )}
          {unmatchedTexts.length > 0 && (
            <Notice tone="warning" message={`No match for “${unmatchedTexts.join("”, “")}”`} />
          )}
        </View>
      }
      ListFooterComponent={
        kind === "list" && hasChoices && onAdd ? (
          <Button
            label={`Add ${formatCount(choices.length, "food")}`}
            ignoresDoubleTap
            onPress={() => onAdd(choices)}
            style={styles.addButton}
          />
        ) : null
      }
      ListEmptyComponent={
        kind === "recent" ? (
          <StateMessage icon="magnify" title="Find a food" message="Search by name or brand." />
        ) : (
          <StateMessage
            icon="magnify"
            tone="muted"
            title="No matches"
            message="Check the spelling, or try fewer words."
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  addButton: { marginTop: SPACING.md },
  header: { gap: SPACING.sm },
});
