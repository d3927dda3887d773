import { useNavigation } from "@react-navigation/native";
import { Button } from "@/components/buttons/Button";
import { Touchable } from "@/components/buttons/Touchable";
import { Row } from "@/components/layout/Row";
import { Icon } from "@/components/media/Icon";
import type { DayKey } from "@/domain/dates";
import { useCurrentSlot } from "@/hooks/useCurrentSlot";
import { createThemedStyles } from "@/theme/ThemeContext";
import { CONTROL_HEIGHT, FLOATING_SHADOW, RADII, SPACING } from "@/theme/tokens";

/** The space that a list needs at its end to scroll clear of the actions, also with large text. */
export const FLOATING_ACTIONS_CLEARANCE = 76;

export function FloatingActions({ date }: { date: DayKey }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const getCurrentSlot = useCurrentSlot();
  const openScreen = (name: "AddFood" | "Scanner") =>
    navigation.navigate(name, { slot: { ...getCurrentSlot(), date } });
  return (
    <Row style={styles.actions}>
      <Button
        label="Add food"
        icon="magnify"
        onPress={() => openScreen("AddFood")}
        style={styles.add}
      />
      <Touchable label="Scan barcode" onPress={() => openScreen("Scanner")} style={styles.scan}>
        <Icon name="barcode-scan" size={24} color="onPrimary" />
      </Touchable>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  actions: { alignItems: "stretch" },
  add: { flex: 1, boxShadow: FLOATING_SHADOW },
  scan: {
    width: CONTROL_HEIGHT + SPACING.sm,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.control,
    backgroundColor: colors.primary,
    boxShadow: FLOATING_SHADOW,
  },
}));
