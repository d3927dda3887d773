import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Touchable } from "@/components/buttons/Touchable";
import { Divider } from "@/components/layout/Divider";
import { SwipeRow } from "@/components/layout/SwipeRow";
import { AppText } from "@/components/typography/AppText";
import { useIsTextLarge } from "@/components/typography/useIsTextLarge";
import { formatAmountWithWeight } from "@/domain/amount";
import type { Entry } from "@/domain/entry";
import { formatNumber } from "@/domain/format";
import { formatNutrient } from "@/domain/nutrients";
import { createThemedStyles } from "@/theme/ThemeContext";
import { SPACING } from "@/theme/tokens";

interface EntryRowProps {
  entry: Entry;
  onDelete: (entries: Entry[]) => void;
}

export function EntryRow({ entry, onDelete }: EntryRowProps) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const navigation = useNavigation();
  const detail = [formatAmountWithWeight(entry.amount, entry.baseUnit), entry.brand]
    .filter(Boolean)
    .join(" · ");
  const kcal = formatNumber(entry.nutrients.kcal);
  const protein = `${formatNutrient("protein", entry.nutrients.protein)} protein`;
  const deleteEntry = () => onDelete([entry]);
  return (
    <SwipeRow onDelete={deleteEntry}>
      <View style={styles.container}>
        {!entry.group && <Divider />}
        <Touchable
          label={`${entry.name}, ${detail}, ${kcal} kcal, ${protein}`}
          accessibilityActions={[{ name: "delete", label: "Delete" }]}
          onAccessibilityAction={deleteEntry}
          onPress={() => navigation.navigate("EntryEdit", { entry })}
          style={[styles.row, entry.group && styles.groupedRow, isTextLarge && styles.stackedRow]}
        >
          <View style={!isTextLarge && styles.names}>
            <AppText variant="label" numberOfLines={2}>
              {entry.name}
            </AppText>
            <AppText variant="caption" color="secondaryText" numberOfLines={2}>
              {detail}
            </AppText>
          </View>
          <View style={isTextLarge ? styles.stackedFigures : styles.figures}>
            <AppText weight="bold" align="right">
              {isTextLarge ? `${kcal} kcal` : kcal}
            </AppText>
            <AppText variant="caption" color="secondaryText" align="right">
              {protein}
            </AppText>
          </View>
        </Touchable>
      </View>
    </SwipeRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { paddingHorizontal: SPACING.lg, backgroundColor: colors.card },
  row: { flexDirection: "row", gap: SPACING.md, paddingVertical: 10 },
  groupedRow: {
    marginLeft: SPACING.md,
    paddingLeft: SPACING.lg + SPACING.xxs,
    paddingTop: SPACING.xxs,
    borderLeftWidth: 2,
    borderColor: colors.primaryTint,
  },
  stackedRow: { flexDirection: "column", gap: 0 },
  stackedFigures: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.sm,
    alignItems: "baseline",
    justifyContent: "space-between",
  },
  names: { flex: 1 },
  figures: { maxWidth: "40%" },
}));
