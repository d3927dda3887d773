import { useState } from "react";
import { Button } from "@/components/buttons/Button";
import { Notice } from "@/components/feedback/Notice";
import { StateMessage } from "@/components/feedback/StateMessage";
import { Screen } from "@/components/layout/Screen";
import { describeError } from "@/domain/errors";
import { useServices } from "@/services/ServicesContext";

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
  const { databases } = useServices();
  const [shareMessage, setShareMessage] = useState<string | null>(null);
  const { icon, title, text } = MESSAGES[cause];

  function shareDatabase() {
    setShareMessage(null);
    databases
      .shareUserDatabase()
      .catch((shareError: unknown) =>
        setShareMessage(describeError(shareError, "The file couldn’t be shared.")),
      );
  }

  return (
    <Screen
      footer={
        <>
          {shareMessage && <Notice tone="error" message={shareMessage} />}
          <Button label="Try again" onPress={onRetry} />
          <Button label="Share diary file" variant="neutral" onPress={shareDatabase} />
        </>
      }
    >
      <StateMessage icon={icon} tone="warning" title={title} message={describeError(error, text)} />
    </Screen>
  );
}
