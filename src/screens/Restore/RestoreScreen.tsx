import { useState } from "react";
import { Button } from "@/components/buttons/Button";
import { Notice } from "@/components/feedback/Notice";
import { StateMessage } from "@/components/feedback/StateMessage";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { describeError } from "@/domain/errors";
import { usePreviewRestore, type RestorePreview } from "@/queries/backup";
import { RestoreConfirmation } from "./components/RestoreConfirmation";
import { SafetyCopyList } from "./components/SafetyCopyList";

export function RestoreScreen() {
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const {
    run: readBackup,
    isPending,
    error,
  } = usePreviewRestore({ showsOwnError: true, onSuccess: setPreview });

  if (preview) return <RestoreConfirmation preview={preview} onCancel={() => setPreview(null)} />;
  return (
    <Screen
      header={<ScreenHeader title="Restore" />}
      footer={
        <Button
          label={isPending ? "Checking…" : "Choose a backup file"}
          icon="file-search-outline"
          disabled={isPending}
          ignoresDoubleTap
          onPress={() => readBackup(null)}
        />
      }
    >
      {error && (
        <Notice
          tone="error"
          title="Nothing was changed"
          message={describeError(error, "This file couldn’t be read.")}
        />
      )}
      <StateMessage
        icon="backup-restore"
        title="Bring your diary back"
        message="Choose a file that Gramleaf exported. You’ll see what it holds before anything changes."
      />
      <SafetyCopyList onSelect={readBackup} />
    </Screen>
  );
}
