import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

export function ExpenditureScreen() {
  return <Screen header={<ScreenHeader title="Expenditure" />}>{null}</Screen>;
}
