import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { ListCard } from "@/components/layout/ListCard";
import { ListRow } from "@/components/layout/ListRow";
import { WaterGoalSheet } from "@/components/profile/WaterGoalSheet";
import type { ReminderSettings } from "@/domain/flags";
import { formatVolume } from "@/domain/water";
import { useToday } from "@/hooks/useToday";
import { useFlags } from "@/queries/flags";
import { useGoals } from "@/queries/goals";
import { useReminderPlan } from "@/queries/reminders";
import type { PermissionState } from "@/services/permissions";

function describeReminders(settings: ReminderSettings, permission?: PermissionState) {
  if (!settings.enabled) return "Off";
  if (permission && permission !== "granted") return "Not allowed";
  return settings.intervalHours === 1 ? "Every hour" : `Every ${settings.intervalHours} hours`;
}

export function WaterSettingsCard() {
  const navigation = useNavigation();
  const { volumeUnit, reminders } = useFlags();
  const today = useToday();
  const { waterMl } = useGoals(today);
  const permission = useReminderPlan(today).data?.permission;
  const [isGoalSheetOpen, setIsGoalSheetOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          title="Water goal"
          value={formatVolume(waterMl, volumeUnit)}
          icon="water"
          tone="water"
          onPress={() => setIsGoalSheetOpen(true)}
        />
        <ListRow
          title="Reminders"
          value={describeReminders(reminders, permission)}
          icon="bell-outline"
          tone="water"
          onPress={() => navigation.navigate("Reminders")}
        />
      </ListCard>
      {isGoalSheetOpen && <WaterGoalSheet onClose={() => setIsGoalSheetOpen(false)} />}
    </>
  );
}
