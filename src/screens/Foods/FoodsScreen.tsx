import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

export function FoodsScreen() {
  return <Screen header={<ScreenHeader title="Foods" />}>{null}</Screen>;
}
