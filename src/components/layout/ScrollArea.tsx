import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "@/theme/tokens";

/** Stands in for a list in a `hasOwnScroll` screen. It fills the space, which centers a state. */
export function ScrollArea({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
});
