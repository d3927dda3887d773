import NativePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Modal, Pressable, StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, useTheme } from "@/theme/ThemeContext";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/theme/tokens";
import { COMPACT_FONT_SCALE, TEXT_VARIANTS } from "@/theme/typography";
import type { DateTimePickerProps } from "../services";

function HeaderButton({ label, onPress }: { label: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={styles.buttonLabel} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}

/** iOS has only an embeddable picker. A native `Modal` shows it above any open bottom sheet. */
export function IosDateTimePicker(props: DateTimePickerProps) {
  const { mode, title, value, maximumDate, onConfirm, onCancel } = props;
  const [selection, setSelection] = useState(value);
  const { scheme, colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable accessible={false} style={styles.backdrop} onPress={onCancel} />
      <View
        style={[styles.sheet, { paddingBottom: bottom + SPACING.sm }]}
        onAccessibilityEscape={onCancel}
      >
        <View style={styles.header}>
          <HeaderButton label="Cancel" onPress={onCancel} />
          <Text role="heading" style={styles.title} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {title}
          </Text>
          <HeaderButton label="Done" onPress={() => onConfirm(selection)} />
        </View>
        <NativePicker
          mode={mode}
          display={mode === "date" ? "inline" : "spinner"}
          value={selection}
          maximumDate={maximumDate}
          themeVariant={scheme}
          accentColor={colors.primary}
          onValueChange={(_event, date) => setSelection(date)}
        />
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: "rgba(0, 0, 0, 0.5)" },
  sheet: {
    marginTop: "auto",
    alignItems: "center",
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  header: { flexDirection: "row", alignItems: "center", alignSelf: "stretch", padding: SPACING.sm },
  title: { ...TEXT_VARIANTS.section, flex: 1, textAlign: "center", color: colors.text },
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", paddingHorizontal: SPACING.md },
  pressed: { opacity: 0.6 },
  buttonLabel: { ...TEXT_VARIANTS.label, color: colors.primary },
}));
