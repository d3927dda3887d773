import { StateMessage } from "@/components/feedback/StateMessage";
import { showErrorToast } from "@/components/feedback/toasts";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { ListCard } from "@/components/layout/ListCard";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { AppText } from "@/components/typography/AppText";
import type { ReminderSettings } from "@/domain/flags";
import { formatCount } from "@/domain/format";
import { listDailyReminderTimes } from "@/domain/reminders";
import { useToday } from "@/hooks/useToday";
import { useFlags, useSaveFlags } from "@/queries/flags";
import { useReminderPlan } from "@/queries/reminders";
import { useServices } from "@/services/ServicesContext";
import { ReminderStatus } from "./components/ReminderStatus";
import { ScheduleFields } from "./components/ScheduleFields";

export function RemindersScreen() {
  const { reminders: settings } = useFlags();
  const saveFlags = useSaveFlags();
  const { notifications } = useServices();
  const { refetch: refreshPlan } = useReminderPlan(useToday());

  function saveSettings(changes: Partial<ReminderSettings>) {
    saveFlags.run({ reminders: { ...settings, ...changes } });
  }

  function requestPermission() {
    notifications.requestPermission().then(() => refreshPlan(), showErrorToast);
  }

  /** The switch stays on after a refusal, so reminders start once the system allows them. */
  function setEnabled(enabled: boolean) {
    saveSettings({ enabled });
    if (enabled) requestPermission();
  }

  const dailyCount = formatCount(listDailyReminderTimes(settings).length, "reminder");
  return (
    <Screen header={<ScreenHeader title="Reminders" />}>
      <ListCard>
        <SwitchRow
          title="Water reminders"
          subtitle={settings.enabled ? `Up to ${dailyCount} a day` : "Off"}
          icon="bell-outline"
          tone="water"
          isOn={settings.enabled}
          onChange={setEnabled}
        />
      </ListCard>
      {settings.enabled ? (
        <>
          <ReminderStatus onRequestPermission={requestPermission} />
          <ScheduleFields settings={settings} onChange={saveSettings} />
          <AppText variant="caption" color="secondaryText" align="center">
            Reminders stop for the day at your water goal.
          </AppText>
        </>
      ) : (
        <StateMessage
          icon="cup-water"
          tone="water"
          title="Remember to drink"
          message="Get a nudge through the day, until you reach your water goal."
        />
      )}
    </Screen>
  );
}
