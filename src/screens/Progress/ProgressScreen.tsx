import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

export function ProgressScreen() {
  return <Screen header={<ScreenHeader title="Progress" />}>{null}</Screen>;
}
