import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

export function DataScreen() {
  return <Screen header={<ScreenHeader title="Data" />}>{null}</Screen>;
}
