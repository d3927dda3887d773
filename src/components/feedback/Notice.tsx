import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTheme } from "@/theme/ThemeContext";
import { RADII, SPACING } from "@/theme/tokens";
import { TONES } from "@/theme/tones";
import { Icon, type IconName } from "../media/Icon";
import { AppText } from "../typography/AppText";
import { useIsTextLarge } from "../typography/useIsTextLarge";

interface NoticeProps {
  tone: "primary" | "warning" | "error";
  icon?: IconName;
  title?: string;
  message: string;
  /** An action, such as a chip. */
  children?: ReactNode;
}

/** An inline note. Screen readers announce a warning or an error when it appears. */
export function Notice({ tone, icon, title, message, children }: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const isTextLarge = useIsTextLarge();
  const isAlert = tone !== "primary";
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join(". ") : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      {!isTextLarge && (
        <Icon
          name={icon ?? (isAlert ? "alert-circle-outline" : "information-outline")}
          size={20}
          color={foreground}
        />
      )}
      <View style={styles.texts}>
        {title ? (
          <AppText variant="label" color={foreground}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="caption" role={isAlert ? "alert" : undefined}>
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
  },
  texts: { flex: 1, alignItems: "flex-start", justifyContent: "center", gap: SPACING.xxs },
});
