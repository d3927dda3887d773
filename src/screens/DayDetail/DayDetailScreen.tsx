import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

export function DayDetailScreen() {
  return <Screen header={<ScreenHeader title="DayDetail" />}>{null}</Screen>;
}
