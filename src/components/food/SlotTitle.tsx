import { useState } from "react";
import { StyleSheet } from "react-native";
import { formatSlot, type MealSlot } from "@/domain/meals";
import { useToday } from "@/hooks/useToday";
import { SPACING } from "@/theme/tokens";
import { Touchable } from "../buttons/Touchable";
import { Icon } from "../media/Icon";
import { AppText } from "../typography/AppText";
import { SlotSheet } from "./SlotSheet";

interface SlotTitleProps {
  slot: MealSlot;
  onChange: (slot: MealSlot) => void;
}

/** A header title, `Lunch · Today`, that changes the meal and day when pressed. */
export function SlotTitle({ slot, onChange }: SlotTitleProps) {
  const [isOpen, setIsOpen] = useState(false);
  const title = formatSlot(slot, useToday());

  function chooseSlot(newSlot: MealSlot) {
    setIsOpen(false);
    onChange(newSlot);
  }

  return (
    <>
      <Touchable
        label={`${title}, change meal or day`}
        onPress={() => setIsOpen(true)}
        style={styles.title}
      >
        <AppText variant="section" numberOfLines={1}>
          {title}
        </AppText>
        <Icon name="chevron-down" size={20} color="secondaryText" />
      </Touchable>
      {isOpen && (
        <SlotSheet
          title="Add to"
          initialSlot={slot}
          submitLabel="Choose"
          onSubmit={chooseSlot}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: "row", alignItems: "center", gap: SPACING.xxs },
});
