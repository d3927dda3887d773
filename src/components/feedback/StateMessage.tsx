import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/theme/tokens";
import type { Tone } from "@/theme/tones";
import type { IconName } from "../media/Icon";
import { IconTile } from "../media/IconTile";
import { AppText } from "../typography/AppText";

interface StateMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

/** An empty, error or denied state, centered in the space that it is given. */
export function StateMessage({ icon, tone, title, message, children }: StateMessageProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <View style={styles.texts}>
        <AppText variant="section" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  texts: { width: "100%", maxWidth: 320, gap: SPACING.xs },
  actions: { width: "100%", maxWidth: 280, gap: SPACING.sm },
});
