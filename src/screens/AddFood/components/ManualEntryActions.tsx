import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/buttons/Button";
import { Chip } from "@/components/buttons/Chip";
import { Row } from "@/components/layout/Row";
import type { LoggingTarget } from "../loggingTarget";
import { QuickAddSheet } from "./QuickAddSheet";

interface ManualEntryActionsProps {
  target: LoggingTarget;
  /** The initial values of the custom food. */
  prefill?: { name?: string; gtin?: string };
  /** Shows full-width buttons instead of chips. */
  isProminent?: boolean;
}

/** The two ways to log something that no list offers. */
export function ManualEntryActions({ target, prefill, isProminent }: ManualEntryActionsProps) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const quickAddProps = {
    label: "Quick add",
    icon: "lightning-bolt",
    onPress: () => setIsSheetOpen(true),
  } as const;
  const customFoodProps = {
    icon: "pencil-outline",
    onPress: () => navigation.navigate("FoodEditor", { ...prefill, slot: target.slot }),
  } as const;

  return (
    <>
      {isProminent ? (
        <>
          <Button {...customFoodProps} label="Create custom food" />
          <Button {...quickAddProps} variant="primary" />
        </>
      ) : (
        <Row wraps>
          <Chip {...quickAddProps} style={styles.chip} />
          <Chip {...customFoodProps} label="Custom food" style={styles.chip} />
        </Row>
      )}
      {isSheetOpen && <QuickAddSheet target={target} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1 } });
