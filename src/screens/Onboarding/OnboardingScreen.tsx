import { Button } from "@/components/buttons/Button";
import { TextButton } from "@/components/buttons/TextButton";
import { ChoiceCards } from "@/components/forms/ChoiceCards";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { Screen } from "@/components/layout/Screen";
import { BodyFields } from "@/components/profile/BodyFields";
import { GoalFields } from "@/components/profile/GoalFields";
import { GOAL_TYPE_OPTIONS } from "@/components/profile/profileOptions";
import { AppText } from "@/components/typography/AppText";
import { formatNumber } from "@/domain/format";
import { calculateFormulaExpenditure } from "@/domain/goals";
import type { RootScreenProps } from "@/navigation/routes";
import { MealPhotos } from "./components/MealPhotos";
import { StepHeader } from "./components/StepHeader";
import { StepTitle } from "./components/StepTitle";
import { useOnboarding } from "./hooks/useOnboarding";

/** Each step's `Screen` has its own key, so that it opens scrolled to the top. */
export function OnboardingScreen({ navigation }: RootScreenProps<"Onboarding">) {
  const { step, bodyForm, goalsForm, ...onboarding } = useOnboarding();

  if (step.name === "goalType") {
    return (
      <Screen
        key={step.name}
        header={<StepHeader stepNumber={1} onSkip={onboarding.skip} />}
        footer={<Button label="Continue" onPress={onboarding.submitGoalType} />}
      >
        <MealPhotos />
        <StepTitle
          title="What’s your goal?"
          message={"No account. Works offline.\nEverything stays on this phone."}
        />
        <ChoiceCards
          label="Goal"
          options={GOAL_TYPE_OPTIONS}
          value={onboarding.goalType}
          onChange={onboarding.setGoalType}
        />
        <TextButton
          label="Restore from a backup"
          color="secondaryText"
          onPress={() => navigation.navigate("Restore")}
        />
      </Screen>
    );
  }

  if (step.name !== "goals") {
    return (
      <Screen
        key={step.name}
        header={<StepHeader stepNumber={2} onBack={onboarding.goBack} onSkip={onboarding.skip} />}
        footer={
          <SubmitButton label="Continue" form={bodyForm.form} onSubmit={onboarding.submitBody} />
        }
      >
        <StepTitle title="About you" message="Used only to work out your goals." />
        <BodyFields {...bodyForm} />
      </Screen>
    );
  }

  const expenditure = formatNumber(calculateFormulaExpenditure(step.body));
  return (
    <Screen
      key={step.name}
      header={<StepHeader stepNumber={3} onBack={onboarding.goBack} />}
      footer={
        <SubmitButton
          label="Save and start"
          form={goalsForm.form}
          onSubmit={(goals) => onboarding.saveAnswers(step.body, goals)}
        />
      }
    >
      <StepTitle
        title="Your daily goals"
        message={`You burn about ${expenditure} kcal a day.\nTap a number to make it your own.`}
      />
      <GoalFields form={goalsForm.form} />
      <AppText variant="caption" color="secondaryText" align="center">
        These are estimates, not medical advice. You can change them any time in Settings.
      </AppText>
    </Screen>
  );
}
