import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

export function ProfileScreen() {
  return <Screen header={<ScreenHeader title="Profile" />}>{null}</Screen>;
}
