import { useState } from "react";
import { useFormState } from "react-hook-form";
import { Notice } from "@/components/feedback/Notice";
import { DiscardGuard } from "@/components/forms/DiscardGuard";
import { SegmentedControl } from "@/components/forms/SegmentedControl";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { BodyFields } from "@/components/profile/BodyFields";
import { GOAL_TYPE_OPTIONS } from "@/components/profile/profileOptions";
import { useBodyForm } from "@/components/profile/useBodyForm";
import { AppText } from "@/components/typography/AppText";
import { getBodyMeasurements, type BodyMeasurements } from "@/domain/profile";
import { useCloseForm } from "@/hooks/useCloseForm";
import { useSaveBody, type StoredBody } from "@/queries/body";

export function ProfileForm({ profile, weightKg: latestWeightKg }: StoredBody) {
  const [goalType, setGoalType] = useState(profile.goalType);
  const bodyForm = useBodyForm({ ...profile, weightKg: latestWeightKg });
  const { isDirty } = useFormState({ control: bodyForm.form.control });
  const saveBody = useSaveBody({ runsOnce: true, onSuccess: useCloseForm() });

  function saveProfile({ weightKg, ...body }: BodyMeasurements) {
    saveBody.run({
      profile: { ...profile, ...body, goalType },
      newWeightKg: weightKg === latestWeightKg ? null : weightKg,
    });
  }

  return (
    <Screen
      header={<ScreenHeader title="Profile" />}
      footer={<SubmitButton label="Save profile" form={bodyForm.form} onSubmit={saveProfile} />}
    >
      {getBodyMeasurements(profile, latestWeightKg) === null && (
        <Notice
          tone="primary"
          message="Fill in what’s missing, so Gramleaf can suggest your goals."
        />
      )}
      <SegmentedControl
        label="Goal"
        options={GOAL_TYPE_OPTIONS}
        value={goalType}
        onChange={setGoalType}
      />
      <BodyFields {...bodyForm} />
      <AppText variant="caption" color="secondaryText" align="center">
        A new weight is logged for today. Your daily goals change only when you recalculate them.
      </AppText>
      <DiscardGuard hasChanges={isDirty || goalType !== profile.goalType} />
    </Screen>
  );
}
