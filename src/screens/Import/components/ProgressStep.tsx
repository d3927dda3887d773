import { StyleSheet, View } from "react-native";
import { Button } from "@/components/buttons/Button";
import { ProgressBar } from "@/components/charts/ProgressBar";
import { StateMessage } from "@/components/feedback/StateMessage";
import { AppText } from "@/components/typography/AppText";
import { SPACING } from "@/theme/tokens";
import { StepScreen } from "./StepScreen";

const TASKS = {
  reading: {
    icon: "file-search-outline",
    title: "Reading your file",
    message: "Nothing is added until you’ve seen the preview.",
  },
  saving: {
    icon: "tray-arrow-down",
    title: "Adding to your diary",
    message: "Keep Gramleaf open. If you cancel, nothing is added.",
  },
} as const;

interface ProgressStepProps {
  task: keyof typeof TASKS;
  fraction: number;
  onCancel: () => void;
}

export function ProgressStep({ task, fraction, onCancel }: ProgressStepProps) {
  const percent = Math.floor(fraction * 100);
  return (
    <StepScreen footer={<Button label="Cancel" variant="neutral" onPress={onCancel} />}>
      <StateMessage {...TASKS[task]}>
        <View
          accessible
          role="progressbar"
          aria-label={TASKS[task].title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.progress}
        >
          <ProgressBar progress={fraction} color="primary" />
          <AppText variant="label" align="center">
            {percent}%
          </AppText>
        </View>
      </StateMessage>
    </StepScreen>
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACING.sm } });
