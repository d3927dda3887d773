import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { showToast } from "@/components/feedback/toasts";
import { ListCard } from "@/components/layout/ListCard";
import { ListRow } from "@/components/layout/ListRow";
import { Icon } from "@/components/media/Icon";
import { GOAL_TYPE_LABELS } from "@/components/profile/profileOptions";
import { suggestGoals } from "@/domain/goals";
import type { MacroTotals } from "@/domain/nutrients";
import { getBodyMeasurements, type BodyMeasurements, type GoalType } from "@/domain/profile";
import { formatWeight } from "@/domain/weight";
import { useStoredBody } from "@/queries/body";
import { useFlags } from "@/queries/flags";

/** Suggests goals from the profile and the latest weight. If any is missing, it opens Profile first. */
export function RecalculateCard({ onSuggest }: { onSuggest: (suggestion: MacroTotals) => void }) {
  const navigation = useNavigation();
  const { weightUnit } = useFlags();
  const storedBody = useStoredBody();
  const isAwaitingProfile = useRef(false);
  const profile = storedBody.data?.profile;
  const body = profile && getBodyMeasurements(profile, storedBody.data?.weightKg ?? null);

  function recalculateGoals(measurements: BodyMeasurements, goalType: GoalType) {
    onSuggest(suggestGoals(measurements, goalType));
    showToast("Recalculated. Save to use these goals.");
  }

  function askForProfile() {
    isAwaitingProfile.current = true;
    navigation.navigate("Profile");
  }

  useEffect(() => {
    if (!body || !isAwaitingProfile.current) return;
    isAwaitingProfile.current = false;
    recalculateGoals(body, profile.goalType);
  });

  if (!profile) return <QueryFallback query={storedBody} blockHeights={[64]} />;
  return (
    <ListCard>
      <ListRow
        title="Recalculate"
        subtitle={
          body
            ? `From your profile: ${GOAL_TYPE_LABELS[profile.goalType].toLowerCase()}, ${formatWeight(body.weightKg, weightUnit)}`
            : "Add a few details about you first"
        }
        icon="calculator-variant-outline"
        accessory={body ? <Icon name="refresh" color="primary" /> : undefined}
        onPress={body ? () => recalculateGoals(body, profile.goalType) : askForProfile}
      />
    </ListCard>
  );
}
