import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

export function RestoreScreen() {
  return <Screen header={<ScreenHeader title="Restore" />}>{null}</Screen>;
}
