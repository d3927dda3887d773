import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { MealSlot } from "@/domain/meals";
import { filterTemplates, type TemplateFilter } from "@/domain/templates/templateFilters";
import { useTemplates } from "@/queries/templates";
import { useServices } from "@/services/ServicesContext";
import { SPACING } from "@/theme/tokens";
import { QueryFallback } from "../feedback/QueryFallback";
import { StateMessage } from "../feedback/StateMessage";
import { CATALOG_UNAVAILABLE_TITLE, CatalogNotice } from "../food/CatalogNotice";
import { MEAL_OPTIONS } from "../food/MealPicker";
import { ChipGroup } from "../forms/ChipGroup";
import type { Option } from "../forms/options";
import { VirtualList } from "../layout/VirtualList";
import { useIsTextLarge } from "../typography/useIsTextLarge";
import { TemplateCard } from "./TemplateCard";

const FILTER_OPTIONS: Option<TemplateFilter>[] = [
  { value: "all", label: "All" },
  ...MEAL_OPTIONS,
  { value: "highProtein", label: "High protein" },
  { value: "vegetarian", label: "Vegetarian" },
];

/** Each cell has this margin, which makes half of the gap between two cards. */
const CELL_MARGIN = SPACING.md / 2;

/** The filter chips and the cards. It scrolls by itself and sets its own margins. */
export function TemplateGrid({ slot }: { slot: MealSlot }) {
  const navigation = useNavigation();
  const bundledCount = useServices().mealTemplates.length;
  const query = useTemplates();
  const columnCount = useIsTextLarge() ? 1 : 2;
  const [filter, setFilter] = useState<TemplateFilter>("all");

  if (!query.data) {
    return (
      <View style={styles.fallback}>
        <QueryFallback query={query} blockHeights={[36, 184, 184]} />
      </View>
    );
  }
  if (query.data.length === 0) {
    return (
      <StateMessage
        icon="database-alert-outline"
        tone="warning"
        title={CATALOG_UNAVAILABLE_TITLE}
        message="Templates need it. You can still log your recent and custom foods."
      />
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <ChipGroup label="Filter" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
        {query.data.length < bundledCount && (
          <CatalogNotice message="Only templates made of foods you have logged are shown." />
        )}
      </View>
      <VirtualList
        // A new filter starts at the top.
        key={filter}
        data={filterTemplates(query.data, filter, slot.meal)}
        numColumns={columnCount}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.grid}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <TemplateCard
              template={item}
              onPress={() =>
                navigation.navigate("MealDetail", { kind: "template", id: item.id, slot })
              }
            />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fallback: { flex: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  controls: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxs },
  grid: { paddingHorizontal: SPACING.lg - CELL_MARGIN, paddingBottom: SPACING.lg },
  cell: { flexGrow: 1, padding: CELL_MARGIN },
});
