import { useNavigation } from "@react-navigation/native";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip } from "@/components/buttons/Chip";
import { TemplateCard } from "@/components/templates/TemplateCard";
import { SectionTitle } from "@/components/typography/SectionTitle";
import type { Meal, MealSlot } from "@/domain/meals";
import type { TemplateSuggestion } from "@/domain/suggestions/selectSuggestions";
import { SPACING } from "@/theme/tokens";
import { useSuggestionLogging } from "../hooks/useSuggestionLogging";

const CARD_WIDTH = 280;

const TITLES: Record<Meal, string> = {
  breakfast: "Meals for breakfast",
  lunch: "Meals for lunch",
  dinner: "Meals for dinner",
  snack: "Ideas for a snack",
};

interface TemplateSuggestionsProps {
  suggestions: TemplateSuggestion[];
  slot: MealSlot;
}

export function TemplateSuggestions({ suggestions, slot }: TemplateSuggestionsProps) {
  const navigation = useNavigation();
  const logSuggestion = useSuggestionLogging();
  return (
    <>
      <SectionTitle>{TITLES[slot.meal]}</SectionTitle>
      <ScrollView
        // Another meal starts at its best card.
        key={slot.meal}
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={CARD_WIDTH + SPACING.md}
        decelerationRate="fast"
        style={styles.scroll}
        contentContainerStyle={styles.cards}
      >
        {suggestions.map(({ template, reason }, index) => {
          const { id, name, drafts } = template;
          return (
            // Keyed by index for the same reason as the rows of FoodSuggestions.
            <View key={index} style={styles.card}>
              <TemplateCard
                template={template}
                note={reason}
                onPress={() => navigation.navigate("MealDetail", { kind: "template", id, slot })}
                action={
                  <Chip
                    label="Log"
                    spokenLabel={`Log ${name}`}
                    tone="solid"
                    ignoresDoubleTap
                    onPress={() =>
                      logSuggestion({ ...slot, drafts, template: { templateId: id, name } })
                    }
                  />
                }
              />
            </View>
          );
        })}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  cards: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  card: { width: CARD_WIDTH },
});
