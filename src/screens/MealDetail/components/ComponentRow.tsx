import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/buttons/Touchable";
import { formatNutritionLine, NutritionLine } from "@/components/food/NutritionLine";
import { Icon } from "@/components/media/Icon";
import { AppText } from "@/components/typography/AppText";
import { calculateNutrients, formatAmount } from "@/domain/amount";
import type { EntryDraft } from "@/domain/entry";
import { SPACING } from "@/theme/tokens";

interface ComponentRowProps {
  draft: EntryDraft;
  isIncluded: boolean;
  onToggle: () => void;
}

export function ComponentRow({ draft, isIncluded, onToggle }: ComponentRowProps) {
  const nutrients = calculateNutrients(draft.referenceNutrients, draft.amount);
  const amountText = formatAmount(draft.amount);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isIncluded}
      label={`${draft.name}, ${amountText}, ${formatNutritionLine(nutrients)}`}
      onPress={onToggle}
      style={styles.row}
    >
      <Icon
        name={isIncluded ? "check-circle" : "checkbox-blank-circle-outline"}
        size={24}
        color={isIncluded ? "primary" : "secondaryText"}
      />
      <View style={styles.texts}>
        <AppText
          variant="label"
          color={isIncluded ? "text" : "secondaryText"}
          numberOfLines={3}
          style={!isIncluded && styles.omitted}
        >
          {draft.name}
        </AppText>
        {isIncluded ? (
          <NutritionLine nutrients={nutrients} detail={amountText} />
        ) : (
          <AppText variant="caption" color="secondaryText">
            Left out
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: 10 },
  texts: { flex: 1, gap: 1 },
  omitted: { textDecorationLine: "line-through" },
});
