import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

export function EntryEditScreen() {
  return <Screen header={<ScreenHeader title="EntryEdit" />}>{null}</Screen>;
}
