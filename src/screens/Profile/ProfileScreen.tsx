import { QueryFallback } from "@/components/feedback/QueryFallback";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { useStoredBody } from "@/queries/body";
import { ProfileForm } from "./components/ProfileForm";

export function ProfileScreen() {
  const storedBody = useStoredBody();
  if (storedBody.data) return <ProfileForm {...storedBody.data} />;
  return (
    <Screen header={<ScreenHeader title="Profile" />}>
      <QueryFallback query={storedBody} blockHeights={[44, 320, 140]} />
    </Screen>
  );
}
