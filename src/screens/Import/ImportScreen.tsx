import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

export function ImportScreen() {
  return <Screen header={<ScreenHeader title="Import" />}>{null}</Screen>;
}
