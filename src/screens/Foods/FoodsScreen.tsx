import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/buttons/Button";
import { Chip } from "@/components/buttons/Chip";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { StateMessage } from "@/components/feedback/StateMessage";
import { SearchField } from "@/components/forms/SearchField";
import { SegmentedControl } from "@/components/forms/SegmentedControl";
import { Screen } from "@/components/layout/Screen";
import { ScrollArea } from "@/components/layout/ScrollArea";
import { TabHeader } from "@/components/layout/TabHeader";
import { splitWords } from "@/domain/search/words";
import { SPACING } from "@/theme/tokens";
import { ItemList } from "./components/ItemList";
import { useSegmentItems, type SegmentItem } from "./hooks/useSegmentItems";
import { SEGMENT_OPTIONS, SEGMENTS, type Segment } from "./segments";

/** Keeps the items whose name or brand contains each word of `text`. */
function filterItems(items: SegmentItem[], text: string): SegmentItem[] {
  const words = splitWords(text);
  if (words.length === 0) return items;
  return items.filter(({ name, brand }) => {
    const searchText = splitWords(`${name} ${brand ?? ""}`).join(" ");
    return words.every((word) => searchText.includes(word));
  });
}

export function FoodsScreen() {
  const navigation = useNavigation();
  const [segment, setSegment] = useState<Segment>("foods");
  const [text, setText] = useState("");
  const { query, items } = useSegmentItems(segment);
  const { label, noun, emptyState } = SEGMENTS[segment];
  const matches = filterItems(items ?? [], text);

  function openEditor(name?: string) {
    if (noun === "meal") navigation.navigate("SavedMealEditor", {});
    else if (noun === "recipe") navigation.navigate("RecipeEditor", {});
    else navigation.navigate("FoodEditor", { name });
  }

  const noMatchState = {
    icon: "magnify",
    tone: "muted",
    title: "No matches",
    message: `None of your ${label.toLowerCase()} has that name.`,
  } as const;

  return (
    <Screen
      isTab
      hasOwnScroll
      header={
        <TabHeader
          title="Foods"
          action={
            noun && <Chip label={`New ${noun}`} icon="plus" tone="solid" onPress={openEditor} />
          }
        />
      }
    >
      <View style={styles.controls}>
        <SearchField
          label="Search my foods"
          placeholder={`Search my ${label.toLowerCase()}`}
          value={text}
          onChangeText={setText}
        />
        <SegmentedControl
          label="Show"
          options={SEGMENT_OPTIONS}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {matches.length > 0 ? (
        <ItemList key={segment} items={matches} />
      ) : (
        <ScrollArea>
          {items ? (
            <StateMessage {...(items.length === 0 ? emptyState : noMatchState)}>
              {noun && (
                <Button
                  label={`Create a ${noun}`}
                  variant="primary"
                  onPress={() => openEditor(text.trim())}
                />
              )}
            </StateMessage>
          ) : (
            <QueryFallback query={query} />
          )}
        </ScrollArea>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
