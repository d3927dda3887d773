import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "@/theme/tokens";
import { AppText } from "../typography/AppText";
import { HeaderBar } from "./HeaderBar";

export function TabHeader({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <HeaderBar spreads wraps style={styles.header}>
      <AppText variant="title" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg },
  title: { paddingVertical: SPACING.md },
});
