import { useNavigation } from "@react-navigation/native";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Chip } from "@/components/buttons/Chip";
import { TemplateCard } from "@/components/templates/TemplateCard";
import { SectionTitle } from "@/components/typography/SectionTitle";
import type { Meal, MealSlot } from "@/domain/meals";
import type { TemplateSuggestion } from "@/domain/suggestions/selectSuggestions";
import { SPACING } from "@/theme/tokens";
import { useSuggestionLogging } from "../hooks/useSuggestionLogging";

/** Of the window, so that the next card shows at the edge. */
const CARD_WIDTH_SHARE = 0.78;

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
  const cardWidth = useWindowDimensions().width * CARD_WIDTH_SHARE;
  const logSuggestion = useSuggestionLogging();
  return (
    <>
      <SectionTitle>{TITLES[slot.meal]}</SectionTitle>
      <ScrollView
        // Another meal starts at its best card.
        key={slot.meal}
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={cardWidth + SPACING.md}
        decelerationRate="fast"
        style={styles.scroll}
        contentContainerStyle={styles.cards}
      >
        {suggestions.map(({ template, reason }, index) => {
          const { id, name, drafts } = template;
          return (
            // Keyed by index for the same reason as the rows of FoodSuggestions.
            <View key={index} style={{ width: cardWidth }}>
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
});
