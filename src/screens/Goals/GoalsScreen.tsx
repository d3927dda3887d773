import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

export function GoalsScreen() {
  return <Screen header={<ScreenHeader title="Goals" />}>{null}</Screen>;
}
