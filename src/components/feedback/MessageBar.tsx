import { View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { createThemedStyles } from "@/theme/ThemeContext";
import { RADII, SPACING } from "@/theme/tokens";
import { TextButton } from "../buttons/TextButton";
import { Icon, type IconName } from "../media/Icon";
import { AppText } from "../typography/AppText";
import { joinNumbersToUnits } from "../typography/noBreakSpace";
import { useIsTextLarge } from "../typography/useIsTextLarge";

interface MessageBarProps {
  icon: IconName;
  message: string;
  onUndo?: () => void;
}

/** The dark bar of a toast or a running total. Screen readers announce its message. */
export function MessageBar({ icon, message, onUndo }: MessageBarProps) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  useAnnouncement(message);
  return (
    <View style={[styles.bar, onUndo && styles.barWithAction, isTextLarge && styles.wrappingBar]}>
      {!isTextLarge && <Icon name={icon} size={18} color="onInverse" />}
      <AppText
        variant="label"
        color="onInverse"
        numberOfLines={onUndo ? 4 : undefined}
        style={styles.message}
      >
        {joinNumbersToUnits(message)}
      </AppText>
      {onUndo && (
        <TextButton label="Undo" color="inverseAccent" ignoresDoubleTap onPress={onUndo} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    minHeight: 46,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
    backgroundColor: colors.inverse,
  },
  barWithAction: { paddingRight: SPACING.sm },
  // Undo moves below a message that needs the whole width.
  wrappingBar: { flexWrap: "wrap", justifyContent: "flex-end", rowGap: 0 },
  message: { flexGrow: 1, flexShrink: 1, marginVertical: SPACING.md },
}));
