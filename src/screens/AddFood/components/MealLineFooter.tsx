import { StyleSheet, View } from "react-native";
import { Button } from "@/components/buttons/Button";
import { NutritionLine } from "@/components/food/NutritionLine";
import { BodyFooter } from "@/components/layout/BodyFooter";
import { Row } from "@/components/layout/Row";
import { AppText } from "@/components/typography/AppText";
import { sumDrafts, type EntryDraft } from "@/domain/entry";
import { SPACING } from "@/theme/tokens";

interface MealLineFooterProps {
  drafts: EntryDraft[];
  unmatchedCount: number;
  onLog: () => void;
}

function formatLogLabel(draftCount: number, unmatchedCount: number): string {
  if (unmatchedCount > 0) return `Log ${draftCount} of ${draftCount + unmatchedCount}`;
  return draftCount > 1 ? `Log all ${draftCount}` : `Log ${draftCount}`;
}

export function MealLineFooter({ drafts, unmatchedCount, onLog }: MealLineFooterProps) {
  return (
    <BodyFooter>
      <Row wraps gap="md" style={styles.footer}>
        <View style={styles.total}>
          <AppText variant="label">Total</AppText>
          <NutritionLine nutrients={sumDrafts(drafts)} />
        </View>
        <Button
          label={formatLogLabel(drafts.length, unmatchedCount)}
          disabled={drafts.length === 0}
          ignoresDoubleTap
          onPress={onLog}
          style={styles.button}
        />
      </Row>
    </BodyFooter>
  );
}

const styles = StyleSheet.create({
  footer: { rowGap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  total: { flexShrink: 1 },
  button: { flexGrow: 1 },
});
