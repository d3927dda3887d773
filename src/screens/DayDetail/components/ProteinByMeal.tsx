import { StyleSheet, View } from "react-native";
import { ProgressBar } from "@/components/charts/ProgressBar";
import { MEAL_ICONS } from "@/components/food/foodIcons";
import { Card } from "@/components/layout/Card";
import { Row } from "@/components/layout/Row";
import { IconTile } from "@/components/media/IconTile";
import { AppText } from "@/components/typography/AppText";
import { sumNutrient } from "@/domain/dayNutrients";
import type { Entry } from "@/domain/entry";
import { formatCount } from "@/domain/format";
import { calculateProgress } from "@/domain/goals";
import { MEAL_LABELS, MEALS } from "@/domain/meals";
import { formatNutrient } from "@/domain/nutrients";
import { SPACING } from "@/theme/tokens";

/** Each bar is the meal's share of the day's protein. */
export function ProteinByMeal({ entries }: { entries: Entry[] }) {
  const dayProtein = sumNutrient(entries, "protein");
  return (
    <Card>
      {MEALS.map((meal) => {
        const { total } = sumNutrient(
          entries.filter((entry) => entry.meal === meal),
          "protein",
        );
        const text = formatNutrient("protein", total);
        return (
          <Row
            key={meal}
            gap="md"
            accessible
            role="img"
            aria-label={`${MEAL_LABELS[meal]}, ${text} protein`}
          >
            <IconTile icon={MEAL_ICONS[meal]} size={36} />
            <View style={styles.bar}>
              <Row spreads wraps>
                <AppText variant="label">{MEAL_LABELS[meal]}</AppText>
                <AppText weight="bold">{text}</AppText>
              </Row>
              <ProgressBar
                progress={calculateProgress(total ?? 0, dayProtein.total ?? 0)}
                color="protein"
                height={7}
              />
            </View>
          </Row>
        );
      })}
      {dayProtein.unknownCount > 0 && (
        <AppText variant="caption" color="secondaryText">
          No protein value for {dayProtein.unknownCount} of {formatCount(entries.length, "food")}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { flex: 1, gap: SPACING.xs } });
