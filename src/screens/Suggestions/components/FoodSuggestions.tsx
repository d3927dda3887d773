import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/buttons/Chip";
import { TOAST_CLEARANCE } from "@/components/feedback/toastLayout";
import { FoodRow } from "@/components/food/FoodRow";
import { Divider } from "@/components/layout/Divider";
import { SectionTitle } from "@/components/typography/SectionTitle";
import { createFoodDraft } from "@/domain/entry";
import type { MealSlot } from "@/domain/meals";
import type { NeedsStatus } from "@/domain/suggestions/needs";
import type { FoodSuggestion } from "@/domain/suggestions/selectSuggestions";
import { useSuggestionLogging } from "../hooks/useSuggestionLogging";

const TITLES: Record<NeedsStatus, string> = {
  open: "Single foods",
  proteinShort: "Leanest protein",
  goalsReached: "Low-calorie options",
};

interface FoodSuggestionsProps {
  suggestions: FoodSuggestion[];
  status: NeedsStatus;
  slot: MealSlot;
}

export function FoodSuggestions({ suggestions, status, slot }: FoodSuggestionsProps) {
  const navigation = useNavigation();
  const logSuggestion = useSuggestionLogging();
  return (
    <View style={styles.list}>
      <SectionTitle>{TITLES[status]}</SectionTitle>
      {suggestions.map(({ food, amount, reason }, index) => (
        // Logging replaces the list. Keyed by index, a Log button still ignores the second tap.
        <View key={index}>
          {index > 0 && <Divider />}
          <FoodRow
            food={food}
            amount={amount}
            note={reason}
            onPress={() => navigation.navigate("FoodDetail", { food, amount, slot })}
            action={
              <Chip
                label="Log"
                spokenLabel={`Log ${food.name}`}
                tone="primary"
                ignoresDoubleTap
                onPress={() =>
                  logSuggestion({ ...slot, drafts: [createFoodDraft({ food, amount })] })
                }
              />
            }
          />
        </View>
      ))}
    </View>
  );
}

// The margin lets the last Log button scroll clear of the Undo toast.
const styles = StyleSheet.create({ list: { marginBottom: TOAST_CLEARANCE } });
