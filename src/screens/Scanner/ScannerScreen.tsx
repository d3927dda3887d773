import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

export function ScannerScreen() {
  return <Screen header={<ScreenHeader title="Scanner" />}>{null}</Screen>;
}
