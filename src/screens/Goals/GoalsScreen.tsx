import { useFormState } from "react-hook-form";
import { DiscardGuard } from "@/components/forms/DiscardGuard";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { GoalFields } from "@/components/profile/GoalFields";
import { useGoalsForm } from "@/components/profile/useGoalsForm";
import { AppText } from "@/components/typography/AppText";
import { useCloseForm } from "@/hooks/useCloseForm";
import { useToday } from "@/hooks/useToday";
import { useGoals, useSaveGoals } from "@/queries/goals";
import { RecalculateCard } from "./components/RecalculateCard";

export function GoalsScreen() {
  const { form, fillSuggestion } = useGoalsForm(useGoals(useToday()));
  const { isDirty } = useFormState({ control: form.control });
  const saveGoals = useSaveGoals({ runsOnce: true, onSuccess: useCloseForm() });
  return (
    <Screen
      header={<ScreenHeader title="Daily goals" />}
      footer={<SubmitButton label="Save goals" form={form} onSubmit={saveGoals.run} />}
    >
      <RecalculateCard onSuggest={fillSuggestion} />
      <GoalFields form={form} />
      <AppText variant="caption" color="secondaryText" align="center">
        Changes apply from today. Earlier days keep their goals.
      </AppText>
      <DiscardGuard hasChanges={isDirty} />
    </Screen>
  );
}
