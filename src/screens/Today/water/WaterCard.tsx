import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/buttons/Chip";
import { IconButton } from "@/components/buttons/IconButton";
import { Card } from "@/components/layout/Card";
import { Row } from "@/components/layout/Row";
import { WaterGoalSheet } from "@/components/profile/WaterGoalSheet";
import type { DayKey } from "@/domain/dates";
import { convertToMl, QUICK_WATER_AMOUNTS, sumWaterMl, VOLUME_UNITS } from "@/domain/water";
import { useFlags } from "@/queries/flags";
import { useGoals } from "@/queries/goals";
import { useLogWater, useWaterLogs } from "@/queries/water";
import { SPACING } from "@/theme/tokens";
import { WaterSheet } from "./WaterSheet";
import { WaterSummary } from "./WaterSummary";

export function WaterCard({ date }: { date: DayKey }) {
  const { volumeUnit } = useFlags();
  const { waterMl: goalMl } = useGoals(date);
  const { data: logs } = useWaterLogs(date);
  const { run: logWater } = useLogWater();
  const [openSheet, setOpenSheet] = useState<"logs" | "goal" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Card style={styles.card}>
      <Row wraps style={styles.row}>
        <View style={styles.summary}>
          <WaterSummary totalMl={logs ? sumWaterMl(logs) : null} goalMl={goalMl} announcesChanges />
        </View>
        <Row gap="xs" wraps style={styles.buttons}>
          {QUICK_WATER_AMOUNTS[volumeUnit].map((amount) => (
            <Chip
              key={amount}
              tone="water"
              label={`+${amount}`}
              spokenLabel={`Add ${amount} ${VOLUME_UNITS[volumeUnit].label} of water`}
              onPress={() => logWater({ date, ml: convertToMl(amount, volumeUnit) })}
              style={styles.chip}
            />
          ))}
          <IconButton
            icon="dots-horizontal"
            tone="water"
            label="Custom amount and water log"
            onPress={() => setOpenSheet("logs")}
          />
        </Row>
      </Row>
      {openSheet === "logs" && (
        <WaterSheet date={date} onEditGoal={() => setOpenSheet("goal")} onClose={closeSheet} />
      )}
      {openSheet === "goal" && <WaterGoalSheet onClose={closeSheet} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.sm, paddingRight: SPACING.md },
  row: { rowGap: SPACING.xs },
  // The summary takes the spare width of a shared line, so the buttons grow only on their own line.
  summary: {
    flexGrow: 1000,
    minWidth: 140,
    maxWidth: "100%",
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.xs,
  },
  buttons: { flexGrow: 1, maxWidth: "100%" },
  chip: { flexGrow: 1 },
});
