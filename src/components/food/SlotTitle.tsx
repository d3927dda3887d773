import { StyleSheet } from "react-native";
import type { MealSlot } from "@/domain/meals";
import { SPACING } from "@/theme/tokens";
import { Touchable } from "../buttons/Touchable";
import { Icon } from "../media/Icon";
import { AppText } from "../typography/AppText";
import { SlotChooser } from "./SlotChooser";

interface SlotTitleProps {
  slot: MealSlot;
  onChange: (slot: MealSlot) => void;
}

/** A header title, `Lunch · Today`, that changes the meal and day when pressed. */
export function SlotTitle(props: SlotTitleProps) {
  return (
    <SlotChooser
      {...props}
      sheetTitle="Add to"
      renderButton={({ label, spokenLabel, onPress }) => (
        <Touchable label={spokenLabel} onPress={onPress} style={styles.title}>
          <AppText variant="section" numberOfLines={1}>
            {label}
          </AppText>
          <Icon name="chevron-down" size={20} color="secondaryText" />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: "row", alignItems: "center", gap: SPACING.xxs },
});
