import { View } from "react-native";
import { Touchable } from "@/components/buttons/Touchable";
import { Icon } from "@/components/media/Icon";
import { AppText } from "@/components/typography/AppText";
import { countItemLoggings, getItemName, type LoggableItem } from "@/domain/foodListItems";
import { createThemedStyles } from "@/theme/ThemeContext";
import { RADII } from "@/theme/tokens";
import type { LoggingTarget } from "../loggingTarget";

interface AddButtonProps {
  item: LoggableItem;
  target: LoggingTarget;
}

/** The "+" of a row. It shows how many times the row was added since the screen opened. */
export function AddButton({ item, target }: AddButtonProps) {
  const styles = useStyles();
  const addedCount = countItemLoggings(item, target.addedEntries);
  return (
    <Touchable
      label={`Add ${getItemName(item)}`}
      ignoresDoubleTap
      onPress={() => target.addItem(item)}
      style={styles.target}
    >
      <View style={[styles.circle, addedCount > 0 && styles.added]}>
        {addedCount > 0 ? (
          <AppText variant="caption" weight="bold" color="onPrimary">
            +{addedCount}
          </AppText>
        ) : (
          <Icon name="plus" color="primary" />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { alignSelf: "stretch", alignItems: "flex-end", justifyContent: "center" },
  circle: {
    minWidth: 36,
    minHeight: 36,
    paddingHorizontal: 6,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryTint,
  },
  added: { backgroundColor: colors.primary },
}));
