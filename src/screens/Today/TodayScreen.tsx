import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

export function TodayScreen() {
  return <Screen header={<ScreenHeader title="Today" />}>{null}</Screen>;
}
