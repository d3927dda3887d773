import { useEffect, useState } from "react";
import { BackHandler, Keyboard } from "react-native";
import { useBodyForm } from "@/components/profile/useBodyForm";
import { useGoalsForm } from "@/components/profile/useGoalsForm";
import { EMPTY_BODY, type PartialBody } from "@/domain/forms/bodyForm";
import { DEFAULT_GOALS, suggestGoals, type Goals } from "@/domain/goals";
import { MAIN_NUTRIENTS, ZERO_TOTALS } from "@/domain/nutrients";
import type { BodyMeasurements, GoalType } from "@/domain/profile";
import { useCompleteOnboarding } from "@/queries/profile";

type Step = { name: "goalType" | "body" } | { name: "goals"; body: BodyMeasurements };

/** Holds the answers of all steps, so that going back loses none. */
export function useOnboarding() {
  const [step, setStep] = useState<Step>({ name: "goalType" });
  const [goalType, setGoalType] = useState<GoalType>("lose");
  const [suggestion, setSuggestion] = useState(ZERO_TOTALS);
  const bodyForm = useBodyForm(EMPTY_BODY);
  const goalsForm = useGoalsForm(DEFAULT_GOALS);
  const completeOnboarding = useCompleteOnboarding();

  function goBack() {
    Keyboard.dismiss();
    setStep({ name: step.name === "goals" ? "body" : "goalType" });
  }

  useEffect(() => {
    if (step.name === "goalType") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  });

  function submitBody(body: BodyMeasurements) {
    const newSuggestion = suggestGoals(body, goalType);
    // Edited goals are replaced only when the answers lead to another suggestion.
    if (MAIN_NUTRIENTS.some((name) => newSuggestion[name] !== suggestion[name])) {
      setSuggestion(newSuggestion);
      goalsForm.fillSuggestion(newSuggestion);
    }
    Keyboard.dismiss();
    setStep({ name: "goals", body });
  }

  function saveAnswers({ weightKg, ...body }: PartialBody, goals: Goals) {
    // The preselected goal type is an answer only after the user continues.
    const chosenGoalType = step.name === "goalType" ? "maintain" : goalType;
    const profile = { ...body, goalType: chosenGoalType, targetWeightKg: null };
    completeOnboarding.run({ profile, goals, weightKg });
  }

  return {
    step,
    goalType,
    bodyForm,
    goalsForm,
    setGoalType,
    submitGoalType: () => setStep({ name: "body" }),
    submitBody,
    saveAnswers,
    skip: () => saveAnswers(EMPTY_BODY, DEFAULT_GOALS),
    goBack,
  };
}
