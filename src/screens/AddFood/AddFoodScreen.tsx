import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

export function AddFoodScreen() {
  return <Screen header={<ScreenHeader title="AddFood" />}>{null}</Screen>;
}
