import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

export function RemindersScreen() {
  return <Screen header={<ScreenHeader title="Reminders" />}>{null}</Screen>;
}
