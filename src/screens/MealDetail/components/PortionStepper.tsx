import { StyleSheet } from "react-native";
import { IconButton } from "@/components/buttons/IconButton";
import { Row } from "@/components/layout/Row";
import { AppText } from "@/components/typography/AppText";
import { PORTION_FACTOR } from "@/domain/templates/portionFactor";
import { useChangeAnnouncement } from "@/hooks/useAnnouncement";

interface PortionStepperProps {
  factor: number;
  onChange: (factor: number) => void;
}

export function PortionStepper({ factor, onChange }: PortionStepperProps) {
  const { min, max, step } = PORTION_FACTOR;
  useChangeAnnouncement(`${factor}× portion`);
  return (
    <Row gap="md">
      <IconButton
        icon="minus"
        label="Smaller portion"
        tone="primary"
        size={44}
        disabled={factor <= min}
        onPress={() => onChange(factor - step)}
      />
      <Row wraps accessible style={styles.value}>
        <AppText variant="title">{factor}×</AppText>
        <AppText color="secondaryText">portion</AppText>
      </Row>
      <IconButton
        icon="plus"
        label="Larger portion"
        tone="primary"
        size={44}
        disabled={factor >= max}
        onPress={() => onChange(factor + step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, alignItems: "baseline", justifyContent: "center" },
});
