import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

export function SettingsScreen() {
  return <Screen header={<ScreenHeader title="Settings" />}>{null}</Screen>;
}
