import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

export function SavedMealEditorScreen() {
  return <Screen header={<ScreenHeader title="SavedMealEditor" />}>{null}</Screen>;
}
