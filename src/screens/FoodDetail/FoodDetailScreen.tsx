import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

export function FoodDetailScreen() {
  return <Screen header={<ScreenHeader title="FoodDetail" />}>{null}</Screen>;
}
