import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/buttons/IconButton";
import { MEAL_ICONS } from "@/components/food/foodIcons";
import { MacroDot } from "@/components/food/MacroDot";
import { Row } from "@/components/layout/Row";
import { IconTile } from "@/components/media/IconTile";
import { AppText } from "@/components/typography/AppText";
import { useIsTextLarge } from "@/components/typography/useIsTextLarge";
import { sumNutrient } from "@/domain/dayNutrients";
import type { Entry } from "@/domain/entry";
import { formatNumber } from "@/domain/format";
import { MEAL_LABELS, type MealSlot } from "@/domain/meals";
import { MACROS, NUTRIENT_LABELS } from "@/domain/nutrients";
import { SPACING } from "@/theme/tokens";
import type { MealSelection } from "./MealMenu";

interface MealRowProps {
  slot: MealSlot;
  entries: Entry[];
  onOpenMenu: (selection: MealSelection) => void;
}

export function MealRow({ slot, entries, onOpenMenu }: MealRowProps) {
  const navigation = useNavigation();
  const title = MEAL_LABELS[slot.meal];
  const isTextLarge = useIsTextLarge();
  const hasEntries = entries.length > 0;
  return (
    <View style={styles.row}>
      {!isTextLarge && <IconTile icon={MEAL_ICONS[slot.meal]} />}
      <View style={[styles.texts, !isTextLarge && styles.afterTile]}>
        <AppText variant="section" role="heading">
          {title}
        </AppText>
        {hasEntries && <Subtotal entries={entries} />}
      </View>
      {hasEntries && (
        <IconButton
          icon="dots-horizontal"
          label={`${title} options`}
          color="secondaryText"
          onPress={() => onOpenMenu({ title, slot, entries })}
        />
      )}
      <IconButton
        icon="plus"
        label={`Add to ${title}`}
        tone="primary"
        onPress={() => navigation.navigate("AddFood", { slot })}
      />
    </View>
  );
}

function Subtotal({ entries }: { entries: Entry[] }) {
  const isTextLarge = useIsTextLarge();
  const kcalText = `${formatNumber(sumNutrient(entries, "kcal").total)} kcal`;
  const macros = MACROS.map((macro) => ({
    macro,
    grams: formatNumber(sumNutrient(entries, macro).total),
  }));
  const spokenMacros = macros.map(({ macro, grams }) => `${NUTRIENT_LABELS[macro]} ${grams} g`);
  return (
    <Row
      wraps
      accessible
      role="group"
      aria-label={[kcalText, ...spokenMacros].join(", ")}
      style={styles.subtotal}
    >
      <AppText
        variant="caption"
        weight="bold"
        style={[styles.figure, isTextLarge && styles.ownLine]}
      >
        {kcalText}
      </AppText>
      {macros.map(({ macro, grams }) => (
        <Row key={macro} style={styles.macro}>
          <MacroDot macro={macro} />
          <AppText variant="caption" color="secondaryText" style={styles.figure}>
            {NUTRIENT_LABELS[macro].charAt(0)} {grams}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  texts: { flex: 1 },
  afterTile: { marginLeft: SPACING.md },
  subtotal: { columnGap: 6 },
  macro: { columnGap: 3 },
  ownLine: { width: "100%" },
  figure: { fontSize: 12 },
});
