import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/buttons/Touchable";
import { Divider } from "@/components/layout/Divider";
import { Icon } from "@/components/media/Icon";
import { AppText } from "@/components/typography/AppText";
import type { Entry } from "@/domain/entry";
import { formatNumber } from "@/domain/format";
import { MEAL_LABELS, type MealSlot } from "@/domain/meals";
import { sumMacros } from "@/domain/nutrients";
import { useToday } from "@/hooks/useToday";
import { useServices } from "@/services/ServicesContext";
import { SPACING } from "@/theme/tokens";
import { useEntryCopying } from "../hooks/useEntryCopying";

/** Copies `entries`, the previous day's meal, into the empty meal `slot`. */
export function RepeatRow({ slot, entries }: { slot: MealSlot; entries: Entry[] }) {
  const { haptics } = useServices();
  const title = slot.date === useToday() ? "Same as yesterday" : "Same as the day before";
  const copyEntries = useEntryCopying({ onCopied: haptics.playTap });
  const names = [...new Set(entries.map((entry) => entry.group?.name ?? entry.name))].join(" · ");
  const kcalText = `${formatNumber(sumMacros(entries.map((entry) => entry.nutrients)).kcal)} kcal`;
  return (
    <View style={styles.container}>
      <Divider />
      <Touchable
        label={`${title} for ${MEAL_LABELS[slot.meal]}: ${names}, ${kcalText}`}
        ignoresDoubleTap
        onPress={() => copyEntries({ entries, ...slot })}
        style={styles.row}
      >
        <Icon name="history" size={20} color="primary" />
        <View style={styles.texts}>
          <AppText variant="caption" weight="bold" color="primary">
            {title} · {kcalText}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={2}>
            {names}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 22,
    paddingVertical: 10,
    paddingLeft: 10,
  },
  texts: { flex: 1 },
});
