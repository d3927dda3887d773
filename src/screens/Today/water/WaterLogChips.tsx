import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/buttons/Chip";
import { showUndoToast } from "@/components/feedback/toasts";
import { Row } from "@/components/layout/Row";
import { AppText } from "@/components/typography/AppText";
import { toDayKey } from "@/domain/dates";
import { formatTime } from "@/domain/timeOfDay";
import { formatVolume, type WaterLog } from "@/domain/water";
import { useFlags } from "@/queries/flags";
import { useDeleteWaterLog, useRestoreWaterLog } from "@/queries/water";
import { useServices } from "@/services/ServicesContext";
import { SPACING } from "@/theme/tokens";

/** A day's logs. A tap removes one, with Undo. */
export function WaterLogChips({ logs }: { logs: WaterLog[] }) {
  const { uses24HourClock } = useServices().locale;
  const { volumeUnit } = useFlags();
  const formatLogVolume = (log: WaterLog) => formatVolume(log.ml, volumeUnit, 1);
  const restoreLog = useRestoreWaterLog();
  const deleteLog = useDeleteWaterLog({
    onSuccess: (_result, log) =>
      showUndoToast(`Removed ${formatLogVolume(log)}`, () => restoreLog.run(log)),
  });

  /** The time of a log that was added on a later day says nothing about the drink. */
  function describeLog(log: WaterLog) {
    const loggedAt = new Date(log.at);
    if (toDayKey(loggedAt) !== log.date) return formatLogVolume(log);
    return `${formatLogVolume(log)} · ${formatTime(loggedAt, uses24HourClock)}`;
  }

  return (
    <View style={styles.container}>
      <AppText variant="caption" color="secondaryText">
        {logs.length === 0 ? "No water logged on this day yet." : "Tap a drink to remove it."}
      </AppText>
      <Row wraps>
        {logs.map((log, index) => (
          // With the index as key, a double tap meets the same chip after the next log moves in.
          <Chip
            key={index}
            tone="water"
            icon="close"
            label={describeLog(log)}
            spokenLabel={`Remove ${describeLog(log)}`}
            ignoresDoubleTap
            onPress={() => deleteLog.run(log)}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.xs } });
