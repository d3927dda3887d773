import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View, type TextInput } from "react-native";
import { IconButton } from "@/components/buttons/IconButton";
import { SearchField } from "@/components/forms/SearchField";
import type { Entry } from "@/domain/entry";
import { getItemDrafts, type LoggableItem } from "@/domain/foodListItems";
import type { MealSlot } from "@/domain/meals";
import type { QuickAddFormValues } from "@/domain/forms/quickAddForm";
import { useLogEntries } from "@/queries/entries";
import { SPACING } from "@/theme/tokens";
import { useSearchText } from "../hooks/useSearchText";
import { FinderContent } from "./FinderContent";

/** In a narrower window, the placeholder's example would be cut off. */
const MIN_WIDTH_FOR_EXAMPLE = 375;

interface FoodFinderProps {
  slot: MealSlot;
  addedEntries: Entry[];
  onLogged: (entries: Entry[]) => void;
}

/** The search field and what it finds. It holds the text, so a keystroke renders nothing above it. */
export function FoodFinder({ slot, addedEntries, onLogged }: FoodFinderProps) {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_WIDTH_FOR_EXAMPLE;
  const input = useRef<TextInput>(null);
  const { text, changeText, selectText, selection, releaseSelection } = useSearchText();
  const { run: logEntries } = useLogEntries({ onSuccess: onLogged });
  const [unsavedQuickAdds] = useState(() => new Map<string, QuickAddFormValues>());

  // It must not read `text`: a new `target` renders every row again.
  function addItem(item: LoggableItem) {
    logEntries({ ...slot, ...getItemDrafts(item) });
  }

  // Clearing the text would replace the rows under the user's finger.
  function prepareNextSearch() {
    input.current?.focus();
    selectText();
  }

  return (
    <>
      <View style={styles.field}>
        <SearchField
          ref={input}
          label="Search foods"
          placeholder={isCompact ? "Search foods" : "Search, or type “2 eggs, 1 toast”"}
          autoFocus
          value={text}
          onChangeText={changeText}
          selection={selection}
          onSelectionChange={releaseSelection}
          accessory={
            <IconButton
              icon="barcode-scan"
              label="Scan barcode"
              color="primary"
              onPress={() => navigation.navigate("Scanner", { slot })}
            />
          }
        />
      </View>
      <FinderContent
        text={text}
        target={{ slot, addedEntries, unsavedQuickAdds, addItem, recordAddition: onLogged }}
        onChangeText={changeText}
        onAddResult={prepareNextSearch}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
