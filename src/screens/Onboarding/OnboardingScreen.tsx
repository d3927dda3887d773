import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

export function OnboardingScreen() {
  return <Screen header={<ScreenHeader title="Onboarding" />}>{null}</Screen>;
}
