import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/buttons/IconButton";
import { TextButton } from "@/components/buttons/TextButton";
import { ProgressBar } from "@/components/charts/ProgressBar";
import { HeaderBar } from "@/components/layout/HeaderBar";
import { Row } from "@/components/layout/Row";
import { SPACING } from "@/theme/tokens";

const STEP_NUMBERS = [1, 2, 3];

interface StepHeaderProps {
  stepNumber: number;
  onBack?: () => void;
  onSkip?: () => void;
}

export function StepHeader({ stepNumber, onBack, onSkip }: StepHeaderProps) {
  return (
    <HeaderBar gap="xs" style={styles.header}>
      {onBack && <IconButton icon="chevron-left" label="Back" onPress={onBack} />}
      <Row
        gap="xs"
        accessible
        role="progressbar"
        aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
        aria-valuemin={0}
        aria-valuemax={STEP_NUMBERS.length}
        aria-valuenow={stepNumber}
        style={styles.steps}
      >
        {STEP_NUMBERS.map((number) => (
          <View key={number} style={styles.step}>
            <ProgressBar progress={number <= stepNumber ? 1 : 0} color="primary" height={5} />
          </View>
        ))}
      </Row>
      {onSkip && <TextButton label="Skip" color="secondaryText" onPress={onSkip} />}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingHorizontal: SPACING.sm },
  steps: { flex: 1, paddingHorizontal: SPACING.sm },
  step: { flex: 1 },
});
