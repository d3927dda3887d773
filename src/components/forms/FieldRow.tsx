import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/theme/tokens";
import { Row } from "../layout/Row";
import { AppText } from "../typography/AppText";
import { useFontScale } from "../typography/useFontScale";
import { useIsTextLarge } from "../typography/useIsTextLarge";
import { FieldError } from "./FieldError";

interface FieldRowProps {
  title: string;
  subtitle?: string;
  /** An icon tile. Large text takes its width. */
  leading?: ReactNode;
  error?: string;
  /** At the default text size. */
  controlWidth?: number;
  /** The control, which has its own spoken name. */
  children: ReactNode;
}

/** A `ListCard` row with a control at its end. The control wraps to its own line when needed. */
export function FieldRow(props: FieldRowProps) {
  const { title, subtitle, leading, error, controlWidth = 124, children } = props;
  const fontScale = useFontScale();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.container}>
      <Row wraps style={styles.row}>
        <Row gap="md" style={styles.heading}>
          {!isTextLarge && leading}
          <View style={styles.titles}>
            <AppText variant="label">{title}</AppText>
            {subtitle ? (
              <AppText variant="caption" color="secondaryText">
                {subtitle}
              </AppText>
            ) : null}
          </View>
        </Row>
        <View style={[styles.control, { width: controlWidth * fontScale }]}>{children}</View>
      </Row>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  row: { rowGap: SPACING.sm },
  // The heading takes the spare width of a shared line, so the control grows only on its own line.
  heading: { flexGrow: 1000, flexShrink: 1 },
  titles: { flexShrink: 1, gap: SPACING.xxs },
  control: { flexGrow: 1, maxWidth: "100%" },
});
