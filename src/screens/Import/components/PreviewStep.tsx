import { StyleSheet, View } from "react-native";
import { Button } from "@/components/buttons/Button";
import { Notice } from "@/components/feedback/Notice";
import { Divider } from "@/components/layout/Divider";
import { VirtualList } from "@/components/layout/VirtualList";
import { AppText } from "@/components/typography/AppText";
import { SectionTitle } from "@/components/typography/SectionTitle";
import { describeError } from "@/domain/errors";
import { formatCount } from "@/domain/format";
import type { ImportPlan } from "@/domain/import/importPlan";
import type { SkippedRow } from "@/domain/import/skippedRow";
import { SPACING } from "@/theme/tokens";
import { LatestRecords } from "./LatestRecords";
import { PlanSummary } from "./PlanSummary";
import { RowLocationText } from "./RowLocationText";
import { StepScreen } from "./StepScreen";

interface PreviewStepProps {
  fileName: string;
  plan: ImportPlan;
  saveError: Error | null;
  onSave: () => void;
  onPickFile: () => void;
  /** Absent if the file raised no question. */
  onChangeAnswers?: () => void;
}

function SkippedRowItem({ row }: { row: SkippedRow }) {
  return (
    <View accessible style={styles.skippedRow}>
      <AppText>{row.reason}</AppText>
      <RowLocationText location={row} />
    </View>
  );
}

export function PreviewStep(props: PreviewStepProps) {
  const { fileName, plan, saveError, onSave, onPickFile, onChangeAnswers } = props;
  const { entries, weights, skippedRows } = plan;
  const hasNewRecords = entries.length + weights.length > 0;

  const header = (
    <View style={styles.header}>
      {saveError && (
        <Notice
          tone="error"
          message={describeError(
            saveError,
            "The import failed and nothing was added. Please try again.",
          )}
        />
      )}
      <PlanSummary fileName={fileName} plan={plan} />
      {hasNewRecords && <LatestRecords plan={plan} />}
      {onChangeAnswers && (
        <Button label="Change my answers" variant="neutral" onPress={onChangeAnswers} />
      )}
      {skippedRows.length > 0 && (
        <SectionTitle>{formatCount(skippedRows.length, "skipped row")}</SectionTitle>
      )}
    </View>
  );
  const footer = hasNewRecords ? (
    <Button label="Add to diary" ignoresDoubleTap onPress={onSave} />
  ) : (
    <Button label="Choose another file" onPress={onPickFile} />
  );

  return (
    <StepScreen hasOwnScroll footer={footer}>
      <VirtualList
        tabIndex={0}
        data={skippedRows}
        renderItem={({ item }) => <SkippedRowItem row={item} />}
        ListHeaderComponent={header}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.content}
      />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  header: { gap: SPACING.md, paddingTop: SPACING.xs },
  skippedRow: { gap: SPACING.xxs, paddingVertical: SPACING.md },
});
