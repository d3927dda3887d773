import { StyleSheet } from "react-native";
import { SPACING } from "@/theme/tokens";
import { AppText } from "./AppText";

export function SectionTitle({ children }: { children: string }) {
  return (
    <AppText variant="section" role="heading" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACING.xs } });
