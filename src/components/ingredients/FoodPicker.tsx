import { usePreventRemove } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { FoodAmount } from "@/domain/amount";
import type { Food } from "@/domain/food";
import { useFoodChoices } from "@/queries/foodChoices";
import { SPACING } from "@/theme/tokens";
import { QueryFallback } from "../feedback/QueryFallback";
import { SearchField } from "../forms/SearchField";
import { Screen } from "../layout/Screen";
import { ScreenHeader } from "../layout/ScreenHeader";
import { FoodChoiceList, type FoodSelection } from "./FoodChoiceList";

interface FoodPickerProps {
  title: string;
  placeholder: string;
  text: string;
  onChangeText: (text: string) => void;
  isEligible?: (food: Food) => boolean;
  onSelect: (selection: FoodSelection) => void;
  /** Shows a "+" on each row. */
  onAdd?: (choices: FoodAmount[]) => void;
  onClose: () => void;
  headerAction?: ReactNode;
  footer?: ReactNode;
}

/** A food search that a screen renders in place of its own content. Going back calls `onClose`. */
export function FoodPicker({
  title,
  placeholder,
  text,
  onChangeText,
  isEligible = () => true,
  onSelect,
  onAdd,
  onClose,
  headerAction,
  footer,
}: FoodPickerProps) {
  const query = useFoodChoices(text);
  usePreventRemove(true, onClose);

  return (
    <Screen
      hasOwnScroll
      header={<ScreenHeader title={title} actions={headerAction} />}
      footer={footer}
    >
      <View style={styles.margin}>
        <SearchField
          label="Search foods"
          placeholder={placeholder}
          autoFocus
          value={text}
          onChangeText={onChangeText}
        />
      </View>
      {query.data ? (
        <FoodChoiceList
          {...query.data}
          choices={query.data.choices.filter(({ food }) => isEligible(food))}
          onSelect={onSelect}
          onAdd={onAdd}
        />
      ) : (
        <View style={styles.margin}>
          <QueryFallback query={query} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  margin: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
