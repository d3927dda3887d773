import { Chip } from "@/components/buttons/Chip";
import { Notice } from "@/components/feedback/Notice";
import { showErrorToast } from "@/components/feedback/toasts";
import { Row } from "@/components/layout/Row";
import { toDayKey } from "@/domain/dates";
import { UserFacingError } from "@/domain/errors";
import { formatTime } from "@/domain/timeOfDay";
import { useToday } from "@/hooks/useToday";
import { useReminderPlan, useHasReminderSyncFailed } from "@/queries/reminders";
import { useServices } from "@/services/ServicesContext";

/** What happens next while reminders are on, or what stops them. */
export function ReminderStatus({ onRequestPermission }: { onRequestPermission: () => void }) {
  const { openSystemSettings, clock, locale } = useServices();
  const today = useToday();
  const plan = useReminderPlan(today);
  const permission = plan.data?.permission;
  const hasSyncFailed = useHasReminderSyncFailed();

  function openSettings() {
    openSystemSettings().catch(() =>
      showErrorToast(new UserFacingError("Open your phone’s settings and choose Gramleaf.")),
    );
  }

  if (permission === "undetermined") {
    return (
      <Notice
        tone="primary"
        icon="bell-outline"
        message="Gramleaf needs your permission to send reminders."
      >
        <Chip tone="solid" label="Allow notifications" onPress={onRequestPermission} />
      </Notice>
    );
  }
  if (permission === "denied" || permission === "blocked") {
    return (
      <Notice
        tone="warning"
        icon="bell-off-outline"
        title="Notifications are turned off"
        message="Allow them for Gramleaf, and your reminders will start."
      >
        <Row wraps>
          {/* Android 13 also reports a permission that was never requested as denied. */}
          {permission === "denied" && (
            <Chip tone="solid" label="Allow notifications" onPress={onRequestPermission} />
          )}
          <Chip tone="inverse" label="Open settings" onPress={openSettings} />
        </Row>
      </Notice>
    );
  }
  if (hasSyncFailed || plan.isError) {
    return (
      <Notice tone="warning" message="Your reminders couldn’t be scheduled.">
        <Chip tone="inverse" label="Try again" onPress={() => void plan.refetch()} />
      </Notice>
    );
  }

  const now = clock.getNow();
  const next = plan.data?.reminders.find(({ fireAt }) => fireAt > now);
  if (!next) return null;
  const day = toDayKey(next.fireAt) === today ? "today" : "tomorrow";
  const time = formatTime(next.fireAt, locale.uses24HourClock);
  return (
    <Notice tone="primary" icon="bell-ring-outline" message={`Next reminder ${day} at ${time}`} />
  );
}
