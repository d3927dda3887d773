import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

export function RecipeEditorScreen() {
  return <Screen header={<ScreenHeader title="RecipeEditor" />}>{null}</Screen>;
}
