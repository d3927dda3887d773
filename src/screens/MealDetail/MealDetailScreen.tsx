import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

export function MealDetailScreen() {
  return <Screen header={<ScreenHeader title="MealDetail" />}>{null}</Screen>;
}
