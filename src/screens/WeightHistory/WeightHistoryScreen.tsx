import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

export function WeightHistoryScreen() {
  return <Screen header={<ScreenHeader title="WeightHistory" />}>{null}</Screen>;
}
