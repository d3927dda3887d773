import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

export function AboutScreen() {
  return <Screen header={<ScreenHeader title="About" />}>{null}</Screen>;
}
