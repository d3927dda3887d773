import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

export function FoodEditorScreen() {
  return <Screen header={<ScreenHeader title="FoodEditor" />}>{null}</Screen>;
}
