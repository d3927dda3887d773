import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "@/theme/tokens";
import { COMPACT_FONT_SCALE } from "@/theme/typography";
import { AppText } from "../typography/AppText";
import { Row } from "./Row";

export function TabHeader({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <Row spreads wraps style={styles.header}>
      <AppText
        variant="title"
        role="heading"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg },
  title: { paddingVertical: SPACING.md },
});
