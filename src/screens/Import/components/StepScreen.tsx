import type { ComponentProps } from "react";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

export function StepScreen(props: Omit<ComponentProps<typeof Screen>, "header">) {
  return <Screen {...props} header={<ScreenHeader title="Import" />} />;
}
