import { Button } from "@/components/buttons/Button";
import { TextButton } from "@/components/buttons/TextButton";
import { StateMessage } from "@/components/feedback/StateMessage";
import { describeError } from "@/domain/errors";
import { StepScreen } from "./StepScreen";

interface ErrorStepProps {
  error: Error;
  onPickFile: () => void;
  onShowHelp: () => void;
}

export function ErrorStep({ error, onPickFile, onShowHelp }: ErrorStepProps) {
  const message = describeError(
    error,
    "The file couldn’t be opened. Save a copy of it on this phone and choose that.",
  );
  return (
    <StepScreen footer={<Button label="Choose another file" onPress={onPickFile} />}>
      <StateMessage
        icon="file-alert-outline"
        tone="warning"
        title="This file can’t be imported"
        message={message}
      >
        <TextButton label="How to get your file" onPress={onShowHelp} />
      </StateMessage>
    </StepScreen>
  );
}
