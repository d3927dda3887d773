import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Nutrients } from "@/domain/nutrients";
import { SPACING } from "@/theme/tokens";
import { Touchable } from "../buttons/Touchable";
import { Row } from "../layout/Row";
import { AppText } from "../typography/AppText";
import { useIsTextLarge } from "../typography/useIsTextLarge";
import { formatNutritionLine, NutritionLine } from "./NutritionLine";

export interface NutritionRowProps {
  /** An icon tile or a thumbnail. Large text takes its width. */
  leading: ReactNode;
  name: string;
  brand?: string | null;
  nutrients: Pick<Nutrients, "kcal" | "protein">;
  detail?: string;
  /** A third line, such as the reason for a suggestion. */
  note?: string;
  isNoteWarning?: boolean;
  onPress: () => void;
  /** A separate control at the end of the row. */
  action?: ReactNode;
}

/** A list row for anything that has calories: a food, a meal or a quick add. */
export function NutritionRow({
  leading,
  name,
  brand,
  nutrients,
  detail,
  note,
  isNoteWarning,
  onPress,
  action,
}: NutritionRowProps) {
  const isTextLarge = useIsTextLarge();
  const label = [name, brand, formatNutritionLine(nutrients), detail, note]
    .filter(Boolean)
    .join(", ");
  return (
    <Row gap="xs">
      <Touchable label={label} onPress={onPress} style={styles.main}>
        {!isTextLarge && leading}
        <View style={styles.texts}>
          <AppText variant="label" numberOfLines={2}>
            {name}
          </AppText>
          {brand ? (
            <AppText variant="caption" color="secondaryText" numberOfLines={1}>
              {brand}
            </AppText>
          ) : null}
          <NutritionLine nutrients={nutrients} detail={detail} />
          {note ? (
            <AppText variant="caption" color={isNoteWarning ? "warning" : "secondaryText"}>
              {note}
            </AppText>
          ) : null}
        </View>
      </Touchable>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 1 },
});
