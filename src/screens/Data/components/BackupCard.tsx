import { StyleSheet } from "react-native";
import { Button } from "@/components/buttons/Button";
import { ShareDiaryButton } from "@/components/buttons/ShareDiaryButton";
import { Notice } from "@/components/feedback/Notice";
import { Card } from "@/components/layout/Card";
import { ListRow } from "@/components/layout/ListRow";
import { AppText } from "@/components/typography/AppText";
import { formatRelativeDay, toDayKey, type DayKey } from "@/domain/dates";
import { CorruptDiaryError, describeError } from "@/domain/errors";
import { useToday } from "@/hooks/useToday";
import { useExportBackup, useLastExportTime } from "@/queries/backup";
import { SPACING } from "@/theme/tokens";

function describeLastExport(time: string | null | undefined, today: DayKey): string {
  if (time === undefined) return " ";
  return time
    ? `Last export: ${formatRelativeDay(toDayKey(new Date(time)), today)}`
    : "Not exported yet";
}

function describeExportError(error: Error): string {
  return error instanceof CorruptDiaryError
    ? "Your diary file is too damaged to export. Share the file itself to keep a copy. To start from a backup, reinstall Gramleaf afterwards."
    : describeError(error, "The backup couldn’t be exported. Please try again.");
}

export function BackupCard() {
  const today = useToday();
  const lastExport = useLastExportTime();
  const { run, isPending, error } = useExportBackup({ showsOwnError: true });
  return (
    <Card style={styles.card}>
      <ListRow
        icon="shield-check-outline"
        title="Backup"
        subtitle={
          lastExport.isError ? "Last export unknown" : describeLastExport(lastExport.data, today)
        }
      />
      <AppText color="secondaryText">
        Your diary is only on this phone. Export it and keep the file somewhere safe, so you can
        restore it on a new one.
      </AppText>
      {error && <Notice tone="error" message={describeExportError(error)} />}
      <Button
        label={isPending ? "Preparing…" : "Export backup"}
        icon="export-variant"
        disabled={isPending}
        ignoresDoubleTap
        onPress={run}
      />
      {error instanceof CorruptDiaryError && <ShareDiaryButton />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: SPACING.xs } });
