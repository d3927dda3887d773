import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

export function SuggestionsScreen() {
  return <Screen header={<ScreenHeader title="Suggestions" />}>{null}</Screen>;
}
