import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

export function StreakScreen() {
  return <Screen header={<ScreenHeader title="Streak" />}>{null}</Screen>;
}
