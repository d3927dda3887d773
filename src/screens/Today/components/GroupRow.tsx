import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/buttons/Touchable";
import { Divider } from "@/components/layout/Divider";
import { Icon } from "@/components/media/Icon";
import { IconTile } from "@/components/media/IconTile";
import { AppText } from "@/components/typography/AppText";
import type { Entry, EntryGroup } from "@/domain/entry";
import { formatNumber } from "@/domain/format";
import type { MealSlot } from "@/domain/meals";
import { sumMacros } from "@/domain/nutrients";
import { useServices } from "@/services/ServicesContext";
import { SPACING } from "@/theme/tokens";
import type { MealSelection } from "./MealMenu";

const THUMBNAIL_SIZE = 26;

interface GroupRowProps {
  group: EntryGroup;
  slot: MealSlot;
  entries: Entry[];
  onOpenMenu: (selection: MealSelection) => void;
}

/** The heading above the entries from one logging of a template or a saved meal. */
export function GroupRow({ group, slot, entries, onOpenMenu }: GroupRowProps) {
  const photo = useServices().mealTemplates.find(({ id }) => id === group.templateId)?.photo;
  const kcalText = `${formatNumber(sumMacros(entries.map((entry) => entry.nutrients)).kcal)} kcal`;
  return (
    <View style={styles.container}>
      <Divider />
      <Touchable
        label={`${group.name}, ${kcalText}, options`}
        onPress={() => onOpenMenu({ title: group.name, slot, entries })}
        style={styles.row}
      >
        {photo === undefined ? (
          <IconTile icon="bookmark-outline" size={THUMBNAIL_SIZE} />
        ) : (
          <Image source={photo} alt="" accessibilityLabel="" style={styles.photo} />
        )}
        <AppText
          variant="caption"
          weight="bold"
          color="primary"
          numberOfLines={2}
          style={styles.name}
        >
          {group.name} · {kcalText}
        </AppText>
        <Icon name="dots-horizontal" size={18} color="secondaryText" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg },
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  photo: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: SPACING.sm },
  name: { flex: 1 },
});
