import { Button } from "@/components/buttons/Button";
import { ShareDiaryButton } from "@/components/buttons/ShareDiaryButton";
import { StateMessage } from "@/components/feedback/StateMessage";
import { Screen } from "@/components/layout/Screen";
import { CorruptDiaryError, describeError } from "@/domain/errors";

const MESSAGES = {
  database: {
    icon: "database-alert-outline",
    title: "Your diary can’t be opened",
    text: "Nothing was deleted. Try again, or share the diary file to keep a copy. To start from a backup, reinstall Gramleaf afterwards.",
  },
  crash: {
    icon: "leaf-off",
    title: "Something went wrong",
    text: "Everything you logged is safe. Try again to return to Today.",
  },
} as const;

interface RecoveryScreenProps {
  cause: keyof typeof MESSAGES;
  error: unknown;
  onRetry: () => void;
}

export function RecoveryScreen({ cause, error, onRetry }: RecoveryScreenProps) {
  const { icon, title, text } = MESSAGES[cause];
  // That error's own message points to Settings, which cannot be reached from here.
  const message = error instanceof CorruptDiaryError ? text : describeError(error, text);
  return (
    <Screen
      footer={
        <>
          <Button label="Try again" onPress={onRetry} />
          <ShareDiaryButton />
        </>
      }
    >
      <StateMessage icon={icon} tone="warning" title={title} message={message} />
    </Screen>
  );
}
