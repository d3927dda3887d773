import { useState } from "react";
import { StyleSheet } from "react-native";
import { Touchable } from "@/components/buttons/Touchable";
import { MEAL_ICONS } from "@/components/food/foodIcons";
import { MacroColumns } from "@/components/food/MacroColumns";
import { Card } from "@/components/layout/Card";
import { MenuSheet } from "@/components/layout/MenuSheet";
import { Row } from "@/components/layout/Row";
import { Icon } from "@/components/media/Icon";
import { AppText } from "@/components/typography/AppText";
import { formatDay } from "@/domain/dates";
import { MEAL_LABELS, MEALS, type Meal, type MealSlot } from "@/domain/meals";
import type { Needs } from "@/domain/suggestions/needs";
import { useToday } from "@/hooks/useToday";
import { SPACING } from "@/theme/tokens";

interface RemainingCardProps {
  needs: Needs;
  slot: MealSlot;
  onChangeMeal: (meal: Meal) => void;
}

export function RemainingCard({ needs, slot, onChangeMeal }: RemainingCardProps) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isToday = slot.date === useToday();
  return (
    <Card style={styles.card}>
      <Row spreads wraps>
        <AppText variant="caption" color="secondaryText">
          {isToday ? "Left today" : `Left on ${formatDay(slot.date, "EEE, MMM d")}`}
        </AppText>
        <Touchable
          label={`${MEAL_LABELS[slot.meal]}, change meal`}
          onPress={() => setIsMenuOpen(true)}
          style={styles.meal}
        >
          <AppText variant="caption" weight="bold" color="primary">
            {MEAL_LABELS[slot.meal]}
          </AppText>
          <Icon name="chevron-down" size={18} color="primary" />
        </Touchable>
      </Row>
      <MacroColumns values={needs.remaining} macroDecimalCount={0} />
      {isMenuOpen && (
        <MenuSheet
          title="Suggest for"
          items={MEALS.map((meal) => ({
            title: MEAL_LABELS[meal],
            icon: MEAL_ICONS[meal],
            isSelected: meal === slot.meal,
            onSelect: () => onChangeMeal(meal),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0 },
  meal: { flexDirection: "row", alignItems: "center", gap: SPACING.xxs },
});
