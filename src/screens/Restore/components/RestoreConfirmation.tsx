import { StyleSheet } from "react-native";
import { Button } from "@/components/buttons/Button";
import { TextButton } from "@/components/buttons/TextButton";
import { Notice } from "@/components/feedback/Notice";
import { dismissToasts, showToast } from "@/components/feedback/toasts";
import { ListCard } from "@/components/layout/ListCard";
import { ListRow } from "@/components/layout/ListRow";
import { Row } from "@/components/layout/Row";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { AppText } from "@/components/typography/AppText";
import { useIsTextLarge } from "@/components/typography/useIsTextLarge";
import { countRecords, recordCountsSchema, type RecordCounts } from "@/domain/backup";
import { describeError } from "@/domain/errors";
import { formatNumber } from "@/domain/format";
import { useReturnToToday } from "@/hooks/useReturnToToday";
import { useToday } from "@/hooks/useToday";
import { useRestoreBackup, type RestorePreview } from "@/queries/backup";
import { useProfile } from "@/queries/profile";
import { formatDateTime } from "@/domain/timeOfDay";
import { useServices } from "@/services/ServicesContext";
import { SPACING } from "@/theme/tokens";

const COUNT_LABELS: Record<keyof RecordCounts, string> = {
  entries: "Foods logged",
  weightLogs: "Weights",
  waterLogs: "Water logs",
  ownFoods: "My foods",
  savedMeals: "Saved meals",
};

interface RestoreConfirmationProps {
  preview: RestorePreview;
  onCancel: () => void;
}

export function RestoreConfirmation({
  preview: { backup, currentCounts },
  onCancel,
}: RestoreConfirmationProps) {
  const { locale } = useServices();
  const today = useToday();
  const hasDiary = useProfile() !== null;
  const returnToToday = useReturnToToday();
  const { run, isPending, error } = useRestoreBackup({
    showsOwnError: true,
    onSuccess() {
      dismissToasts();
      showToast("Your backup is restored");
      // From onboarding, the new profile opens Today by itself.
      if (hasDiary) returnToToday(today);
    },
  });
  // With large text, each name has a line of its own above its counts.
  const isTextLarge = useIsTextLarge();
  const countStyle = isTextLarge ? styles.wideCount : styles.count;
  const backupCounts = countRecords(backup);

  return (
    <Screen
      header={<ScreenHeader title="Restore" />}
      footer={
        <>
          {error && (
            <Notice
              tone="error"
              message={describeError(
                error,
                "The backup couldn’t be restored. Nothing was changed.",
              )}
            />
          )}
          <Button
            label={isPending ? "Restoring…" : "Restore this backup"}
            disabled={isPending}
            onPress={() => run(backup)}
          />
        </>
      }
    >
      {hasDiary && (
        <Notice
          tone="warning"
          title="This replaces everything on this phone"
          message="That includes your goals and settings. Gramleaf keeps a safety copy first, and you can go back to it from Restore."
        />
      )}
      <ListCard>
        <ListRow
          icon="file-check-outline"
          title="This backup is complete"
          subtitle={`Made on ${formatDateTime(new Date(backup.exportedAt), locale.uses24HourClock)}`}
        />
        {hasDiary && (
          <Row aria-hidden style={[styles.row, styles.headings]}>
            {["This phone", "Backup"].map((heading) => (
              <AppText
                key={heading}
                variant="caption"
                color="secondaryText"
                align="right"
                style={countStyle}
              >
                {heading}
              </AppText>
            ))}
          </Row>
        )}
        {recordCountsSchema.keyType.options.map((name) => {
          const [backupCount, currentCount] = [
            formatNumber(backupCounts[name]),
            formatNumber(currentCounts[name]),
          ];
          const label = `${COUNT_LABELS[name]}: ${backupCount} in the backup${hasDiary ? `, ${currentCount} on this phone` : ""}`;
          return (
            <Row key={name} wraps accessible role="group" aria-label={label} style={styles.row}>
              <AppText style={isTextLarge && hasDiary ? styles.wideName : styles.name}>
                {COUNT_LABELS[name]}
              </AppText>
              {hasDiary && (
                <AppText color="secondaryText" align="right" style={countStyle}>
                  {currentCount}
                </AppText>
              )}
              <AppText weight="bold" align="right" style={countStyle}>
                {backupCount}
              </AppText>
            </Row>
          );
        })}
      </ListCard>
      <TextButton label="Choose another file" disabled={isPending} onPress={onCancel} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  headings: { justifyContent: "flex-end", paddingVertical: SPACING.sm },
  name: { flex: 1 },
  count: { width: "27%" },
  wideName: { width: "100%" },
  wideCount: { flex: 1 },
});
